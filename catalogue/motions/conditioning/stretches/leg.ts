import type { Motions, Posture } from '@catalogue/figure/motion';
import { band } from '@catalogue/figure/props/bands';
import { bench, BENCH_HEIGHT_CM, box, wall } from '@catalogue/figure/props/furniture';
import { onBone } from '@catalogue/figure/props/machines';
import { fixedBar, forSide } from '@catalogue/figure/props/stations';
import { SIDES, type Arm, type Leg } from '@catalogue/figure/rig/pose';
import { pointIn } from '@catalogue/figure/space/frame';
import { cosDeg, sinDeg } from '@catalogue/figure/space/vector';
import { armsHanging, HANDS_ON_HIPS } from '@catalogue/motions/shared/arms';
import { floorSeated, KNEE_CM, kneelingLeg, supine } from '@catalogue/motions/shared/floor';
import { hinged, STANCES, TALL_CM } from '@catalogue/motions/shared/standing';
import { placeHands } from '../common/fitting';
import { FLOOR_VIEW } from '../common/postures';
import { buildStretch, FORWARD_FOLD, ON_LEFT_LEG, restHandsOnThigh } from '../common/stretching';
import type { PoseOverrides } from '../common/timing';

const HEEL_AHEAD: Posture = {
    at: [-4, 88, 0],
    leftLeg: STANCES.hip,
    rightLeg: { foot: [47, 0, 11], heel: -32 },
    arms: HANDS_ON_HIPS,
};
const HEEL_ON_BENCH: Posture = {
    ...ON_LEFT_LEG,
    arms: HANDS_ON_HIPS,
    rightLeg: { ankle: [73, BENCH_HEIGHT_CM + 7, 9] },
};
const SEATED_FOLD: PoseOverrides = { lean: 32, bend: 38, nod: 5 };

const raiseLegByThigh = (hip: number, knee: number) =>
    placeHands({ ...supine(), rightLeg: { hip, knee } }, onBone('thigh', [-6, -28, 0], 'right'));

const FOOT_BAND = SIDES.map((side) =>
    band(
        (body) => body[side].hand,
        ({ right }) => pointIn(right.sole, forSide([6, 0, 5], side)),
        ({ right }) => pointIn(right.sole, [6, -1, 0]),
    ),
);

const HALF_SPLIT: Posture = {
    pin: 'leftKnee',
    at: [0, KNEE_CM, -9],
    leftLeg: kneelingLeg(),
    rightLeg: { ankle: [70, 8, 10] },
    arms: HANDS_ON_HIPS,
};

const ON_WALL: Arm = { palm: [68, 136, 22], slope: 90 };
const buildWallCalfStretch = (rearX: number, end: PoseOverrides) =>
    buildStretch(
        {
            at: [0, 90, 0],
            lean: 12,
            arms: ON_WALL,
            leftLeg: { foot: [32, 0, 11] },
            rightLeg: { foot: [rearX, 0, 11] },
        },
        end,
        [96, 8],
        wall(68),
    );

const STEP_CM = 20;

/** The balls of the feet stay on the step's edge while the soles tilt by `slope`. */
const standOnEdge = (slope: number): Leg => ({
    foot: [8 - 8 * cosDeg(slope), STEP_CM - 8 * sinDeg(slope), 10],
    slope,
});

export const legStretchMotions: Motions = {
    'standing-hamstring-stretch': buildStretch(
        HEEL_AHEAD,
        restHandsOnThigh({ ...HEEL_AHEAD, at: [-18, 80, 0], lean: 56, nod: -15 }, 'left'),
        'side',
    ),
    'elevated-hamstring-stretch': buildStretch(
        HEEL_ON_BENCH,
        placeHands({ ...HEEL_ON_BENCH, lean: 42, bend: 10 }, onBone('shin', [6, -10, 0], 'right')),
        'side',
        bench([80, BENCH_HEIGHT_CM, 0], 'z'),
    ),
    'standing-forward-fold': buildStretch(
        { ...hinged(0, 6), arms: armsHanging(23) },
        FORWARD_FOLD,
        'side',
    ),
    'wide-leg-forward-fold': buildStretch(
        { at: [-3, 84, 0], arms: armsHanging(24, 'neutral', 10), legs: { foot: [0, 0, 52] } },
        {
            at: [-14, 84, 0],
            lean: 118,
            bend: 32,
            arms: { hand: [22, 4, 20], grip: 80, wrist: -60, elbowTo: [0.5, -1, 0.4] },
        },
        'frontQuarter',
    ),
    'seated-forward-fold': buildStretch(
        floorSeated(),
        { ...SEATED_FOLD, arms: { hand: [90, 20, 15], grip: 'neutral' } },
        [76, 12],
    ),
    'seated-single-leg-hamstring-stretch': buildStretch(
        { ...floorSeated(), leftLeg: { ankle: [28, 7, 4], kneeTo: [0.2, 0.1, 1], point: 20 } },
        {
            ...SEATED_FOLD,
            sideBend: 8,
            leftLeg: { ankle: [28, 7, 4], kneeTo: [0.12, 0.19, 1], point: 20 },
            rightArm: { hand: [88, 19, 20] },
            leftArm: { hand: [88, 19, -7] },
        },
        [-42, 24],
    ),
    'lying-hamstring-stretch': buildStretch(raiseLegByThigh(80, 30), raiseLegByThigh(102, 4)),
    'lying-hamstring-stretch-with-band': buildStretch(
        { ...supine(), rightLeg: { hip: 35 }, arms: { hand: [-4, 42, 12], isFist: true } },
        { rightLeg: { hip: 92, point: -8 }, arms: { hand: [-30, 48, 12], isFist: true } },
        FLOOR_VIEW,
        FOOT_BAND,
    ),
    'half-split': buildStretch(
        HALF_SPLIT,
        { lean: 64, bend: 16, leftLeg: kneelingLeg(7), arms: { hand: [44, 11, 24] } },
        'side',
    ),
    'front-split': buildStretch(
        {
            at: [0, 36, 0],
            lean: 52,
            arms: { hand: [30, 11, 27] },
            rightLeg: { ankle: [48, 8, 9], point: 10, slides: true },
            leftLeg: { ankle: [-76, 8, 9], point: 68, slides: true },
        },
        {
            at: [9, 13, 0],
            lean: 36,
            bend: -36,
            rightLeg: { ankle: [94, 7, 9], point: 25, slides: true },
        },
        [80, 12],
    ),
    'standing-calf-stretch': buildWallCalfStretch(-34, { at: [10, 80, 0], lean: 24 }),
    'standing-soleus-stretch': buildWallCalfStretch(-10, { at: [0, 79, 0], lean: 18 }),
    'step-calf-stretch': buildStretch(
        {
            at: [0, TALL_CM + STEP_CM, 0],
            lean: 4,
            legs: standOnEdge(-8),
            arms: { hand: [42, 132, 20], grip: 'overhand' },
        },
        { legs: standOnEdge(28) },
        [84, 6],
        box([25, STEP_CM, 0], 40),
        fixedBar(132, 42),
    ),
    'seated-calf-stretch-with-band': buildStretch(
        {
            ...floorSeated(),
            leftLeg: { foot: [52, 0, 16] },
            rightLeg: { hip: 88, point: 32 },
            arms: { hand: [44, 34, 12], isFist: true },
        },
        { rightLeg: { hip: 88, point: -26 }, arms: { hand: [26, 36, 14], isFist: true } },
        [76, 12],
        FOOT_BAND,
    ),
    'kneeling-shin-stretch': buildStretch(
        {
            pin: 'ankles',
            at: [0, 7, 0],
            legs: kneelingLeg(66),
            arms: { hand: [-4, 14, 27], elbowTo: 'back' },
        },
        {
            lean: -34,
            nod: 20,
            legs: { hip: 84, knee: 158, point: 84, isPlumb: true },
            arms: { hand: [-42, 10, 24], elbowTo: 'back' },
        },
        'side',
    ),
};
