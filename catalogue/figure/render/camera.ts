import { VIEWS } from '../motion';
import { outlineOf, type Blob } from '../props/measure';
import type { Shape } from '../props/shapes';
import { partsOf, type Scene, type Snapshot } from '../scene';
import { localPoint, type Frame } from '../space/frame';
import { along, between, cosDeg, cross, onFloor, sinDeg, unit, type Vec } from '../space/vector';

/** The picture is a unit square. The frame's x is to its right, y up and z toward the viewer. */
export interface Camera {
    frame: Frame;
    zoom: number;
    centreX: number;
    centreY: number;
}

export interface Framing extends Camera {
    /** The share of the picture's width that has something in it. */
    usedWidth: number;
}

const { max, min } = Math;

const DISTANCE_CM = 720;
const MARGIN = 0.06;
/** Tall or distant equipment is cropped sooner than shrink the figure by more than this. */
const MOST_WIDENING = 1.3;
const NARROWEST_VIEW_CM = 135;

export const project = ({ frame, zoom, centreX, centreY }: Camera, point: Vec) => {
    const [x, y, z] = localPoint(frame, point);
    const size = zoom / -z;
    return { x: centreX + x * size, y: centreY - y * size, size };
};

export const boundsOf = (camera: Camera, blobs: readonly Blob[]) => {
    const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
    for (const { centre, radius } of blobs) {
        const { x, y, size } = project(camera, centre);
        bounds.left = min(bounds.left, x - radius * size);
        bounds.right = max(bounds.right, x + radius * size);
        bounds.top = min(bounds.top, y - radius * size);
        bounds.bottom = max(bounds.bottom, y + radius * size);
    }
    return bounds;
};

const outlines = (shapes: readonly Shape[]) =>
    shapes.filter(({ material }) => material !== 'wall').flatMap(outlineOf);

/** Frames the whole movement, the floor under it and as much of the equipment as is useful. */
export const frameScene = (
    { motion, furniture }: Scene,
    snapshots: readonly Snapshot[],
): Framing => {
    const { view = 'quarter' } = motion;
    const [around, above] = typeof view === 'string' ? VIEWS[view] : view;
    const z: Vec = [cosDeg(around) * cosDeg(above), sinDeg(above), sinDeg(around) * cosDeg(above)];
    const x = unit(cross([0, 1, 0], z));
    const figure = snapshots.flatMap(({ body }) => partsOf(body));
    const middle = figure.reduce<Vec>(
        (mean, { centre }, index) => between(mean, centre, 1 / (index + 1)),
        [0, 0, 0],
    );
    const frame = { origin: along(middle, z, DISTANCE_CM), x, y: cross(z, x), z };

    const plain = { frame, zoom: 1, centreX: 0, centreY: 0 };
    const needed = boundsOf(plain, [
        ...figure,
        ...snapshots.map(({ body }) => ({ centre: body.loose, radius: 12 })),
    ]);
    const wanted = boundsOf(plain, [
        ...figure,
        { centre: onFloor(middle), radius: 8 },
        ...outlines([...furniture, ...snapshots.flatMap(({ shapes }) => shapes)]),
    ]);
    const sideOf = ({ left, right, top, bottom }: typeof needed) =>
        max(right - left, bottom - top, NARROWEST_VIEW_CM / DISTANCE_CM);
    const side = min(sideOf(wanted), MOST_WIDENING * max(sideOf(needed), 180 / DISTANCE_CM));
    const centred = (wish: number, least: number, most: number) =>
        max(most - side / 2, min(least + side / 2, wish));
    const zoom = (1 - 2 * MARGIN) / side;
    return {
        frame,
        zoom,
        usedWidth: min(1, zoom * (wanted.right - wanted.left) + MARGIN),
        centreX: 0.5 - zoom * centred((wanted.left + wanted.right) / 2, needed.left, needed.right),
        centreY: 0.5 - zoom * centred((wanted.top + wanted.bottom) / 2, needed.top, needed.bottom),
    };
};
