import { distanceToShape } from '../props/measure';
import { block, tube, type Shape } from '../props/shapes';
import type { BodySide } from '../rig/body';
import { pointIn, rolled, shifted, type Frame } from '../space/frame';
import { between, lerp, smoothStep, type Vec } from '../space/vector';

const FINGERS = [
    { across: 2.9, size: 0.96 },
    { across: 0.95, size: 1.03 },
    { across: -1, size: 0.97 },
    { across: -2.9, size: 0.8 },
];

const PHALANGES = [
    { cm: 3.9, closed: 68 },
    { cm: 2.7, closed: 78 },
    { cm: 1.9, closed: 58 },
];

const THUMB: readonly { open: Vec; closed: Vec }[] = [
    { open: [1.8, -2, -0.5], closed: [1.8, -2, -0.7] },
    { open: [4.8, -5, -0.9], closed: [3.8, -4.6, -3.4] },
    { open: [6.4, -8.6, -1], closed: [2.4, -7.6, -5.2] },
];

const RELAXED = 0.22;
const THICKEST_HANDLE_CM = 3.5;

const fingerPath = (knuckle: Frame, size: number, curl: number) => {
    const path = [knuckle.origin];
    let joint = knuckle;
    for (const { cm, closed } of PHALANGES) {
        joint = shifted(rolled(joint, closed * curl), [0, -cm * size, 0]);
        path.push(joint.origin);
    }
    return path;
};

export const isHandle = (shape: Shape) =>
    shape.kind !== 'block' && shape.radius <= THICKEST_HANDLE_CM;

/** A hand closes round a handle, flattens against anything broad and otherwise hangs relaxed. */
const curlOf = ({ hand, fist }: BodySide, props: readonly Shape[]) => {
    let toHandle = Infinity;
    let toSurface = hand[1];
    for (const shape of props) {
        const gap = distanceToShape(hand, shape);
        if (isHandle(shape)) toHandle = Math.min(toHandle, gap);
        else toSurface = Math.min(toSurface, gap);
    }
    const closing = Math.max(fist, smoothStep(6, 2, toHandle) * smoothStep(0.5, 2, hand[1]));
    return lerp(RELAXED * smoothStep(1, 8, toSurface), 1, closing);
};

/** Fingers are finer than the skin's mesh, so hands are built like props. */
export const handShapes = (side: BodySide, props: readonly Shape[]): Shape[] => {
    const { wrist } = side;
    const curl = curlOf(side, props);
    return [
        block(shifted(wrist, [0, -5.2, 0]), [7.6, 9.8, 3.2], 'rubber', 1.6),
        tube([wrist.origin, pointIn(wrist, [0.4, -2.4, -0.1])], 2.35),
        tube(
            THUMB.map(({ open, closed }) => pointIn(wrist, between(open, closed, curl))),
            1.2,
        ),
        ...FINGERS.map(({ across, size }) =>
            tube(fingerPath(shifted(wrist, [across, -9.2, 0]), size, curl), 1.03),
        ),
    ];
};
