import type { Body } from '../rig/body';
import type { Side } from '../rig/pose';
import { pointIn } from '../space/frame';
import { along, direction, distance, magnitude, onFloor, unit, type Vec } from '../space/vector';
import { handles, onBone, weightStack } from './machines';
import { inHands, spotOn, type Spot } from './mounts';
import { beam, disc, rod, sidesOf, sphere, tube, type Prop, type Sides } from './shapes';
import { forSide, stirrup } from './stations';

export const PULLEY_CM = { low: 14, chest: 130, high: 212 } as const;

const CABLE_RADIUS_CM = 0.5;
const NEAREST_TOWER_CM = 78;

/** Stands beyond the pulley as seen from the middle of the floor, with a boom if that is close. */
const tower = (pulley: Vec, end: Spot): Prop => {
    const awayCm = magnitude(onFloor(pulley));
    const away: Vec = awayCm < 35 ? [1, 0, 0] : unit(onFloor(pulley));
    const mast = along(pulley, away, Math.max(16, NEAREST_TOWER_CM - awayCm));
    return [
        weightStack(
            mast,
            (body) => 0.4 * distance(pulley, spotOn(body, end)) - 8,
            Math.max(PULLEY_CM.high, pulley[1]),
        ),
        beam([mast[0], mast[1], mast[2] - 18], [mast[0], mast[1], mast[2] + 18], 4),
        beam(mast, pulley, 4),
        disc(pulley, [-away[2], 0, away[0]], 5, 4.6, 'steel'),
    ];
};

/** A tower and its cable, to any point. */
export const cable = (pulley: Vec, end: Spot): Prop => [
    tower(pulley, end),
    (body) => rod(pulley, spotOn(body, end), CABLE_RADIUS_CM),
];

/** A tower and a stirrup handle for each given hand. The pulley's z is out to that hand's side. */
export const cableHandles = (pulley: Vec, sides: Sides = 'both'): Prop =>
    sidesOf(sides).map((side) => [
        tower(forSide(pulley, side), (body) => body[side].hand),
        (body) => stirrup(body, side, forSide(pulley, side), CABLE_RADIUS_CM, 'steel'),
    ]);

/** A straight bar a little wider than the grip. */
export const cableBar = (pulley: Vec): Prop => [
    cable(pulley, (body) => body.hands),
    (body) => {
        const half = distance(body.left.hand, body.right.hand) / 2 + 11;
        return rod(pointIn(inHands(body), [0, 0, -half]), pointIn(inHands(body), [0, 0, half]));
    },
];

/** Where two legs of a given length, one from each hand, meet on the way to the pulley. */
const fork = (pulley: Vec, legCm: number) => (body: Body) => {
    const half = distance(body.left.hand, body.right.hand) / 2;
    return along(
        body.hands,
        direction(body.hands, pulley),
        Math.sqrt(Math.max(36, legCm ** 2 - half ** 2)),
    );
};

export const cableRope = (pulley: Vec): Prop => {
    const knot = fork(pulley, 34);
    return [
        cable(pulley, knot),
        (body) =>
            sidesOf('both').map((side) => {
                const { hand } = body[side];
                const tail = along(hand, direction(knot(body), hand), 6.5);
                return [tube([knot(body), tail], 1.4, 'rope'), sphere(tail, 2.6, 'iron')];
            }),
    ];
};

/** The close neutral handle, for hands 7 cm out. */
export const cableVHandle = (pulley: Vec): Prop => {
    const apex = fork(pulley, 17);
    return [
        cable(pulley, apex),
        handles(),
        (body) =>
            sidesOf('both').map((side) =>
                tube(
                    [
                        pointIn(body[side].grip, [7, 0, 0]),
                        apex(body),
                        pointIn(body[side].grip, [-7, 0, 0]),
                    ],
                    0.8,
                ),
            ),
    ];
};

export const cableCuff = (pulley: Vec, side: Side = 'right'): Prop => {
    const cuff = onBone('shin', [0, -37, 0], side);
    return [cable(pulley, cuff), (body) => disc(cuff(body), body[side].shin.y, 4.8, 6, 'iron')];
};
