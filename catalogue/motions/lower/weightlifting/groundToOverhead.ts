import type { Motions, Posture } from '@catalogue/figure/motion';
import { bothSides, disc } from '@catalogue/figure/props/shapes';
import { loadedSleeve, PLATE_RADIUS_CM } from '@catalogue/figure/props/weights';
import type { Arm, Heading } from '@catalogue/figure/rig/pose';
import { placed, WORLD } from '@catalogue/figure/space/frame';
import { squatting } from '../../shared/standing';
import { passThroughPose, stopAtPose } from '../../shared/tempo';
import { CLEAN_GRIP, posePull } from '../common/hang';
import { BARBELL_VIEW, createLoad, createMotion } from '../common/load';
import { poseLockout } from '../common/loads';
import { createClean, createSnatch } from './cleanAndSnatch';
import {
    BALL_IMPLEMENT,
    CLEAN_BAR,
    DUMBBELL_PAIR,
    KETTLEBELL_PAIR,
    PLATE_IMPLEMENT,
    PRESS_BAR,
    SANDBAG_IMPLEMENT,
    SINGLE_DUMBBELL,
    SINGLE_KETTLEBELL,
    type Implement,
} from './implements';
import {
    createCleanKeys,
    createJerkKeys,
    createLift,
    createLoweringKeys,
    createRerackKeys,
    createStrictPressKeys,
    poseStanding,
    type Start,
} from './phases';
import { createDriveKeys } from './thruster';

const createCleanAndPress = (implement: Implement, start: Start) =>
    createClean(
        implement,
        start,
        start === 'swing' ? 'standing' : 'power',
        createStrictPressKeys(implement),
    );

const createCleanAndPushJerk = (implement: Implement, start: Start) =>
    createClean(
        implement,
        start,
        start === 'swing' ? 'standing' : 'power',
        createJerkKeys(implement, 'power'),
    );

const CLUSTER_BAR: Implement = { ...CLEAN_BAR, hang: { ...CLEAN_GRIP, stance: 'shoulder' } };

const CLUSTER = createLift(CLUSTER_BAR, 'floor', [
    // The drive replaces the recovery, which is the last key of the clean.
    ...createCleanKeys(CLUSTER_BAR, 'squat').slice(0, -1),
    ...createDriveKeys(CLUSTER_BAR),
    ...createRerackKeys(CLUSTER_BAR),
    ...createLoweringKeys(CLUSTER_BAR, [CLUSTER_BAR.turnover, CLUSTER_BAR.highPull]),
]);

const gripLog = (x: number, y: number, elbowTo: Heading): Arm => ({
    hand: [x, y, 27],
    from: 'shoulders',
    elbowTo,
    grip: 'neutral',
});

const LOG: Implement = {
    ...BALL_IMPLEMENT,
    load: createLoad(
        {},
        ({ hands }) => [
            disc(hands, [0, 0, 1], 12, 120, 'wood'),
            bothSides((sign) => loadedSleeve(placed(WORLD, hands), sign * 60, PLATE_RADIUS_CM)),
        ],
        { view: BARBELL_VIEW },
    ),
    hang: { ...BALL_IMPLEMENT.hang, handOut: 27 },
    rack: gripLog(23, 8, [0.6, -1, 0.1]),
    press: gripLog(22, 36, [1, -0.6, 0.3]),
    lockout: poseLockout(27),
};

const LOG_ON_LAP: Posture = {
    ...squatting(0.8, 'shoulder', 30),
    arms: gripLog(12, -28, [-1, 0.3, 0.6]),
};

const LOG_CLEAN_AND_PRESS = createMotion(
    LOG.load,
    [
        stopAtPose(posePull(LOG.hang, PLATE_RADIUS_CM, 66), 0.7, 0.3),
        passThroughPose(posePull(LOG.hang, 66, 44), 0.7),
        stopAtPose(LOG_ON_LAP, 0.6, 0.3),
        stopAtPose({ ...poseStanding('shoulder', LOG.rack), lean: -6 }, 0.8, 0.4),
        ...createJerkKeys(LOG, 'standing'),
        passThroughPose(posePull(LOG.hang, 66, 44), 0.8),
    ],
    { posterKey: 7 },
);

export const groundToOverheadMotions: Motions = {
    'clean-and-jerk': createClean(CLEAN_BAR, 'floor', 'squat', createJerkKeys(CLEAN_BAR, 'split')),
    'power-clean-and-jerk': createCleanAndPushJerk(CLEAN_BAR, 'floor'),
    'hang-power-clean-and-jerk': createCleanAndPushJerk(CLEAN_BAR, 'hang'),
    'barbell-clean-and-press': createCleanAndPress(PRESS_BAR, 'floor'),
    cluster: CLUSTER,
    'plate-ground-to-overhead': {
        ...createSnatch(PLATE_IMPLEMENT, 'floor', 'standing'),
        view: 'frontQuarter',
    },
    'sandbag-clean-and-press': createCleanAndPress(SANDBAG_IMPLEMENT, 'floor'),
    'log-clean-and-press': LOG_CLEAN_AND_PRESS,
    'dumbbell-clean-and-press': createCleanAndPress(DUMBBELL_PAIR, 'floor'),
    'dumbbell-hang-clean-and-jerk': createCleanAndPushJerk(SINGLE_DUMBBELL, 'hang'),
    'kettlebell-clean-and-press': createCleanAndPress(SINGLE_KETTLEBELL, 'swing'),
    'double-kettlebell-clean-and-press': createCleanAndPress(KETTLEBELL_PAIR, 'swing'),
    'kettlebell-clean-and-jerk': createCleanAndPushJerk(SINGLE_KETTLEBELL, 'swing'),
    'double-kettlebell-clean-and-jerk': createCleanAndPushJerk(KETTLEBELL_PAIR, 'swing'),
};
