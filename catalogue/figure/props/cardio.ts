import { pitched, placed, pointIn, WORLD } from '../space/frame';
import { add, along, cosDeg, sinDeg, type Vec } from '../space/vector';
import { post } from './furniture';
import { handles } from './machines';
import { inHands } from './mounts';
import { beam, block, bothSides, disc, hoop, rod, sidesOf, tube, type Prop } from './shapes';

/** A screen that faces back toward the figure. */
export const monitor = (at: Vec): Prop =>
    block(pitched(placed(WORLD, at), -25), [3, 16, 24], 'iron');

export const flywheel = (centre: Vec, radius = 24): Prop => [
    disc(centre, WORLD.z, radius, 14),
    disc(centre, WORLD.z, radius / 4, 16, 'steel'),
    bothSides((sign) => hoop(along(centre, WORLD.z, sign * 6), WORLD.z, radius - 1, 1.6, 'frame')),
];

/** Where the rower holds the figure: a `legs` value, and the height of the hips on its seat. */
export const ROWER = { legs: { foot: [45, 27, 11], slope: 48 }, hipsCm: 49 } as const;

export const rower: Prop = [
    beam([-75, 30, 0], [50, 30, 0], 7),
    beam([45, 28, 0], [90, 42, 0], 7),
    post([-70, 28, 0]),
    post([88, 30, 0]),
    flywheel([92, 48, 0]),
    beam([85, 66, 0], [72, 98, 0], 3),
    monitor([71, 102, 0]),
    bothSides((sign) =>
        block(
            pitched(placed(WORLD, [46.5, 26, sign * 11]), ROWER.legs.slope),
            [32, 2.5, 14],
            'iron',
        ),
    ),
    (body) => [
        block([body.hips.origin[0] - 1, 36, 0], [28, 5, 30], 'pad'),
        disc(body.hands, inHands(body).z, 1.5, 52, 'iron'),
        rod(body.hands, [80, 62, 0], 0.5),
    ],
];

/** Its cords hang from 60 cm ahead and 212 cm up. */
export const skiErg: Prop = [
    block([76, 2, 0], [50, 4, 56]),
    beam([74, 0, 0], [68, 212, 0], 9),
    beam([64, 212, -26], [64, 212, 26], 7),
    flywheel([80, 34, 0]),
    monitor([62, 140, 0]),
    handles(),
    (body) => [rod(body.left.hand, [60, 212, -22], 0.5), rod(body.right.hand, [60, 212, 22], 0.5)],
];

/** Where the rider's hips and hands go. */
export const BIKE = { hips: [-20, 101, 0], hand: [48, 108, 20] } as const;

const CRANK: Vec = [0, 30, 0];

/** A `foot` target on the pedal, with the crank this many degrees past the top. */
export const pedalAt = (degrees: number) =>
    add(CRANK, [16 * sinDeg(degrees) - 6, 16 * cosDeg(degrees) + 1, 13]);

/** The frame, saddle and cranks. Add `bikeHandlebar`, or levers for an air bike. */
export const bike: Prop = [
    beam([-42, 3, 0], [66, 3, 0], 6),
    [-42, 66].map((x) => block([x, 2.5, 0], [7, 5, 50])),
    beam([8, 3, 0], [-20, 87, 0], 6),
    block([-19, 88, 0], [26, 5, 15], 'pad'),
    beam(CRANK, [52, 32, 0], 7),
    flywheel([52, 32, 0], 23),
    disc(CRANK, WORLD.z, 9, 9, 'iron'),
    (body) =>
        sidesOf('both').map((side) => {
            const pedal = pointIn(body[side].sole, [6, -1, 0]);
            const out = Math.sign(pedal[2]) * 6;
            return [
                tube(
                    [
                        [CRANK[0], CRANK[1], out],
                        [pedal[0], pedal[1], out],
                    ],
                    1.4,
                ),
                block(placed(body[side].sole, pedal), [9, 2, 12], 'iron'),
            ];
        }),
];

export const bikeHandlebar: Prop = [
    beam([62, 3, 0], [48, 107, 0], 6),
    disc([48, 108, 0], WORLD.z, 1.6, 54, 'steel'),
    monitor([56, 118, 0]),
];

export const TREADMILL_DECK_CM = 16;

/** The belt is `TREADMILL_DECK_CM` high under the middle, and rises ahead by `slope` degrees. */
export const treadmill = (slope = 0): Prop => {
    const deck = pitched(placed(WORLD, [0, TREADMILL_DECK_CM - 3, 0]), slope);
    return [
        block(deck, [170, 6, 52], 'iron', 3),
        monitor([76, 134, 0]),
        beam([76, 124, -32], [76, 124, 32]),
        bothSides((sign) => {
            const front = pointIn(deck, [84, 0, sign * 30]);
            const back = pointIn(deck, [-84, 0, sign * 30]);
            return [
                beam(back, front, 7),
                beam([back[0] + 6, 0, back[2]], add(back, [6, 0, 0])),
                beam([86, 0, sign * 32], [76, 124, sign * 32]),
                tube(
                    [
                        [77, 112, sign * 32],
                        [38, 108, sign * 32],
                    ],
                    1.8,
                    'frame',
                ),
            ];
        }),
    ];
};
