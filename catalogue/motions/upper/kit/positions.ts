import {
    bench,
    BENCH_HEIGHT_CM,
    post,
    seatUnder,
    stabilityBall,
    TRUNK_DEPTH_CM,
} from '@catalogue/figure/props/furniture';
import { beam, block, pad, type Prop } from '@catalogue/figure/props/shapes';
import { bodyIn } from '@catalogue/figure/rig/body';
import type { Arm } from '@catalogue/figure/rig/pose';
import { pointIn } from '@catalogue/figure/space/frame';
import { add, between, type Vec } from '@catalogue/figure/space/vector';
import { floorSeated, halfKneeling, kneeling, sideLying, supine } from '../../shared/floor';
import { chestSupported, onBench, seated } from '../../shared/furnished';
import { hinged, staggered, standing } from '../../shared/standing';
import type { Position } from './buildMotion';

const HAND_ON_THIGH: Arm = {
    hand: [27, 9, 15],
    from: 'hips',
    elbowTo: [-1, 0, 0.5],
    palmTo: 'down',
};
const HAND_ON_ABDOMEN: Arm = { hand: [13, 14, 4], from: 'hips', elbowTo: 'out', palmTo: 'back' };

export const HAND_ON_KNEE: Arm = { hand: [2, 58, 13], elbowTo: [-0.5, 0, 1], grip: 40 };

export const STANDING: Position = standing();
export const WIDE_STANDING: Position = standing('shoulder');
export const STAGGERED: Position = staggered();
export const BENT_OVER: Position = { ...hinged(72, 30), freeArm: HAND_ON_KNEE };
export const KNEELING: Position = kneeling();
export const HALF_KNEELING: Position = halfKneeling();
export const FLOOR_SEATED: Position = floorSeated();

export const SEATED: Position = { ...seated(14), freeArm: HAND_ON_THIGH };
export const SEATED_BENT_OVER: Position = {
    ...SEATED,
    lean: 56,
    bend: 18,
    nod: -12,
    legs: { foot: [58, 0, 9] },
};
export const MACHINE_SEAT: Position = {
    ...SEATED,
    legs: { foot: [44, 0, 22], turn: 12 },
    furniture: seatUnder(SEATED),
};
export const UPRIGHT_BENCH: Position = { ...onBench(85), freeArm: HAND_ON_THIGH };

export const FLAT_BENCH: Position = { ...onBench(), freeArm: HAND_ON_ABDOMEN };
export const INCLINE_BENCH: Position = { ...onBench(35), freeArm: HAND_ON_ABDOMEN };
export const HIGH_INCLINE_BENCH: Position = onBench(60);
export const DECLINE_BENCH: Position = { ...onBench(-22), view: [54, 10] };

/** Face down on a bench inclined at `angle`, with a second leg under its lower end. */
export const createChestSupportedBench = (angle: number): Position => {
    const posture = chestSupported(angle);
    return {
        ...posture,
        furniture: [posture.furniture ?? [], post(pointIn(bodyIn(posture).hips, [17, 0, 0]), 26)],
    };
};

export const CHEST_SUPPORTED = createChestSupportedBench(35);
export const SUPINE: Position = { ...supine('bent'), freeArm: { raise: -8, out: 35, grip: 90 } };

export const BALL_BRIDGE: Position = {
    at: [0, 58, 0],
    lean: -78,
    nod: -14,
    legs: { foot: [48, 0, 20], turn: 10 },
    furniture: stabilityBall(-58),
};

/** Face down on a bench that ends `benchEndCm` ahead of the hips. */
export const createProneBench = (heightCm: number, benchEndCm: number): Position => ({
    at: [0, heightCm + TRUNK_DEPTH_CM, 0],
    lean: 90,
    nod: -12,
    legs: { hip: 5, knee: 8, point: 55 },
    freeArm: { raise: 5, out: 6, isPlumb: true, elbow: 10 },
    furniture: bench([benchEndCm - 60, heightCm, 0], 'x', 120),
});

export const HIGH_PRONE_BENCH = createProneBench(86, 56);

export const SIDE_LYING: Position = {
    ...sideLying(),
    leftLeg: { hip: 35, knee: 70, out: -6 },
    rightLeg: { hip: 35, knee: 70, out: -2 },
    freeArm: sideLying().leftArm,
};

/** Seated with the chest against a pad. */
export const CHEST_PAD_SEAT: Position = {
    ...MACHINE_SEAT,
    lean: 6,
    freeArm: { hand: [22, 98, 8], elbowTo: [0, -1, 0.6], grip: 'neutral' },
    furniture: [seatUnder(SEATED), pad([17, 72, 0], [20, 100, 0], 22), post([24, 86, 0])],
};

/** Hinged in a staggered stance with the left hand on a bench. */
export const HAND_ON_BENCH: Position = {
    at: [-20, 84, 0],
    lean: 74,
    nod: -12,
    leftLeg: { foot: [6, 0, 14] },
    rightLeg: { foot: [-40, 0, 16], turn: 12 },
    freeArm: { palm: [44, BENCH_HEIGHT_CM, 19], elbowTo: 'down' },
    furniture: bench([46, BENCH_HEIGHT_CM, -48], 'z', 95),
};

/** A long stride with the left forearm on the front thigh. */
export const FOREARM_ON_THIGH: Position = {
    at: [-22, 71, 0],
    lean: 67,
    nod: -14,
    leftLeg: { foot: [20, 0, 14] },
    rightLeg: { foot: [-66, 0, 14], turn: 10, heel: 30 },
    freeArm: { raise: -28, out: -7, elbow: 100, rotate: -50, isPlumb: true, isFist: true },
};

/** On a flat bench with the head at its end, so that a load can pass behind it. */
export const BENCH_END: Position = {
    ...FLAT_BENCH,
    furniture: bench([-28, BENCH_HEIGHT_CM, 0], 'x', 104),
};

/** An incline bench seen from behind: its backrest descends from `top` to a seat at `seatX`. */
export const drawInclineBench = (top: Vec, seatX: number): Prop => {
    const seat: Vec = [seatX, BENCH_HEIGHT_CM - 3, top[2]];
    const hinge = add(seat, [-18, 5, 0]);
    const brace = add(between(top, hinge), [0, -4, 0]);
    return [
        pad(top, hinge),
        block(seat, [36, 6, 30], 'pad'),
        post(brace),
        post(seat),
        beam([brace[0], 2.5, top[2]], [seatX, 2.5, top[2]]),
    ];
};
