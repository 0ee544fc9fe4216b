import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { bodyIn } from '@catalogue/figure/rig/body';
import type { Arm } from '@catalogue/figure/rig/pose';
import { add, type Vec } from '@catalogue/figure/space/vector';
import { plank } from '@catalogue/motions/shared/floor';
import {
    alternate,
    LOWER_FIRST,
    mirror,
    passThroughPose,
    rep,
    stopAtPose,
} from '@catalogue/motions/shared/tempo';
import { plantToes } from '../common/fitting';
import {
    createDownwardDog,
    createHalfPike,
    HAND_BEHIND_BACK,
    HIGH_PLANK,
    plantPalms,
} from '../common/postures';

const createAirbornePlank = (arms: Arm): Posture => ({
    ...plank(),
    level: ['shoulders', 76],
    arms,
});

const buildExplosivePushUp = (airborneArms: Arm): Motion => ({
    keys: [
        stopAtPose(plank(1), 0.6, 0.15),
        passThroughPose(plank(), 0.3),
        passThroughPose(createAirbornePlank(airborneArms), 0.22),
        passThroughPose(plank(0.1), 0.24),
    ],
    view: [42, 14],
    posterKey: 2,
});

/** Hands far apart, with the chest `turn` degrees toward the right one. */
const createWidePlank = (depth: number, turn = 0): Posture => ({
    ...plank(depth, { handOut: 48 }),
    turn,
    arms: { palm: [-6, 0, 53], turn: 75, elbowTo: [-1, -0.7, 0.3] },
});

const ARCHER_BOTTOM = createWidePlank(0.95, 9);
/** On the arc of the left shoulder around its hand, which keeps that elbow straight. */
const ARCHER_MIDPOINT = createWidePlank(0.45, 5.4);

const createOneArmPlank = (depth: number): Posture => ({
    ...plank(depth),
    at: add(plank().at, [5, 0, 0]),
    legs: { hip: 0, out: 17, point: -4 },
    rightArm: { palm: [-4, 0, 16], elbowTo: [-0.6, -1, 0.3] },
    leftArm: HAND_BEHIND_BACK,
});

const BOTTOM = plantToes(plank(0.95, { handOut: 21 }));
/** Has the same pin as `OPENED`, so that the supporting arm stays straight between the two. */
const PLANK_ON_LEFT_ARM: Posture = {
    ...HIGH_PLANK,
    pin: 'leftShoulder',
    at: bodyIn(HIGH_PLANK).left.shoulder,
};
const OPENED: Posture = {
    ...HIGH_PLANK,
    pin: 'leftShoulder',
    at: [-5, 58, -17],
    lean: 67,
    turn: -5,
    roll: 50,
    twist: 35,
    rightArm: { raise: 90, plane: 90 },
};

const createDivePose = (at: Vec, lean: number, bend: number, heel: number): Posture => ({
    at,
    lean,
    bend,
    nod: -20,
    arms: plantPalms(0, 21),
    legs: { foot: [-128, 0, 14], heel },
});

export const advancedPushUpMotions: Motions = {
    'plyometric-push-up': buildExplosivePushUp(plantPalms(0, 25, 22)),
    'clap-push-up': buildExplosivePushUp({ hand: [48, -4, 1], from: 'chest', grip: 'neutral' }),
    'archer-push-up': {
        keys: alternate(
            rep(createWidePlank(0), ARCHER_BOTTOM, { ...LOWER_FIRST, via: ARCHER_MIDPOINT }),
        ),
        view: [18, 22],
    },
    'side-to-side-push-up': {
        keys: alternate([
            stopAtPose(createWidePlank(0), 0.5, 0.2),
            passThroughPose(ARCHER_MIDPOINT, 0.5),
            stopAtPose(ARCHER_BOTTOM, 0.5),
            stopAtPose(mirror(ARCHER_BOTTOM), 1.2),
            passThroughPose(mirror(ARCHER_MIDPOINT), 0.5),
        ]),
        view: [18, 22],
    },
    'one-arm-push-up': {
        keys: rep(createOneArmPlank(0), createOneArmPlank(0.9), LOWER_FIRST),
        view: [40, 24],
    },
    'spiderman-push-up': {
        keys: alternate(
            rep(
                HIGH_PLANK,
                { ...BOTTOM, rightLeg: { ankle: [-62, 17, 46], kneeTo: [0, 0.6, 1], point: 20 } },
                {
                    ...LOWER_FIRST,
                    via: {
                        ...plantToes(plank(0.45, { handOut: 21 })),
                        rightLeg: { ankle: [-105, 26, 30], kneeTo: [0.4, 0, 1] },
                    },
                },
            ),
        ),
        view: [55, 35],
    },
    'push-up-with-rotation': {
        keys: alternate([
            stopAtPose(mirror(PLANK_ON_LEFT_ARM), 0.8),
            stopAtPose(BOTTOM, 0.9),
            passThroughPose(PLANK_ON_LEFT_ARM, 0.7),
            stopAtPose(OPENED, 0.9, 0.4),
        ]),
        posterKey: 3,
    },
    'hindu-push-up': {
        keys: [
            stopAtPose(createDownwardDog({ foot: [-128, 0, 14], heel: 22 }), 0.5, 0.2),
            passThroughPose(createDivePose([-50, 56, 0], 122, -10, 50), 0.8),
            passThroughPose(createDivePose([-39, 28, 0], 100, -20, 56), 0.5),
            stopAtPose(createDivePose([-35, 22, 0], 68, -48, 68), 0.7, 0.3),
            passThroughPose(createDivePose([-44, 55, 0], 97, -22, 57), 0.4),
            passThroughPose(createHalfPike({ foot: [-128, 0, 14] }), 0.35),
        ],
        view: 'side',
    },
    'pseudo-planche-push-up': {
        keys: [0.12, 0.85].map((depth) =>
            stopAtPose(
                {
                    ...plank(depth),
                    arms: { palm: [-28, 0, 27], turn: 95, elbowTo: [-1, -0.5, 0.1] },
                },
                1.2,
                0.2,
            ),
        ),
        view: 'side',
    },
};
