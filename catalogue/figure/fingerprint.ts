import { createHash } from 'node:crypto';
import { outlineOf } from './props/measure';
import type { Shape } from './props/shapes';
import { SIDES } from './rig/pose';
import { partsOf, sampleMoves, type Scene, type Snapshot } from './scene';
import { scale, type Vec } from './space/vector';

/** A hold of this length defines a paused variant; a shorter one is only tempo. */
const MIN_PAUSE_S = 1.5;

/** The offset keeps floating-point noise at an exact half from changing the result. */
const roundToMillimetres = (lengthCm: number) => Math.round(lengthCm * 10 + 0.01);

const serializePoints = (points: readonly Vec[]) =>
    points.map((point) => point.map(roundToMillimetres).join()).join(';');

const serializeShape = (shape: Shape) => {
    const outline = outlineOf(shape);
    const centres = serializePoints(outline.map(({ centre }) => centre));
    return `${shape.material} ${outline[0]?.radius ?? 0} ${centres}`;
};

/** Equal for two snapshots only if they render the same image. */
export const serializeSnapshot = ({ body, shapes }: Snapshot) =>
    serializePoints([
        ...partsOf(body).map(({ centre }) => centre),
        ...SIDES.map((side) => scale(body[side].grip.x, 5 + body[side].fist)),
        scale(body.head.x, 10),
        scale(body.waist.x, body.abdomenCm),
    ]) + shapes.map(serializeShape).join();

/** Equal for two scenes with the same equipment, key poses and pauses, whatever their speed. */
export const fingerprintScene = (scene: Scene, moves = sampleMoves(scene)) => {
    const keySnapshots = moves.flatMap((move) => move.slice(0, 1));
    return createHash('sha256')
        .update(scene.furniture.map(serializeShape).join())
        .update(keySnapshots.map(serializeSnapshot).join())
        .update(scene.motion.keys.map(({ holdS = 0 }) => holdS >= MIN_PAUSE_S).join())
        .digest('hex');
};
