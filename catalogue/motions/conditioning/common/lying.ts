import type { Key, Motion, Posture } from '@catalogue/figure/motion';
import {
    backrestBehind,
    bench,
    BENCH_HEIGHT_CM,
    post,
    stabilityBall,
} from '@catalogue/figure/props/furniture';
import type { Prop } from '@catalogue/figure/props/shapes';
import { bodyIn } from '@catalogue/figure/rig/body';
import type { Arm, ArmAngles, LegAngles, LegReach } from '@catalogue/figure/rig/pose';
import { prone, supine } from '@catalogue/motions/shared/floor';
import { onBench } from '@catalogue/motions/shared/furnished';
import { alternate } from '@catalogue/motions/shared/tempo';
import { ARMS_UP, extendLegs, FLOOR_VIEW } from './postures';

export const TABLETOP_LEGS: LegAngles = { hip: 90, knee: 90, point: 25 };
export const TABLETOP: Posture = { ...supine(), legs: TABLETOP_LEGS };
export const SUPINE_REACH: Posture = {
    ...supine(),
    arms: { ...ARMS_UP, raise: 180 },
    legs: extendLegs(0),
};
export const PRONE_REACH: Posture = { ...prone(), arms: { ...ARMS_UP, out: 10, grip: 80 } };
export const ARMS_SPREAD: ArmAngles = { raise: 85, plane: 96, palmTo: 'back' };

/** Supine or seated at the origin, with the soles together and the knees open. */
export const BUTTERFLY_LEGS: LegReach = {
    ankle: [42, 7, 8],
    kneeTo: [0.45, 0.2, 1],
    point: 20,
    invert: 25,
    slides: true,
};

const GRIP_BEHIND_HEAD: Arm = {
    hand: [-9, 32, 14],
    from: 'chest',
    elbowTo: [1, 0.3, 0.3],
    isFist: true,
};

export const ON_FLAT_BENCH: Posture = {
    ...onBench(0),
    arms: GRIP_BEHIND_HEAD,
    legs: extendLegs(2),
    furniture: bench([-45, BENCH_HEIGHT_CM, 0]),
};

const HEAD_HIGH: Posture = { ...ON_FLAT_BENCH, lean: -70 };
export const ON_SLANT_BENCH: Posture = {
    ...HEAD_HIGH,
    furniture: [backrestBehind(HEAD_HIGH, 96), post([-6, 38, 0])],
};

/** Lifts the pelvis of a supine pose by flexing the spine, with the chest fixed. */
export const curlPelvis = (pose: Posture, degrees: number): Posture => ({
    ...pose,
    pin: 'shoulders',
    at: bodyIn(pose).chest.origin,
    lean: (pose.lean ?? 0) - degrees,
    bend: degrees,
});

/** Supine with the back on a stability ball and the feet planted. */
export const ON_BALL: Posture = {
    at: [0, 61, 0],
    lean: -62,
    bend: -34,
    legs: { foot: [52, 0, 22], turn: 10 },
    furniture: stabilityBall(-25),
};

/** The left side of the waist on a stability ball, facing the camera. */
export const SIDEWAYS_ON_BALL: Posture = {
    at: [0, 64, 0],
    lean: 52,
    roll: 90,
    sideBend: -38,
    leftLeg: { foot: [-58, 0, -22], turn: -90, edge: -15 },
    rightLeg: { foot: [-62, 0, -18], turn: 90, edge: -15 },
    furniture: stabilityBall(28),
};

export const buildFloorMotion = (keys: Key[], ...props: Prop[]): Motion => ({
    keys,
    props,
    view: FLOOR_VIEW,
});

export const alternateSides = (motion: Motion): Motion => ({
    ...motion,
    keys: alternate(motion.keys),
    view: [48, 26],
});
