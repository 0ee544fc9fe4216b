import type { Body } from '../rig/body';
import { frameAlong, pointIn, rolled } from '../space/frame';
import { add, along, direction, onFloor, otherSide, subtract, type Vec } from '../space/vector';
import { inHands, spotOn, type Spot } from './mounts';
import {
    beam,
    block,
    bothSides,
    hoop,
    rod,
    sidesOf,
    sphere,
    tube,
    type Material,
    type Prop,
    type Sides,
} from './shapes';
import { barbell, loadedSleeve } from './weights';
import type { Side } from '../rig/pose';

export const BAR_HEIGHT_CM = 232;
export const DIP_HEIGHT_CM = 122;
export const DIP_OUT_CM = 27;

const upright = (top: Vec, footCm = 60): Prop => [
    beam(onFloor(top), top),
    block([top[0], 2, top[2]], [footCm, 4, 7]),
];

/** A point written for the right side, as it is for the given side. */
export const forSide = (point: Vec, side: Side) => (side === 'left' ? otherSide(point) : point);

/** A fixed bar across two uprights: high for pull-ups, low for inverted rows. */
export const fixedBar = (heightCm = BAR_HEIGHT_CM, x = 0): Prop => [
    rod([x, heightCm, -72], [x, heightCm, 72], 1.6),
    bothSides((sign) => upright([x, heightCm + 5, sign * 72])),
];

/** Two bars running forward: dip bars, or parallettes when low. */
export const parallelBars = (heightCm = DIP_HEIGHT_CM, lengthCm = 80, x = 0): Prop =>
    bothSides((sign) => {
        const front: Vec = [x + lengthCm / 2, heightCm, sign * DIP_OUT_CM];
        const back: Vec = [x - lengthCm / 2, heightCm, sign * DIP_OUT_CM];
        return [
            tube([front, back], 2),
            [front, back].map((end) => [
                rod(onFloor(end), end, 2, 'frame'),
                block([end[0], 1.5, end[2]], [6, 3, 22]),
            ]),
        ];
    });

/** Two uprights with hooks at one height, and safety arms reaching forward at another if given. */
export const rack = (x: number, hookCm: number, pinsCm?: number): Prop =>
    bothSides((sign) => [
        upright([x, hookCm + 18, sign * 54]),
        tube(
            [
                [x, hookCm - 3, sign * 54],
                [x + 9, hookCm - 3, sign * 54],
                [x + 10, hookCm + 2, sign * 54],
            ],
            1.3,
        ),
        pinsCm === undefined
            ? []
            : beam(
                  [x, pinsCm - 3.5, sign * 54],
                  [x + (x > 0 ? -70 : 70), pinsCm - 3.5, sign * 54],
                  4,
              ),
    ]);

/** Rails at `x`, where the motion must keep the bar. */
export const smithMachine = (x: number, mount = inHands): Prop => [
    barbell(mount, 19),
    beam([x, 215, -60], [x, 215, 60]),
    bothSides((sign) => [
        rod([x, 0, sign * 56], [x, 215, sign * 56], 1.8, 'frame'),
        block([x, 2, sign * 56], [70, 4, 8]),
        (body) => block([x, mount(body).origin[1], sign * 56], [8, 16, 7], 'iron'),
    ]),
];

/** A bar from a pivot on the floor to the hands. Keep its end about 195 cm from the pivot. */
export const landmine = (pivot: Vec, end: Spot = (body) => body.hands): Prop => {
    const joint = add(onFloor(pivot), [0, 6, 0]);
    return [
        block(add(onFloor(pivot), [0, 1.5, 0]), [28, 3, 28]),
        sphere(joint, 4.5, 'iron'),
        (body) => {
            const tip = spotOn(body, end);
            const frame = rolled(
                frameAlong(along(tip, direction(tip, joint), 30), subtract(tip, joint)),
                -90,
            );
            return [
                rod(joint, tip),
                rod(frame.origin, pointIn(frame, [0, 0, 35]), 2.3),
                loadedSleeve(frame, 1, 16),
            ];
        },
    ];
};

/** Hanging from an anchor that is given for the right side. */
export const rings =
    (anchor: Vec = [0, 300, 25]): Prop =>
    (body) =>
        sidesOf('both').map((side) => {
            const { hand, grip } = body[side];
            const top = forSide(anchor, side);
            const frame = frameAlong(hand, subtract(top, hand), grip.x);
            return [
                hoop(pointIn(frame, [0, 10, 0]), frame.x, 10, 1.5, 'rope'),
                rod(pointIn(frame, [0, 20, 0]), top, 0.9, 'iron'),
            ];
        });

/** A handle in the fist, on a line that runs to a point. */
export const stirrup = (
    body: Body,
    side: Side,
    toward: Vec,
    lineRadius: number,
    line: Material,
): Prop => {
    const { hand, grip } = body[side];
    const apex = along(hand, direction(hand, toward), 13);
    const [first, second] = [pointIn(grip, [6.5, 0, 0]), pointIn(grip, [-6.5, 0, 0])];
    return [
        rod(first, second, 1.6, 'iron'),
        tube([first, apex, second], 0.6),
        rod(apex, toward, lineRadius, line),
    ];
};

/** Suspension straps from one anchor to the hands or the feet. */
export const straps = (
    anchor: Vec,
    to: 'hands' | 'feet' = 'hands',
    sides: Sides = 'both',
): Prop => [
    sphere(anchor, 3, 'steel'),
    (body) =>
        sidesOf(sides).map((side) => {
            if (to === 'hands') return stirrup(body, side, anchor, 1, 'band');
            const { foot } = body[side];
            const arch = pointIn(foot, [3, -3.5, 0]);
            return [
                hoop(arch, foot.x, 6, 1, 'iron'),
                rod(along(arch, direction(arch, anchor), 5), anchor, 1, 'band'),
            ];
        }),
];
