import type { Motions, Posture } from '@catalogue/figure/motion';
import { bench, BENCH_HEIGHT_CM } from '@catalogue/figure/props/furniture';
import { onBone } from '@catalogue/figure/props/machines';
import { bodyIn } from '@catalogue/figure/rig/body';
import type { Heading, LegPlant } from '@catalogue/figure/rig/pose';
import { HANDS_ON_HIPS } from '@catalogue/motions/shared/arms';
import { ELBOW_CM, floorSeated, supine } from '@catalogue/motions/shared/floor';
import { seated } from '@catalogue/motions/shared/furnished';
import { squatting, TALL_CM } from '@catalogue/motions/shared/standing';
import { placeHands } from '../common/fitting';
import { ARMS_SPREAD, BUTTERFLY_LEGS, curlPelvis, TABLETOP_LEGS } from '../common/lying';
import { PALMS_TOGETHER } from '../common/postures';
import { buildStretch, toPelvisAxes } from '../common/stretching';

const SUPINE = supine();

const hugRightKnee = (hip: number) =>
    placeHands(
        { ...SUPINE, rightLeg: { hip, knee: 125, point: 25 } },
        onBone('shin', [5, -7, 0], 'right'),
        11,
        { elbowTo: 'out' },
    );
const hugBothKnees = (hip: number, curl: number) =>
    placeHands(
        { ...curlPelvis(SUPINE, curl), legs: { hip, knee: 128, point: 25 } },
        onBone('shin', [5, -7, 0]),
        26,
        { elbowTo: 'out' },
    );

/** Lays the right ankle on the left thigh, just above the knee. */
const crossAnkle = (pose: Posture, kneeTo: Heading = [0.5, 0, 1]): Posture => ({
    ...pose,
    rightLeg: { ankle: onBone('thigh', [11, -35, 2], 'left')(bodyIn(pose)), kneeTo },
});

const createFigureFour = (hip: number) =>
    placeHands(
        crossAnkle(
            { ...SUPINE, bend: 8, nod: -12, leftLeg: { hip, knee: 95, out: -6 } },
            [0.5, -0.3, 1],
        ),
        onBone('thigh', [-5, -26, 0], 'left'),
    );

const createElevatedPigeon = (lean: number): Posture => ({
    at: [0, 64, 0],
    lean,
    nod: -lean / 3,
    arms: { hand: [42, BENCH_HEIGHT_CM + 3, 36], grip: 80 },
    rightLeg: {
        ankle: [32, BENCH_HEIGHT_CM + 6, -16],
        kneeTo: toPelvisAxes([0.8, -0.35, 1], lean),
        point: 15,
    },
    leftLeg: { foot: [-62, 0, 11], heel: 45 },
});

const createButterfly = (lean: number): Posture => ({
    ...floorSeated(),
    lean,
    bend: 14,
    arms: { hand: [38, 10, 6], elbowTo: 'out', grip: 'neutral' },
    legs: { ...BUTTERFLY_LEGS, ankle: [30, 7, 8], kneeTo: toPelvisAxes([0.2, 0.25, 1], lean) },
});

const createFrog = (x: number): Posture => ({
    at: [x, 26, 0],
    lean: 80,
    nod: -15,
    arms: { hand: [80, ELBOW_CM, 9], elbowTo: [1, -0.7, 0.2], isFist: true },
    legs: { ankle: [-42, 7, 47], kneeTo: [0.62, 0.6, 1], slides: true },
});

const WIDE_FEET: LegPlant = { foot: [0, 0, 52], turn: 8 };

const SEATED_CROSSED: Posture = {
    ...floorSeated(),
    rightLeg: { foot: [44, 0, -22], kneeTo: [0.2, 1, 0.1] },
    rightArm: { hand: [-26, 9, 18], elbowTo: 'back' },
    lean: -12,
    bend: 12,
};

export const hipStretchMotions: Motions = {
    'knee-to-chest-stretch': buildStretch(hugRightKnee(108), hugRightKnee(138)),
    'double-knee-to-chest-stretch': buildStretch(hugBothKnees(108, 0), hugBothKnees(126, 18)),
    'supine-spinal-twist': buildStretch(
        {
            ...SUPINE,
            arms: ARMS_SPREAD,
            leftLeg: { hip: -2, knee: 2, point: 20, slides: true },
            rightLeg: TABLETOP_LEGS,
        },
        {
            at: [0, 16, 0],
            lean: -95,
            roll: -66,
            twist: 64,
            look: 45,
            rightLeg: { hip: 82, knee: 90, out: -32, point: 20 },
            leftArm: { hand: [-8, 26, 38], elbowTo: 'out' },
        },
        [-32, 38],
    ),
    'seated-spinal-twist': buildStretch(
        { ...SEATED_CROSSED, leftArm: { hand: [30, 52, -4], elbowTo: [0.5, -0.8, 0.8] } },
        { twist: 58, look: 45, leftArm: { hand: [16, 36, -14], elbowTo: [0.5, -0.8, 0.8] } },
        [48, 14],
    ),
    'figure-four-stretch': buildStretch(createFigureFour(82), createFigureFour(112), [62, 20]),
    'seated-figure-four-stretch': buildStretch(
        crossAnkle({ ...seated(11), arms: { hand: [34, 72, 18], grip: 80 } }),
        crossAnkle(
            {
                ...seated(11),
                lean: 32,
                nod: -12,
                arms: { hand: [36, 70, 18], grip: 80, elbowTo: [-0.5, -0.5, 1] },
            },
            [0.5, 0.35, 1],
        ),
        'frontQuarter',
    ),
    'standing-figure-four-stretch': buildStretch(
        crossAnkle({ ...squatting(0.15, 'together', 12), arms: PALMS_TOGETHER }),
        crossAnkle({ ...squatting(0.55, 'together', 40), arms: PALMS_TOGETHER }, [0.5, 0.35, 1]),
        'frontQuarter',
    ),
    'elevated-pigeon-stretch': buildStretch(
        createElevatedPigeon(32),
        createElevatedPigeon(60),
        [48, 18],
        bench([36, BENCH_HEIGHT_CM, 0], 'z'),
    ),
    'standing-it-band-stretch': buildStretch(
        {
            at: [-4, TALL_CM, 0],
            leftArm: HANDS_ON_HIPS,
            rightArm: { raise: 10, plane: 90, rotate: 90 },
            leftLeg: { foot: [8, 0, -2] },
            rightLeg: { foot: [-14, 0, -18] },
        },
        {
            at: [-4, TALL_CM, 8],
            sideBend: -36,
            rightArm: { raise: 176, plane: 90, rotate: 90, elbow: 25 },
        },
        'front',
    ),
    'butterfly-stretch': buildStretch(createButterfly(2), createButterfly(28), [32, 18]),
    'seated-straddle-stretch': buildStretch(
        {
            ...floorSeated(),
            arms: { hand: [26, 10, 12], grip: 80 },
            legs: { hip: 87, out: 52, isPlumb: true },
        },
        { lean: 44, bend: 16, nod: -18, arms: { hand: [88, 3, 16], grip: 80 } },
        [35, 20],
    ),
    'frog-stretch': buildStretch(createFrog(2), createFrog(-12), [140, 30]),
    'side-lunge-stretch': buildStretch(
        { at: [-3, 82, 0], legs: WIDE_FEET, arms: PALMS_TOGETHER },
        { at: [-22, 54, 28], lean: 36, nod: -20 },
        [18, 10],
    ),
    'middle-split': buildStretch(
        {
            at: [-12, 80, 0],
            lean: 102,
            bend: 26,
            nod: -25,
            arms: { palm: [42, 0, 18] },
            legs: { ...WIDE_FEET, slides: true },
        },
        {
            at: [-6, 27, 0],
            lean: 54,
            bend: 0,
            legs: { foot: [0, 2, 97], turn: 8, edge: -45, slides: true },
        },
        [16, 14],
    ),
};
