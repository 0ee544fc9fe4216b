import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { bandLoop } from '@catalogue/figure/props/bands';
import { cableCuff, PULLEY_CM } from '@catalogue/figure/props/cables';
import { BENCH_HEIGHT_CM } from '@catalogue/figure/props/furniture';
import { onBone } from '@catalogue/figure/props/machines';
import { beam, bothSides, pad, tube, type Prop } from '@catalogue/figure/props/shapes';
import { dumbbell } from '@catalogue/figure/props/weights';
import type { Leg } from '@catalogue/figure/rig/pose';
import { placed, rolled } from '@catalogue/figure/space/frame';
import { supine } from '@catalogue/motions/shared/floor';
import { SEATED_CM, support } from '@catalogue/motions/shared/furnished';
import { alternate, passThroughPose, rep, stopAtPose } from '@catalogue/motions/shared/tempo';
import { createLeverPose, STRAIGHT_HANG } from '../common/hanging';
import {
    ARMS_SPREAD,
    curlPelvis,
    ON_FLAT_BENCH,
    ON_SLANT_BENCH,
    TABLETOP,
    TABLETOP_LEGS,
} from '../common/lying';
import { extendLegs, FLOOR_VIEW } from '../common/postures';
import { buildAlternatingReps, buildRep, buildSideToSide } from '../common/timing';

const KNEES_UP: Leg = { hip: 112, knee: 112, point: 30 };
const LEGS_HOVERING: Posture = { ...supine(), legs: extendLegs(7) };
const LEGS_VERTICAL: Posture = { ...supine(), legs: extendLegs(90) };

const buildLyingRaise = (start: Posture, legs: Leg): Motion => ({
    keys: buildRep(start, { legs }, { outS: 1.2, backS: 1.7 }),
    view: FLOOR_VIEW,
});

const buildKicks = (rightLeg: Leg, leftLeg: Leg, moveS: number): Motion => ({
    keys: buildSideToSide({ ...supine(), rightLeg, leftLeg }, moveS),
    view: FLOOR_VIEW,
});

const createDragonFlag = (degrees: number): Posture => ({
    ...ON_FLAT_BENCH,
    pin: 'shoulders',
    at: [-51, SEATED_CM + 1, 0],
    lean: -90 - degrees,
    bend: degrees / 4,
    nod: degrees * 0.9,
    arms: { hand: [-84, BENCH_HEIGHT_CM + 1, 15], elbowTo: [1, 0, 0.3], isFist: true },
});

const KNEE_RAISE_TOP = createLeverPose(-24, 166, KNEES_UP, 20);
const TOES_AT_BAR = createLeverPose(-112, 98, { hip: 96, out: -2, point: 10 }, 42);

const IN_CHAIR: Posture = {
    at: [0, 116, 0],
    arms: { raise: 0, out: 14, elbow: 90, grip: 'neutral' },
    legs: extendLegs(3),
};
const CAPTAINS_CHAIR: Prop = [
    pad([-14, 112, 0], [-14, 170, 0], 34),
    beam([-20, 126, -28], [-20, 126, 28]),
    bothSides((sign) => [
        pad([-18, 131, sign * 27], [24, 131, sign * 27], 12),
        tube(
            [
                [22, 129, sign * 25],
                [34, 129, sign * 25],
                [34, 148, sign * 25],
            ],
            1.6,
        ),
        beam([-20, 0, sign * 28], [-20, 130, sign * 28]),
        beam([-45, 3, sign * 28], [35, 3, sign * 28]),
    ]),
];

const buildSupportedRaise = (start: Posture, legs: Leg): Motion => ({
    keys: buildRep(start, { legs, lean: -8, bend: 12 }),
});
const ON_BARS: Posture = { ...support(0, 2), legs: extendLegs(4) };

const buildFloorWiper = (legs: Leg): Motion => {
    const middle: Posture = { ...supine(), arms: ARMS_SPREAD, legs };
    return {
        keys: buildSideToSide(
            { ...middle, at: [0, 15, 0], roll: 62, twist: -62, lean: -94 },
            2,
            middle,
        ),
        view: [24, 26],
    };
};

const WIPER_TOP = createLeverPose(-105, 88, extendLegs(70), 30);

export const legRaiseMotions: Motions = {
    'lying-leg-raise': buildLyingRaise(LEGS_HOVERING, extendLegs(90)),
    'bench-leg-raise': buildLyingRaise(ON_FLAT_BENCH, extendLegs(90)),
    'decline-bench-leg-raise': buildLyingRaise(
        { ...ON_SLANT_BENCH, legs: extendLegs(8) },
        extendLegs(105),
    ),
    'lying-knee-raise': buildLyingRaise(LEGS_HOVERING, KNEES_UP),
    'alternating-leg-raise': buildKicks(extendLegs(88), extendLegs(7), 1.3),
    'flutter-kick': buildKicks(extendLegs(26), extendLegs(8), 0.3),
    'scissor-kick': {
        keys: alternate([
            stopAtPose({ ...supine(), legs: extendLegs(20, 24) }, 0.5),
            stopAtPose(
                { ...supine(), rightLeg: extendLegs(28, -14), leftLeg: extendLegs(12, -14) },
                0.5,
            ),
        ]),
        view: [35, 35],
    },
    'lying-toe-tap': {
        keys: buildAlternatingReps(
            TABLETOP,
            { rightLeg: { hip: 48, knee: 82, point: 40 } },
            { outS: 0.9, backS: 0.9 },
        ),
        view: FLOOR_VIEW,
    },
    'dragon-flag': {
        keys: rep(createDragonFlag(72), createDragonFlag(16), { outS: 2.2, backS: 1.4 }),
        view: 'side',
    },
    'reverse-crunch': {
        keys: rep(TABLETOP, {
            ...curlPelvis(TABLETOP, 52),
            legs: { ...TABLETOP_LEGS, hip: 98, knee: 105 },
        }),
        view: FLOOR_VIEW,
    },
    'decline-reverse-crunch': {
        keys: rep(
            { ...ON_SLANT_BENCH, legs: TABLETOP_LEGS },
            { ...curlPelvis(ON_SLANT_BENCH, 55), legs: KNEES_UP },
        ),
        view: FLOOR_VIEW,
    },
    'cable-reverse-crunch': {
        keys: rep(TABLETOP, { ...curlPelvis(TABLETOP, 45), legs: KNEES_UP }),
        props: [cableCuff([125, PULLEY_CM.low, 0]), bandLoop('ankles')],
        view: [84, 16],
    },
    'lying-hip-lift': {
        keys: rep(
            LEGS_VERTICAL,
            { ...curlPelvis(LEGS_VERTICAL, 48), legs: extendLegs(46) },
            { outS: 0.7, backS: 1.1 },
        ),
        view: 'side',
    },
    'hanging-leg-raise': {
        keys: rep(STRAIGHT_HANG, createLeverPose(-18, 172, extendLegs(76), 18)),
    },
    'hanging-knee-raise': { keys: rep(STRAIGHT_HANG, KNEE_RAISE_TOP) },
    'weighted-hanging-knee-raise': {
        keys: rep(
            { ...STRAIGHT_HANG, legs: { hip: 3, out: -2 } },
            { ...KNEE_RAISE_TOP, legs: { hip: 95, knee: 110, out: -3 } },
        ),
        props: [
            dumbbell((body) =>
                rolled(placed(body.right.shin, onBone('shin', [11, -47, 0])(body)), 90),
            ),
        ],
    },
    'hanging-oblique-knee-raise': {
        keys: alternate(
            rep(STRAIGHT_HANG, { ...KNEE_RAISE_TOP, roll: 42, twist: -42, sideBend: -7 }),
        ),
        view: 'frontQuarter',
    },
    'toes-to-bar': {
        keys: [
            stopAtPose(createLeverPose(24, 196, { ...extendLegs(-8), knee: 20 }, -22), 0.45),
            passThroughPose(createLeverPose(-30, 145, extendLegs(35), 22), 0.4),
            stopAtPose(TOES_AT_BAR, 0.45),
            passThroughPose(createLeverPose(-30, 145, extendLegs(25), 22), 0.45),
        ],
        view: [66, 8],
    },
    'strict-toes-to-bar': {
        keys: rep(STRAIGHT_HANG, TOES_AT_BAR, {
            outS: 1.6,
            backS: 2,
            via: createLeverPose(-30, 160, extendLegs(80), 22),
        }),
        view: [66, 8],
    },
    'knees-to-elbows': {
        keys: rep(
            STRAIGHT_HANG,
            createLeverPose(-90, 122, { hip: 118, knee: 125, out: 6, point: 30 }, 48),
        ),
        view: [66, 8],
    },
    'hanging-windshield-wiper': {
        keys: buildSideToSide(
            { ...WIPER_TOP, roll: 60, twist: -60, sideBend: -12 },
            1.6,
            WIPER_TOP,
        ),
        view: [25, 12],
    },
    'captains-chair-knee-raise': buildSupportedRaise(
        { ...IN_CHAIR, furniture: CAPTAINS_CHAIR },
        KNEES_UP,
    ),
    'captains-chair-leg-raise': buildSupportedRaise(
        { ...IN_CHAIR, furniture: CAPTAINS_CHAIR },
        extendLegs(84),
    ),
    'parallel-bar-knee-raise': buildSupportedRaise(ON_BARS, KNEES_UP),
    'parallel-bar-leg-raise': buildSupportedRaise(ON_BARS, extendLegs(84)),
    'lying-windshield-wiper': buildFloorWiper(extendLegs(86)),
    'bent-knee-windshield-wiper': buildFloorWiper(TABLETOP_LEGS),
};
