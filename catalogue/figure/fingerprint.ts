import { createHash } from 'node:crypto';
import { partsOf, sampleMoves, type Scene } from './scene';

const toMillimetres = (_: string, value: unknown) =>
    typeof value === 'number' ? Math.round(value * 10) : value;

/** The same for two scenes just when they show the same equipment and movement. */
export const fingerprintOf = (scene: Scene, moves = sampleMoves(scene)) => {
    const moments = moves
        .flatMap((move) => move.slice(0, 2))
        .map(({ body, shapes }) => [
            partsOf(body).map(({ centre }) => centre),
            body.left.grip.x,
            body.right.grip.x,
            body.left.fist,
            body.right.fist,
            body.head.x,
            shapes,
        ]);
    return createHash('sha256')
        .update(JSON.stringify([scene.furniture, moments], toMillimetres))
        .digest('hex');
};
