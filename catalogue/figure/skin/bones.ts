import { bodyIn, type Body } from '../rig/body';
import { SIDES, type Side } from '../rig/pose';
import { SIZE } from '../rig/proportions';
import { placed, reflected, type Frame } from '../space/frame';

/** Each with the bone that it hangs from, parents first. */
const SPINE = {
    hips: 'hips',
    waist: 'hips',
    ribs: 'waist',
    chest: 'ribs',
    neck: 'chest',
    head: 'neck',
} as const;
const PAIRED = {
    girdle: 'chest',
    upperArm: 'girdle',
    forearm: 'upperArm',
    thigh: 'hips',
    shin: 'thigh',
    foot: 'shin',
    toes: 'foot',
} as const;

type SpineBone = keyof typeof SPINE;
export type BoneName = SpineBone | keyof typeof PAIRED;

export const isOnSpine = (name: BoneName): name is SpineBone => name in SPINE;

export const BONES = [
    ...Object.entries(SPINE).map(([name, parent]) => ({ name, parent, side: 'right' })),
    ...SIDES.flatMap((side) =>
        Object.entries(PAIRED).map(([name, parent]) => ({ name, parent, side })),
    ),
] as readonly { name: BoneName; parent: BoneName; side: Side }[];

export const boneIndex = (name: BoneName, side: Side) =>
    BONES.findIndex((bone) => bone.name === name && (bone.side === side || isOnSpine(name)));

/** The bone's frame with z pointing out to the given side. */
export const boneFrame = (body: Body, name: BoneName, side: Side): Frame => {
    if (isOnSpine(name)) return side === 'left' ? reflected(body[name]) : body[name];
    if (name === 'girdle') return placed(boneFrame(body, 'chest', side), body[side].shoulder);
    return body[side][name];
};

/** The skin is modelled with each joint part way through its range, so that it stretches least. */
export const MODELLING_POSE = bodyIn({
    at: [0, SIZE.hipHeight + 10, 0],
    arms: { raise: 62, plane: 68, elbow: 45, rotate: 15 },
    legs: { hip: 26, out: 13, knee: 45, point: 5 },
});
