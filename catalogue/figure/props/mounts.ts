import type { Body } from '../rig/body';
import type { Side } from '../rig/pose';
import { frameAlong, placed, rolled, shifted, yawed, type Frame } from '../space/frame';
import { add, along, between, cross, squareTo, subtract, unit, type Vec } from '../space/vector';

/** Where a load rides on the body. Its length lies along the frame's z axis. */
export type Mount = (body: Body) => Frame;

/** A point that is fixed or follows the body. */
export type Spot = Vec | ((body: Body) => Vec);
export const spotOn = (body: Body, spot: Spot) => (typeof spot === 'function' ? spot(body) : spot);

/** From fist to fist, with y toward the wrists. */
export const inHands: Mount = ({ left, right, hands, chest }) => {
    const z = unit(along(subtract(right.hand, left.hand), chest.z, 0.5));
    const y = squareTo(z, add(left.grip.y, right.grip.y));
    return { origin: hands, x: cross(y, z), y, z };
};

export const inHand =
    (side: Side): Mount =>
    (body) =>
        yawed(body[side].grip, -90);

export const onTrunk =
    (part: 'chest' | 'hips' | 'head', offset: Vec): Mount =>
    (body) =>
        shifted(body[part], offset);

/** Where a bar rests on the upper back and on the front of the shoulders, from the chest. */
export const BACK_RACK: Vec = [-9, 4.5, 0];
export const FRONT_RACK: Vec = [9, 6.5, 0];

export const onBack = onTrunk('chest', BACK_RACK);
export const onShoulders = onTrunk('chest', FRONT_RACK);

export const inElbows: Mount = ({ left, right, chest }) =>
    placed(
        chest,
        along(between(left.elbow, right.elbow), unit(add(right.upperArm.x, right.forearm.x)), 8),
    );

/** Between the hands, or wherever a key's `loose` has thrown it. */
export const loose: Mount = (body) => placed(body.chest, body.loose);

/** Stands the load on end, whatever the body does. */
export const upright =
    (mount: Mount): Mount =>
    (body) =>
        rolled(frameAlong(mount(body).origin, [0, 1, 0], body.chest.z), -90);

/** Moves the load in the mount's own axes. */
export const offset =
    (mount: Mount, by: Vec): Mount =>
    (body) =>
        shifted(mount(body), by);
