import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { stabilityBall } from '@catalogue/figure/props/furniture';
import { inHands } from '@catalogue/figure/props/mounts';
import { dumbbell } from '@catalogue/figure/props/weights';
import { armsOverhead, HANDS_BEHIND_HEAD } from '@catalogue/motions/shared/arms';
import { sideLying, supine } from '@catalogue/motions/shared/floor';
import { onBench } from '@catalogue/motions/shared/furnished';
import { standing, TALL_CM } from '@catalogue/motions/shared/standing';
import { PLATE_ON_CHEST, UNLOADED_BEHIND_HEAD } from '../common/loads';
import {
    alternateSides,
    BUTTERFLY_LEGS,
    ON_BALL,
    SIDEWAYS_ON_BALL,
    TABLETOP,
} from '../common/lying';
import { ARMS_UP, extendLegs, FLOOR_VIEW } from '../common/postures';
import {
    buildAlternatingReps,
    buildHold,
    buildRep,
    buildSideToSide,
    type PoseOverrides,
} from '../common/timing';

const KNEES_BENT = supine('bent');
const DECLINED = onBench(-20);
const CURLED: PoseOverrides = { bend: 42, nod: 14 };

const buildCrunch = (
    base: Posture,
    { pose, props } = UNLOADED_BEHIND_HEAD,
    top = CURLED,
): Motion => ({ keys: buildRep({ ...base, nod: 4, ...pose }, top), props, view: FLOOR_VIEW });

const TWISTED: PoseOverrides = { bend: 52, twist: -40, nod: 12 };
const BICYCLE: Posture = {
    ...TABLETOP,
    ...TWISTED,
    arms: HANDS_BEHIND_HEAD,
    leftLeg: { hip: 112, knee: 105, point: 30 },
    rightLeg: extendLegs(20),
};
const SIDE_CRUNCH: Posture = {
    ...sideLying(),
    leftArm: { hand: [52, 4, -54], elbowTo: 'down', palmTo: 'out' },
    rightArm: HANDS_BEHIND_HEAD,
};
const STANDING_CRUNCH: Posture = { ...standing(), arms: HANDS_BEHIND_HEAD };

export const crunchMotions: Motions = {
    crunch: buildCrunch(KNEES_BENT),
    'legs-up-crunch': buildCrunch(TABLETOP),
    'crunch-with-legs-on-stability-ball': buildCrunch({
        ...supine(),
        legs: { hip: 78, knee: 56, point: 20 },
        furniture: stabilityBall(52),
    }),
    'long-arm-crunch': buildCrunch(KNEES_BENT, { pose: { arms: ARMS_UP } }),
    'weighted-crunch': buildCrunch(KNEES_BENT, PLATE_ON_CHEST),
    'dumbbell-crunch': buildCrunch(KNEES_BENT, {
        pose: { arms: armsOverhead(5) },
        props: [dumbbell(inHands)],
    }),
    'decline-crunch': buildCrunch(DECLINED),
    'weighted-decline-crunch': buildCrunch(DECLINED, PLATE_ON_CHEST),
    'stability-ball-crunch': buildCrunch(ON_BALL, UNLOADED_BEHIND_HEAD, {
        lean: -68,
        bend: 30,
        nod: 12,
    }),
    'toe-touch-crunch': buildCrunch(
        { ...supine(), legs: { hip: 92, out: -2 } },
        { pose: { arms: { raise: 85, out: -5, grip: 80 } } },
        { bend: 58, nod: 5, arms: { raise: 118, out: -7, grip: 80 } },
    ),
    'frog-crunch': { ...buildCrunch({ ...supine(), legs: BUTTERFLY_LEGS }), view: 'high' },
    'mcgill-curl-up': {
        keys: buildHold(
            {
                ...supine(),
                leftLeg: KNEES_BENT.legs,
                arms: { hand: [-14, 2, 8], elbowTo: 'out', palmTo: 'back' },
            },
            { bend: 17, nod: 2 },
        ),
        view: FLOOR_VIEW,
    },
    'oblique-crunch': alternateSides(buildCrunch(KNEES_BENT, UNLOADED_BEHIND_HEAD, TWISTED)),
    'decline-oblique-crunch': alternateSides(
        buildCrunch(DECLINED, UNLOADED_BEHIND_HEAD, { ...TWISTED, bend: 62 }),
    ),
    'cross-body-crunch': alternateSides(
        buildCrunch(KNEES_BENT, UNLOADED_BEHIND_HEAD, {
            ...TWISTED,
            bend: 60,
            leftLeg: { hip: 120, knee: 110, out: -8, point: 25 },
        }),
    ),
    'bicycle-crunch': { keys: buildSideToSide(BICYCLE, 0.85), view: [60, 24] },
    'heel-touch': {
        keys: buildSideToSide(
            {
                ...KNEES_BENT,
                bend: 28,
                nod: 18,
                sideBend: 36,
                legs: { foot: [40, 0, 16] },
                rightArm: { hand: [28, 9, 24], grip: 'neutral' },
                leftArm: { hand: [3, 12, 26], grip: 'neutral' },
            },
            0.75,
        ),
        view: [50, 38],
    },
    'side-crunch': {
        keys: buildRep(
            {
                ...SIDE_CRUNCH,
                leftLeg: { hip: 45, knee: 85, out: -3 },
                rightLeg: { hip: 45, knee: 85, out: -4 },
            },
            { sideBend: 36, headTilt: 8 },
        ),
        view: [85, 18],
    },
    'side-jackknife': {
        keys: buildRep(SIDE_CRUNCH, {
            sideBend: 42,
            headTilt: 8,
            leftLeg: { hip: 10, out: -27 },
            rightLeg: { hip: 10, out: 24 },
        }),
        view: [85, 14],
    },
    'stability-ball-side-crunch': {
        keys: buildRep({ ...SIDEWAYS_ON_BALL, arms: HANDS_BEHIND_HEAD }, { sideBend: 24 }),
        view: [85, 10],
    },
    'standing-bicycle-crunch': {
        keys: buildAlternatingReps(STANDING_CRUNCH, {
            at: [-4, TALL_CM, -7],
            bend: 42,
            twist: 48,
            rightLeg: { ankle: [37, 66, -2], point: 25 },
        }),
        view: 'frontQuarter',
    },
    'standing-side-crunch': {
        keys: buildAlternatingReps(STANDING_CRUNCH, {
            at: [-2, TALL_CM, -9],
            sideBend: 40,
            rightLeg: { ankle: [8, 66, 34], kneeTo: [0.3, 1, 1], point: 25 },
        }),
        view: 'front',
    },
};
