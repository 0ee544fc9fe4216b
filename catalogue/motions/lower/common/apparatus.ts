import { band, bandAnchor } from '@catalogue/figure/props/bands';
import { box, post } from '@catalogue/figure/props/furniture';
import { onBone, weightStack } from '@catalogue/figure/props/machines';
import {
    beam,
    block,
    bothSides,
    disc,
    sidesOf,
    type Prop,
    type Sides,
} from '@catalogue/figure/props/shapes';
import { fixedBar } from '@catalogue/figure/props/stations';
import { dumbbell, dumbbells, PLATE_RADIUS_CM } from '@catalogue/figure/props/weights';
import type { Arm } from '@catalogue/figure/rig/pose';
import { pitched, placed, pointIn, rolled, shifted, WORLD } from '@catalogue/figure/space/frame';
import { between, onFloor, type Vec } from '@catalogue/figure/space/vector';
import { armsHanging, HANDS_ON_HIPS } from '../../shared/arms';
import { addProps, createLoad } from './load';

/** A cage whose safety pins support a bar at height `barCm`. */
export const drawSafetyPins = (barCm: number, x = 0): Prop =>
    bothSides((sign) => [
        beam([x - 45, barCm - 3.5, sign * 54], [x + 45, barCm - 3.5, sign * 54], 4, 'steel'),
        [-45, 45].map((offsetCm) => post([x + offsetCm, barCm + 25, sign * 54], 14)),
    ]);

/** Blocks under the plates of a bar at height `barCm`. */
export const drawBlocks = (barCm: number) =>
    bothSides((sign) => box([5, barCm - PLATE_RADIUS_CM, sign * 72], 48, 26));

/** A plate on a post. `centre` is the centre of its top face. */
export const drawFootPlate = (centre: Vec, slope: number, lengthCm = 52): Prop => {
    const frame = shifted(pitched(placed(WORLD, centre), slope), [0, -1.5, 0]);
    return [block(frame, [lengthCm, 3, 66], 'iron'), post(pointIn(frame, [0, -3, 0]))];
};

/** `x` is the centre of the seat. */
export const drawChair = (x: number): Prop => [
    block([x, 41, 0], [42, 4, 44], 'wood'),
    block([x - 20, 76, 0], [3, 22, 44], 'wood'),
    bothSides((sign) =>
        (
            [
                [x + 18, 40, sign * 19],
                [x - 20, 80, sign * 19],
            ] as const
        ).map((top) => beam(onFloor(top), top, 3.5, 'wood')),
    ),
];

export const locateAnkle = (sides: Sides) => onBone('shin', [0, -37, 0], sides);

export const drawCuffs =
    (sides: Sides, material: 'iron' | 'band' | 'rubber', radius = 4.8, lengthCm = 4): Prop =>
    (body) =>
        sidesOf(sides).map((side) =>
            disc(locateAnkle(side)(body), body[side].shin.y, radius, lengthCm, material),
        );

export const ANKLE_WEIGHTS = drawCuffs('both', 'rubber', 6.8, 11);

export const drawAnkleBand = (anchor: Vec, sides: Sides = 'right'): Prop => [
    bandAnchor(anchor),
    drawCuffs(sides, 'band'),
    sidesOf(sides).map((side) => band(anchor, locateAnkle(side))),
];

/** From an anchor behind the figure, round the front of its hips or chest. */
export const drawBandAround = (part: 'hips' | 'chest', anchor: Vec): Prop => {
    const upCm = part === 'hips' ? 4 : -12;
    const around: Vec[] = [
        [2, upCm, -18],
        [12, upCm, -9],
        [12, upCm, 9],
        [2, upCm, 18],
    ];
    return [
        bandAnchor(anchor),
        (body) => band(anchor, ...around.map((point) => pointIn(body[part], point)), anchor),
    ];
};

/** Both hands on a rail ahead. */
export const holdRail = (x = 45, heightCm = 112) =>
    createLoad({ arms: { hand: [x, heightCm, 22], grip: 'overhand' } }, fixedBar(heightCm, x));

/** The left hand grips a post at `hand`, whose z is measured to the left. */
export const holdPost = (hand: Vec, rightArm: Arm = HANDS_ON_HIPS) =>
    createLoad(
        { leftArm: { hand, grip: 'neutral', isFist: true }, rightArm },
        post([hand[0] + 3, hand[1] + 25, -hand[2]]),
    );

export const holdPostAndDumbbell = (hand: Vec) =>
    addProps(holdPost(hand, armsHanging(29)), dumbbells('right'));

export const BAR_PAD: Prop = ({ hands }) => disc(hands, [0, 0, 1], 4, 40, 'pad');

/** A weight stack whose lift in centimetres is the `dial` of the key. */
export const drawDialStack = (position: Vec) => weightStack(position, ({ dial }) => dial);

export const DUMBBELL_BETWEEN_FEET = dumbbell(({ left, right }) =>
    rolled(
        shifted(placed(right.foot, between(left.sole.origin, right.sole.origin)), [2, 3, 0]),
        90,
    ),
);
