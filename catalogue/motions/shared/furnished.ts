import type { Posture } from '@catalogue/figure/motion';
import {
    backrestBehind,
    bench,
    BENCH_HEIGHT_CM,
    chestRestUnder,
    post,
    seatUnder,
    TRUNK_DEPTH_CM,
} from '@catalogue/figure/props/furniture';
import { onBone, roller } from '@catalogue/figure/props/machines';
import { beam } from '@catalogue/figure/props/shapes';
import {
    BAR_HEIGHT_CM,
    DIP_HEIGHT_CM,
    DIP_OUT_CM,
    fixedBar,
    parallelBars,
} from '@catalogue/figure/props/stations';
import { bodyIn } from '@catalogue/figure/rig/body';
import type { HandShape } from '@catalogue/figure/rig/pose';
import { SIZE } from '@catalogue/figure/rig/proportions';
import { add, lerp } from '@catalogue/figure/space/vector';

/** The height of the hips on a bench or seat. */
export const SEATED_CM = BENCH_HEIGHT_CM + TRUNK_DEPTH_CM;

/** Upright on the end of a flat bench, with the hips over the origin. */
export const seated = (footOut = 20): Posture => ({
    at: [0, SEATED_CM - 1, 0],
    legs: { foot: [48, 0, footOut], turn: footOut * 0.6 },
    furniture: bench([-26, BENCH_HEIGHT_CM, 0], 'x', 90),
});

const declined = (angle: number): Posture => {
    const pose: Posture = {
        at: [0, SEATED_CM + 20, 0],
        lean: angle - 90,
        nod: -8,
        legs: { hip: 8, knee: 85, out: 3 },
    };
    const body = bodyIn(pose);
    const underKnees = onBone('thigh', [-11, -34, 0])(body);
    const overAnkles = onBone('shin', [9, -35, 0])(body);
    return {
        ...pose,
        furniture: [
            backrestBehind(pose),
            post([6, SEATED_CM + 4, 0]),
            beam([6, SEATED_CM + 4, 0], underKnees),
            beam(underKnees, overAnkles, 4),
            roller(underKnees),
            roller(overAnkles),
        ],
    };
};

/** Face up on a bench at this angle: negative declines, 0 is flat, 85 is an upright seat. */
export const onBench = (angle = 0): Posture => {
    if (angle < 0) return declined(angle);
    const pose: Posture = {
        at: [0, SEATED_CM, 0],
        lean: angle - 90,
        nod: angle < 60 ? -8 : 0,
        legs: { foot: [angle === 0 ? 40 : 47, 0, 26], turn: 16 },
    };
    return {
        ...pose,
        furniture:
            angle === 0
                ? bench([-34, BENCH_HEIGHT_CM, 0])
                : [seatUnder(pose), backrestBehind(pose)],
    };
};

/** Face down on a bench inclined at this angle, with the toes on the floor and the arms free. */
export const chestSupported = (angle = 35): Posture => {
    const pose: Posture = {
        at: [0, 72, 0],
        lean: 90 - angle,
        legs: { foot: [-62, 0, 20], heel: 45 },
    };
    return { ...pose, furniture: chestRestUnder(pose) };
};

/** From a bar over the origin: a dead hang at `pull` 0, chin over the bar at 1. */
export const hanging = (pull = 0, handOut = 28, grip: HandShape['grip'] = 'overhand'): Posture => ({
    pin: 'shoulders',
    at: [lerp(-1, -15, pull), BAR_HEIGHT_CM - lerp(SIZE.reach + 8, 8, pull), 0],
    lean: -10 * pull,
    bend: -10 * pull,
    arms: {
        hand: [0, BAR_HEIGHT_CM, handOut],
        isFixed: true,
        grip,
        elbowTo: [lerp(0.8, 0.1, pull), -pull, grip === 'overhand' ? 0.6 : 0.15],
    },
    legs: { hip: 4, knee: 14, out: -1, point: 25 },
    furniture: fixedBar(),
});

/** On dip bars: arms locked at `depth` 0, shoulders level with the elbows at 1. */
export const support = (depth = 0, lean = lerp(6, 28, depth)): Posture => ({
    pin: 'shoulders',
    at: add([0, DIP_HEIGHT_CM, 0], [lerp(3, 20, depth), lerp(SIZE.reach + 2, 35, depth), 0]),
    lean,
    arms: {
        hand: [0, DIP_HEIGHT_CM, DIP_OUT_CM],
        isFixed: true,
        grip: 'neutral',
        elbowTo: [-1, 0, 0.15],
    },
    legs: { hip: lean * 0.7, knee: 55, out: -1, point: 30 },
    furniture: parallelBars(),
});
