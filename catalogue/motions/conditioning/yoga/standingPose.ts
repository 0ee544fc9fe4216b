import type { Motions, Posture } from '@catalogue/figure/motion';
import type { Arm, LegPlant } from '@catalogue/figure/rig/pose';
import { plank } from '@catalogue/motions/shared/floor';
import { squatting, standing, TALL_CM } from '@catalogue/motions/shared/standing';
import { mirror, passThroughPose, stopAtPose } from '@catalogue/motions/shared/tempo';
import { plantToes } from '../common/fitting';
import {
    ARMS_UP,
    createDownwardDog,
    createHalfPike,
    HIGH_PLANK,
    PALMS_TOGETHER,
    RUNNERS_LUNGE,
} from '../common/postures';
import { buildStretch, DEEP_SQUAT, ON_LEFT_LEG } from '../common/stretching';
import { type PoseOverrides } from '../common/timing';

const ARMS_LEVEL: Arm = { raise: 90, plane: 90 };

/** A wide stance with the right foot turned out. */
const WIDE: Posture = {
    at: [-3, TALL_CM, 0],
    rightLeg: { foot: [0, 0, 58], turn: 86 },
    leftLeg: { foot: [0, 0, 54], turn: -8 },
};
const WARRIOR_TWO: PoseOverrides = { at: [-2, 64, 14], look: 75, arms: ARMS_LEVEL };

const SALUTE_FEET: LegPlant = { foot: [-30, 0, 9] };
const MOUNTAIN: Posture = { at: [-32, 93, 0], arms: PALMS_TOGETHER, legs: SALUTE_FEET };
const UPWARD_SALUTE: Posture = { ...MOUNTAIN, bend: -16, nod: -18, arms: ARMS_UP };
const FOLDED: Posture = {
    at: [-42, 91, 0],
    lean: 112,
    bend: 48,
    arms: HIGH_PLANK.arms,
    legs: SALUTE_FEET,
};
const LUNGE: Posture = { ...RUNNERS_LUNGE, at: [-58, 56, 0], lean: 84, rightLeg: SALUTE_FEET };
const SALUTATION_DESCENT = [
    MOUNTAIN,
    UPWARD_SALUTE,
    FOLDED,
    LUNGE,
    HIGH_PLANK,
    { ...plantToes(plank(0.75, { handOut: 21 })), legs: HIGH_PLANK.legs },
    { ...HIGH_PLANK, at: [-48, 24, 0], lean: 74, bend: -48, nod: -18 } satisfies Posture,
];
const SUN_SALUTATION = [
    ...SALUTATION_DESCENT.map((pose) => stopAtPose(pose, 0.9, 0.12)),
    passThroughPose(createHalfPike(HIGH_PLANK.legs), 0.65),
    stopAtPose(createDownwardDog({ ...HIGH_PLANK.legs, heel: 22 }), 0.45, 0.12),
    passThroughPose(createHalfPike(HIGH_PLANK.legs), 0.45),
    ...[mirror(LUNGE), FOLDED, UPWARD_SALUTE].map((pose) => stopAtPose(pose, 0.9, 0.12)),
];

export const standingPoseMotions: Motions = {
    'warrior-i': buildStretch(
        {
            at: [-4, TALL_CM, 0],
            rightLeg: { foot: [46, 0, 12] },
            leftLeg: { foot: [-52, 0, 14], turn: 48 },
        },
        { at: [4, 68, 0], lean: 8, bend: -16, nod: -10, arms: ARMS_UP },
        [68, 8],
    ),
    'warrior-ii': buildStretch(WIDE, WARRIOR_TWO, [8, 8]),
    'warrior-iii': buildStretch(
        { ...ON_LEFT_LEG, arms: ARMS_UP, rightLeg: { hip: -12, knee: 25, point: 10 } },
        { at: [-8, TALL_CM, -4], lean: 88, rightLeg: { hip: -2, point: 20 } },
        'side',
    ),
    'triangle-pose': buildStretch(
        { ...WIDE, arms: ARMS_LEVEL },
        {
            at: [-3, 84, -6],
            tilt: 48,
            sideBend: 32,
            look: -50,
            rightArm: { raise: 80, plane: 82 },
            leftArm: { raise: 100, plane: 90 },
        },
        [8, 8],
    ),
    'extended-side-angle': buildStretch(
        { ...WIDE, ...WARRIOR_TWO },
        {
            at: [-2, 58, 14],
            tilt: 38,
            sideBend: 14,
            look: -35,
            rightArm: { raise: 0, elbow: 90, isPlumb: true },
            leftArm: { raise: 176, plane: 90 },
        },
        [8, 8],
    ),
    'tree-pose': buildStretch(
        { ...ON_LEFT_LEG, rightLeg: { ankle: [0, 18, 8], kneeTo: [1, 0, 0.6], point: 30 } },
        {
            arms: PALMS_TOGETHER,
            rightLeg: { ankle: [2, 62, 2], kneeTo: [0.4, 0, 1], point: 40, invert: 20 },
        },
        'front',
    ),
    'chair-pose': buildStretch(
        standing('together'),
        { ...squatting(0.52, 'together', 36), bend: -8, arms: ARMS_UP },
        [68, 8],
    ),
    'deep-squat-hold': buildStretch(
        { at: [-2, 92, 0], legs: DEEP_SQUAT.legs },
        { ...DEEP_SQUAT, arms: { ...PALMS_TOGETHER, elbowTo: [0.4, -1, 1] } },
        'frontQuarter',
    ),
    'sun-salutation': {
        keys: SUN_SALUTATION,
        view: 'side',
        posterKey: 8,
    },
};
