import { pitched, placed, rolled, shifted, WORLD, yawed, type Frame } from '../space/frame';
import type { Vec } from '../space/vector';
import type { Anchor, TrunkAngles } from './pose';

export interface Trunk {
    /** Upright, and turned as the body is. */
    plumb: Frame;
    hips: Frame;
    waist: Frame;
    ribs: Frame;
    /** Midway between the shoulders. */
    chest: Frame;
    neck: Frame;
    head: Frame;
}

export const UPRIGHT: TrunkAngles = {
    turn: 0,
    tilt: 0,
    lean: 0,
    roll: 0,
    bend: 0,
    sideBend: 0,
    twist: 0,
    nod: 0,
    headGlide: 0,
    headTilt: 0,
    look: 0,
};

const curved = (frame: Frame, forward: number, sideways: number, around: number) =>
    yawed(rolled(pitched(frame, -forward), sideways), around);

const above = (frame: Frame, cm: number) => shifted(frame, [0, cm, 0]);

export const solveTrunk = (angles: TrunkAngles, hipsAt: Vec): Trunk => {
    const spineJoint = (frame: Frame) =>
        curved(frame, angles.bend / 3, angles.sideBend / 3, angles.twist / 3);
    const neckJoint = (frame: Frame) =>
        curved(frame, angles.nod / 2, angles.headTilt / 2, angles.look / 2);

    const plumb = yawed(placed(WORLD, hipsAt), angles.turn);
    const hips = yawed(pitched(rolled(plumb, angles.tilt), -angles.lean), angles.roll);
    const waist = spineJoint(above(hips, 9));
    const ribs = spineJoint(above(waist, 11));
    const chest = above(spineJoint(above(ribs, 11)), 20);
    const neck = neckJoint(pitched(shifted(chest, [-1, 5, 0]), -angles.headGlide));
    const skullBase = neckJoint(pitched(shifted(neck, [1.5, 10, 0]), angles.headGlide));
    const head = shifted(skullBase, [1.5, 7, 0]);
    return { plumb, hips, waist, ribs, chest, neck, head };
};

export const anchorFrame = (trunk: Trunk, anchor: Anchor): Frame => {
    if (anchor === 'world') return WORLD;
    return anchor === 'shoulders' ? placed(trunk.plumb, trunk.chest.origin) : trunk[anchor];
};
