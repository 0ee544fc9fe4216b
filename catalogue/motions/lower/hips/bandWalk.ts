import type { Key, Motions } from '@catalogue/figure/motion';
import { bandLoop } from '@catalogue/figure/props/bands';
import { addProps, createMotion } from '../common/load';
import { BAND_AT_KNEES, HANDS_CLASPED } from '../common/loads';
import { createRoundTrip } from '../common/poses';

type FootPosition = readonly [x: number, z: number];

/** A quarter squat centred between two feet that are given in world coordinates. */
export const poseQuarterSquat = (
    [leftX, leftZ]: FootPosition,
    [rightX, rightZ]: FootPosition,
): Key => ({
    at: [(leftX + rightX) / 2 - 16, 77, (leftZ + rightZ) / 2],
    lean: 24,
    nod: -12,
    leftLeg: { foot: [leftX, 0, -leftZ], turn: 5 },
    rightLeg: { foot: [rightX, 0, rightZ], turn: 5 },
    flows: false,
});

const LATERAL_STEPS = [
    [-45, -15],
    [-45, 15],
    [-15, 15],
    [-15, 45],
    [15, 45],
] as const;
const DIAGONAL_STEPS = [
    [-40, -40],
    [-40, -12],
    [14, -12],
    [14, 40],
    [40, 40],
] as const;

export const bandWalkMotions: Motions = {
    'lateral-band-walk': createMotion(
        BAND_AT_KNEES,
        createRoundTrip(
            LATERAL_STEPS.map(([leftZ, rightZ]) => poseQuarterSquat([0, leftZ], [0, rightZ])),
            2.2,
            2.2,
        ),
        { view: [20, 10], posterKey: 1 },
    ),
    'monster-walk': createMotion(
        addProps(HANDS_CLASPED, bandLoop('ankles')),
        createRoundTrip(
            DIAGONAL_STEPS.map(([leftX, rightX]) => poseQuarterSquat([leftX, -25], [rightX, 25])),
            2.4,
            2.4,
        ),
        { view: 'frontQuarter', posterKey: 2 },
    ),
};
