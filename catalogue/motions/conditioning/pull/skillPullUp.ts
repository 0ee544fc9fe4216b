import type { Key, Motions, Posture, ViewAngles } from '@catalogue/figure/motion';
import { box, post } from '@catalogue/figure/props/furniture';
import { rod } from '@catalogue/figure/props/shapes';
import { BAR_HEIGHT_CM } from '@catalogue/figure/props/stations';
import type { Arm, Heading, Leg } from '@catalogue/figure/rig/pose';
import { lerp } from '@catalogue/figure/space/vector';
import { hanging } from '@catalogue/motions/shared/furnished';
import {
    alternate,
    mirror,
    passThroughPose,
    rep,
    stopAtPose,
} from '@catalogue/motions/shared/tempo';
import {
    ABOVE_BAR,
    ARCH,
    createBarPose,
    gripBar,
    HOLLOW,
    ON_RINGS,
    OVER_BAR,
} from '../common/hanging';
import { extendLegs } from '../common/postures';

const SWING_VIEW: ViewAngles = [66, 8];
const PULLING = gripBar([0.1, -1, 0.6]);

const HIPS_UP = createBarPose(-38, -38, { lean: -48, arms: PULLING, legs: extendLegs(4) });
const CHIN_OVER = createBarPose(-17, -7, { lean: -14, arms: PULLING, legs: extendLegs(6) });
const PUSHED_AWAY = createBarPose(-36, -40, {
    lean: -24,
    bend: 16,
    arms: PULLING,
    legs: extendLegs(16),
});

/** Chin at the bar with the chest beside the right hand. */
const AT_ONE_HAND: Posture = {
    ...hanging(1, 50),
    at: [-14, BAR_HEIGHT_CM - 8, 31],
    leftArm: gripBar([-0.5, -1, 0], 50),
};

/** On the arc that keeps the left arm straight. */
const ARCHER_MIDPOINT: Posture = { ...hanging(0.5, 50), at: [-7, BAR_HEIGHT_CM - 38, 22] };

const createCommandoPose = (pull: number): Posture => ({
    ...hanging(pull),
    at: [-4 * pull, BAR_HEIGHT_CM - lerp(72, 15, pull), 15 * pull],
    rightArm: { ...gripBar([0.7, -pull, 0.4], 0, 'neutral'), hand: [9, BAR_HEIGHT_CM, 0] },
    leftArm: { ...gripBar([0.7, -pull, 0.4], 0, 'neutral'), hand: [19, BAR_HEIGHT_CM, 0] },
    furniture: [
        rod([-70, BAR_HEIGHT_CM, 0], [80, BAR_HEIGHT_CM, 0]),
        [-70, 80].map((x) => post([x, BAR_HEIGHT_CM + 4, 0])),
    ],
});

const LEGS_LEVEL: Leg = { ...extendLegs(90), isPlumb: true };

const createTransitionPose = (arms: Arm) =>
    createBarPose(-23, 9, { lean: -4, bend: 14, arms, legs: extendLegs(35) });
const ELBOWS_BACK: Heading = [-0.7, -0.8, 0.5];

const buildMuscleUp = (ascentKeys: Key[]): Key[] => [
    ...ascentKeys,
    passThroughPose(createTransitionPose(gripBar(ELBOWS_BACK)), 0.3),
    passThroughPose(OVER_BAR, 0.35),
    stopAtPose(ABOVE_BAR, 0.6, 0.4),
    passThroughPose(OVER_BAR, 0.6),
    passThroughPose(createTransitionPose(gripBar(ELBOWS_BACK)), 0.4),
    passThroughPose(PUSHED_AWAY, 0.4),
];

const STRICT = buildMuscleUp([stopAtPose(hanging(), 0.6, 0.3), passThroughPose(PUSHED_AWAY, 0.5)]);
const KIPPING = buildMuscleUp([
    stopAtPose(ARCH, 0.55),
    passThroughPose(HOLLOW, 0.4),
    passThroughPose({ ...HIPS_UP, lean: -68 }, 0.25),
]);

/** Rings let the body pass between the hands, so it stays more upright than on a bar. */
const adaptKeyToRings = (key: Key): Key => {
    const isAbove = key.at[1] > BAR_HEIGHT_CM + 50;
    return {
        ...key,
        ...ON_RINGS,
        ...(isAbove && { at: [2, key.at[1], 0], lean: 4, legs: extendLegs(8) }),
        arms: key.arms && { ...key.arms, grip: 'neutral' },
    };
};

export const skillPullUpMotions: Motions = {
    'kip-swing': {
        keys: [ARCH, HOLLOW].flatMap((pose) => [
            stopAtPose(pose, 0.33),
            passThroughPose(hanging(), 0.33),
        ]),
        view: SWING_VIEW,
    },
    'kipping-pull-up': {
        keys: [
            stopAtPose(ARCH, 0.5),
            passThroughPose(HOLLOW, 0.4),
            passThroughPose(HIPS_UP, 0.2),
            stopAtPose(CHIN_OVER, 0.3),
            passThroughPose(PUSHED_AWAY, 0.35),
        ],
        view: SWING_VIEW,
    },
    'butterfly-pull-up': {
        keys: [
            passThroughPose(ARCH, 0.25),
            passThroughPose(HOLLOW, 0.3),
            passThroughPose(HIPS_UP, 0.18),
            passThroughPose({ ...CHIN_OVER, legs: extendLegs(-12) }, 0.25),
            passThroughPose(
                createBarPose(-4, -38, {
                    lean: 16,
                    bend: -24,
                    nod: -20,
                    arms: gripBar([0.3, -0.4, 1]),
                    legs: { ...extendLegs(-12), knee: 25 },
                }),
                0.22,
            ),
        ],
        view: SWING_VIEW,
    },
    'chest-to-bar-pull-up': {
        keys: rep(
            hanging(0, 31),
            createBarPose(-17, 4, { lean: -14, bend: -16, arms: gripBar([-0.6, -1, 0.5], 31) }),
        ),
        posterKey: 1,
    },
    'jumping-pull-up': {
        keys: rep({ ...hanging(), lean: 6, legs: { foot: [2, 36, 11] } }, hanging(1), {
            outS: 0.5,
            backS: 0.9,
            holdS: 0.1,
        }),
        props: [box([2, 36, 0])],
    },
    'archer-pull-up': {
        keys: alternate(rep(hanging(0, 50), AT_ONE_HAND, { via: ARCHER_MIDPOINT })),
        view: 'back',
    },
    'typewriter-pull-up': {
        keys: [
            stopAtPose(hanging(0, 50), 1.3, 0.3),
            stopAtPose(hanging(1, 50), 1),
            stopAtPose(AT_ONE_HAND, 0.8, 0.2),
            stopAtPose(mirror(AT_ONE_HAND), 1.4, 0.2),
            stopAtPose(hanging(1, 50), 0.8),
        ],
        view: 'back',
    },
    'commando-pull-up': {
        keys: alternate(rep(createCommandoPose(0), createCommandoPose(1))),
        view: 'frontQuarter',
    },
    'l-sit-pull-up': {
        keys: rep({ ...hanging(0), legs: LEGS_LEVEL }, { ...hanging(1), legs: LEGS_LEVEL }),
    },
    'behind-the-neck-pull-up': {
        keys: rep(
            hanging(0, 44),
            createBarPose(11, -13, { lean: 8, nod: 28, arms: gripBar([-0.1, -1, 0.7], 44) }),
            { via: createBarPose(9, -42, { lean: 6, nod: 24, arms: gripBar([0.2, -0.6, 1], 44) }) },
        ),
        view: 'backQuarter',
        posterKey: 2,
    },
    'muscle-up': { keys: STRICT, view: SWING_VIEW, posterKey: 3 },
    'kipping-bar-muscle-up': { keys: KIPPING, view: SWING_VIEW, posterKey: 4 },
    'ring-muscle-up': { keys: STRICT.map(adaptKeyToRings), posterKey: 3 },
    'kipping-ring-muscle-up': { keys: KIPPING.map(adaptKeyToRings), posterKey: 4 },
};
