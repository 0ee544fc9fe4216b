import { clamp } from 'es-toolkit';
import type { Posture, ViewAngles } from '@catalogue/figure/motion';
import type {
    Arm,
    ArmAngles,
    ArmPlant,
    ArmReach,
    LegAngles,
    LegPlant,
} from '@catalogue/figure/rig/pose';
import { add, lerp } from '@catalogue/figure/space/vector';
import { forearmPlank, ON_HANDS_CM, plank } from '@catalogue/motions/shared/floor';
import { createPikePose, plantToes } from './fitting';

/** Looks down on floor work enough to tell the near limbs from the far ones. */
export const FLOOR_VIEW: ViewAngles = [68, 17];

export const ARMS_UP: ArmAngles = { raise: 172, out: 5, elbow: 4 };
export const HAND_BEHIND_BACK: Arm = {
    hand: [-14, 10, 3],
    from: 'hips',
    elbowTo: 'out',
    palmTo: 'back',
};
export const PALMS_TOGETHER: ArmReach = {
    hand: [23, -8, 1],
    from: 'chest',
    elbowTo: [0, -1, 0.7],
    grip: 'neutral',
    wrist: -45,
};

/** Straight, together and pointed. */
export const extendLegs = (hip = 0, out = -2): LegAngles => ({ hip, out, point: 45 });
export const TUCKED_LEGS: LegAngles = { hip: 125, knee: 135, point: 45 };

export const plantPalms = (x: number, out = 25, heightCm = 0): ArmPlant => ({
    palm: [x, heightCm, out],
    elbowTo: [-0.5, -1, 0.6],
});

export const HIGH_PLANK = plantToes(plank(0, { handOut: 21 }));
export const LOW_PLANK = plantToes(forearmPlank());

/** A plank whose feet hang in straps or lie on a ball. */
export const createRaisedPlank = (anklesCm: number, depth = 0): Posture => ({
    pin: 'ankles',
    at: [-140, anklesCm, 0],
    lean: 88,
    level: ['shoulders', lerp(ON_HANDS_CM, 25, depth)],
    nod: -10 - 15 * depth,
    legs: extendLegs(),
    arms: plantPalms(0, 23),
});

/** An upside-down V on palms at x = 0. */
export const createDownwardDog = (legs: LegPlant): Posture => ({
    ...createPikePose(legs, [-5, 2.5, 0], 110.5),
    arms: { palm: [0, 0, 21], elbowTo: [1, -0.3, 0.6] },
});

/** Halfway from a plank to a downward dog. Passing through it keeps the arms and legs straight. */
export const createHalfPike = (legs: LegPlant): Posture => ({
    ...createPikePose({ ...legs, heel: 45 }, [-26, 56, 0]),
    arms: { palm: [0, 0, 21], elbowTo: [0.5, -1, 0.6] },
});

/** A straight body that pivots on its toes when it leans forward and on its heels when it leans back. */
export const createSlantedPose = (lean: number): Posture => ({
    pin: lean > 0 ? 'toes' : 'heels',
    at: [0, 0, 0],
    lean,
    legs: { hip: 0, out: 1, point: clamp(-lean, -24, 22) },
});

/** Leaning back on the hands with the knees bent and the hips at this height. */
export const createCrabPose = (hipsCm: number, lean: number, x = 0): Posture => ({
    at: [x, hipsCm, 0],
    lean,
    nod: -lean / 2.5,
    arms: { palm: [-44, 0, 24], turn: 110, elbowTo: 'back' },
    legs: { foot: [54, 0, 13] },
});

/** A high plank with the right foot outside the right hand. */
export const RUNNERS_LUNGE: Posture = {
    ...HIGH_PLANK,
    at: [-54, 38, 0],
    lean: 66,
    bend: 6,
    rightLeg: { foot: [-6, 0, 38], turn: 15 },
};

export const WIDE_PLANK: Posture = {
    ...HIGH_PLANK,
    legs: { ...HIGH_PLANK.legs, foot: add(HIGH_PLANK.legs.foot, [2, 0, 16]) },
};
