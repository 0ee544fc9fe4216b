import { range } from 'es-toolkit';
import type { Key, Motion, Motions, Posture } from '@catalogue/figure/motion';
import { block, sphere, tube, type Prop } from '@catalogue/figure/props/shapes';
import type { Arm } from '@catalogue/figure/rig/pose';
import { add, cosDeg, lerp, sinDeg, type Vec } from '@catalogue/figure/space/vector';
import { reachFromChest } from '@catalogue/motions/shared/arms';
import { cycle, passThroughPose, stopAtPose } from '@catalogue/motions/shared/tempo';
import { extendLegs } from '../common/postures';
import { type PoseOverrides } from '../common/timing';

const WATER_CM = 72;
const FLOATING: Posture = { at: [0, WATER_CM - 8, 0], lean: 87, nod: -12 };

/** Ripples and a lane rope. `heading` is the sign of the swimmer's direction along x. */
const drawWater = (heading: number): Prop => [
    range(-110, 121, 10).map((x) => sphere([heading * x, WATER_CM, -70], 3.6, 'band')),
    ({ phase }) =>
        [-45, -15, 15, 45].map((z) =>
            tube(
                range(-110, 121, 10).map((x): Vec => [
                    heading * x,
                    WATER_CM + 1.6 * sinDeg(6 * x + 4 * z + 720 * phase),
                    z,
                ]),
                0.6,
                'rubber',
            ),
        ),
];

const buildSwim = (keys: Key[], heading = 1, ...props: Prop[]): Motion => ({
    keys,
    props: [drawWater(heading), props],
    view: [72, 22],
});

const kickFlutter = (degrees: number): PoseOverrides => ({
    rightLeg: { hip: 3 + 11 * sinDeg(degrees), knee: 16 + 14 * cosDeg(degrees), point: 60 },
    leftLeg: { hip: 3 - 11 * sinDeg(degrees), knee: 16 - 14 * cosDeg(degrees), point: 60 },
});

/** The hand is overhead at 0 degrees, ahead of the chest at 90, at the thigh at 180 and `wideCm` out at 270. */
const strokeArm = (degrees: number, aheadCm: number, wideCm: number): Arm => {
    const ahead = Math.max(0, sinDeg(degrees));
    const behind = Math.max(0, -sinDeg(degrees));
    return {
        hand: [aheadCm * ahead - 11 * behind, 2 + 63 * cosDeg(degrees), lerp(20, wideCm, behind)],
        from: 'chest',
        elbowTo: [-1, 0, 0.9 - 0.6 * behind],
    };
};

const createFreestylePose = (phase: number): Posture => {
    const degrees = 360 * phase;
    return {
        ...FLOATING,
        ...kickFlutter(3 * degrees),
        roll: -25 * sinDeg(degrees),
        twist: -18 * sinDeg(degrees),
        look: 55 * Math.max(0, -sinDeg(degrees)) + 35 * Math.max(0, sinDeg(degrees)),
        rightArm: strokeArm(degrees, 52, 50),
        leftArm: strokeArm(degrees + 180, 52, 50),
    };
};

const createBackstrokePose = (phase: number): Posture => {
    const degrees = -360 * phase;
    return {
        ...FLOATING,
        ...kickFlutter(-3 * degrees),
        lean: -85,
        nod: 8,
        roll: -22 * sinDeg(degrees),
        look: 22 * sinDeg(degrees),
        rightArm: strokeArm(degrees, 66, 62),
        leftArm: strokeArm(degrees + 180, 66, 62),
    };
};

const createButterflyPose = (phase: number): Posture => {
    const degrees = 360 * phase;
    const rise = sinDeg(degrees - 130);
    return {
        ...FLOATING,
        at: add(FLOATING.at, [0, -4 * rise, 0]),
        lean: 84 - 10 * rise,
        bend: -8 - 14 * rise,
        arms: strokeArm(degrees, 48, 82),
        legs: {
            hip: 6 + 12 * sinDeg(2 * degrees) - 8 * rise,
            knee: 28 + 26 * cosDeg(2 * degrees),
            out: -2,
            point: 60,
        },
    };
};

const createStrokeArm = (hand: Vec) => reachFromChest(hand, [0, -0.4, 1], 40);
const GLIDE: Posture = { ...FLOATING, arms: createStrokeArm([6, 66, 6]), legs: extendLegs() };
const BREASTSTROKE = [
    stopAtPose(GLIDE, 0.3, 0.5),
    passThroughPose({ ...GLIDE, bend: -14, arms: createStrokeArm([22, 36, 52]) }, 0.4),
    passThroughPose(
        {
            ...GLIDE,
            lean: 72,
            bend: -24,
            arms: createStrokeArm([28, 2, 7]),
            legs: { hip: 10, knee: 70, out: 6, point: 30 },
        },
        0.35,
    ),
    passThroughPose(
        {
            ...GLIDE,
            lean: 80,
            arms: createStrokeArm([16, 44, 6]),
            legs: { hip: 42, knee: 128, out: 14, rotate: -22, point: -15 },
        },
        0.25,
    ),
    passThroughPose(
        { ...GLIDE, legs: { hip: 16, knee: 35, out: 26, rotate: -20, point: -10 } },
        0.25,
    ),
];

export const swimMotions: Motions = {
    'freestyle-swim': buildSwim(cycle(2, createFreestylePose, 18)),
    backstroke: buildSwim(cycle(2.2, createBackstrokePose, 18), -1),
    breaststroke: buildSwim(BREASTSTROKE),
    'butterfly-stroke': buildSwim(cycle(1.8, createButterflyPose, 16)),
    'kickboard-swim': buildSwim(
        cycle(0.65, (phase) => ({
            ...FLOATING,
            ...kickFlutter(360 * phase),
            bend: -14,
            nod: -40,
            arms: { hand: [117, WATER_CM + 3, 14], grip: 80 },
        })),
        1,
        block([129, WATER_CM, 0], [44, 4, 30], 'band', 2),
    ),
};
