import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { band, bandAnchor } from '@catalogue/figure/props/bands';
import { bench, BENCH_HEIGHT_CM, box, wall } from '@catalogue/figure/props/furniture';
import { hoop, type Prop } from '@catalogue/figure/props/shapes';
import type { Body } from '@catalogue/figure/rig/body';
import { SIDES, type Leg, type LegAngles } from '@catalogue/figure/rig/pose';
import { pointIn } from '@catalogue/figure/space/frame';
import { cosDeg, sinDeg, type Vec } from '@catalogue/figure/space/vector';
import { floorSeated } from '../../shared/floor';
import { SEATED_CM } from '../../shared/furnished';
import { WALK, type Gait } from '../../shared/gait';
import { STANCES, TALL_CM } from '../../shared/standing';
import { rep } from '../../shared/tempo';
import { DUMBBELL_BETWEEN_FEET } from '../common/apparatus';
import { addProps, createMotion, type Load } from '../common/load';
import { HANDS_AT_HIPS, holdSmithBarOnBack } from '../common/loads';
import { createWalk } from '../strongman/carry';

const locateForefoot = ({ right }: Body) => pointIn(right.foot, [11, -5, 0]);
const FOREFOOT_LOOP: Prop = (body) => hoop(locateForefoot(body), body.right.foot.x, 5, 1.2, 'band');
const drawAnchoredBand = (anchor: Vec): Prop => [bandAnchor(anchor), band(anchor, locateForefoot)];

const LEANING_ON_HANDS: Posture = {
    ...floorSeated(),
    lean: -22,
    nod: 22,
    arms: { palm: [-34, 0, 26], turn: 100, elbowTo: 'back' },
};

type FootAngles = Pick<LegAngles, 'point' | 'invert' | 'rotate'>;

const createBandRep = (
    prop: Prop,
    start: FootAngles,
    end: FootAngles,
    view: Motion['view'],
    base = LEANING_ON_HANDS,
): Motion => {
    const poseFoot = (angles: FootAngles): Posture => ({
        ...base,
        rightLeg: { hip: 90, knee: 2, out: 5, isPlumb: true, ...angles },
    });
    return {
        keys: rep(poseFoot(start), poseFoot(end), { holdS: 0.5 }),
        props: [prop, FOREFOOT_LOOP],
        view,
        closeUp: 'lowerLegs',
    };
};

const INVERTED: FootAngles = { point: 15, invert: 28, rotate: -24 };
const EVERTED: FootAngles = { point: 0, invert: -18, rotate: 24 };

const BAND_TO_HANDS = SIDES.map((side) => band((body) => body[side].hand, locateForefoot));

const poseAgainstWall = (heel: number): Posture => ({
    at: [-36, TALL_CM, 0],
    lean: 4,
    legs: { ...STANCES.hip, heel },
    furniture: wall(-48),
});

const poseAlongBench = (point: number): Posture => ({
    at: [0, SEATED_CM, 0],
    lean: -16,
    nod: 18,
    arms: { hand: [-24, 45, 16], isFist: true, elbowTo: 'back' },
    legs: { hip: 87, knee: 2, out: -1, point, isPlumb: true },
    furniture: bench([16, BENCH_HEIGHT_CM, 0]),
});

/** The foot pivots about a heel that rests on the front edge of a step. */
const poseHeelsOnStep = (slope: number): Posture => ({
    at: [-2, TALL_CM + 14, 0],
    legs: { foot: [-8.5 + 8.5 * cosDeg(slope), 14 + 8.5 * sinDeg(slope), 12], slope, slides: true },
});

const SHORT_STEPS: Gait = { ...WALK, strideCm: 60, strideS: 1.1, bobCm: 0.6, liftCm: 4 };

const liftToes = (leg?: Leg) => leg && { ...leg, heel: -26 };
const ON_HEELS: Load = {
    applyTo: (key) =>
        HANDS_AT_HIPS.applyTo({
            ...key,
            leftLeg: liftToes(key.leftLeg),
            rightLeg: liftToes(key.rightLeg),
        }),
    prop: [],
    view: 'side',
};

export const ankleMotions: Motions = {
    'tibialis-raise': {
        keys: rep(poseAgainstWall(0), poseAgainstWall(-40), { outS: 0.7, backS: 1.1 }),
        view: [70, 8],
        posterKey: 1,
    },
    'dumbbell-tibialis-raise': {
        keys: rep(poseAlongBench(45), poseAlongBench(-18)),
        props: [DUMBBELL_BETWEEN_FEET],
        view: [66, 14],
    },
    'smith-machine-reverse-calf-raise': createMotion(
        addProps(holdSmithBarOnBack(-13), box([-20, 14, 0], 32, 56)),
        rep(poseHeelsOnStep(-18), poseHeelsOnStep(25)),
    ),
    'band-ankle-dorsiflexion': createBandRep(
        drawAnchoredBand([145, 16, 16]),
        { point: 45 },
        { point: -18 },
        [80, 14],
    ),
    'band-ankle-plantar-flexion': createBandRep(
        BAND_TO_HANDS,
        { point: -15 },
        { point: 52 },
        [80, 14],
        { ...floorSeated(), arms: { hand: [28, 34, 14], grip: 'neutral', isFist: true } },
    ),
    'band-ankle-eversion': createBandRep(
        drawAnchoredBand([90, 26, -60]),
        INVERTED,
        EVERTED,
        [20, 24],
    ),
    'band-ankle-inversion': createBandRep(
        drawAnchoredBand([90, 16, 72]),
        EVERTED,
        INVERTED,
        [8, 24],
    ),
    'heel-walk': createWalk(ON_HEELS, {
        ...SHORT_STEPS,
        strideCm: 50,
        hipsCm: 93,
        liftCm: 2.5,
        aheadCm: 12,
        lean: 6,
    }),
    'toe-walk': createWalk(HANDS_AT_HIPS, { ...SHORT_STEPS, hipsCm: 98, heel: [40, 46] }),
};
