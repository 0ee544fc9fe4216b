import type { ExerciseFacts } from '@src/core/exercises/exercise';
import type { Muscle } from '@src/core/exercises/taxonomy';
import type { Side } from '../rig/pose';
import type { Region } from '../skin/anatomy';
import type { Skin } from '../skin/skin';
import { smoothStep } from '../space/vector';
import { ACCENT, HAIR, SHOE, SKIN, type Colour } from './palette';

/** The side on which each muscle works. A muscle that is absent works on both sides. */
export type MuscleSides = Readonly<Partial<Record<Muscle, Side>>>;

export interface WorkedMuscles extends Pick<ExerciseFacts, 'mainMuscles' | 'secondaryMuscles'> {
    muscleSides: MuscleSides;
}

const SECONDARY_STRENGTH = 0.42;
/** A one-sided tint fades out within this distance of the midline. */
const MIDLINE_BLEND_CM = 1;

/** From 1 on `side` to 0 on the opposite side. In the modelling pose, `z` points to the right. */
const calculateSideWeight = (z: number, side: Side) =>
    smoothStep(-MIDLINE_BLEND_CM, MIDLINE_BLEND_CM, side === 'right' ? z : -z);

/** The red, green and blue of each vertex of the skin. */
export const calculateTints = (
    { positions, regions }: Skin,
    { mainMuscles, secondaryMuscles, muscleSides }: WorkedMuscles,
) => {
    const tints = positions.map((_, offset) => SKIN.colour[offset % 3] ?? 0);
    const tintRegion = (region: Region, colour: Colour, strength = 1, side?: Side) =>
        regions.get(region)?.forEach((regionWeight, vertex) => {
            if (regionWeight === 0) return;
            const sideWeight = side ? calculateSideWeight(positions[3 * vertex + 2] ?? 0, side) : 1;
            const weight = regionWeight * sideWeight * strength;
            for (let channel = 0, offset = 3 * vertex; channel < 3; channel++, offset++)
                tints[offset] =
                    (tints[offset] ?? 0) +
                    weight * ((colour[channel] ?? 0) - (SKIN.colour[channel] ?? 0));
        });
    tintRegion('hair', HAIR);
    tintRegion('shoe', SHOE);
    for (const muscle of new Set([...mainMuscles, ...secondaryMuscles])) {
        const strength = mainMuscles.includes(muscle) ? 1 : SECONDARY_STRENGTH;
        tintRegion(muscle, ACCENT, strength, muscleSides[muscle]);
    }
    return tints;
};
