import type { Motions } from '@catalogue/figure/motion';
import type { ArmAngles } from '@catalogue/figure/rig/pose';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import { stabilityBall } from '@catalogue/figure/props/furniture';
import { kettlebell } from '@catalogue/figure/props/weights';
import type { Vec } from '@catalogue/figure/space/vector';
import { reachFromShoulders } from '@catalogue/motions/shared/arms';
import {
    buildMotion,
    type Position,
    type Rep,
    type Sequence,
    type Setup,
} from '../kit/buildMotion';
import {
    BAND_UNDER_FEET,
    createCableBar,
    createCableRope,
    createDualCables,
    createSingleCable,
    LOW_FRONT_PULLEY,
} from '../kit/cables';
import {
    ALTERNATING,
    CUPPED_DUMBBELL,
    DUMBBELL_BY_ENDS,
    DUMBBELLS,
    ONE_DUMBBELL,
    PLATE,
    SWISS_BAR,
} from '../kit/freeWeights';
import { KNEELING, SEATED, STAGGERED, STANDING, WIDE_STANDING } from '../kit/positions';
import { adjustRep, createJointRep, STATIC_HOLD, type Grip } from '../kit/reps';
import {
    createBarCurl,
    createZottmanCurl,
    CURL,
    CURLED_KETTLEBELL,
    HAMMER_CURL,
    SUPINATED,
} from './curl';

const SUPINATING_CURL: Rep<ArmAngles> = { ...CURL, start: HAMMER_CURL.start, view: 'frontQuarter' };
const INNER_CURL: Rep = {
    ...adjustRep(CURL, { rotate: 55, out: 14 }, { raise: 4 }),
    view: [20, 10],
};

export const createDragCurl = (handOut: number): Rep => ({
    start: reachFromShoulders([14, -62, handOut], 'back', 'underhand'),
    end: reachFromShoulders([14, -19, handOut], [-1, -0.3, 0.1], 'underhand'),
    view: [52, 10],
});

/** A bulky load starts further from the thighs and stops short of the chin. */
const createTwoHandCurl = (handOut: number, grip: Grip) =>
    adjustRep(createBarCurl(handOut, grip), { raise: 9, elbow: 16 }, { raise: 12, elbow: 120 });

const CURL_TO_PRESS: Sequence = {
    keys: [
        { arm: CURL.start, moveS: 1.2, holdS: 0.25 },
        { arm: CURL.end, moveS: 1 },
        {
            arm: { raise: 62, plane: 55, rotate: 55, elbow: 120, grip: 25 },
            moveS: 0.6,
            flows: true,
        },
        { arm: { raise: 172, plane: 70, rotate: 70, elbow: 8, grip: 20 }, moveS: 0.8, holdS: 0.25 },
        { arm: { raise: 62, plane: 55, rotate: 55, elbow: 120, grip: 25 }, moveS: 1, flows: true },
        { arm: CURL.end, moveS: 0.6 },
    ],
    view: 'frontQuarter',
};

const CROSS_BODY_CURL: Rep = {
    ...adjustRep(HAMMER_CURL, {}, { raise: 28, out: 0, rotate: -52, elbow: 118 }),
    view: [20, 10],
};
const BALL_SEAT: Position = {
    at: [0, 68, 0],
    legs: { foot: [48, 0, 20], turn: 12 },
    furniture: stabilityBall(-4),
};

const FACE_AWAY_CURL: Rep = {
    ...adjustRep(CURL, { raise: -30, out: 8, elbow: 5 }, { raise: -20, elbow: 128 }),
    view: [68, 10],
};
const HIGH_CURL = createJointRep(
    { raise: 96, plane: 84, rotate: 84, elbow: 10, grip: SUPINATED },
    { raise: 100, elbow: 125 },
    'front',
);
const HIGH_SIDE_PULLEY: Vec = [10, 185, 116];
const CABLE_VIEW: Setup = { view: [64, 10] };

export const standingCurlMotions: Motions = {
    'dumbbell-curl': buildMotion(STANDING, CURL, DUMBBELLS),
    'alternating-dumbbell-curl': buildMotion(STANDING, SUPINATING_CURL, DUMBBELLS, ALTERNATING),
    'seated-dumbbell-curl': buildMotion(
        SEATED,
        adjustRep(CURL, { out: 14 }, { out: 9 }),
        DUMBBELLS,
    ),
    'seated-alternating-dumbbell-curl': buildMotion(
        SEATED,
        adjustRep(SUPINATING_CURL, { out: 14, rotate: 20 }),
        DUMBBELLS,
        ALTERNATING,
    ),
    'one-arm-dumbbell-curl': buildMotion(STANDING, CURL, ONE_DUMBBELL),
    'inner-biceps-curl': buildMotion(STANDING, INNER_CURL, DUMBBELLS),
    'seated-inner-biceps-curl': buildMotion(SEATED, INNER_CURL, DUMBBELLS),
    'zottman-curl': buildMotion(STANDING, createZottmanCurl(CURL), DUMBBELLS),
    'dumbbell-drag-curl': buildMotion(STANDING, createDragCurl(28), DUMBBELLS, CABLE_VIEW),
    'waiter-curl': buildMotion(
        STANDING,
        adjustRep(createTwoHandCurl(5, 'underhand'), { elbow: 35 }, { elbow: 118, wrist: -40 }),
        CUPPED_DUMBBELL,
    ),
    'crush-grip-dumbbell-curl': buildMotion(STANDING, createTwoHandCurl(16, 0), DUMBBELL_BY_ENDS, {
        view: [34, 10],
    }),
    'dumbbell-curl-to-press': buildMotion(STANDING, CURL_TO_PRESS, DUMBBELLS),
    'isometric-dumbbell-curl': buildMotion(
        STANDING,
        { ...adjustRep(CURL, {}, { raise: 3, elbow: 87 }), tempo: STATIC_HOLD },
        DUMBBELLS,
        CABLE_VIEW,
    ),
    'stability-ball-dumbbell-curl': buildMotion(
        BALL_SEAT,
        adjustRep(CURL, { out: 18 }, { out: 10 }),
        DUMBBELLS,
    ),
    'kneeling-dumbbell-curl': buildMotion(KNEELING, CURL, DUMBBELLS),
    'kettlebell-curl': buildMotion(STANDING, createTwoHandCurl(8, 0), {
        prop: kettlebell('byHorns'),
    }),
    'one-arm-kettlebell-curl': buildMotion(STANDING, CURL, CURLED_KETTLEBELL),
    'plate-curl': buildMotion(STANDING, createTwoHandCurl(17, 0), PLATE),

    'dumbbell-hammer-curl': buildMotion(STANDING, HAMMER_CURL, DUMBBELLS),
    'alternating-hammer-curl': buildMotion(STANDING, HAMMER_CURL, DUMBBELLS, ALTERNATING),
    'cross-body-hammer-curl': buildMotion(STANDING, CROSS_BODY_CURL, DUMBBELLS, ALTERNATING),
    'seated-hammer-curl': buildMotion(SEATED, HAMMER_CURL, DUMBBELLS),
    'cable-rope-hammer-curl': buildMotion(
        STANDING,
        createTwoHandCurl(11, 0),
        createCableRope(LOW_FRONT_PULLEY),
        CABLE_VIEW,
    ),
    'band-hammer-curl': buildMotion(STANDING, HAMMER_CURL, BAND_UNDER_FEET),
    'swiss-bar-hammer-curl': buildMotion(STANDING, createTwoHandCurl(22, 0), SWISS_BAR),

    'cable-curl': buildMotion(
        STANDING,
        createBarCurl(20),
        createCableBar(LOW_FRONT_PULLEY),
        CABLE_VIEW,
    ),
    'one-arm-cable-curl': buildMotion(
        STANDING,
        adjustRep(CURL, { raise: 9, out: 4 }),
        createSingleCable([74, PULLEY_CM.low, 16]),
        { view: [70, 10] },
    ),
    'bayesian-cable-curl': buildMotion(
        STAGGERED,
        FACE_AWAY_CURL,
        createSingleCable([-92, PULLEY_CM.low, 28]),
    ),
    'two-arm-face-away-cable-curl': buildMotion(
        STAGGERED,
        FACE_AWAY_CURL,
        createDualCables([-92, PULLEY_CM.low, 36]),
    ),
    'high-cable-curl': buildMotion(WIDE_STANDING, HIGH_CURL, createDualCables(HIGH_SIDE_PULLEY)),
    'one-arm-high-cable-curl': buildMotion(
        WIDE_STANDING,
        HIGH_CURL,
        createSingleCable(HIGH_SIDE_PULLEY),
    ),
    'band-curl': buildMotion(STANDING, CURL, BAND_UNDER_FEET),
    'alternating-band-curl': buildMotion(STANDING, CURL, BAND_UNDER_FEET, ALTERNATING),
};
