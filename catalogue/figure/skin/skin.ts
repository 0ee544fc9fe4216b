import { memoize } from 'es-toolkit';
import type { Region } from './anatomy';
import { BONES } from './bones';
import { placeSolids, type Solid } from './solids';
import { meshSolids, type Surface } from './surface';

const BONES_PER_VERTEX = 4;

/** A bone moves skin that is up to this much farther from it than from the nearest bone. */
const BONE_FALLOFF_CM = 5;
const REGION_FALLOFF_CM = 0.75;
/** Lets a muscle claim the skin just beyond where it surfaces. */
const BARE_HANDICAP_CM = 0.25;

export interface Skin extends Surface {
    bones: Uint8Array;
    /** Largest first for each vertex. */
    weights: Float32Array;
    /** For each region, the share of each vertex that belongs to it. */
    regions: Map<Region, Float32Array>;
}

const { max, min } = Math;

/** For each group of solids, its share of each vertex, by how near it is. */
const shareOut = (
    positions: Float32Array,
    groups: Solid[][],
    falloffCm: number,
    handicapOf: (solid: Solid) => number,
) => {
    const count = positions.length / 3;
    const reach = falloffCm + 1;
    const nearest = new Float32Array(count).fill(Infinity);
    const shares = groups.map((solids) => {
        const gaps = new Float32Array(count).fill(Infinity);
        for (const solid of solids) {
            const { least, most, distanceAt } = solid;
            const handicap = handicapOf(solid);
            for (let vertex = 0; vertex < count; vertex++) {
                const y = positions[3 * vertex + 1] ?? 0;
                const z = positions[3 * vertex + 2] ?? 0;
                if (y < least[1] - reach || y > most[1] + reach) continue;
                if (z < least[2] - reach || z > most[2] + reach) continue;
                const gap = distanceAt(positions[3 * vertex] ?? 0, y, z) + handicap;
                gaps[vertex] = min(gaps[vertex] ?? 0, gap);
                nearest[vertex] = min(nearest[vertex] ?? 0, gap);
            }
        }
        return gaps;
    });
    const totals = new Float32Array(count);
    for (const share of shares)
        for (let vertex = 0; vertex < count; vertex++) {
            const closeness = max(
                0,
                1 - ((share[vertex] ?? 0) - (nearest[vertex] ?? 0)) / falloffCm,
            );
            share[vertex] = closeness * closeness * closeness;
            totals[vertex] = (totals[vertex] ?? 0) + (share[vertex] ?? 0);
        }
    for (const share of shares)
        for (let vertex = 0; vertex < count; vertex++)
            share[vertex] = (share[vertex] ?? 0) / (totals[vertex] ?? 1);
    return shares;
};

const strongestBones = (shares: Float32Array[], count: number) => {
    const bones = new Uint8Array(count * BONES_PER_VERTEX);
    const weights = new Float32Array(count * BONES_PER_VERTEX);
    shares.forEach((share, bone) => {
        for (let vertex = 0; vertex < count; vertex++) {
            const weight = share[vertex] ?? 0;
            if (weight === 0) continue;
            const end = (vertex + 1) * BONES_PER_VERTEX;
            let slot = vertex * BONES_PER_VERTEX;
            while (slot < end && (weights[slot] ?? 0) >= weight) slot++;
            if (slot === end) continue;
            weights.copyWithin(slot + 1, slot, end - 1)[slot] = weight;
            bones.copyWithin(slot + 1, slot, end - 1)[slot] = bone;
        }
    });
    return { bones, weights };
};

/** The body's mesh at a given fineness, with the bones that move it and the muscles under it. */
export const skinOf = memoize((cellCm: number): Skin => {
    const solids = placeSolids();
    const surface = meshSolids(solids, cellCm);
    const { positions } = surface;
    const byBone = BONES.map((_, index) => solids.filter(({ bone }) => bone === index));
    const names = [...new Set(solids.map(({ region }) => region))];
    const byRegion = names.map((name) => solids.filter(({ region }) => region === name));
    const regionShares = shareOut(positions, byRegion, REGION_FALLOFF_CM, ({ region }) =>
        region === 'bare' || region === 'hair' ? BARE_HANDICAP_CM : 0,
    );
    return {
        ...surface,
        ...strongestBones(
            shareOut(positions, byBone, BONE_FALLOFF_CM, () => 0),
            positions.length / 3,
        ),
        regions: new Map(regionShares.map((share, index) => [names[index] ?? 'bare', share])),
    };
});
