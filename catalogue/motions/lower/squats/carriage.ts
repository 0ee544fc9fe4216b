import type { Posture } from '@catalogue/figure/motion';
import { post } from '@catalogue/figure/props/furniture';
import { handles } from '@catalogue/figure/props/machines';
import { beam, bothSides, disc, pad, type Prop } from '@catalogue/figure/props/shapes';
import { bodyIn } from '@catalogue/figure/rig/body';
import { pointIn } from '@catalogue/figure/space/frame';
import { addProps, createLoad } from '../common/load';
import { DUMBBELL_RACK } from '../common/loads';

export const UNDER_SHOULDER_PADS = createLoad(
    { arms: { ...DUMBBELL_RACK, hand: [19, 7, 24] } },
    [
        handles(),
        ({ chest }) =>
            bothSides((sign) =>
                pad(pointIn(chest, [-15, 9, sign * 16]), pointIn(chest, [13, 9, sign * 16]), 11, 8),
            ),
    ],
    { view: [70, 10] },
);

/** A loaded pad that moves with the trunk, behind it (-1) or before it (1). */
export const drawTrunkPad =
    (side: 1 | -1): Prop =>
    ({ hips }) => [
        pad(
            pointIn(hips, [side * 14, side > 0 ? 18 : -8, 0]),
            pointIn(hips, [side * 14, 60, 0]),
            38,
        ),
        disc(pointIn(hips, [side * 30, 35, 0]), hips.z, 2.4, 92, 'steel'),
        bothSides((sign) => disc(pointIn(hips, [side * 30, 35, sign * 38]), hips.z, 17, 5)),
    ];

/** Shoulder pads and a trunk pad that ride on rails along the trunk of this pose. */
export const createCarriageLoad = (top: Posture, side: 1 | -1, downCm = 70) => {
    const { hips } = bodyIn(top);
    return addProps(
        UNDER_SHOULDER_PADS,
        drawTrunkPad(side),
        bothSides((sign) => {
            const low = pointIn(hips, [side * 22, -downCm, sign * 26]);
            const high = pointIn(hips, [side * 22, 78, sign * 26]);
            return [beam(low, high), post(low, 14), post(high, 14)];
        }),
    );
};
