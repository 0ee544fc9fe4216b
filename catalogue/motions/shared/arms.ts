import { BACK_RACK, FRONT_RACK } from '@catalogue/figure/props/mounts';
import type { ArmAngles, ArmReach, HandShape, Heading } from '@catalogue/figure/rig/pose';
import type { Vec } from '@catalogue/figure/space/vector';

type Grip = HandShape['grip'];

/** Straight down whatever the trunk does, swung `raise` degrees ahead to clear the thighs. */
export const armsHanging = (handOut = 25, grip: Grip = 'neutral', raise = 0): ArmAngles => ({
    raise,
    isPlumb: true,
    elbow: 3,
    handOut,
    grip,
});

/** Straight up whatever the trunk does. */
export const armsOverhead = (handOut = 25, grip: Grip = 'overhand'): ArmAngles => ({
    raise: 180,
    isPlumb: true,
    elbow: 3,
    rotate: -45,
    handOut,
    grip,
});

export const backRack = (handOut = 38): ArmReach => ({
    hand: [BACK_RACK[0], BACK_RACK[1], handOut],
    from: 'chest',
    elbowTo: [-0.35, -1, 0.3],
    grip: 'overhand',
});

export const frontRack = (handOut = 25): ArmReach => ({
    hand: [FRONT_RACK[0], FRONT_RACK[1], handOut],
    from: 'chest',
    elbowTo: [1, -0.4, 0],
    grip: 85,
    wrist: -100,
    protract: 4,
});

/** A bar at the collarbones, forearms upright, ready to press. */
export const pressRack = (handOut = 25): ArmReach => ({
    hand: [14, 2, handOut],
    from: 'chest',
    elbowTo: [0.2, -1, 0.2],
    grip: 'overhand',
    wrist: -20,
});

export const KETTLEBELL_RACK: ArmReach = {
    hand: [18, 0, 10],
    from: 'chest',
    elbowTo: [0, -1, 0.15],
    grip: 'neutral',
};

/** Both hands together before the breastbone. */
export const atChest = (handOut = 8): ArmReach => ({
    hand: [22, -6, handOut],
    from: 'chest',
    elbowTo: [0, -1, 0.25],
    grip: 'neutral',
});

export const HANDS_ON_HIPS: ArmReach = {
    hand: [0, 10, 15],
    from: 'hips',
    elbowTo: [-0.4, 0, 1],
    grip: 60,
    wrist: -25,
};
export const HANDS_BEHIND_HEAD: ArmReach = {
    hand: [-9, 0, 5],
    from: 'head',
    elbowTo: [0.4, 0.2, 1],
    palmTo: 'forward',
};

export const ARMS_CROSSED = {
    leftArm: { hand: [12, -3, -10], from: 'chest', elbowTo: [0.7, -1, 0.1], palmTo: 'back' },
    rightArm: { hand: [16, -4, -10], from: 'chest', elbowTo: [1, -0.8, 0.1], palmTo: 'back' },
} as const satisfies Record<string, ArmReach>;

/** `hand` is relative to the chest, in the trunk's axes. */
export const reachFromChest = (hand: Vec, elbowTo: Heading, grip?: Grip): ArmReach => ({
    hand,
    from: 'chest',
    elbowTo,
    grip,
});

/** `hand` is relative to the chest, in the world's axes. */
export const reachFromShoulders = (
    hand: Vec,
    elbowTo: Heading,
    grip: Grip = 'overhand',
): ArmReach => ({ hand, from: 'shoulders', elbowTo, grip });
