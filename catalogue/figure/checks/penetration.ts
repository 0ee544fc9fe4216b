import { distanceToShape } from '../props/measure';
import type { Shape } from '../props/shapes';
import { SIDES } from '../rig/pose';
import type { Snapshot } from '../scene';
import type { Fault } from './ranges';

const JOINTS = ['elbow', 'knee'] as const;
/** Pads and balls compress by about this much. */
const MAX_DEPTH_CM = 2;

/** Finds elbows and knees whose centre is inside a prop. */
export const findPenetrationFaults = (
    { body, shapes }: Snapshot,
    furniture: readonly Shape[],
): Fault[] => {
    const props = [...furniture, ...shapes];
    return SIDES.flatMap((side) =>
        JOINTS.flatMap((joint) => {
            const depthCm = -Math.min(
                ...props.map((shape) => distanceToShape(body[side][joint], shape)),
            );
            if (depthCm <= MAX_DEPTH_CM) return [];
            return {
                kind: `${side} ${joint} is inside a prop`,
                detail: `${depthCm.toFixed(0)} cm deep`,
            };
        }),
    );
};
