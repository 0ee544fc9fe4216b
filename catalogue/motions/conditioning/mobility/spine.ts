import type { Motions, Posture } from '@catalogue/figure/motion';
import { box } from '@catalogue/figure/props/furniture';
import { kettlebell } from '@catalogue/figure/props/weights';
import type { Arm } from '@catalogue/figure/rig/pose';
import type { Vec } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { armsHanging, HANDS_BEHIND_HEAD } from '@catalogue/motions/shared/arms';
import { prone, quadruped, sideLying, supine } from '@catalogue/motions/shared/floor';
import { hinged, standing } from '@catalogue/motions/shared/standing';
import { rep } from '@catalogue/motions/shared/tempo';
import { ARMS_SPREAD } from '../common/lying';
import { buildAlternatingReps, buildRep, buildRoundTrip, buildSideToSide } from '../common/timing';

const ALL_FOURS = quadruped();

/** Rotates the chest about the left shoulder, which stays over its hand. */
const twistOnAllFours = (twist: number, shoulderCm: number, rightArm: Arm): Posture => ({
    ...ALL_FOURS,
    twist,
    level: ['leftShoulder', shoulderCm],
    rightArm,
});

const BOOK_CLOSED: Posture = {
    ...sideLying(),
    leftArm: { raise: 90, out: 2 },
    rightArm: { raise: 90, plane: -30 },
    leftLeg: { hip: 80, knee: 90, out: -1 },
    rightLeg: { hip: 80, knee: 90, out: -8 },
};
const BOTTOM_ARM: Arm = { hand: [52, 4, -82], elbowTo: 'down' };

const createRollDownPoses = (arms: Arm, lean: number): Posture[] => [
    { ...hinged(0, 6), arms: { ...arms, raise: 14 } },
    { ...hinged(0, 6), bend: 42, nod: 45, arms },
    { ...hinged(40, 6), bend: 68, nod: 35, arms },
    { ...hinged(lean, 6), bend: 68, nod: 20, arms },
];

const CURL_BOX_CM = 32;

const createTuckedRoll = (at: Vec, lean: number): Posture => ({
    at,
    lean,
    bend: 52,
    nod: 28,
    legs: { hip: 112, knee: 135, point: 40 },
    arms: { hand: [42, 0, 15], from: 'hips', elbowTo: 'out', grip: 'neutral' },
});

const KNEES_UP: Posture = { ...supine(), arms: ARMS_SPREAD, legs: { foot: [50, 0, 7] } };

export const spineMobilityMotions: Motions = {
    'cat-cow': {
        keys: buildRep(
            { ...ALL_FOURS, lean: 102, bend: -36, nod: -35 },
            { lean: 48, bend: 52, nod: 35 },
            { outS: 2, backS: 2, holdS: 0.5 },
        ),
        view: 'side',
    },
    'quadruped-thoracic-rotation': {
        keys: rep(
            twistOnAllFours(-38, 57, HANDS_BEHIND_HEAD),
            twistOnAllFours(62, 57, HANDS_BEHIND_HEAD),
            { outS: 1.5 },
        ),
        view: [42, 14],
        posterKey: 1,
    },
    'thread-the-needle': {
        keys: rep(
            twistOnAllFours(68, 57, { hand: [4, 2, 83], from: 'chest', elbowTo: 'down' }),
            twistOnAllFours(-68, 47, { hand: [40, 4, -52], elbowTo: 'down' }),
            {
                outS: 2,
                backS: 2,
                holdS: 1,
                via: twistOnAllFours(0, 56, { hand: [38, 18, 22], elbowTo: [0, -1, 0.7] }),
            },
        ),
        view: [28, 16],
        posterKey: 2,
    },
    'open-book': {
        keys: buildRep(
            { ...BOOK_CLOSED, leftArm: BOTTOM_ARM },
            { lean: 88, twist: 72, look: 40, rightArm: { raise: 90, plane: 108 } },
            {
                outS: 2,
                backS: 2,
                holdS: 0.8,
                via: {
                    ...BOOK_CLOSED,
                    leftArm: BOTTOM_ARM,
                    twist: 28,
                    look: 20,
                    rightArm: { raise: 90, plane: 55 },
                },
            },
        ),
        view: [42, 36],
        posterKey: 2,
    },
    'standing-torso-twist': {
        keys: buildSideToSide(
            {
                ...standing('shoulder'),
                roll: 14,
                twist: 52,
                arms: { raise: 78, plane: 62, rotate: -22, elbow: 125, isFist: true },
            },
            1,
        ),
        view: 'front',
    },
    'standing-roll-down': {
        keys: buildRoundTrip(createRollDownPoses(armsHanging(21), 78), 1, 0.6),
        view: 'side',
    },
    'jefferson-curl': {
        keys: buildRoundTrip(
            createRollDownPoses(armsHanging(4, 'overhand', 4), 88).map((pose) =>
                movePose(pose, [0, CURL_BOX_CM, 0]),
            ),
            1.2,
            0.6,
        ),
        props: [kettlebell(), box([-8, CURL_BOX_CM, 0], 42)],
        view: [70, 9],
    },
    'prone-scorpion': {
        keys: buildAlternatingReps(
            {
                ...prone(),
                arms: { palm: [52, 0, 76], turn: 88, elbowTo: 'back' },
                legs: { hip: 5, knee: 7, point: 65, slides: true },
            },
            {
                at: [0, 16, -4],
                lean: 95,
                roll: 58,
                twist: -56,
                rightLeg: { hip: -38, knee: 92, out: -8, point: 40 },
            },
            { outS: 1.3, backS: 1.2, holdS: 0.4 },
        ),
        view: [118, 32],
    },
    'lower-trunk-rotation': {
        keys: buildSideToSide(
            {
                ...KNEES_UP,
                at: [0, 14, 0],
                lean: -93,
                roll: 42,
                twist: -42,
                rightLeg: { foot: [50, 2, 7], edge: 52 },
                leftLeg: { foot: [50, 2, 7], edge: -52 },
            },
            2,
            KNEES_UP,
        ),
        view: [28, 28],
    },
    'rolling-like-a-ball': {
        keys: buildRoundTrip(
            [
                createTuckedRoll([0, 11, 0], -48),
                createTuckedRoll([-10, 12, 0], -100),
                createTuckedRoll([-19, 35, 0], -152),
            ],
            0.5,
            0,
        ),
        view: 'side',
    },
};
