import type { Motions, Posture } from '@catalogue/figure/motion';
import { wall } from '@catalogue/figure/props/furniture';
import { bodyIn } from '@catalogue/figure/rig/body';
import type { Arm, Leg } from '@catalogue/figure/rig/pose';
import { between } from '@catalogue/figure/space/vector';
import { kneeling, kneelingLeg, prone, quadruped, supine } from '@catalogue/motions/shared/floor';
import { hold } from '@catalogue/motions/shared/tempo';
import { placeHands } from '../common/fitting';
import { BUTTERFLY_LEGS, curlPelvis } from '../common/lying';
import { createDownwardDog, createHalfPike, extendLegs, RUNNERS_LUNGE } from '../common/postures';
import { buildStretch, holdAnkle, LEANING_ON_HANDS, toPelvisAxes } from '../common/stretching';
import { buildHold } from '../common/timing';

const HANDS_UNDER_SHOULDERS: Posture = {
    ...prone(),
    arms: { palm: [46, 0, 24], elbowTo: [-1, -0.8, 0.2] },
    legs: { hip: -85, knee: 7, point: 65, isPlumb: true, slides: true },
};
const SPHINX_ARMS: Arm = { palm: [76, 0, 19], elbowTo: [0.5, -1, 0] };
const ALL_FOURS = quadruped();
const HEELS_SEAT: Posture = { ...kneeling(1), arms: { raise: 22, elbow: 25, grip: 80 } };

const holdBothAnkles = (pose: Posture) => holdAnkle(holdAnkle(pose), 'left');

const WHEEL_START: Posture = {
    ...supine(),
    arms: { palm: [-70, 0, 23], turn: 10, elbowTo: [1, 0.4, 0.2] },
    legs: { foot: [36, 0, 15] },
};

const createPigeon = (lean: number, bend: number, palmX: number): Posture => ({
    at: [0, 19, 0],
    lean,
    bend,
    arms: { palm: [palmX, 0, 26], elbowTo: [0.3, -1, 0.3] },
    rightLeg: { ankle: [24, 7, -14], kneeTo: toPelvisAxes([0.8, -0.2, 1], lean), point: 35 },
    leftLeg: { hip: -72, knee: 20, point: 68, isPlumb: true },
});

const createHappyBaby = (hip: number) => {
    const pose: Posture = {
        ...curlPelvis(supine(), 14),
        legs: { hip, knee: 104, out: 24, rotate: -8, point: -5 },
    };
    return placeHands(
        pose,
        ({ left, right }) => between(left.sole.origin, right.sole.origin),
        2 * bodyIn(pose).right.sole.origin[2] + 8,
        { isFist: true },
    );
};

const HERO_LEGS: Leg = { ankle: [-38, 7, 23], kneeTo: 'forward', point: 72 };
const createHero = (lean: number, arms: Arm): Posture => ({
    at: [-40, 13, 0],
    lean,
    nod: -lean / 3,
    arms,
    legs: { ...HERO_LEGS, kneeTo: toPelvisAxes([1, -0.14, -0.1], lean) },
});

export const floorPoseMotions: Motions = {
    'cobra-stretch': buildStretch(HANDS_UNDER_SHOULDERS, { lean: 74, bend: -52, nod: -12 }, 'side'),
    'sphinx-pose': buildStretch(
        { ...HANDS_UNDER_SHOULDERS, bend: -33, nod: 15, arms: { ...SPHINX_ARMS, protract: -4 } },
        { lean: 87, bend: -42, nod: -20, arms: SPHINX_ARMS },
        [70, 12],
    ),
    'upward-dog': buildStretch(
        HANDS_UNDER_SHOULDERS,
        {
            at: [8, 21, 0],
            lean: 68,
            bend: -48,
            nod: -18,
            legs: { hip: -80, point: 72, isPlumb: true, slides: true },
        },
        'side',
    ),
    'locust-pose': buildStretch(
        prone(),
        { bend: -34, nod: -10, arms: { raise: -32, out: 8 }, legs: extendLegs(-17, 0) },
        'side',
    ),
    'bow-pose': buildStretch(
        holdBothAnkles({ ...prone(), bend: -14, legs: { hip: 2, knee: 148, out: 5, point: 40 } }),
        holdBothAnkles({ ...prone(), bend: -62, legs: { hip: -28, knee: 98, out: 5, point: 40 } }),
        'side',
    ),
    'camel-pose': buildStretch(
        { ...kneeling(), legs: kneelingLeg(0, 'tucked') },
        {
            lean: -12,
            bend: -60,
            nod: -35,
            legs: kneelingLeg(-6, 'tucked'),
            arms: { hand: [-42, 24, 13], elbowTo: 'back' },
        },
        'side',
    ),
    'wheel-pose': buildStretch(
        WHEEL_START,
        { at: [-18, 74, 0], lean: -64, bend: -72, nod: -25 },
        'side',
    ),
    'reverse-tabletop': buildStretch(
        { ...LEANING_ON_HANDS, arms: { palm: [-32, 0, 23], turn: 20, elbowTo: 'back' } },
        { at: [13, 52, 0], lean: -84, nod: 0 },
        'side',
    ),
    'childs-pose': buildStretch(
        HEELS_SEAT,
        { lean: 60, bend: 48, nod: 8, arms: { palm: [68, 0, 20], elbowTo: [0.3, 0, 1] } },
        [74, 14],
    ),
    'downward-dog': {
        keys: buildHold(
            {
                at: [-62, 48, 0],
                lean: 80,
                arms: { palm: [0, 0, 21], elbowTo: [0.3, -1, 0.6] },
                legs: { foot: [-116, 0, 10], heel: 76 },
            },
            createDownwardDog({ foot: [-116, 0, 10], heel: 10 }),
            createHalfPike({ foot: [-116, 0, 10] }),
        ),
        view: 'side',
        posterKey: 2,
    },
    'puppy-pose': buildStretch(
        ALL_FOURS,
        {
            lean: 135,
            bend: -22,
            nod: -28,
            level: ['shoulders', 20],
            arms: { palm: [102, 0, 20], elbowTo: [0.3, 0, 1] },
        },
        'side',
    ),
    'pigeon-pose': buildStretch(createPigeon(48, -20, 44), createPigeon(68, 10, 82), [62, 20]),
    'lizard-pose': buildStretch(
        RUNNERS_LUNGE,
        { at: [-56, 27, 0], lean: 76, bend: 8, arms: { palm: [24, 0, 14], elbowTo: [1, -0.8, 0] } },
        [62, 16],
    ),
    'happy-baby': buildStretch(createHappyBaby(146), createHappyBaby(156), [52, 22]),
    'reclined-butterfly': buildStretch(
        {
            ...supine(),
            arms: { raise: -9, out: 35, grip: -80 },
            legs: { ...BUTTERFLY_LEGS, kneeTo: [1, 0.2, 0.4] },
        },
        { legs: { ...BUTTERFLY_LEGS, kneeTo: [0.22, 0.2, 1] } },
        [42, 36],
    ),
    'reclining-hero-pose': buildStretch(
        createHero(-5, { hand: [-46, 11, 32], elbowTo: 'back' }),
        createHero(-62, { hand: [-54, 4, 30], elbowTo: 'back' }),
        [72, 16],
    ),
    'legs-up-the-wall': {
        keys: hold({
            ...supine(),
            arms: { raise: -9, out: 35, grip: -80 },
            legs: { hip: 86, point: 10 },
        }),
        props: [wall(13, 'x', 140)],
        view: [112, 16],
    },
};
