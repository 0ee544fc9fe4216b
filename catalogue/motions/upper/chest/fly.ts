import type { Motions } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import { bonePads } from '@catalogue/figure/props/machines';
import type { ArmAngles } from '@catalogue/figure/rig/pose';
import { staggered } from '../../shared/standing';
import { LOWER_FIRST } from '../../shared/tempo';
import { buildMotion, type Rep, type Setup } from '../kit/buildMotion';
import {
    createDualCables,
    createRearBand,
    createSingleBand,
    createSingleCable,
} from '../kit/cables';
import { DUMBBELLS, ONE_DUMBBELL } from '../kit/freeWeights';
import { createFlyMachine } from '../kit/machines';
import {
    BALL_BRIDGE,
    BENT_OVER,
    DECLINE_BENCH,
    FLAT_BENCH,
    INCLINE_BENCH,
    STAGGERED,
    STANDING,
    SUPINE,
    UPRIGHT_BENCH,
    WIDE_STANDING,
} from '../kit/positions';
import { adjustRep, createJointRep, reverseRep } from '../kit/reps';

/** The elbow points out and the palm faces the direction of the squeeze. */
const FLY_ARM = { rotate: -90, grip: -90, isPlumb: true } as const;

const createFly = (raise: number, openOut = 94): Rep<ArmAngles> =>
    createJointRep({ ...FLY_ARM, raise, out: openOut, elbow: 26 }, { out: 2, elbow: 18 }, [24, 20]);

const LYING_CABLE_FLY: Rep<ArmAngles> = { ...createFly(178, 100), view: [26, 30] };
const LYING_FLY = { ...reverseRep(LYING_CABLE_FLY), tempo: LOWER_FIRST };
const LEVEL_FLY = createFly(82);
const CROSSOVER = createFly(32, 108);
const ONE_ARM_FLY = adjustRep(LEVEL_FLY, {}, { out: -14 });
const RISING_FLY = createJointRep(
    { raise: -12, out: 36, rotate: -10, elbow: 16, grip: -80, isPlumb: true },
    { raise: 96, out: -2, rotate: -55 },
    [28, 10],
);
const DECLINE_VIEW: Setup = { view: [152, 28] };

const PEC_DECK = createJointRep(
    { raise: 86, plane: 88, rotate: 88, elbow: 92 },
    { plane: -10, rotate: -10 },
    [24, 12],
);

const SWEEP_ARM: ArmAngles = { raise: 14, plane: 86, rotate: 86, elbow: 12, grip: 0 };
const AROUND_THE_WORLD: Rep = {
    ...createJointRep(SWEEP_ARM, { raise: 174 }, [50, 42]),
    tempo: { outS: 1.8, backS: 1.8 },
};

const createSideCables = (heightCm: number) => createDualCables([-38, heightCm, 104]);
const BENCH_CABLES = createDualCables([-48, PULLEY_CM.low, 108]);

export const flyMotions: Motions = {
    'dumbbell-fly': buildMotion(FLAT_BENCH, LYING_FLY, DUMBBELLS),
    'incline-dumbbell-fly': buildMotion(INCLINE_BENCH, LYING_FLY, DUMBBELLS, { view: [36, 18] }),
    'decline-dumbbell-fly': buildMotion(DECLINE_BENCH, LYING_FLY, DUMBBELLS, { view: [132, 22] }),
    'incline-dumbbell-fly-with-a-twist': buildMotion(
        INCLINE_BENCH,
        { ...LYING_FLY, start: { ...LYING_FLY.start, raise: 170, rotate: -15, out: 1 } },
        DUMBBELLS,
        { view: [36, 18] },
    ),
    'dumbbell-floor-fly': buildMotion(SUPINE, LYING_FLY, DUMBBELLS),
    'one-arm-dumbbell-fly': buildMotion(FLAT_BENCH, LYING_FLY, ONE_DUMBBELL),
    'stability-ball-dumbbell-fly': buildMotion(BALL_BRIDGE, LYING_FLY, DUMBBELLS, {
        view: [38, 22],
    }),
    'standing-low-to-high-dumbbell-fly': buildMotion(
        STANDING,
        adjustRep(RISING_FLY, { raise: 0, out: 18 }, { raise: 78, out: 1 }),
        DUMBBELLS,
    ),
    'dumbbell-around-the-world': buildMotion(
        { ...FLAT_BENCH, legs: { foot: [42, 0, 16] } },
        AROUND_THE_WORLD,
        DUMBBELLS,
    ),

    'cable-fly': buildMotion(STAGGERED, LEVEL_FLY, createSideCables(PULLEY_CM.chest)),
    'cable-crossover': buildMotion(staggered(18), CROSSOVER, createSideCables(PULLEY_CM.high)),
    'low-to-high-cable-fly': buildMotion(STAGGERED, RISING_FLY, createSideCables(PULLEY_CM.low)),
    'flat-bench-cable-fly': buildMotion(FLAT_BENCH, LYING_CABLE_FLY, BENCH_CABLES),
    'incline-cable-fly': buildMotion(INCLINE_BENCH, LYING_CABLE_FLY, BENCH_CABLES, {
        view: [32, 18],
    }),
    'decline-cable-fly': buildMotion(DECLINE_BENCH, LYING_CABLE_FLY, BENCH_CABLES, DECLINE_VIEW),
    'seated-cable-fly': buildMotion(UPRIGHT_BENCH, LEVEL_FLY, createSideCables(100)),
    'bent-over-cable-fly': buildMotion(
        BENT_OVER,
        createFly(2, 100),
        createDualCables([22, PULLEY_CM.high, 108]),
    ),
    'one-arm-cable-fly': buildMotion(
        WIDE_STANDING,
        ONE_ARM_FLY,
        createSingleCable([-10, PULLEY_CM.chest, 118]),
    ),
    'band-chest-fly': buildMotion(STAGGERED, LEVEL_FLY, createRearBand(PULLEY_CM.chest), {
        view: 'frontQuarter',
    }),
    'band-crossover': buildMotion(staggered(18), CROSSOVER, createRearBand(200), {
        view: 'frontQuarter',
    }),
    'low-to-high-band-fly': buildMotion(STAGGERED, RISING_FLY, createRearBand(25), {
        view: 'frontQuarter',
    }),
    'one-arm-band-chest-fly': buildMotion(
        WIDE_STANDING,
        ONE_ARM_FLY,
        createSingleBand([-10, PULLEY_CM.chest, 128]),
    ),

    'machine-chest-fly': buildMotion(UPRIGHT_BENCH, createFly(86), createFlyMachine(-48)),
    'pec-deck': buildMotion(UPRIGHT_BENCH, PEC_DECK, createFlyMachine(-48), {
        prop: bonePads('forearm', [0, -10, -7], [13, 26, 6]),
    }),
    'one-arm-machine-chest-fly': buildMotion(
        UPRIGHT_BENCH,
        ONE_ARM_FLY,
        createFlyMachine(-48, 'right'),
    ),
};
