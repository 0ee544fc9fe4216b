import type { Solid } from './solids';

const { abs, ceil, floor, hypot, max, min } = Math;

/** How far apart two solids begin to melt into each other. */
const MELT_CM = 2.2;
const MARGIN_CM = 4;
const AXES = [0, 1, 2] as const;

export interface Surface {
    positions: Float32Array;
    normals: Float32Array;
    triangles: Uint32Array;
}

/** The distance to the melted solids at each point of a grid. */
const sampleField = (solids: readonly Solid[], cellCm: number) => {
    const spanOf = (axis: 0 | 1 | 2) => {
        const start = min(...solids.map(({ least }) => least[axis])) - MARGIN_CM;
        const end = max(...solids.map(({ most }) => most[axis])) + MARGIN_CM;
        return {
            count: ceil((end - start) / cellCm) + 1,
            cmAt: (index: number) => start + index * cellCm,
            first: ({ least }: Solid) => ceil((least[axis] - MARGIN_CM - start) / cellCm),
            last: ({ most }: Solid) => floor((most[axis] + MARGIN_CM - start) / cellCm),
        };
    };
    const [xs, ys, zs] = [spanOf(0), spanOf(1), spanOf(2)];
    const field = new Float32Array(xs.count * ys.count * zs.count).fill(2 * MARGIN_CM);
    for (const solid of solids) {
        const [firstX, lastX] = [xs.first(solid), xs.last(solid)];
        for (let z = zs.first(solid); z <= zs.last(solid); z++)
            for (let y = ys.first(solid); y <= ys.last(solid); y++)
                for (let x = firstX; x <= lastX; x++) {
                    const index = x + xs.count * (y + ys.count * z);
                    const old = field[index] ?? 0;
                    const own = solid.distanceAt(xs.cmAt(x), ys.cmAt(y), zs.cmAt(z));
                    const overlap = max(0, MELT_CM - abs(old - own));
                    field[index] = min(old, own) - (overlap * overlap) / (4 * MELT_CM);
                }
    }
    return { field, xs, ys, zs };
};

/** Surface nets: a vertex in each cell that the surface crosses, and a quad across each crossed edge. */
export const meshSolids = (solids: readonly Solid[], cellCm: number): Surface => {
    const { field, xs, ys, zs } = sampleField(solids, cellCm);
    const strides = [1, xs.count, xs.count * ys.count] as const;
    const valueAt = (index: number) => field[index] ?? MARGIN_CM;
    const vertexOfCell = new Map<number, number>();
    const positions: number[] = [];
    const normals: number[] = [];
    const crossings: number[] = [];
    const triangles: number[] = [];

    const addCrossing = (cell: number, position: number[], slope: number[]) => {
        const vertex = vertexOfCell.get(cell) ?? vertexOfCell.size;
        vertexOfCell.set(cell, vertex);
        crossings[vertex] = (crossings[vertex] ?? 0) + 1;
        for (let axis = 0, slot = 3 * vertex; axis < 3; axis++, slot++) {
            positions[slot] = (positions[slot] ?? 0) + (position[axis] ?? 0);
            normals[slot] = (normals[slot] ?? 0) + (slope[axis] ?? 0);
        }
        return vertex;
    };

    const addQuad = (index: number, axis: 0 | 1 | 2) => {
        const next = index + strides[axis];
        const share = valueAt(index) / (valueAt(index) - valueAt(next));
        const position = [xs, ys, zs].map(({ cmAt, count }, own) =>
            cmAt((floor(index / (strides[own] ?? 1)) % count) + (own === axis ? share : 0)),
        );
        const slope = strides.map(
            (stride) =>
                (valueAt(index + stride) - valueAt(index - stride)) * (1 - share) +
                (valueAt(next + stride) - valueAt(next - stride)) * share,
        );
        const u = strides[(axis + 1) % 3] ?? 0;
        const v = strides[(axis + 2) % 3] ?? 0;
        const [a = 0, b = 0, c = 0, d = 0] = [u + v, v, 0, u].map((back) =>
            addCrossing(index - back, position, slope),
        );
        if (valueAt(index) < 0) triangles.push(a, b, c, a, c, d);
        else triangles.push(a, c, b, a, d, c);
    };

    for (let index = 0; index < field.length; index++) {
        if (valueAt(index) > 2 * cellCm) continue;
        for (const axis of AXES)
            if (valueAt(index) < 0 !== valueAt(index + strides[axis]) < 0) addQuad(index, axis);
    }

    const sizes = crossings.map((_, vertex) => hypot(...normals.slice(3 * vertex, 3 * vertex + 3)));
    const divided = (sums: number[], by: number[]) =>
        new Float32Array(sums.map((sum, slot) => sum / (by[floor(slot / 3)] ?? 1)));
    return {
        positions: divided(positions, crossings),
        normals: divided(normals, sizes),
        triangles: new Uint32Array(triangles),
    };
};
