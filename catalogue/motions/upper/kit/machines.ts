import { post } from '@catalogue/figure/props/furniture';
import { handles, handLevers, lever, weightStack } from '@catalogue/figure/props/machines';
import { beam, disc, sidesOf, tube, type Prop } from '@catalogue/figure/props/shapes';
import { forSide, landmine } from '@catalogue/figure/props/stations';
import type { Body } from '@catalogue/figure/rig/body';
import type { Side } from '@catalogue/figure/rig/pose';
import { SIZE } from '@catalogue/figure/rig/proportions';
import { WORLD } from '@catalogue/figure/space/frame';
import {
    along,
    between,
    distance,
    dot,
    otherSide,
    subtract,
    unit,
    type Vec,
} from '@catalogue/figure/space/vector';
import type { Setup } from './buildMotion';

/** A stack that rises as the right hand moves away from its location in `start`. */
export const drawStack = (base: Vec, start: Body, heightCm?: number): Prop => [
    weightStack(base, (body) => 0.6 * distance(start.right.hand, body.right.hand), heightCm),
    beam([base[0], 2.5, base[2]], [6, 2.5, 0]),
];

/** Joins `pivot` and its mirror image to a mast at `mastX`. */
export const drawPivotFrame = (pivot: Vec, mastX: number): Prop => {
    const corner: Vec = [mastX, pivot[1], pivot[2]];
    return [
        beam(pivot, corner),
        beam(otherSide(pivot), otherSide(corner)),
        beam(corner, otherSide(corner)),
    ];
};

interface LeverMachine {
    /** Distance from the hand's path to the pivot: positive is above a path that runs forward. */
    leverCm: number;
    mastX: number;
    load: 'stack' | 'plates';
    sides?: 'both' | 'right';
}

/** Levers whose pivot is equidistant from both ends of the hand's path. */
export const createLeverMachine = ({
    leverCm,
    mastX,
    load,
    sides = 'both',
}: LeverMachine): Setup => ({
    side: sides === 'right' ? 'one' : undefined,
    fitProp: (start, end) => {
        const [from, to] = [start.right.hand, end.right.hand];
        const normal = unit([from[1] - to[1], to[0] - from[0], 0]);
        const [x, y] = along(between(from, to), normal, leverCm);
        const pivot: Vec = [x, y, Math.max(from[2], to[2]) + 11];
        const drawPlate = (side: Side) => (body: Body) => {
            const [plateX, plateY] = between(pivot, body[side].hand, 0.5);
            const centre = forSide([plateX, plateY, pivot[2] + 9], side);
            return [disc(centre, WORLD.z, 16, 5), disc(centre, WORLD.z, 2.4, 20, 'steel')];
        };
        return [
            handles(sides),
            sidesOf(sides).map((side) => lever(forSide(pivot, side), (body) => body[side].hand)),
            sides === 'right' ? lever(otherSide(pivot), otherSide(from)) : [],
            drawPivotFrame(pivot, mastX),
            load === 'stack'
                ? drawStack([mastX, 0, 0], start, Math.max(130, y))
                : [
                      post([mastX, y, 0], 80),
                      beam([mastX, 2.5, 0], [6, 2.5, 0]),
                      sidesOf(sides).map(drawPlate),
                  ],
        ];
    },
});

/** Levers that turn about the axis of `joint`, with the stack at `stackX`. */
export const createRotaryMachine = (joint: 'elbow' | 'shoulder', stackX: number): Setup => ({
    fitProp: (start) => {
        const [x, y] = start.right[joint];
        return [handLevers([x, y, 38]), drawStack([stackX, 0, 0], start)];
    },
});

const FLY_PIVOT_HEIGHT_CM = 162;

/** Levers that hang from vertical pivots above the shoulders. */
export const createFlyMachine = (stackX: number, sides: 'both' | 'right' = 'both'): Setup => ({
    side: sides === 'right' ? 'one' : undefined,
    fitProp: (start) => {
        const pivot: Vec = [start.chest.origin[0], FLY_PIVOT_HEIGHT_CM, SIZE.shoulderOut];
        const drawLever = (side: Side) => (body: Body) => {
            const { hand } = body[side];
            return [
                disc(forSide(pivot, side), WORLD.y, 7, 8, 'iron'),
                tube(
                    [forSide(pivot, side), [hand[0], FLY_PIVOT_HEIGHT_CM, hand[2]], hand],
                    1.8,
                    'frame',
                ),
            ];
        };
        return [
            handles(sides),
            sidesOf(sides).map(drawLever),
            drawPivotFrame(pivot, stackX),
            drawStack([stackX, 0, 0], start, FLY_PIVOT_HEIGHT_CM),
        ];
    },
});

const LANDMINE_JOINT_CM = 6;

/** A landmine that lies toward `heading`, anchored where the bar's length is equal at both ends of the rep. */
export const createLandmine = (heading: Vec, getTip: (body: Body) => Vec): Setup => ({
    fitProp: (start, end) => {
        const [from, to] = [getTip(start), getTip(end)];
        const path = subtract(to, from);
        const origin: Vec = [from[0], LANDMINE_JOINT_CM, from[2]];
        const distanceCm = dot(subtract(between(from, to), origin), path) / dot(heading, path);
        return landmine(along(origin, heading, distanceCm), getTip);
    },
});

export const createOneArmLandmine = (heading: Vec): Setup => ({
    ...createLandmine(heading, (body) => body.right.hand),
    side: 'one',
});
