import type { Motions, Posture } from '@catalogue/figure/motion';
import type { Arm } from '@catalogue/figure/rig/pose';
import type { Vec } from '@catalogue/figure/space/vector';
import { standing } from '../../shared/standing';
import { passThroughPose, rep, stopAtPose } from '../../shared/tempo';
import { BETWEEN_LEGS } from '../common/hang';
import { createMotion } from '../common/load';
import { BAR_RACKED, BARBELL, SNATCH_GRIP_CM } from '../common/loads';
import {
    createBackRackBar,
    DUMBBELL_PAIR,
    KETTLEBELL_PAIR,
    PRESS_BAR,
    SINGLE_DUMBBELL,
    SINGLE_KETTLEBELL,
    type Implement,
} from './implements';
import { createJerkKeys, poseDip, type Catch } from './phases';

const CATCH_KEY_INDEX = 4;

export const createJerk = (implement: Implement, style: Catch) => {
    const keys = createJerkKeys(implement, style);
    // The last key is the rack position, where the clip should start.
    return createMotion(implement.load, [...keys.slice(-1), ...keys.slice(0, -1)], {
        posterKey: CATCH_KEY_INDEX,
    });
};

const createPushPress = (implement: Implement) => createJerk(implement, 'standing');

const poseSplit = (at: Vec, frontFootX: number, arms: Arm): Posture => ({
    at,
    arms,
    leftLeg: { foot: [frontFootX, 0, 13] },
    rightLeg: { foot: [-46, 0, 13], heel: 42 },
});

const JERK_BALANCE = createMotion(
    BARBELL,
    [
        stopAtPose(poseSplit([-10, 89, 0], 20, PRESS_BAR.rack), 0.4, 0.4),
        stopAtPose(poseSplit([-10, 78, 0], 20, PRESS_BAR.rack), 0.5),
        passThroughPose(poseSplit([-7, 90, 0], 20, PRESS_BAR.press), 0.28),
        stopAtPose(poseSplit([6, 73, 0], 50, PRESS_BAR.lockout), 0.28, 0.6),
        stopAtPose(poseSplit([-10, 89, 0], 20, PRESS_BAR.lockout), 0.7),
        passThroughPose(poseSplit([-10, 89, 0], 20, PRESS_BAR.press), 0.45),
    ],
    { posterKey: 3 },
);

export const jerkMotions: Motions = {
    'push-jerk': createJerk(PRESS_BAR, 'power'),
    'split-jerk': createJerk(PRESS_BAR, 'split'),
    'squat-jerk': createJerk(PRESS_BAR, 'squat'),
    'behind-the-neck-split-jerk': createJerk(createBackRackBar(34), 'split'),
    'jerk-balance': JERK_BALANCE,
    'jerk-dip': createMotion(
        BAR_RACKED,
        rep(standing(), poseDip('hip'), { outS: 0.7, backS: 0.45, holdS: 0.05 }),
    ),
    'dumbbell-push-jerk': createJerk(DUMBBELL_PAIR, 'power'),
    'kettlebell-jerk': createJerk(SINGLE_KETTLEBELL, 'power'),
    'double-kettlebell-jerk': createJerk({ ...KETTLEBELL_PAIR, hang: BETWEEN_LEGS }, 'power'),
    'kettlebell-split-jerk': createJerk(SINGLE_KETTLEBELL, 'split'),
    'barbell-push-press': createPushPress(PRESS_BAR),
    'behind-the-neck-push-press': createPushPress(createBackRackBar(SNATCH_GRIP_CM)),
    'dumbbell-push-press': createPushPress(DUMBBELL_PAIR),
    'one-arm-dumbbell-push-press': createPushPress(SINGLE_DUMBBELL),
    'kettlebell-push-press': createPushPress(SINGLE_KETTLEBELL),
    'double-kettlebell-push-press': createPushPress({ ...KETTLEBELL_PAIR, hang: BETWEEN_LEGS }),
};
