import type { Motions, Posture } from '@catalogue/figure/motion';
import { wall } from '@catalogue/figure/props/furniture';
import { onBone } from '@catalogue/figure/props/machines';
import { disc, sphere } from '@catalogue/figure/props/shapes';
import type { Arm, Leg } from '@catalogue/figure/rig/pose';
import { cosDeg, sinDeg } from '@catalogue/figure/space/vector';
import { armsHanging, HANDS_ON_HIPS } from '@catalogue/motions/shared/arms';
import { kneelingLeg } from '@catalogue/motions/shared/floor';
import { hinged, STANCES, standing, TALL_CM } from '@catalogue/motions/shared/standing';
import {
    alternate,
    cycle,
    mirror,
    passThroughPose,
    rep,
    stopAtPose,
} from '@catalogue/motions/shared/tempo';
import { placeHands } from '../common/fitting';
import {
    buildStretch,
    DEEP_SQUAT,
    FORWARD_FOLD,
    HOLDING_POST,
    KNEELING_LUNGE,
    ON_LEFT_LEG,
} from '../common/stretching';
import { buildAlternatingReps, buildRep, buildRoundTrip, buildSideToSide } from '../common/timing';

const STANDING = standing();
const HANDS_ON_WAIST: Posture = { ...ON_LEFT_LEG, arms: HANDS_ON_HIPS };
const SUPPORTED: Posture = { ...HANDS_ON_WAIST, ...HOLDING_POST };
const KNEE_LIFTED: Leg = { ankle: [32, 52, 7], point: 15 };
const HOLDING_TOES: Arm = { hand: [12, 8, 23], elbowTo: 'back', isFist: true };
const HEEL_FORWARD: Posture = {
    ...STANDING,
    at: [-6, 90, 0],
    rightLeg: { foot: [46, 0, 12], heel: -32 },
};
const SWEEP_LOW: Posture = { ...HEEL_FORWARD, at: [-22, 76, 0], lean: 68, bend: 26, nod: -15 };

export const lowerBodyMobilityMotions: Motions = {
    'single-leg-balance': buildStretch(HANDS_ON_WAIST, { rightLeg: KNEE_LIFTED }, 'quarter'),
    'balance-board': {
        keys: buildSideToSide(
            {
                at: [-8, 99, -2],
                lean: 12,
                sideBend: -5,
                arms: { raise: 55, plane: 72, elbow: 20 },
                rightLeg: { foot: [0, 10, 20], edge: 6 },
                leftLeg: { foot: [0, 14, 20], edge: -6 },
            },
            1.1,
        ),
        props: [
            sphere([0, 5, 0], 5, 'iron'),
            ({ right }) => disc([0, 10.5, 0], right.sole.y, 32, 3, 'wood'),
        ],
        view: [22, 8],
    },
    'ankle-circles': {
        keys: cycle(1.8, (phase) => ({
            ...SUPPORTED,
            rightLeg: {
                hip: 48,
                knee: 48,
                point: 16 + 34 * cosDeg(360 * phase),
                invert: 28 * sinDeg(360 * phase),
                rotate: -8 * sinDeg(360 * phase),
            },
        })),
        closeUp: 'lowerLegs',
    },
    'knee-to-wall-ankle-rocks': {
        keys: buildRep(
            {
                ...mirror(KNEELING_LUNGE),
                rightLeg: { foot: [42, 0, 12] },
                arms: { palm: [66, 104, 22], slope: 90 },
            },
            { leftLeg: kneelingLeg(-23) },
        ),
        props: [wall(66, 'x', 150)],
        view: [96, 8],
    },
    'knee-circles': {
        keys: cycle(1.6, (phase) =>
            placeHands(
                {
                    ...hinged(52, 55 + 16 * cosDeg(360 * phase), 'together'),
                    bend: 14,
                    nod: -25,
                    rightLeg: { ...STANCES.together, kneeTo: [1, 0.8, 0.7 * sinDeg(360 * phase)] },
                    leftLeg: { ...STANCES.together, kneeTo: [1, 0.8, -0.7 * sinDeg(360 * phase)] },
                },
                onBone('thigh', [7, -38, 0]),
                18,
                { grip: 80 },
            ),
        ),
        view: [28, 10],
    },
    'leg-swings': {
        keys: buildRoundTrip(
            [
                { ...SUPPORTED, lean: -5, rightLeg: { hip: 72, knee: 6, out: 4 } },
                {
                    ...SUPPORTED,
                    tilt: -6,
                    sideBend: 8,
                    rightLeg: { hip: 24, knee: 36, point: -12 },
                },
                { ...SUPPORTED, lean: 10, rightLeg: { hip: -26, knee: 30, out: 4 } },
            ],
            0.3,
            0,
        ),
        view: 'side',
    },
    'lateral-leg-swings': {
        keys: [
            stopAtPose(
                { ...SUPPORTED, tilt: -8, sideBend: 8, rightLeg: { hip: 20, out: 52 } },
                0.6,
            ),
            stopAtPose({ ...SUPPORTED, rightLeg: { hip: 24, out: -30 } }, 0.6),
        ],
        view: 'front',
    },
    'hip-circles': {
        keys: cycle(2.2, (phase) => ({
            ...standing('shoulder'),
            at: [13 * cosDeg(360 * phase) - 3, TALL_CM, 14 * sinDeg(360 * phase)],
            lean: 3 - 14 * cosDeg(360 * phase),
            sideBend: -20 * sinDeg(360 * phase),
            arms: HANDS_ON_HIPS,
        })),
        view: 'frontQuarter',
    },
    'standing-hip-opener': {
        keys: alternate([
            stopAtPose(HANDS_ON_WAIST, 0.7, 0.1),
            passThroughPose({ ...HANDS_ON_WAIST, rightLeg: KNEE_LIFTED }, 0.6),
            passThroughPose(
                {
                    ...HANDS_ON_WAIST,
                    rightLeg: { ankle: [10, 54, 36], kneeTo: [0.4, 1, 1], point: -12 },
                },
                0.7,
            ),
        ]),
        view: [20, 10],
        posterKey: 2,
    },
    'standing-knee-hug': {
        keys: buildAlternatingReps(
            ON_LEFT_LEG,
            placeHands(
                { ...ON_LEFT_LEG, rightLeg: { ankle: [27, 78, 6], point: 25 } },
                onBone('shin', [5, -9, 0], 'right'),
                10,
            ),
            { outS: 0.9, backS: 0.8, holdS: 0.7 },
        ),
    },
    'straight-leg-kicks': {
        keys: buildAlternatingReps(
            ON_LEFT_LEG,
            {
                lean: -8,
                bend: 14,
                twist: 18,
                rightLeg: { hip: 86, point: -8 },
                leftArm: { raise: 78, plane: -8 },
            },
            {
                outS: 0.5,
                holdS: 0,
                via: {
                    ...ON_LEFT_LEG,
                    rightLeg: { ankle: [68, 46, 6], point: -15 },
                    leftArm: { raise: 35 },
                },
            },
        ),
        view: [66, 8],
    },
    'hamstring-sweep': {
        keys: alternate([
            stopAtPose(STANDING, 0.6),
            passThroughPose(
                { ...HEEL_FORWARD, lean: 25, arms: armsHanging(26, 'neutral', -35) },
                0.6,
            ),
            passThroughPose({ ...SWEEP_LOW, arms: armsHanging(24, 'neutral', 8) }, 0.7),
            passThroughPose(
                { ...HEEL_FORWARD, lean: 15, arms: armsHanging(22, 'neutral', 85) },
                0.7,
            ),
        ]),
        view: [70, 8],
        posterKey: 2,
    },
    'squat-to-stand': {
        keys: rep(
            { ...FORWARD_FOLD, lean: 92, legs: DEEP_SQUAT.legs, arms: HOLDING_TOES },
            { ...DEEP_SQUAT, lean: 36, bend: 4, arms: HOLDING_TOES },
            {
                outS: 1.6,
                backS: 1.6,
                holdS: 0.8,
                via: { ...DEEP_SQUAT, at: [-28, 60, 0], lean: 68, bend: 28, arms: HOLDING_TOES },
            },
        ),
    },
    'elephant-walk': {
        keys: buildSideToSide(
            {
                ...FORWARD_FOLD,
                at: [-6, 93, 0],
                lean: 114,
                bend: 34,
                arms: { palm: [44, 0, 20] },
                rightLeg: { ...STANCES.hip, heel: 58 },
            },
            0.9,
        ),
        view: 'side',
    },
};
