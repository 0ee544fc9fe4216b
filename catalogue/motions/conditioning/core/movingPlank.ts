import type { Motions, Posture } from '@catalogue/figure/motion';
import type { Arm } from '@catalogue/figure/rig/pose';
import { add } from '@catalogue/figure/space/vector';
import { ELBOW_CM, KNEE_CM, kneelingLeg, quadruped } from '@catalogue/motions/shared/floor';
import { alternate, mirror, rep, stopAtPose } from '@catalogue/motions/shared/tempo';
import { buildFloorMotion } from '../common/lying';
import {
    createDownwardDog,
    createHalfPike,
    HIGH_PLANK,
    LOW_PLANK,
    WIDE_PLANK,
} from '../common/postures';
import { drawRestingDumbbell } from '../common/props';
import {
    buildAlternatingReps,
    buildRep,
    buildSideToSide,
    type PoseOverrides,
} from '../common/timing';

const ALL_FOURS = quadruped();
const BIRD_DOG: PoseOverrides = {
    leftArm: { raise: 90, isPlumb: true },
    rightLeg: { hip: -90, point: 30, isPlumb: true },
};
const ON_LEFT_KNEE: Posture = {
    ...ALL_FOURS,
    pin: 'leftKnee',
    at: [0, KNEE_CM, -9],
    legs: { ...kneelingLeg(), slides: true },
};
const REACHING_ARM: Arm = { raise: 92, isPlumb: true };
const STEADY = { outS: 0.9, backS: 0.9, holdS: 0.4 };

const dragDumbbell = (z: number): Posture => ({
    ...WIDE_PLANK,
    twist: z < 0 ? -16 : 0,
    loose: [-24, 6.6, z],
    rightArm: { hand: [-24, 7, z], elbowTo: [-0.4, -1, 0.4], grip: 'neutral' },
});

const FOREARM_DOWN: Arm = { palm: [30, 0, 17], elbowTo: [1, -0.8, 0.1] };
const HALF_UP: Posture = {
    ...LOW_PLANK,
    at: add(LOW_PLANK.at, [-1, 5, 0]),
    lean: 79,
    twist: 26,
    leftArm: FOREARM_DOWN,
    rightArm: HIGH_PLANK.arms,
};
const UP_DOWN_POSES = [
    { ...LOW_PLANK, arms: FOREARM_DOWN },
    HALF_UP,
    { ...HIGH_PLANK, legs: LOW_PLANK.legs },
    mirror(HALF_UP),
];

export const movingPlankMotions: Motions = {
    'bird-dog': buildFloorMotion(
        buildAlternatingReps(ON_LEFT_KNEE, BIRD_DOG, { outS: 1.1, backS: 1, holdS: 0.7 }),
    ),
    'bird-dog-crunch': buildFloorMotion(
        buildRep(
            { ...ON_LEFT_KNEE, ...BIRD_DOG },
            {
                bend: 34,
                nod: 25,
                leftArm: { raise: -35, out: -18, elbow: 125, isPlumb: true },
                rightLeg: { hip: 38, knee: 140, point: 55, out: -5, isPlumb: true, slides: true },
            },
            { outS: 1.2 },
        ),
    ),
    'plank-shoulder-tap': {
        keys: buildAlternatingReps(
            WIDE_PLANK,
            {
                rightArm: {
                    hand: [10, -2, -14],
                    from: 'chest',
                    elbowTo: [1, -0.7, 0.2],
                    palmTo: 'back',
                },
            },
            { outS: 0.45, backS: 0.45 },
        ),
        view: [35, 10],
    },
    'plank-reach': buildFloorMotion(
        buildAlternatingReps(WIDE_PLANK, { rightArm: REACHING_ARM }, STEADY),
    ),
    'plank-row': buildFloorMotion(
        buildAlternatingReps(WIDE_PLANK, {
            rightArm: {
                hand: [12, -22, 22],
                from: 'chest',
                elbowTo: [-1, -0.5, 0.1],
                isFist: true,
            },
        }),
    ),
    'plank-leg-lift': buildFloorMotion(
        buildAlternatingReps(LOW_PLANK, { rightLeg: { hip: -20, point: 5 } }, STEADY),
    ),
    'bird-dog-plank': buildFloorMotion(
        buildAlternatingReps(
            HIGH_PLANK,
            { leftArm: REACHING_ARM, rightLeg: { hip: -22, point: 10 } },
            STEADY,
        ),
    ),
    'plank-knee-to-elbow': {
        keys: buildAlternatingReps(
            LOW_PLANK,
            { rightLeg: { ankle: [-68, 20, 40], kneeTo: [0.1, 0.6, 1], point: 20 } },
            {
                ...STEADY,
                holdS: 0.1,
                via: { ...LOW_PLANK, rightLeg: { ankle: [-108, 23, 26], kneeTo: [0.3, 0, 1] } },
            },
        ),
        view: [62, 34],
    },
    'plank-hip-dip': {
        keys: buildSideToSide(
            {
                ...LOW_PLANK,
                at: add(LOW_PLANK.at, [0, -7, 11]),
                turn: -12,
                lean: 75,
                roll: -48,
                twist: 48,
                arms: { hand: [33, ELBOW_CM, 9], elbowTo: [1, -0.7, 0.2], isFist: true },
            },
            1.2,
            { ...LOW_PLANK, at: add(LOW_PLANK.at, [0, 4, 0]), lean: 87 },
        ),
        view: [48, 22],
    },
    'plank-up-down': buildFloorMotion(
        alternate(UP_DOWN_POSES.map((pose) => stopAtPose(pose, 0.55))),
    ),
    'plank-pull-through': {
        keys: alternate([
            stopAtPose({ ...WIDE_PLANK, loose: [-24, 6.6, -26] }, 0.4, 0.1),
            stopAtPose(dragDumbbell(-26), 0.7, 0.1),
            stopAtPose(dragDumbbell(26), 1),
        ]),
        props: [drawRestingDumbbell((body) => body.loose)],
        view: [32, 14],
    },
    'plank-to-downward-dog': buildFloorMotion(
        rep(HIGH_PLANK, createDownwardDog({ ...HIGH_PLANK.legs, heel: 22 }), {
            outS: 1.3,
            holdS: 0.5,
            via: createHalfPike(HIGH_PLANK.legs),
        }),
    ),
};
