import { SIDES } from '@catalogue/figure/rig/pose';
import type { Vec } from '@catalogue/figure/space/vector';
import { buildTimeline } from '@catalogue/figure/timeline/timeline';
import { chooseDemonstrations } from '../clips/review';

const JOINTS = ['shoulder', 'elbow', 'hand', 'knee', 'ankle'] as const;
const written = (point: Vec) => `[${point.map(Math.round).join(',')}]`;

/** Where the joints are at each key of the named exercises, for placing targets and props. */
export const inspect = (names: string[]) =>
    chooseDemonstrations(names).chosen.map(({ id, motion }) => {
        const { spans, bodyAt } = buildTimeline(motion);
        const keys = spans.map(({ arriveS }) => {
            const body = bodyAt(arriveS);
            return [
                `hips ${written(body.hips.origin)} shoulders ${written(body.chest.origin)} head ${written(body.head.origin)}`,
                ...SIDES.map(
                    (side) =>
                        `${side}: ${JOINTS.map((joint) => `${joint} ${written(body[side][joint])}`).join(' ')}`,
                ),
            ];
        });
        return { id, keys };
    });
