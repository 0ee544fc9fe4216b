import type { Motion } from '@catalogue/figure/motion';
import { band } from '@catalogue/figure/props/bands';
import { post } from '@catalogue/figure/props/furniture';
import { lever, roller } from '@catalogue/figure/props/machines';
import { beam, block, type Prop } from '@catalogue/figure/props/shapes';
import { smithMachine } from '@catalogue/figure/props/stations';
import { barbell, dumbbell, loadedSleeve, PLATE_RADIUS_CM } from '@catalogue/figure/props/weights';
import { placed, pointIn, shifted, WORLD } from '@catalogue/figure/space/frame';
import { add, lerp, otherSide, type Vec } from '@catalogue/figure/space/vector';
import { BAR_PAD } from '../common/apparatus';
import { createSmithLoad, type Load } from '../common/load';

/** Holds a load in the hip crease, which moves toward the trunk as `dial` (hip extension) nears 0. */
const holdOnHips = (handOut: number, prop: Prop, view?: Motion['view']): Load => ({
    applyTo: (key) => ({
        ...key,
        arms: {
            hand: [13, lerp(9, 0, key.dial ?? 0), handOut],
            from: 'hips',
            grip: 'overhand',
            elbowTo: [0.1, 0, 1],
        },
    }),
    prop,
    view,
});

export const BAR_ON_HIPS = holdOnHips(32, [barbell(), BAR_PAD], [42, 22]);
export const SMITH_BAR_ON_HIPS: Load = {
    ...BAR_ON_HIPS,
    applyTo: (key) => createSmithLoad(-3).applyTo(BAR_ON_HIPS.applyTo(key)),
    prop: [smithMachine(-3), BAR_PAD],
};
export const DUMBBELL_ON_HIPS = holdOnHips(
    17,
    dumbbell(({ hips, hands }) => shifted(placed(hips, hands), [3, 0, 0])),
);
export const LEVER_ON_HIPS = holdOnHips(24, [
    roller(({ hands }) => add(hands, [0, 2, 0]), 42),
    lever([-85, 24, -34], ({ hands }) => hands),
    post([-85, 24, -34], 20),
    beam([-85, 2.5, -34], [70, 2.5, -34]),
    block([50, 0, 0], [42, 2, 68], 'iron'),
    ({ hands }) => loadedSleeve(placed(WORLD, hands), -36, PLATE_RADIUS_CM),
]);

/** A band across the hips, between `anchor` and its mirror image. */
export const drawBandOverHips =
    (anchor: Vec): Prop =>
    ({ hips }) =>
        band(
            anchor,
            pointIn(hips, [9, 4, 16]),
            pointIn(hips, [13, 4, 0]),
            pointIn(hips, [9, 4, -16]),
            otherSide(anchor),
        );
