import type { Motions, Posture } from '@catalogue/figure/motion';
import { bandFromAnchor } from '@catalogue/figure/props/bands';
import { box, post } from '@catalogue/figure/props/furniture';
import { roller } from '@catalogue/figure/props/machines';
import { pad } from '@catalogue/figure/props/shapes';
import { bodyIn } from '@catalogue/figure/rig/body';
import type { Leg } from '@catalogue/figure/rig/pose';
import { otherSide } from '@catalogue/figure/space/vector';
import { ARMS_CROSSED } from '../../shared/arms';
import { kneeling, kneelingLeg } from '../../shared/floor';
import { STANCES, TALL_CM } from '../../shared/standing';
import { LOWER_FIRST, rep } from '../../shared/tempo';
import { holdPost } from '../common/apparatus';
import { addProps, createLoad, createMotion, type Load } from '../common/load';
import { ARMS_FORWARD, KETTLEBELL_GOBLET, PLATE_ON_CHEST, REACHING, STRAPS } from '../common/loads';
import { translateKeys } from '../common/poses';
import { createSquat } from './squat';

const poseFreeLeg = (hip: number): Leg => ({ hip, knee: 4, isPlumb: true, point: 10 });

const createSingleLegSquat = (load: Load, freeLeg: Leg, bottom: Posture, raisedCm = 0) => {
    const rightLeg: Leg = { foot: [0, 0, 8], turn: 6 };
    const keys = rep(
        { at: [-3, TALL_CM, 3], lean: 4, rightLeg, leftLeg: freeLeg },
        { nod: -22, ...bottom, rightLeg },
        { ...LOWER_FIRST, outS: 1.7, backS: 1.2 },
    );
    return createMotion(load, translateKeys(keys, [0, raisedCm, 0]), { view: [68, 10] });
};

const PISTOL: Posture = { at: [-24, 28, 3], lean: 30, bend: 24, leftLeg: poseFreeLeg(84) };

const HOLDING_FOOT: Load = {
    applyTo: (key) => ({
        ...key,
        rightArm: REACHING,
        leftArm: { hand: otherSide(bodyIn(key).left.ankle), elbowTo: 'back', isFist: true },
    }),
    prop: [],
    view: [100, 10],
};

const createSissySquat = (load: Load) =>
    createMotion(
        load,
        rep(
            { at: [2, TALL_CM, 0], legs: { ...STANCES.hip, heel: 18 } },
            { at: [22, 66, 0], lean: -32, nod: 22, legs: { ...STANCES.hip, heel: 48 } },
            LOWER_FIRST,
        ),
        { view: 'side' },
    );

const createReverseNordic = (load: Load, degrees: number) =>
    createMotion(
        load,
        rep(
            kneeling(),
            { ...kneeling(), lean: -degrees, nod: 18, legs: kneelingLeg(degrees) },
            { ...LOWER_FIRST, outS: 2 },
        ),
        { view: 'side' },
    );

const SISSY_BENCH = [
    roller([5, 15, 0]),
    pad([-15, 24, 0], [-15, 44, 0], 44, 8),
    post([-20, 36, 0]),
];

export const kneeDominantMotions: Motions = {
    'pistol-squat': createSingleLegSquat(ARMS_FORWARD, poseFreeLeg(28), PISTOL),
    'suspension-pistol-squat': createSingleLegSquat(STRAPS, poseFreeLeg(28), {
        ...PISTOL,
        at: [-28, 33, 3],
        lean: 22,
        bend: 8,
    }),
    'single-leg-box-squat': createSingleLegSquat(
        addProps(ARMS_FORWARD, box([-45, 41, 0], 38, 46)),
        poseFreeLeg(28),
        { at: [-32, 52, 3], lean: 38, leftLeg: poseFreeLeg(76) },
    ),
    'elevated-pistol-squat': {
        ...createSingleLegSquat(
            addProps(ARMS_FORWARD, box([0, 45, 22], 45, 44)),
            poseFreeLeg(10),
            { ...PISTOL, at: [-24, 34, 1], leftLeg: poseFreeLeg(52) },
            45,
        ),
        view: 'frontQuarter',
    },
    'kettlebell-pistol-squat': createSingleLegSquat(KETTLEBELL_GOBLET, poseFreeLeg(28), {
        ...PISTOL,
        lean: 22,
        bend: 14,
        arms: { hand: [32, 8, 8], from: 'chest', grip: 'neutral' },
    }),
    'skater-squat': createSingleLegSquat(
        ARMS_FORWARD,
        { hip: 0, knee: 75, isPlumb: true },
        { at: [-26, 50, 3], lean: 50, leftLeg: { hip: -8, knee: 108, point: 30, isPlumb: true } },
    ),
    'shrimp-squat': createSingleLegSquat(
        HOLDING_FOOT,
        { hip: -10, knee: 150, point: 40, isPlumb: true },
        { at: [-20, 50, 3], lean: 34, leftLeg: { hip: -10, knee: 155, point: 40, isPlumb: true } },
    ),
    'sissy-squat': createSissySquat(holdPost([22, 112, 42])),
    'weighted-sissy-squat': createSissySquat(
        addProps(
            holdPost([22, 112, 42], { ...ARMS_CROSSED.rightArm, hand: [18, -10, -6] }),
            PLATE_ON_CHEST,
        ),
    ),
    'sissy-squat-bench': createSquat(createLoad(ARMS_CROSSED, SISSY_BENCH, { view: 'side' }), {
        stance: 'hip',
        bottom: { at: [-46, 56, 0], lean: 4, nod: 0 },
    }),
    'reverse-nordic-curl': createReverseNordic(createLoad(ARMS_CROSSED), 45),
    'band-assisted-reverse-nordic-curl': createReverseNordic(
        createLoad(
            { arms: { ...REACHING, handOut: 10, isFist: true } },
            bandFromAnchor([115, 105, 0]),
        ),
        54,
    ),
};
