import { range } from 'es-toolkit';
import type { Motions, Posture } from '@catalogue/figure/motion';
import { wall } from '@catalogue/figure/props/furniture';
import { block, bothSides, disc, rod, sphere, type Prop } from '@catalogue/figure/props/shapes';
import { forSide } from '@catalogue/figure/props/stations';
import { SIDES, type Leg } from '@catalogue/figure/rig/pose';
import { pitched, placed, pointIn, shifted } from '@catalogue/figure/space/frame';
import { add, between, cosDeg, sinDeg, type Vec } from '@catalogue/figure/space/vector';
import { cycle } from '@catalogue/motions/shared/tempo';
import { addTravel } from '../common/locomotion';
import { PALMS_TOGETHER } from '../common/postures';
import { drawHelmet } from '../common/props';
import { buildRoundTrip, buildSideToSide, splitIntoSteps } from '../common/timing';

const SKATE_HEIGHT_CM = 7;

const drawSkates: Prop = (body) =>
    SIDES.map((side) =>
        [-10, -2, 6, 14].map((x) =>
            disc(pointIn(body[side].sole, [x, -3.5, 0]), body[side].sole.z, 3.5, 2.5, 'band'),
        ),
    );

const pushSkate = (push: number): Leg => ({
    foot: [-22 * Math.max(0, push), SKATE_HEIGHT_CM, 14 + 26 * Math.max(0, push)],
    turn: 10 + 22 * Math.max(0, push),
    slides: true,
});

const createSkatingPose = (phase: number): Posture => {
    const push = sinDeg(360 * phase);
    return {
        at: [-16, 82, -15 * push],
        lean: 42,
        nod: -30,
        twist: -14 * push,
        rightLeg: pushSkate(push),
        leftLeg: pushSkate(-push),
        rightArm: { raise: 25 + 50 * push, out: 12, elbow: 35 },
        leftArm: { raise: 25 - 50 * push, out: 12, elbow: 35 },
    };
};

const drawSkis: Prop = (body) =>
    SIDES.map((side) => {
        const { sole, hand } = body[side];
        return [
            block(shifted(sole, [5, -1, 0]), [150, 2, 9], 'band'),
            block(pitched(shifted(sole, [85, 1.5, 0]), 25), [13, 2, 9], 'band'),
            rod(hand, add(hand, forSide([-70, -62, 12], side)), 0.9),
        ];
    });

const createSkiingPose = (phase: number): Posture => {
    const sway = sinDeg(360 * phase);
    const turn = 20 * cosDeg(360 * phase);
    return {
        at: [-14, 80 - 6 * Math.abs(sway), 14 * sway],
        turn,
        tilt: -14 * sway,
        sideBend: 14 * sway,
        lean: 32,
        nod: -25,
        arms: { raise: 22, out: 22, elbow: 55, isPlumb: true },
        rightLeg: { foot: [0, 3, 11 + 42 * sway], turn, edge: -16 * sway, slides: true },
        leftLeg: { foot: [0, 3, 11 - 42 * sway], turn: -turn, edge: 16 * sway, slides: true },
    };
};

const drawSnowboard: Prop = ({ left, right }) => {
    const centre = placed(right.sole, between(left.sole.origin, right.sole.origin));
    return [
        block(shifted(centre, [0, -1, 0]), [29, 2, 124], 'band'),
        bothSides((sign) => disc(pointIn(centre, [0, -1, sign * 62]), centre.y, 14.5, 2, 'band')),
    ];
};

const createSnowboardPose = (phase: number): Posture => {
    const toeEdge = sinDeg(360 * phase);
    return {
        at: [-12 + 4 * toeEdge, 77 + 4 * toeEdge, 0],
        lean: 26,
        look: -55,
        twist: -15,
        nod: -12,
        arms: { raise: 45, plane: 70, elbow: 25 },
        legs: {
            foot: [-18 * toeEdge, 2 + 4 * Math.abs(toeEdge), 27],
            slope: -16 * toeEdge,
            slides: true,
        },
    };
};

const CLIMB_STEP_COUNT = 4;
const getHandHold = (progress: number): Vec => [30, 178 + 76 * progress, 30];
const getFootHold = (progress: number): Vec => [22, 22 + 76 * progress, 24];
const createClimbingPose = (progress: number): Posture => ({
    at: [-8, 98 + 76 * progress, 0],
    lean: 4,
    nod: -22,
    arms: { hand: getHandHold(progress), grip: 'overhand', isFist: true },
    legs: { foot: getFootHold(progress), turn: 48 },
});
const CLIMBING_WALL: Prop = [
    wall(36, 'x', 280),
    range(CLIMB_STEP_COUNT + 1).map((step) =>
        SIDES.map((side) => [
            sphere(
                forSide(add(getHandHold(step / CLIMB_STEP_COUNT), [4, -1, 0]), side),
                4.5,
                'band',
            ),
            sphere(
                forSide(add(getFootHold(step / CLIMB_STEP_COUNT), [10, -5, 8]), side),
                5.5,
                'rubber',
            ),
        ]),
    ),
];

const STEP_WIDE: Posture = {
    at: [-4, 84, 0],
    legs: { foot: [0, 0, 32], turn: 10 },
    arms: { raise: 70, plane: 80, elbow: 30 },
};
const STEP_TOUCH: Posture = {
    at: [-2, 91, 27],
    rightLeg: STEP_WIDE.legs,
    leftLeg: { foot: [0, 0, -17], heel: 35 },
    arms: PALMS_TOGETHER,
};

export const sportMotions: Motions = {
    aerobics: { keys: buildSideToSide(STEP_TOUCH, 0.95, STEP_WIDE), view: 'front' },
    skating: {
        ...addTravel(cycle(2, createSkatingPose), 400),
        props: [drawSkates, drawHelmet],
        view: 'frontQuarter',
    },
    skiing: {
        ...addTravel(cycle(2.8, createSkiingPose), 700),
        props: [drawSkis, drawHelmet],
        view: [36, 16],
    },
    snowboarding: {
        keys: cycle(3, createSnowboardPose),
        props: [drawSnowboard, drawHelmet],
        view: [-35, 14],
    },
    climbing: {
        keys: buildRoundTrip(splitIntoSteps(createClimbingPose, CLIMB_STEP_COUNT), 0.9),
        props: [CLIMBING_WALL],
        view: [140, 10],
    },
};
