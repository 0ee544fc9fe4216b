import type { Key, Motions } from '@catalogue/figure/motion';
import { kettlebell, PLATE_RADIUS_CM } from '@catalogue/figure/props/weights';
import { squatting } from '../../shared/standing';
import { stopAtPose } from '../../shared/tempo';
import { BETWEEN_LEGS, SUMO_GRIP, type Hang } from '../common/hang';
import { createLoad, createMotion, createSmithLoad, type Load } from '../common/load';
import { BARBELL, poseLockout, SNATCH_GRIP_CM } from '../common/loads';
import { createRoundTrip } from '../common/poses';
import {
    BALL_IMPLEMENT,
    CLEAN_BAR,
    createBackRackBar,
    DUMBBELL_PAIR,
    SANDBAG_IMPLEMENT,
    SINGLE_DUMBBELL,
    SNATCH_BAR,
    type Implement,
} from './implements';
import { createJerk } from './jerk';
import {
    createCleanKeys,
    createLift,
    createLoweringKeys,
    createSnatchKeys,
    poseExtension,
    type Catch,
    type Start,
} from './phases';

/** `overheadKeys` run from the rack to the lockout and back. */
export const createClean = (
    implement: Implement,
    start: Start,
    style: Catch,
    overheadKeys: readonly Key[] = [],
) =>
    createLift(implement, start, [
        ...createCleanKeys(implement, style),
        ...overheadKeys,
        ...createLoweringKeys(implement, [implement.turnover, implement.highPull]),
    ]);

export const createSnatch = (implement: Implement, start: Start, style: Catch) =>
    createLift(implement, start, [
        ...createSnatchKeys(implement, style),
        ...createLoweringKeys(implement, [implement.press, implement.turnover, implement.highPull]),
    ]);

const createHighPull = (implement: Implement, start: Start) =>
    createLift(implement, start, [
        stopAtPose(poseExtension(implement.hang.stance, implement.highPull), 0.28, 0.05),
    ]);

const createSumoHighPull = (load: Load, hang: Hang, floorHeightCm: number) =>
    createHighPull(
        {
            ...CLEAN_BAR,
            load: { ...load, view: [30, 10] },
            hang,
            floorHeightCm,
            highPull: {
                hand: [22, -8, hang.handOut],
                from: 'shoulders',
                elbowTo: [0, 0.7, 1],
                grip: 'overhand',
            },
        },
        'floor',
    );

const SNATCH_BAR_ON_BACK = createBackRackBar(SNATCH_GRIP_CM);

const SOTS_PRESS = createMotion(
    BARBELL,
    createRoundTrip(
        [SNATCH_BAR_ON_BACK.rack, SNATCH_BAR_ON_BACK.press, SNATCH_BAR_ON_BACK.lockout].map(
            (arms) => ({ ...squatting(1, 'shoulder', 22), arms }),
        ),
    ),
);

const SNATCH_DUMBBELL: Implement = {
    ...SINGLE_DUMBBELL,
    press: { hand: [18, 34, 22], from: 'shoulders', elbowTo: [0.3, -1, 1], grip: 'overhand' },
    lockout: poseLockout(21, 'overhand'),
};

export const cleanAndSnatchMotions: Motions = {
    clean: createClean(CLEAN_BAR, 'floor', 'squat'),
    'power-clean': createClean(CLEAN_BAR, 'floor', 'power'),
    'hang-clean': createClean(CLEAN_BAR, 'hang', 'squat'),
    'hang-power-clean': createClean(CLEAN_BAR, 'hang', 'power'),
    'low-hang-clean': createClean(CLEAN_BAR, 'lowHang', 'squat'),
    'block-clean': createClean(CLEAN_BAR, 'blocks', 'squat'),
    'block-power-clean': createClean(CLEAN_BAR, 'blocks', 'power'),
    'muscle-clean': createClean(CLEAN_BAR, 'floor', 'standing'),
    'split-clean': createClean(CLEAN_BAR, 'floor', 'split'),
    'smith-machine-hang-power-clean': createClean(
        { ...CLEAN_BAR, load: createSmithLoad(10) },
        'hang',
        'power',
    ),
    snatch: createSnatch(SNATCH_BAR, 'floor', 'squat'),
    'power-snatch': createSnatch(SNATCH_BAR, 'floor', 'power'),
    'hang-snatch': createSnatch(SNATCH_BAR, 'hang', 'squat'),
    'hang-power-snatch': createSnatch(SNATCH_BAR, 'hang', 'power'),
    'low-hang-snatch': createSnatch(SNATCH_BAR, 'lowHang', 'squat'),
    'block-snatch': createSnatch(SNATCH_BAR, 'blocks', 'squat'),
    'block-power-snatch': createSnatch(SNATCH_BAR, 'blocks', 'power'),
    'muscle-snatch': createSnatch(SNATCH_BAR, 'floor', 'standing'),
    'split-snatch': createSnatch(SNATCH_BAR, 'floor', 'split'),
    'snatch-balance': createJerk(SNATCH_BAR_ON_BACK, 'squat'),
    'sots-press': SOTS_PRESS,
    'clean-pull': createLift(CLEAN_BAR, 'floor', []),
    'snatch-pull': createLift(SNATCH_BAR, 'floor', []),
    'barbell-high-pull': createHighPull(CLEAN_BAR, 'floor'),
    'snatch-high-pull': createHighPull(SNATCH_BAR, 'floor'),
    'hang-high-pull': createHighPull(CLEAN_BAR, 'hang'),
    'clean-shrug': createLift(CLEAN_BAR, 'dip', []),
    'snatch-shrug': createLift(SNATCH_BAR, 'dip', []),
    'sumo-deadlift-high-pull': createSumoHighPull(BARBELL, SUMO_GRIP, PLATE_RADIUS_CM),
    'kettlebell-sumo-high-pull': createSumoHighPull(
        createLoad({}, kettlebell()),
        { ...BETWEEN_LEGS, stance: 'wide' },
        26,
    ),
    'dumbbell-power-clean': createClean(DUMBBELL_PAIR, 'floor', 'power'),
    'dumbbell-hang-power-clean': createClean(DUMBBELL_PAIR, 'hang', 'power'),
    'dumbbell-squat-clean': createClean(DUMBBELL_PAIR, 'floor', 'squat'),
    'dumbbell-snatch': createSnatch(SNATCH_DUMBBELL, 'floor', 'power'),
    'dumbbell-hang-snatch': createSnatch(SNATCH_DUMBBELL, 'hang', 'power'),
    'medicine-ball-clean': createClean(BALL_IMPLEMENT, 'floor', 'squat'),
    'sandbag-clean': createClean(SANDBAG_IMPLEMENT, 'floor', 'power'),
};
