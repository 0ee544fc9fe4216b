import { endAnglesOf } from '../rig/chain';
import { SIDES } from '../rig/pose';
import type { Skeleton } from '../rig/skeleton';
import { localHeading } from '../space/frame';
import { acosDeg, asinDeg, atanDeg, dot } from '../space/vector';

type Reading = readonly [name: string, degrees: number, least: number, most: number];

/** The limits are a supple person's, since the catalogue has stretches and gymnastics. */
const readingsOf = (skeleton: Skeleton): Reading[] => {
    const { angles, chest, hips } = skeleton;
    return [
        ['the spine’s bend', angles.bend, -75, 90],
        ['the spine’s side bend', angles.sideBend, -50, 50],
        ['the spine’s twist', angles.twist, -90, 90],
        ['the neck’s nod', angles.nod, -70, 80],
        ['the neck’s glide', angles.headGlide, -25, 30],
        ['the neck’s tilt', angles.headTilt, -50, 50],
        ['the neck’s turn', angles.look, -90, 90],
        ...SIDES.flatMap((side): Reading[] => {
            const arm = skeleton[`${side}Arm`];
            const leg = skeleton[`${side}Leg`];
            const thigh = localHeading(hips, leg.upper.y);
            const foot = localHeading(leg.lower, leg.end.x);
            const isArmRaised = dot(arm.upper.y, chest.y) < -0.35;
            return [
                [`the ${side} elbow`, arm.flexion, -5, 165],
                [`the ${side} wrist`, acosDeg(dot(arm.lower.y, arm.end.y)), 0, 115],
                [
                    `the ${side} arm behind the trunk`,
                    asinDeg(dot(arm.upper.y, chest.x)),
                    -90,
                    isArmRaised ? 55 : 90,
                ],
                [`the ${side} knee`, leg.flexion, -5, 165],
                [`the ${side} thigh behind the pelvis`, asinDeg(thigh[0]), -90, 55],
                [
                    `the ${side} ankle (toes up)`,
                    atanDeg(foot[1], Math.hypot(foot[0], foot[2]) * Math.sign(foot[0])),
                    -88,
                    52,
                ],
                [
                    `the ${side} foot’s turn on the shin`,
                    Math.abs(foot[1]) < 0.7 ? endAnglesOf(leg)[0] : 0,
                    -60,
                    60,
                ],
            ];
        }),
    ];
};

export interface Fault {
    /** Faults of one kind in one motion are reported once. */
    kind: string;
    detail: string;
}

export const rangeFaults = (skeleton: Skeleton): Fault[] =>
    readingsOf(skeleton)
        .filter(([, degrees, least, most]) => !(degrees > least - 0.5 && degrees < most + 0.5))
        .map(([name, degrees, least, most]) => ({
            kind: `${name} is out of range`,
            detail: `${degrees.toFixed(0)}°, not ${least} to ${most}`,
        }));
