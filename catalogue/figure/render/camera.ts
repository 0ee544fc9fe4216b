import { clamp } from 'es-toolkit';
import { VIEWS } from '../motion';
import { outlineOf, type Blob } from '../props/measure';
import type { Shape } from '../props/shapes';
import type { Scene, Snapshot } from '../scene';
import { localPoint, type Frame } from '../space/frame';
import { along, between, cosDeg, cross, onFloor, sinDeg, unit, type Vec } from '../space/vector';
import { getFramedParts } from './closeUps';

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
const MAX_WIDENING = 1.3;
const MIN_VIEW_CM = 135;

const project = ({ frame, zoom, centreX, centreY }: Camera, point: Vec) => {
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

type Bounds = ReturnType<typeof boundsOf>;

const getLongerSide = ({ left, right, top, bottom }: Bounds) => max(right - left, bottom - top);

/** Centres a square of `side` on `preferred`, as far as `required` stays inside it. */
const fitCamera = (frame: Frame, side: number, required: Bounds, preferred: Bounds): Framing => {
    const zoom = (1 - 2 * MARGIN) / side;
    const findCentre = (start: keyof Bounds, end: keyof Bounds) =>
        max(
            required[end] - side / 2,
            min(required[start] + side / 2, (preferred[start] + preferred[end]) / 2),
        );
    return {
        frame,
        zoom,
        usedWidth: min(1, zoom * (preferred.right - preferred.left) + MARGIN),
        centreX: 0.5 - zoom * findCentre('left', 'right'),
        centreY: 0.5 - zoom * findCentre('top', 'bottom'),
    };
};

/**
 * Frames the motion's `closeUp`, or else the whole movement, the floor under it and as much of the
 * equipment as is useful.
 */
export const frameScene = (
    { motion, furniture }: Scene,
    snapshots: readonly Snapshot[],
): Framing => {
    const { view = 'quarter' } = motion;
    const [around, above] = typeof view === 'string' ? VIEWS[view] : view;
    const z: Vec = [cosDeg(around) * cosDeg(above), sinDeg(above), sinDeg(around) * cosDeg(above)];
    const x = unit(cross([0, 1, 0], z));
    const parts = snapshots.flatMap(({ body }) => getFramedParts(motion, body));
    const centroid = parts.reduce<Vec>(
        (mean, { centre }, index) => between(mean, centre, 1 / (index + 1)),
        [0, 0, 0],
    );
    const frame = { origin: along(centroid, z, DISTANCE_CM), x, y: cross(z, x), z };
    const unitCamera = { frame, zoom: 1, centreX: 0, centreY: 0 };

    if (motion.closeUp) {
        const bounds = boundsOf(unitCamera, parts);
        return { ...fitCamera(frame, getLongerSide(bounds), bounds, bounds), usedWidth: 1 };
    }

    const required = boundsOf(unitCamera, [
        ...parts,
        ...snapshots.map(({ body }) => ({ centre: body.loose, radius: 12 })),
    ]);
    const preferred = boundsOf(unitCamera, [
        ...parts,
        { centre: onFloor(centroid), radius: 8 },
        ...outlines([...furniture, ...snapshots.flatMap(({ shapes }) => shapes)]),
    ]);
    const side = clamp(
        getLongerSide(preferred),
        MIN_VIEW_CM / DISTANCE_CM,
        MAX_WIDENING * max(getLongerSide(required), 180 / DISTANCE_CM),
    );
    return fitCamera(frame, side, required, preferred);
};
