import type { Key, Motions, Posture } from '@catalogue/figure/motion';
import type { Arm } from '@catalogue/figure/rig/pose';
import { add } from '@catalogue/figure/space/vector';
import { squatting, standing } from '@catalogue/motions/shared/standing';
import { passThroughPose, stopAtPose } from '@catalogue/motions/shared/tempo';
import { HIGH_PLANK, PALMS_TOGETHER } from '../common/postures';
import { buildAlternatingReps, buildSideToSide } from '../common/timing';

const createJackPose = (footOut: number, arms: Arm, hipsCm = 88): Posture => ({
    at: [-3, hipsCm, 0],
    arms,
    legs: { foot: [0, 0, footOut], turn: footOut / 2, heel: 8 },
});
const createJackFlight = (arms: Arm, footOut = 22): Posture => ({
    at: [-1, 101, 0],
    arms,
    legs: { foot: [0, 6, footOut], turn: 10, heel: 25, slides: true },
});
const raiseSideways = (raise: number): Arm => ({ raise, plane: 88, rotate: 80, elbow: 12 });
const openAtShoulderHeight = (plane: number): Arm => ({
    raise: 88,
    plane,
    rotate: plane,
    elbow: 4,
});

const buildJack = (closed: Posture, flight: Posture, open: Posture, moveS = 0.24): Key[] => [
    stopAtPose(closed, moveS),
    passThroughPose(flight, moveS),
    stopAtPose(open, moveS),
    passThroughPose(flight, moveS),
];

const spreadPlankFeet = (heightCm: number, outCm: number): Posture => ({
    ...HIGH_PLANK,
    at: add(HIGH_PLANK.at, [0, heightCm / 2, 0]),
    lean: (HIGH_PLANK.lean ?? 0) + heightCm / 2,
    legs: {
        ...HIGH_PLANK.legs,
        foot: add(HIGH_PLANK.legs.foot, [outCm / 6, heightCm, outCm]),
        slides: heightCm > 0,
    },
});

export const jumpingJackMotions: Motions = {
    'jumping-jack': {
        keys: buildJack(
            createJackPose(7, raiseSideways(8), 91),
            createJackFlight(raiseSideways(90)),
            createJackPose(38, raiseSideways(166)),
        ),
        view: 'front',
    },
    'seal-jack': {
        keys: buildJack(
            createJackPose(7, openAtShoulderHeight(-15), 91),
            createJackFlight(openAtShoulderHeight(40)),
            createJackPose(38, openAtShoulderHeight(92)),
        ),
        view: [26, 12],
    },
    'squat-jack': {
        keys: buildJack(
            createJackPose(7, PALMS_TOGETHER, 90),
            createJackFlight(PALMS_TOGETHER),
            { ...squatting(0.8, 'wide'), arms: PALMS_TOGETHER },
            0.34,
        ),
        view: [26, 10],
    },
    'step-jack': {
        keys: buildAlternatingReps(
            { ...standing('together'), arms: raiseSideways(8) },
            {
                at: [-4, 88, 2],
                arms: raiseSideways(166),
                rightLeg: { foot: [0, 0, 50], turn: 15, heel: 30 },
            },
            { outS: 0.5, backS: 0.5, holdS: 0 },
        ),
        view: 'front',
    },
    'split-jack': {
        keys: buildSideToSide(
            {
                at: [-3, 85, 0],
                rightLeg: { foot: [28, 0, 10] },
                leftLeg: { foot: [-36, 0, 10], heel: 35 },
                leftArm: { raise: 160, elbow: 8 },
                rightArm: { raise: -25, elbow: 8 },
            },
            0.5,
            createJackFlight({ raise: 60, elbow: 8 }, 10),
        ),
        view: [66, 8],
    },
    'plank-jack': {
        keys: buildJack(HIGH_PLANK, spreadPlankFeet(9, 16), spreadPlankFeet(0, 34), 0.2),
        view: [42, 28],
    },
};
