import { range } from 'es-toolkit';
import type { Key, Motions, Posture } from '@catalogue/figure/motion';
import { box, wall } from '@catalogue/figure/props/furniture';
import { block, bothSides, rod, type Prop } from '@catalogue/figure/props/shapes';
import type { Leg } from '@catalogue/figure/rig/pose';
import { pointIn, WORLD, yawed } from '@catalogue/figure/space/frame';
import type { Vec } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { gait, RUN } from '@catalogue/motions/shared/gait';
import { alternate, mirror, passThroughPose, stopAtPose } from '@catalogue/motions/shared/tempo';
import { HIGH_KNEE_STEP, JOG_STEP, pumpArm, stepInPlace, stepSideways } from '../common/locomotion';
import { buildAlternatingReps, buildRoundTrip, buildSideToSide } from '../common/timing';

const ATHLETIC: Posture = {
    at: [-16, 77, 0],
    lean: 30,
    nod: -22,
    arms: { raise: 30, out: 12, elbow: 85 },
    legs: { foot: [0, 0, 20], turn: 8, heel: 10 },
};

/** `rightZ` and `leftZ` are the positions of the feet across the floor. */
const createCariocaStep = (rightZ: number, leftZ: number, leftX: number, roll: number): Key =>
    passThroughPose(
        {
            at: [-2, 88, (rightZ + leftZ) / 2],
            roll,
            twist: -roll,
            lean: 6,
            arms: { raise: 65, plane: 80, elbow: 20 },
            rightLeg: { foot: [0, 0, rightZ], heel: 16 },
            leftLeg: { foot: [leftX, 0, -leftZ], heel: 16 },
        },
        0.28,
    );

/** Turns a pose with planted feet about the world's vertical axis. */
const turnPose = (key: Key, degrees: number): Key => {
    const turnLeg = (leg: Leg | undefined, sign: number) =>
        leg && 'foot' in leg
            ? {
                  ...leg,
                  foot: pointIn(yawed(WORLD, sign * degrees), leg.foot),
                  turn: (leg.turn ?? 0) + sign * degrees,
              }
            : leg;
    return {
        ...key,
        turn: degrees,
        at: pointIn(yawed(WORLD, degrees), key.at),
        rightLeg: turnLeg(key.rightLeg, 1),
        leftLeg: turnLeg(key.leftLeg, -1),
    };
};

const SHUTTLE_STRIDE = gait({ ...RUN, strideCm: 180, lean: 16 }).keys.map((key, index) => ({
    ...movePose(key, [-85, 0, 0]),
    ...(index === 0 && { moveS: 0.45 }),
}));
const LINE_TOUCH = stopAtPose(
    {
        at: [-18, 50, 18],
        lean: 62,
        sideBend: 18,
        nod: -25,
        rightLeg: { foot: [0, 0, 38], turn: 20 },
        leftLeg: { foot: [0, 0, 40] },
        rightArm: { hand: [24, 6, 56] },
        leftArm: pumpArm(-0.5),
    },
    0.45,
    0.1,
);

const TAP_BOX: Vec = [48, 28, 0];
const A_SKIP_HOP: Posture = {
    at: [0, 102, 0],
    rightLeg: { hip: 95, knee: 100, point: -10 },
    leftLeg: { foot: [0, 5, 9], heel: 25 },
    rightArm: pumpArm(-1),
    leftArm: pumpArm(1.3),
};
const A_SKIP_CONTACT: Posture = {
    at: [0, 91, 0],
    legs: { foot: [0, 0, 9], heel: 10 },
    arms: pumpArm(0),
};

const LADDER_SQUARE_CM = 46;
const drawLadder: Prop = ({ phase }) => [
    bothSides((sign) => rod([-115, 1, sign * 25], [115, 1, sign * 25], 0.8, 'band')),
    range(5).map((rung) =>
        block([-115 + LADDER_SQUARE_CM * (rung + 1 - phase), 1, 0], [3, 1, 50], 'band'),
    ),
];

const WALL_LEAN: Posture = {
    at: [48, 82, 0],
    lean: 34,
    arms: { palm: [135, 132, 22], slope: 90 },
    legs: { foot: [-6, 0, 9], heel: 38 },
};

export const footworkMotions: Motions = {
    'high-knees': { keys: stepInPlace(HIGH_KNEE_STEP) },
    'butt-kicks': { keys: stepInPlace({ ...JOG_STEP, hip: 8, knee: 142 }), view: 'side' },
    'a-skip': {
        keys: alternate([
            passThroughPose(A_SKIP_CONTACT, 0.14),
            passThroughPose(A_SKIP_HOP, 0.24),
            passThroughPose(
                {
                    ...A_SKIP_HOP,
                    at: [0, 92, 0],
                    leftLeg: A_SKIP_CONTACT.legs,
                    rightLeg: { hip: 62, knee: 75 },
                },
                0.16,
            ),
        ]),
        view: [66, 8],
    },
    'fast-feet': {
        keys: buildSideToSide(
            {
                ...ATHLETIC,
                leftLeg: { foot: [0, 0, 30], turn: 10, heel: 18 },
                rightLeg: { foot: [0, 9, 30], turn: 10, heel: 18 },
            },
            0.17,
        ),
        view: 'frontQuarter',
    },
    'lateral-shuffle': { keys: stepSideways(ATHLETIC, 46, 0.24), view: [20, 10] },
    carioca: {
        keys: buildRoundTrip(
            [
                createCariocaStep(-42, -92, 0, 0),
                createCariocaStep(-42, -22, 20, 32),
                createCariocaStep(28, -22, 20, 0),
                createCariocaStep(28, 46, -22, -32),
                createCariocaStep(96, 46, -22, 0),
            ],
            0.3,
            0.1,
        ),
        view: 'front',
    },
    'shuttle-run': {
        keys: [
            ...SHUTTLE_STRIDE,
            movePose(turnPose(mirror(LINE_TOUCH), 90), [125, 0, 0]),
            ...SHUTTLE_STRIDE.map((key) => turnPose(key, 180)),
            movePose(turnPose(LINE_TOUCH, 90), [-125, 0, 0]),
        ],
        props: [bothSides((sign) => block([sign * 182, 0.5, 0], [5, 1, 110], 'band'))],
        view: [55, 14],
    },
    'box-toe-tap': {
        keys: buildSideToSide(
            {
                at: [-2, 92, 0],
                lean: 6,
                rightLeg: { foot: [30, TAP_BOX[1], 9], heel: 6 },
                leftLeg: { foot: [-4, 0, 9], heel: 12 },
                rightArm: pumpArm(-0.8),
                leftArm: pumpArm(0.8),
            },
            0.4,
            {
                at: [-2, 100, 0],
                lean: 6,
                arms: pumpArm(0),
                legs: { foot: [6, 18, 9], heel: 16, slides: true },
            },
        ),
        props: [box(TAP_BOX, 36)],
        view: [72, 10],
    },
    'agility-ladder-run': {
        ...gait({
            ...RUN,
            strideCm: LADDER_SQUARE_CM,
            strideS: 0.5,
            contact: 7,
            liftCm: 22,
            heel: [16, 26],
            hipsCm: 91,
            bobCm: -2,
        }),
        props: [drawLadder],
        view: [60, 20],
    },
    'wall-drill': {
        keys: buildAlternatingReps(
            WALL_LEAN,
            { rightLeg: { foot: [66, 32, 9], heel: 20 } },
            { outS: 0.25, backS: 0.22, holdS: 0.35 },
        ),
        props: [wall(135)],
        view: [98, 8],
    },
};
