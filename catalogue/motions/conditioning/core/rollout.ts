import type { Motions, Posture } from '@catalogue/figure/motion';
import { stabilityBall } from '@catalogue/figure/props/furniture';
import { abWheel, sliders } from '@catalogue/figure/props/gear';
import { straps } from '@catalogue/figure/props/stations';
import { barbell, PLATE_RADIUS_CM } from '@catalogue/figure/props/weights';
import type { Arm } from '@catalogue/figure/rig/pose';
import type { Vec } from '@catalogue/figure/space/vector';
import { kneeling, kneelingLeg, ON_HANDS_CM } from '@catalogue/motions/shared/floor';
import { alternate, rep } from '@catalogue/motions/shared/tempo';
import { createPikePose, placeHipsBetween } from '../common/fitting';
import { FLOOR_VIEW, HIGH_PLANK, plantPalms } from '../common/postures';
import { FOOT_STRAP_CM, FOOT_STRAPS } from '../common/props';
import { createKneeTuck } from '../common/suspension';
import { buildRep, buildRoundTrip, type PoseOverrides, type SceneOptions } from '../common/timing';

const SHOULDERS: Vec = [-5, ON_HANDS_CM, 0];
const BALL_TOP_CM = 66;
const TEMPO = { outS: 1.8, backS: 1.4 };

const createRaisedPike = (ankleX: number, anklesCm: number): Posture => ({
    ...placeHipsBetween([ankleX, anklesCm, 0], SHOULDERS),
    nod: -10,
    arms: plantPalms(0, 23),
    legs: { ankle: [ankleX, anklesCm, 7], point: 45 },
});

const createSliderPike = (x: number, heel: number): Posture => ({
    ...createPikePose({ foot: [x, 0, 9], heel, slides: true }, SHOULDERS),
    arms: HIGH_PLANK.arms,
});

/** The hips rise fastest near the plank, so the ankle positions are closer together there. */
const buildPike = (anklesCm: number) =>
    buildRoundTrip(
        [-141, -134, -114, -84].map((x) => createRaisedPike(x, anklesCm)),
        0.45,
    );

const buildTuck = (anklesCm: number, overrides: PoseOverrides = {}) =>
    rep(createRaisedPike(-141, anklesCm), { ...createKneeTuck(anklesCm + 4), ...overrides });

const ON_BALL_SCENE: SceneOptions = {
    props: [(body) => stabilityBall(0.68 * body.right.ankle[0] - 29)],
    view: 'side',
};
const IN_STRAPS: SceneOptions = { props: [FOOT_STRAPS], view: FLOOR_VIEW };
const ON_SLIDERS: SceneOptions = { props: [sliders()], view: FLOOR_VIEW };

const gripRoller = (raise: number, handOut: number): Arm => ({
    raise,
    handOut,
    isPlumb: true,
    grip: 'overhand',
});

const buildKneelingRollout = (axleCm: number, handOut: number) =>
    buildRep(
        {
            ...kneeling(),
            lean: 55,
            bend: 25,
            level: ['hands', axleCm],
            arms: gripRoller(6, handOut),
        },
        {
            lean: 72,
            bend: 8,
            nod: -12,
            legs: kneelingLeg(-64),
            arms: gripRoller(62 + axleCm / 2, handOut),
        },
        TEMPO,
    );

const buildStandingRollout = (axleCm: number, handOut: number) =>
    buildRep(
        {
            pin: 'toes',
            at: [0, 0, 0],
            lean: 90,
            bend: 35,
            level: ['hands', axleCm],
            arms: gripRoller(4, handOut),
            legs: { hip: 0, knee: 10, out: 4, point: -10, isPlumb: true },
        },
        {
            lean: 82,
            bend: 8,
            arms: gripRoller(60 + axleCm / 2, handOut),
            legs: { hip: -73, out: 4, point: -8, isPlumb: true },
        },
        TEMPO,
    );

const STRAP_ANCHOR: Vec = [20, 250, 0];

export const rolloutMotions: Motions = {
    'stability-ball-knee-tuck': { keys: buildTuck(BALL_TOP_CM, { lean: 120 }), ...ON_BALL_SCENE },
    'stability-ball-pike': { keys: buildPike(BALL_TOP_CM + 2), ...ON_BALL_SCENE },
    'suspension-knee-tuck': { keys: buildTuck(FOOT_STRAP_CM), ...IN_STRAPS },
    'suspension-pike': { keys: buildPike(FOOT_STRAP_CM), ...IN_STRAPS },
    'suspension-oblique-tuck': {
        keys: alternate(buildTuck(FOOT_STRAP_CM, { roll: 45, twist: -45 })),
        ...IN_STRAPS,
        view: [48, 22],
    },
    'slider-knee-tuck': {
        keys: buildRep(createSliderPike(-145, 76), {
            at: [-54, 60, 0],
            lean: 80,
            bend: 20,
            nod: -15,
            legs: { foot: [-80, 0, 9], heel: 70, slides: true },
        }),
        ...ON_SLIDERS,
    },
    'slider-pike': {
        keys: buildRoundTrip(
            [
                createSliderPike(-145, 76),
                createSliderPike(-137, 68),
                createSliderPike(-112, 58),
                createSliderPike(-72, 48),
            ],
            0.45,
        ),
        ...ON_SLIDERS,
    },
    'ab-wheel-rollout': { keys: buildKneelingRollout(10, 11), props: [abWheel], view: [66, 14] },
    'standing-ab-wheel-rollout': {
        keys: buildStandingRollout(10, 11),
        props: [abWheel],
        view: [66, 14],
    },
    'barbell-rollout': {
        keys: buildKneelingRollout(PLATE_RADIUS_CM, 23),
        props: [barbell()],
        view: [52, 20],
    },
    'standing-barbell-rollout': {
        keys: buildStandingRollout(PLATE_RADIUS_CM, 23),
        props: [barbell()],
        view: [52, 20],
    },
    'stability-ball-rollout': {
        keys: buildRep(
            { ...kneeling(), lean: 20, dial: 76, arms: { hand: [70, 63, 7], grip: 'neutral' } },
            {
                lean: 50,
                dial: 110,
                legs: kneelingLeg(-48),
                arms: { hand: [133, 64, 7], grip: 'neutral' },
            },
            TEMPO,
        ),
        props: [(body) => stabilityBall(body.dial)],
        view: 'side',
    },
    'suspension-rollout': {
        keys: buildRep(
            { ...kneeling(), lean: 8, arms: gripRoller(42, 18) },
            { lean: 48, legs: kneelingLeg(-46), arms: gripRoller(104, 18) },
            TEMPO,
        ),
        props: [straps(STRAP_ANCHOR)],
        view: 'side',
    },
};
