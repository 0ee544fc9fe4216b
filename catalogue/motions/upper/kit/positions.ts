import {
    bench,
    BENCH_HEIGHT_CM,
    post,
    seatUnder,
    stabilityBall,
    TRUNK_DEPTH_CM,
} from '@catalogue/figure/props/furniture';
import { pad } from '@catalogue/figure/props/shapes';
import type { Arm } from '@catalogue/figure/rig/pose';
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

export const STANDING: Position = standing();
export const WIDE_STANDING: Position = standing('shoulder');
export const STAGGERED: Position = staggered();
export const BENT_OVER: Position = hinged(72, 30);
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
export const DECLINE_BENCH: Position = onBench(-18);
export const CHEST_SUPPORTED: Position = chestSupported();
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
    at: [-22, 77, 0],
    lean: 64,
    nod: -14,
    leftLeg: { foot: [20, 0, 14] },
    rightLeg: { foot: [-66, 0, 14], turn: 10, heel: 30 },
    freeArm: { raise: -26, out: -2, elbow: 105, rotate: -50, isPlumb: true, isFist: true },
};

/** On a flat bench with the head at its end, so that a load can pass behind it. */
export const BENCH_END: Position = {
    ...FLAT_BENCH,
    furniture: bench([-28, BENCH_HEIGHT_CM, 0], 'x', 104),
};
