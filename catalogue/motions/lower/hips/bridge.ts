import type { Key, Motions, Posture } from '@catalogue/figure/motion';
import { bandLoop } from '@catalogue/figure/props/bands';
import { bench, BENCH_HEIGHT_CM, stabilityBall } from '@catalogue/figure/props/furniture';
import { sliders } from '@catalogue/figure/props/gear';
import type { Prop } from '@catalogue/figure/props/shapes';
import { straps } from '@catalogue/figure/props/stations';
import type { Leg, LegPlant } from '@catalogue/figure/rig/pose';
import { bridge } from '../../shared/floor';
import { alternate, hold, rep } from '../../shared/tempo';
import { createLoad, createMotion, type Load } from '../common/load';
import { UNLOADED } from '../common/loads';
import { createRoundTrip, FLOOR_VIEW } from '../common/poses';
import { BAR_ON_HIPS, drawBandOverHips, DUMBBELL_ON_HIPS } from './hipLoads';

const STAGING = { view: FLOOR_VIEW, posterKey: 1 };

const createBridge = (load: Load, bottom: Partial<Posture> = {}, top = bottom) =>
    createMotion(
        load,
        rep({ ...bridge(0), ...bottom }, { ...bridge(1), dial: 1, ...top }, { holdS: 0.5 }),
        STAGING,
    );

const poseStraightLeg = (hip: number): Leg => ({ hip, knee: 3, point: 15, isPlumb: true });

/** `lift` is that of `bridge`, and exceeds 1 when the heels are elevated. */
const poseBridge = (lift: number, legs: Leg, leftLeg?: Leg): Posture => ({
    ...bridge(lift),
    legs,
    leftLeg,
});

const createHamstringBridge = (prop: Prop, lift: number, legs: Leg, leftLeg?: Leg) =>
    createBridge(
        createLoad({}, prop),
        poseBridge(0, legs, leftLeg),
        poseBridge(lift, legs, leftLeg),
    );

const plantHeel = (x: number): LegPlant => ({ foot: [x, 0, 11], heel: -0.55 * x });

const WALKOUT_STEPS = [
    [46, 46],
    [60, 46],
    [60, 72],
    [84, 72],
    [84, 84],
] as const;
const WALKOUT = WALKOUT_STEPS.map(([rightX, leftX]): Key => ({
    ...poseBridge(1.55 - (rightX + leftX) / 165, plantHeel(rightX), plantHeel(leftX)),
    flows: false,
}));

const FROG_LEGS: Partial<Posture> = {
    legs: { foot: [44, 4, 3], edge: 60, turn: 10, kneeTo: [0.6, 0, 1] },
};
const KNEES_APART: Leg = { foot: [46, 0, 12], edge: 10, kneeTo: [1, 0, 0.6] };
const KNEE_BAND = createLoad({}, bandLoop('knees'), { view: [35, 26] });

const HEELS_ON_BENCH: Leg = { ankle: [50, 49, 10] };
const HEEL_BENCH = bench([58, BENCH_HEIGHT_CM, 0], 'z', 90);
const HEELS_ON_BALL: Leg = { ankle: [72, 64, 8], point: 10 };
const RAISED_LEG = poseStraightLeg(165);

const createBallCurl = (leftLeg?: Leg) =>
    createBridge(
        createLoad({}, ({ right }) => stabilityBall(0.8 * right.ankle[0] + 18)),
        poseBridge(0.85, HEELS_ON_BALL, leftLeg),
        poseBridge(1.6, { ankle: [26, 67, 8], point: 35 }, leftLeg),
    );

const createSliderCurl = (leftLeg?: Leg) =>
    createBridge(
        createLoad({}, sliders('feet', leftLeg ? 'right' : 'both')),
        poseBridge(0.25, { ...plantHeel(92), slides: true }, leftLeg),
        poseBridge(1, { ...plantHeel(44), slides: true }, leftLeg),
    );

export const bridgeMotions: Motions = {
    'glute-bridge': createBridge(UNLOADED),
    'barbell-glute-bridge': createBridge(BAR_ON_HIPS),
    'dumbbell-glute-bridge': createBridge(DUMBBELL_ON_HIPS),
    'single-leg-glute-bridge': createBridge(
        UNLOADED,
        { leftLeg: poseStraightLeg(145) },
        { leftLeg: poseStraightLeg(116) },
    ),
    'glute-bridge-march': {
        keys: alternate(
            rep(
                bridge(1),
                { ...bridge(1), rightLeg: { hip: 75, knee: 92 } },
                { outS: 0.7, backS: 0.8 },
            ),
        ),
        ...STAGING,
    },
    'glute-bridge-hold': { keys: hold(bridge(1)), ...STAGING },
    'band-glute-bridge': createBridge(createLoad({}, drawBandOverHips([7, 2, 29]))),
    'glute-bridge-with-abduction': createMotion(
        KNEE_BAND,
        createRoundTrip(
            [bridge(0), { ...bridge(1), flows: false }, poseBridge(1, KNEES_APART)],
            1.7,
            1.9,
        ),
        { posterKey: 2 },
    ),
    'supine-band-hip-abduction': createMotion(
        KNEE_BAND,
        rep(bridge(0), poseBridge(0, KNEES_APART)),
    ),
    'frog-pump': { ...createBridge(UNLOADED, FROG_LEGS), view: [48, 26] },
    'dumbbell-frog-pump': { ...createBridge(DUMBBELL_ON_HIPS, FROG_LEGS), view: [48, 26] },
    'feet-elevated-glute-bridge': createHamstringBridge(HEEL_BENCH, 1.4, HEELS_ON_BENCH),
    'single-leg-hamstring-bridge': createHamstringBridge(
        HEEL_BENCH,
        1.4,
        HEELS_ON_BENCH,
        RAISED_LEG,
    ),
    'hamstring-bridge': createHamstringBridge([], 0.62, plantHeel(84)),
    'hamstring-walkout': { keys: createRoundTrip(WALKOUT, 2, 2), ...STAGING },
    'stability-ball-glute-bridge': createHamstringBridge(stabilityBall(72), 0.92, HEELS_ON_BALL),
    'stability-ball-leg-curl': createBallCurl(),
    'single-leg-stability-ball-leg-curl': createBallCurl(RAISED_LEG),
    'slider-leg-curl': createSliderCurl(),
    'single-leg-slider-leg-curl': createSliderCurl(poseStraightLeg(145)),
    'suspension-leg-curl': createBridge(
        createLoad({}, straps([75, 190, 0], 'feet')),
        poseBridge(0.42, { ankle: [81, 38, 9] }),
        poseBridge(1.25, { ankle: [32, 44, 9] }),
    ),
};
