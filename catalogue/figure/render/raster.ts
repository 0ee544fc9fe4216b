/** Floats per vertex: image x and y, nearness (inverse depth), red, green and blue. */
const VERTEX_SIZE = 6;

let sharedBuffer = new Float32Array(0);

/** A buffer with one vertex at twice the offset of each position. All calls share it. */
export const getVertexBuffer = (positions: Float32Array) => {
    if (sharedBuffer.length < 2 * positions.length)
        sharedBuffer = new Float32Array(2 * positions.length);
    return sharedBuffer;
};

/** A square of samples. One with no nearness is empty. */
export interface Layer {
    size: number;
    nearness: Float32Array;
    /** Red in the lowest byte, then green, blue, and how much it hides of the figure (to 64). */
    colours: Int32Array;
    /** Which tiles have been drawn on. */
    touched: Uint8Array;
}

/** A tile is 16 samples wide. */
export const TILE_BITS = 4;
export const COVER_BITS = 6;

export const createLayer = (size: number): Layer => ({
    size,
    nearness: new Float32Array(size * size),
    colours: new Int32Array(size * size),
    touched: new Uint8Array((size >> TILE_BITS) ** 2),
});

export const clearLayer = ({ size, nearness, colours, touched }: Layer) => {
    const tilesPerRow = size >> TILE_BITS;
    for (let tileRow = 0; tileRow < tilesPerRow; tileRow++) {
        const tiles = touched.subarray(tileRow * tilesPerRow, (tileRow + 1) * tilesPerRow);
        const start = tiles.indexOf(1) << TILE_BITS;
        const end = (tiles.lastIndexOf(1) + 1) << TILE_BITS;
        for (let row = tileRow << TILE_BITS; end > 0 && row < (tileRow + 1) << TILE_BITS; row++) {
            nearness.fill(0, row * size + start, row * size + end);
            colours.fill(0, row * size + start, row * size + end);
        }
    }
    touched.fill(0);
};

const { ceil, max, min } = Math;

/** Twice the area of the triangle at offsets `a`, `b` and `c`; negative if it is front-facing. */
const calculateSignedArea = (litVertices: Float32Array, a: number, b: number, c: number) => {
    const x = litVertices[a] ?? 0;
    const y = litVertices[a + 1] ?? 0;
    return (
        ((litVertices[b] ?? 0) - x) * ((litVertices[c + 1] ?? 0) - y) -
        ((litVertices[c] ?? 0) - x) * ((litVertices[b + 1] ?? 0) - y)
    );
};

/** Fills the triangles that face the camera, row by row, blending their corners' colours. */
export const rasterise = (
    layer: Layer,
    litVertices: Float32Array,
    triangles: Uint32Array,
    cover: number,
) => {
    const { size, nearness, colours, touched } = layer;
    const coverBits = (cover * (1 << COVER_BITS)) << 24;
    for (let corner = 0; corner < triangles.length; corner += 3) {
        let a = VERTEX_SIZE * (triangles[corner] ?? 0);
        let b = VERTEX_SIZE * (triangles[corner + 1] ?? 0);
        let c = VERTEX_SIZE * (triangles[corner + 2] ?? 0);
        if (!(calculateSignedArea(litVertices, a, b, c) < 0)) continue;
        // With the highest corner first, b is on the left of a facing triangle and c on its right.
        while (
            (litVertices[b + 1] ?? 0) < (litVertices[a + 1] ?? 0) ||
            (litVertices[c + 1] ?? 0) < (litVertices[a + 1] ?? 0)
        ) {
            const first = a;
            a = b;
            b = c;
            c = first;
        }
        const ax = (litVertices[a] ?? 0) - 0.5;
        const ay = (litVertices[a + 1] ?? 0) - 0.5;
        const bx = (litVertices[b] ?? 0) - 0.5 - ax;
        const by = (litVertices[b + 1] ?? 0) - 0.5 - ay;
        const cx = (litVertices[c] ?? 0) - 0.5 - ax;
        const cy = (litVertices[c + 1] ?? 0) - 0.5 - ay;

        const startRow = max(0, ceil(ay) | 0);
        const endRow = min(size, ceil(ay + (by > cy ? by : cy)) | 0);
        if (startRow >= endRow) continue;

        // The change in the barycentric weights of b and c, per column (X) and per row (Y).
        const inverseArea = 1 / (bx * cy - cx * by);
        const bPerX = cy * inverseArea;
        const cPerX = -by * inverseArea;
        const bPerY = -cx * inverseArea;
        const cPerY = bx * inverseArea;
        const near = litVertices[a + 2] ?? 0,
            nearB = (litVertices[b + 2] ?? 0) - near,
            nearC = (litVertices[c + 2] ?? 0) - near;
        const red = litVertices[a + 3] ?? 0,
            redB = (litVertices[b + 3] ?? 0) - red,
            redC = (litVertices[c + 3] ?? 0) - red;
        const green = litVertices[a + 4] ?? 0,
            greenB = (litVertices[b + 4] ?? 0) - green,
            greenC = (litVertices[c + 4] ?? 0) - green;
        const blue = litVertices[a + 5] ?? 0,
            blueB = (litVertices[b + 5] ?? 0) - blue,
            blueC = (litVertices[c + 5] ?? 0) - blue;
        const nearPerX = nearB * bPerX + nearC * cPerX,
            nearPerY = nearB * bPerY + nearC * cPerY;
        const redPerX = redB * bPerX + redC * cPerX,
            redPerY = redB * bPerY + redC * cPerY;
        const greenPerX = greenB * bPerX + greenC * cPerX,
            greenPerY = greenB * bPerY + greenC * cPerY;
        const bluePerX = blueB * bPerX + blueC * cPerX,
            bluePerY = blueB * bPerY + blueC * cPerY;
        const leftSlope = bx / by;
        const rightSlope = cx / cy;
        const baseSlope = (cx - bx) / (cy - by);

        for (let row = startRow; row < endRow; row++) {
            const y = row - ay;
            const left = y < by ? y * leftSlope : bx + (y - by) * baseSlope;
            const right = y < cy ? y * rightSlope : cx + (y - cy) * baseSlope;
            const endColumn = min(size, ceil(ax + right) | 0);
            const tileRow = (row >> TILE_BITS) * (size >> TILE_BITS);
            const rowNear = near + nearPerY * y;
            const rowRed = red + redPerY * y;
            const rowGreen = green + greenPerY * y;
            const rowBlue = blue + bluePerY * y;
            for (let column = max(0, ceil(ax + left) | 0); column < endColumn; column++) {
                const x = column - ax;
                const sampleNear = rowNear + nearPerX * x;
                const sample = row * size + column;
                if (sampleNear <= (nearness[sample] ?? 0)) continue;
                nearness[sample] = sampleNear;
                touched[tileRow + (column >> TILE_BITS)] = 1;
                colours[sample] =
                    coverBits |
                    (rowRed + redPerX * x) |
                    ((rowGreen + greenPerX * x) << 8) |
                    ((rowBlue + bluePerX * x) << 16);
            }
        }
    }
};
