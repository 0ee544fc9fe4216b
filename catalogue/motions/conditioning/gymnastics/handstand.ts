import type { Key, Motions, Posture } from '@catalogue/figure/motion';
import { wall } from '@catalogue/figure/props/furniture';
import type { Arm, ArmPlant, Leg } from '@catalogue/figure/rig/pose';
import { add, cosDeg, lerp, sinDeg } from '@catalogue/figure/space/vector';
import { hold, passThroughPose, rep } from '@catalogue/motions/shared/tempo';
import { extendLegs, HIGH_PLANK, TUCKED_LEGS } from '../common/postures';
import {
    buildAlternatingReps,
    buildRoundTrip,
    splitIntoSteps,
    type SceneOptions,
} from '../common/timing';

const ON_PALMS: ArmPlant = { palm: [0, 0, 21], elbowTo: [1, -0.3, 0.4] };

const createHandstand = (lean: number, x = -4): Posture => ({
    pin: 'shoulders',
    at: [x, 63, 0],
    lean,
    nod: -25,
    arms: ON_PALMS,
    legs: extendLegs(),
});

const buildKickUp = (top: Posture) =>
    rep(
        {
            ...createHandstand(128, -10),
            leftLeg: { foot: [-72, 0, 9], heel: 35 },
            rightLeg: extendLegs(30),
        },
        top,
        {
            outS: 1.2,
            holdS: 3,
            backS: 1.2,
            via: { ...createHandstand(165), leftLeg: extendLegs(75), rightLeg: extendLegs(-12) },
        },
    );

const WALL_X = -146;
const WALL: SceneOptions = { props: [wall(WALL_X, 'x', 235)], view: [72, 10] };

/** From level with the feet on the wall, at 0, to almost upright, at 1. */
const createWallWalkPose = (progress: number): Posture => {
    const lean = lerp(100, 167, progress ** 0.75);
    const x = WALL_X + lerp(10, 17, progress) + 134 * sinDeg(lean);
    return {
        ...createHandstand(lean, x),
        arms: { ...ON_PALMS, palm: [x + 6, 0, 21] },
        legs: {
            foot: [WALL_X, lerp(54, 70, progress ** 2) - 134 * cosDeg(lean), 9],
            slope: -90,
            heel: lean - 90,
        },
    };
};

const FACING_WALL: Posture = { ...createWallWalkPose(1), legs: extendLegs() };

const createHeadstand = (lean: number, legs: Leg, bend = 0): Posture => ({
    pin: 'head',
    at: [0, 11, 0],
    lean,
    bend,
    arms: { hand: [9, 5, 3], elbowTo: [1, 0.25, 0.55], grip: 'neutral' },
    legs,
});

const CROW_ARMS: Arm = { palm: [0, 0, 20], elbowTo: [-0.2, -1, 0.15] };
const createCrowPose = (x: number, lean: number, legs: Leg): Posture => ({
    pin: 'shoulders',
    at: [x, 48, 0],
    lean,
    bend: 35,
    nod: -50,
    arms: CROW_ARMS,
    legs,
});

const STRIDE_CM = 50;

const createHandStep = (step: number): Key => ({
    ...passThroughPose(createHandstand(184, (step * STRIDE_CM) / 2 + 9), 0.45),
    bend: -10,
    tilt: step ? 2 : -2,
    legs: { hip: -4, knee: 18, out: 4, point: 40 },
    rightArm: { ...ON_PALMS, palm: [STRIDE_CM / 2, 0, 21] },
    leftArm: { ...ON_PALMS, palm: [step * STRIDE_CM, 0, 21] },
});

export const handstandMotions: Motions = {
    handstand: { keys: buildKickUp(createHandstand(180)), view: [100, 8], posterKey: 2 },
    'wall-handstand': {
        keys: buildKickUp(createHandstand(188)),
        props: [wall(22, 'x', 235)],
        view: [108, 8],
        posterKey: 2,
    },
    'chest-to-wall-handstand': { keys: hold(FACING_WALL), ...WALL },
    'wall-walk': {
        keys: buildRoundTrip([HIGH_PLANK, ...splitIntoSteps(createWallWalkPose, 5)], 0.5, 0.6),
        ...WALL,
    },
    'handstand-shoulder-tap': {
        keys: buildAlternatingReps(
            FACING_WALL,
            {
                at: add(FACING_WALL.at, [0, 0, -8]),
                rightArm: {
                    hand: [13, 3, 12],
                    from: 'chest',
                    elbowTo: [0.6, 0.3, 1],
                    palmTo: 'back',
                },
            },
            { outS: 0.45, backS: 0.4 },
        ),
        ...WALL,
        view: 'frontQuarter',
    },
    'handstand-walk': { keys: [0, 1].map(createHandStep), travel: [STRIDE_CM, 0, 0], view: 'side' },
    headstand: {
        keys: rep(
            createHeadstand(150, { foot: [-78, 0, 7], heel: 55 }, 16),
            createHeadstand(180, extendLegs()),
            {
                outS: 2.6,
                holdS: 2.5,
                backS: 2.2,
                via: createHeadstand(178, TUCKED_LEGS, 8),
            },
        ),
        view: [105, 10],
        posterKey: 2,
    },
    'crow-pose': {
        keys: hold(
            createCrowPose(17, 92, { ankle: [-44, 44, 6], kneeTo: [0.6, 1, 0.55], point: 50 }),
            createCrowPose(-2, 72, { foot: [-48, 0, 9], heel: 50, kneeTo: [0.6, 1, 0.55] }),
        ),
        view: 'side',
    },
};
