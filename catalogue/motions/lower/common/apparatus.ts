import { band, bandAnchor } from '@catalogue/figure/props/bands';
import { box, post } from '@catalogue/figure/props/furniture';
import { onBone, weightStack } from '@catalogue/figure/props/machines';
import { inHands } from '@catalogue/figure/props/mounts';
import {
    beam,
    block,
    bothSides,
    disc,
    sidesOf,
    sphere,
    type Prop,
    type Sides,
} from '@catalogue/figure/props/shapes';
import { fixedBar } from '@catalogue/figure/props/stations';
import { dumbbell, dumbbells, PLATE_RADIUS_CM } from '@catalogue/figure/props/weights';
import type { Body } from '@catalogue/figure/rig/body';
import type { Arm } from '@catalogue/figure/rig/pose';
import { pitched, placed, pointIn, rolled, shifted, WORLD } from '@catalogue/figure/space/frame';
import { between, onFloor, type Vec } from '@catalogue/figure/space/vector';
import { range } from 'es-toolkit';
import { armsHanging, HANDS_ON_HIPS } from '../../shared/arms';
import { addProps, createLoad } from './load';

const locateBarEnd =
    (sign: number, outCm = 54) =>
    (body: Body) =>
        pointIn(inHands(body), [0, 0, sign * outCm]);

export const BANDS_TO_FLOOR = bothSides((sign) => [
    band([-18, 3, sign * 54], locateBarEnd(sign), [22, 3, sign * 54]),
    block([2, 2, sign * 54], [56, 4, 8]),
]);

export const BANDS_FROM_ABOVE = bothSides((sign) => [
    band([-4, 215, sign * 54], locateBarEnd(sign), [6, 215, sign * 54]),
    beam([-55, 215, sign * 54], [15, 215, sign * 54]),
    post([-55, 215, sign * 54], 14),
]);

const LINK_CM = 5;

/** Links that reach the floor lie along it. */
export const drawChains =
    (lengthCm: number): Prop =>
    (body) =>
        bothSides((sign) => {
            const [x, y, z] = locateBarEnd(sign, 78)(body);
            return range(0, lengthCm, LINK_CM).map((downCm) => {
                const slackCm = Math.max(0, downCm - y + 3);
                return sphere(
                    [x + slackCm / 3, y - downCm + slackCm, z],
                    downCm % 2 ? 2 : 2.9,
                    'steel',
                );
            });
        });

/** A cage whose safety pins hold a bar at this height. */
export const drawSafetyPins = (barCm: number, x = 0): Prop =>
    bothSides((sign) => [
        beam([x - 45, barCm - 3.5, sign * 54], [x + 45, barCm - 3.5, sign * 54], 4, 'steel'),
        [-45, 45].map((offsetCm) => post([x + offsetCm, barCm + 25, sign * 54], 14)),
    ]);

/** Under the plates of a bar at this height. */
export const drawBlocks = (barCm: number) =>
    bothSides((sign) => box([5, barCm - PLATE_RADIUS_CM, sign * 72], 48, 26));

/** A plate on a post, by the middle of its face. */
export const drawFootPlate = (centre: Vec, slope: number, lengthCm = 52): Prop => {
    const frame = shifted(pitched(placed(WORLD, centre), slope), [0, -1.5, 0]);
    return [block(frame, [lengthCm, 3, 66], 'iron'), post(pointIn(frame, [0, -3, 0]))];
};

/** By the middle of its seat. */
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

/** The left hand on a post, whose z is out to that side. */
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
