import type { Posture } from '@catalogue/figure/motion';
import type { LegPlant } from '@catalogue/figure/rig/pose';
import { SIZE } from '@catalogue/figure/rig/proportions';
import { cosDeg, lerp, sinDeg } from '@catalogue/figure/space/vector';

export const STANCES = {
    together: { foot: [0, 0, 6], turn: 3 },
    hip: { foot: [0, 0, 12], turn: 7 },
    shoulder: { foot: [0, 0, 20], turn: 20 },
    wide: { foot: [0, 0, 38], turn: 38 },
} as const satisfies Record<string, LegPlant>;

export type Stance = keyof typeof STANCES;

/** Higher than the legs reach, so that the hips settle at the top of straight legs. */
export const TALL_CM = SIZE.hipHeight + 15;

export const standing = (stance: Stance = 'hip'): Posture => ({
    at: [-2, TALL_CM, 0],
    legs: STANCES[stance],
});

/** A `depth` of 1 puts the hips just below the knees. The shoulders stay over the feet. */
export const squatting = (
    depth = 1,
    stance: Stance = 'shoulder',
    lean = 38 * Math.min(1, depth * 1.25),
): Posture => {
    const backCm = Math.min(stance === 'wide' ? 17 : 25, 2 + 0.66 * SIZE.trunk * sinDeg(lean));
    return {
        at: [-backCm, lerp(stance === 'wide' ? 88 : 92, 42, depth), 0],
        lean,
        nod: -0.5 * lean,
        legs: STANCES[stance],
    };
};

/** Hips back and spine long, with the knees bent by `knee` degrees. */
export const hinged = (lean: number, knee = 22, stance: Stance = 'hip'): Posture => {
    const legs = STANCES[stance];
    const backCm = 2 + (20 + knee / 6) * sinDeg(Math.min(90, lean));
    const legCm = (SIZE.thigh + SIZE.shin) * cosDeg(knee / 2);
    const riseCm = Math.sqrt(legCm ** 2 - (backCm - 5) ** 2 - (legs.foot[2] - SIZE.hipOut) ** 2);
    return { at: [-backCm, SIZE.ankleHeight + riseCm, 0], lean, nod: -0.2 * lean, legs };
};

/** The left foot a short step ahead, to brace against a cable or band. */
export const staggered = (lean = 8): Posture => ({
    at: [-2, 88, 0],
    lean,
    leftLeg: { foot: [24, 0, 12], turn: 4 },
    rightLeg: { foot: [-32, 0, 12], turn: 8, heel: 18 },
});

/** The right foot at the origin and the left behind on its toes; at `depth` 1 that knee is nearly down. */
export const splitStance = (depth: number): Posture => ({
    at: [lerp(-38, -43, depth), lerp(83, 51, depth), 0],
    lean: 5,
    rightLeg: { foot: [0, 0, 11] },
    leftLeg: { foot: [-96, 0, 11], heel: lerp(50, 78, depth) },
});
