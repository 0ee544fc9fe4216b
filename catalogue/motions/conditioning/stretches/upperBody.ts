import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { bench, BENCH_HEIGHT_CM, post, wall } from '@catalogue/figure/props/furniture';
import { beam, bothSides, type Prop } from '@catalogue/figure/props/shapes';
import type { Arm } from '@catalogue/figure/rig/pose';
import { pointIn } from '@catalogue/figure/space/frame';
import { add } from '@catalogue/figure/space/vector';
import { HANDS_ON_HIPS, reachFromChest } from '@catalogue/motions/shared/arms';
import { kneeling, kneelingLeg, quadruped, sideLying } from '@catalogue/motions/shared/floor';
import { hinged, staggered, standing, TALL_CM } from '@catalogue/motions/shared/standing';
import { placeHand } from '../common/fitting';
import { holdInFront } from '../common/loads';
import { ON_BALL } from '../common/lying';
import { buildStretch, LEANING_ON_HANDS } from '../common/stretching';

const STANDING = standing();

const HAND_BEHIND_NECK = reachFromChest([-13, 4, 5], [0.1, 1, 0.1]);
const ARM_OVERHEAD = reachFromChest([6, 58, 20], [1, 0.2, 0.3]);

const createWristStretch = (wrist: number) =>
    placeHand(
        { ...STANDING, rightArm: { raise: 80, plane: -16, grip: 90, wrist, protract: -3 } },
        'left',
        ({ right }) => pointIn(right.wrist, [0, -11, wrist > 0 ? 3 : -3]),
        { protract: 5, palmTo: 'back' },
    );

const buildWristStretch = (startWrist: number, endWrist: number): Motion => ({
    ...buildStretch(createWristStretch(startWrist), createWristStretch(endWrist), [72, 8]),
    closeUp: 'upperBody',
});

const createSleeperStretch = (rotate: number) =>
    placeHand(
        {
            ...sideLying(),
            leftArm: { raise: 90, elbow: 90, rotate, grip: 90 },
            leftLeg: { hip: 45, knee: 80, out: -3 },
            rightLeg: { hip: 45, knee: 80, out: -4 },
        },
        'right',
        ({ left }) => add(left.wrist.origin, [2, 3, 0]),
        { elbowTo: 'out' },
    );

const createForearmStretch = (hip: number): Posture => ({
    ...quadruped(),
    legs: kneelingLeg(hip),
    arms: { palm: [36, 0, 19], turn: 172, elbowTo: 'down' },
});

const createKneelingLatStretch = (hip: number, shouldersCm: number): Posture => ({
    ...kneeling(),
    lean: 80,
    level: ['shoulders', shouldersCm],
    legs: kneelingLeg(hip),
});

const UPRIGHT_GRIP: Arm = { hand: [72, 102, 10], grip: 'neutral' };

const DOORWAY: Prop = [
    bothSides((sign) => beam([8, 0, sign * 52], [8, 205, sign * 52], 9, 'wood')),
    beam([8, 205, -56], [8, 205, 56], 9, 'wood'),
];

export const upperBodyStretchMotions: Motions = {
    'cross-body-shoulder-stretch': buildStretch(
        { ...STANDING, rightArm: { raise: 82, plane: -5 } },
        {
            rightArm: { raise: 86, plane: -66, protract: 5 },
            leftArm: { ...reachFromChest([22, 2, 6], [0.4, -1, 0.1]), palmTo: 'back' },
        },
        [12, 12],
    ),
    'overhead-triceps-stretch': buildStretch(
        { ...STANDING, arms: ARM_OVERHEAD },
        placeHand(
            { ...STANDING, nod: 12, rightArm: HAND_BEHIND_NECK },
            'left',
            ({ right }) => add(right.elbow, [0, 4, 0]),
            { elbowTo: [0.2, 0.6, 1], palmTo: 'down' },
        ),
        [148, 10],
    ),
    'cow-face-arm-stretch': buildStretch(
        {
            ...STANDING,
            rightArm: ARM_OVERHEAD,
            leftArm: reachFromChest([-16, -52, 22], [-0.3, 0, 1]),
        },
        {
            rightArm: reachFromChest([-14, 0, 2], [0.1, 1, 0.2]),
            leftArm: reachFromChest([-15, -13, 0], [-0.1, -1, 0.6]),
        },
        'back',
    ),
    'sleeper-stretch': {
        ...buildStretch(createSleeperStretch(-90), createSleeperStretch(-148), [68, 28]),
        closeUp: 'upperBody',
    },
    'wall-biceps-stretch': buildStretch(
        {
            ...STANDING,
            turn: 12,
            rightArm: { hand: [-54, 140, 47], elbowTo: 'down', palmTo: 'out', wrist: -25 },
        },
        { turn: -6, twist: -14, look: -30 },
        [-108, 12],
        wall(50, 'z'),
    ),
    'wrist-flexor-stretch': buildWristStretch(-15, -82),
    'wrist-extensor-stretch': buildWristStretch(15, 80),
    'kneeling-forearm-stretch': buildStretch(
        createForearmStretch(12),
        createForearmStretch(34),
        [66, 14],
    ),
    'standing-side-stretch': buildStretch(
        {
            ...STANDING,
            leftArm: HANDS_ON_HIPS,
            rightArm: { raise: 165, plane: 90, rotate: 90, elbow: 10 },
        },
        {
            at: [-2, TALL_CM, 6],
            sideBend: -40,
            rightArm: { raise: 178, plane: 90, rotate: 90, elbow: 28 },
        },
        'front',
    ),
    'overhead-reach-stretch': buildStretch(
        { ...STANDING, arms: { raise: 55, elbow: 45, rotate: -45, handOut: 3 } },
        {
            bend: -7,
            nod: -12,
            arms: {
                raise: 172,
                elbow: 5,
                rotate: -45,
                handOut: 3,
                shrug: 3,
                wrist: -65,
                grip: 150,
            },
        },
        'frontQuarter',
    ),
    'upper-back-stretch': buildStretch(
        { ...hinged(0, 14), arms: holdInFront(28, -8) },
        { lean: -12, bend: 42, nod: 30, arms: { ...holdInFront(60, 28), protract: 6 } },
        [72, 8],
    ),
    'kneeling-lat-stretch': buildStretch(
        {
            ...createKneelingLatStretch(4, 70),
            arms: { raise: 42, out: -8, elbow: 100, rotate: -22, isPlumb: true },
        },
        {
            ...createKneelingLatStretch(22, 46),
            arms: { raise: 93, out: -8, elbow: 95, rotate: -22, isPlumb: true },
        },
        'side',
        bench([76, BENCH_HEIGHT_CM, 0], 'z'),
    ),
    'standing-lat-stretch': buildStretch(
        { ...hinged(28, 16), rightArm: UPRIGHT_GRIP, leftArm: HANDS_ON_HIPS },
        { at: [-42, 79, 0], lean: 76, nod: 5 },
        'side',
        post([75, 200, 10], 60),
    ),
    'doorway-chest-stretch': buildStretch(
        {
            ...staggered(0),
            at: [-6, 88, 0],
            arms: { hand: [2, 172, 50], elbowTo: [0, -1, 0.8], palmTo: 'forward' },
        },
        { at: [6, 86, 0], lean: 10, bend: -6 },
        [142, 10],
        DOORWAY,
    ),
    'hands-clasped-chest-stretch': buildStretch(
        { ...STANDING, arms: reachFromChest([-17, -52, 3], [-0.5, 0, 1]) },
        {
            bend: -14,
            nod: -8,
            arms: { ...reachFromChest([-44, -48, 3], [-0.5, 0, 1]), protract: -4 },
        },
        [105, 8],
    ),
    'seated-shoulder-extension-stretch': buildStretch(
        { ...LEANING_ON_HANDS, legs: { foot: [70, 0, 12] } },
        { at: [24, 11, 0], lean: -36, bend: -12 },
        'side',
    ),
    'stability-ball-chest-stretch': buildStretch(
        {
            ...ON_BALL,
            at: [14, 54, 0],
            lean: -56,
            nod: -15,
            legs: { foot: [64, 0, 22], turn: 10 },
            arms: { raise: 88, plane: 10, rotate: -80, elbow: 12 },
        },
        { arms: { raise: 95, plane: 112, elbow: 12 } },
        [32, 22],
    ),
};
