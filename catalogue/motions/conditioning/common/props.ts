import { range } from 'es-toolkit';
import { weightStack } from '@catalogue/figure/props/machines';
import { onTrunk, spotOn, type Spot } from '@catalogue/figure/props/mounts';
import {
    beam,
    block,
    bothSides,
    disc,
    hoop,
    tube,
    type Material,
    type Prop,
} from '@catalogue/figure/props/shapes';
import { straps } from '@catalogue/figure/props/stations';
import { dumbbell, plate } from '@catalogue/figure/props/weights';
import type { Leg } from '@catalogue/figure/rig/pose';
import { placed, pointIn, WORLD, yawed } from '@catalogue/figure/space/frame';
import { add } from '@catalogue/figure/space/vector';

export const FOOT_STRAP_CM = 38;

/** For a `createRaisedPlank` pose at `FOOT_STRAP_CM`. */
export const FOOT_STRAPS = straps([-118, 240, 0], 'feet');

export const PLATE_ON_BACK = plate(onTrunk('chest', [-13, -16, 0]));

/** Two piles 10 cm high, to put the hands on. */
export const drawPlateStacks = (outCm: number) =>
    bothSides((sign) =>
        [2.5, 7.5].map((y) => disc([0, y, sign * outCm], WORLD.y, 15, 4.7, 'iron')),
    );

/** A weight plate on a chain between the thighs. */
export const drawDipBelt: Prop = ({ hips }) => {
    const waist = pointIn(hips, [0, 9, 0]);
    const load = add(pointIn(hips, [13, 0, 0]), [3, -38, 0]);
    return [
        hoop(waist, hips.y, 14.5, 2.2, 'iron'),
        tube([pointIn(hips, [10, 8, -10]), load, pointIn(hips, [10, 8, 10])], 0.7),
        plate(() => placed(WORLD, load), 'z'),
    ];
};

/** The tower and moving knee pad of an assisted pull-up and dip machine. */
export const ASSIST_MACHINE: Prop = [
    weightStack([52, 0, 0], (body) => 130 - body.right.knee[1], 225),
    (body) => {
        const [x, y] = body.right.knee;
        return [
            block([x - 12, y - 9, 0], [42, 7, 40], 'pad'),
            beam([x, y - 14, 0], [46, y - 14, 0]),
        ];
    },
];

export const ON_ASSIST_PAD: Leg = { hip: 4, knee: 94, point: 50, isPlumb: true };

/** A half ball 20 cm high, lying on its platform or balanced on its dome. */
export const drawBosu = (x: number, up: 'dome' | 'platform'): Prop => {
    const drawSlice = (cm: number, radius: number, thickness: number, material: Material) =>
        disc([x, up === 'dome' ? cm : 20 - cm, 0], WORLD.y, radius, thickness, material);
    return [
        drawSlice(1.5, 32, 3, 'iron'),
        range(17).map((cm) => drawSlice(cm + 3.5, 30 * Math.sqrt(1 - (cm / 17) ** 2), 1, 'rubber')),
    ];
};

/** Rests at `at`, along the figure's forward axis. */
export const drawRestingDumbbell = (at: Spot) =>
    dumbbell((body) => yawed(placed(WORLD, spotOn(body, at)), 90));

export const drawHelmet: Prop = ({ head }) =>
    tube([pointIn(head, [-3, 5, 0]), pointIn(head, [1, 6, 0])], 9.6, 'rubber');
