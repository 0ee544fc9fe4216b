import type { Motions } from '@catalogue/figure/motion';
import { landmine } from '@catalogue/figure/props/stations';
import { WORLD } from '@catalogue/figure/space/frame';
import { add } from '@catalogue/figure/space/vector';
import { reachFromChest, reachFromShoulders } from '@catalogue/motions/shared/arms';
import { buildMotion, type ArmKey, type Rep, type Sequence } from '../kit/buildMotion';
import { createLandmine, createOneArmLandmine } from '../kit/machines';
import { HALF_KNEELING, KNEELING, STANDING } from '../kit/positions';
import { getLockout } from '../kit/reps';

/** A lower body needs a steeper `raise` to follow the arc of the same bar. */
const createLandminePress = (handOut: number, raise: number): Rep => ({
    start: reachFromChest([20, -2, handOut], [0.1, -1, 0.25], 'neutral'),
    end: reachFromShoulders(add(getLockout(raise, handOut), [0, 3, 0]), [0.5, -1, 0.4], 'neutral'),
    startPose: { lean: 2 },
    endPose: { lean: 9 },
    view: [54, 12],
});

const STANDING_LANDMINE_PRESS = createLandminePress(3.5, 118);
const TWO_HAND_LANDMINE = createLandmine(WORLD.x, (body) => body.hands);

const NEAR_HAND = reachFromChest([20, 0, 18], [0.1, -1, 0.25], 'neutral');
const FAR_HAND = reachFromChest([21, 0, -11], [0.5, -1, 0.2], 'neutral');
const LANDMINE_LOCKOUT: ArmKey = {
    arm: STANDING_LANDMINE_PRESS.end,
    lean: 9,
    moveS: 0.9,
    holdS: 0.15,
};
const SHOULDER_TO_SHOULDER_PRESS: Sequence = {
    keys: [
        { arm: NEAR_HAND, leftArm: FAR_HAND, lean: 2, moveS: 1.1, holdS: 0.2 },
        LANDMINE_LOCKOUT,
        { arm: FAR_HAND, leftArm: NEAR_HAND, lean: 2, moveS: 1.1, holdS: 0.2 },
        LANDMINE_LOCKOUT,
    ],
    view: [48, 12],
};

export const landminePressMotions: Motions = {
    'landmine-press': buildMotion(STANDING, STANDING_LANDMINE_PRESS, TWO_HAND_LANDMINE),
    'one-arm-landmine-press': buildMotion(
        STANDING,
        createLandminePress(19, 118),
        createOneArmLandmine(WORLD.x),
    ),
    'half-kneeling-landmine-press': buildMotion(
        HALF_KNEELING,
        createLandminePress(19, 133),
        createOneArmLandmine(WORLD.x),
    ),
    'kneeling-landmine-press': buildMotion(
        KNEELING,
        createLandminePress(3.5, 133),
        TWO_HAND_LANDMINE,
    ),
    'shoulder-to-shoulder-landmine-press': buildMotion(STANDING, SHOULDER_TO_SHOULDER_PRESS, {
        prop: landmine([160, 0, 0]),
    }),
};
