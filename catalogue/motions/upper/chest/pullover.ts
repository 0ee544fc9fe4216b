import type { Motions } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import { bench, BENCH_HEIGHT_CM } from '@catalogue/figure/props/furniture';
import { bonePads } from '@catalogue/figure/props/machines';
import { inHands } from '@catalogue/figure/props/mounts';
import { tube } from '@catalogue/figure/props/shapes';
import { dumbbell } from '@catalogue/figure/props/weights';
import type { ArmAngles } from '@catalogue/figure/rig/pose';
import { rolled, shifted } from '@catalogue/figure/space/frame';
import { buildMotion, type Rep, type Setup } from '../kit/buildMotion';
import { createCableBar } from '../kit/cables';
import { KETTLEBELL_BY_HORNS, LIGHT_BARBELL } from '../kit/freeWeights';
import { createRotaryMachine } from '../kit/machines';
import { BALL_BRIDGE, BENCH_END, DECLINE_BENCH, SUPINE, UPRIGHT_BENCH } from '../kit/positions';
import { adjustRep, createJointRep, type Grip } from '../kit/reps';

const createPullover = (handOut: number, grip: Grip = 'overhand'): Rep<ArmAngles> => ({
    ...createJointRep(
        { raise: 82, elbow: 16, rotate: -25, handOut, grip },
        { raise: 166 },
        [66, 22],
    ),
    tempo: { outS: 1.7, backS: 1.3, holdS: 0.2 },
});

const bendElbows = (pullover: Rep<ArmAngles>) =>
    adjustRep(pullover, { raise: 48, elbow: 85, rotate: -10 }, { raise: 152 });

const DUMBBELL_PULLOVER = createPullover(5);
const BARBELL_PULLOVER: Rep<ArmAngles> = { ...createPullover(22), view: [56, 26] };
const MACHINE_PULLOVER = createJointRep(
    { raise: 158, elbow: 72, out: 6, grip: 'overhand' },
    { raise: -4 },
    [62, 10],
);

const IN_LINE_DUMBBELL: Setup = {
    prop: dumbbell((body) => shifted(rolled(inHands(body), -90), [0, 0, 4])),
};

const ELBOW_PADS_AND_BAR: Setup = {
    prop: [
        bonePads('upperArm', [-7, -25, 0], [6, 16, 13]),
        ({ left, right }) => tube([left.hand, right.hand]),
    ],
};

export const pulloverMotions: Motions = {
    'dumbbell-pullover': buildMotion(BENCH_END, DUMBBELL_PULLOVER, IN_LINE_DUMBBELL),
    'bent-arm-dumbbell-pullover': buildMotion(
        BENCH_END,
        bendElbows(DUMBBELL_PULLOVER),
        IN_LINE_DUMBBELL,
    ),
    'cross-bench-dumbbell-pullover': buildMotion(
        {
            at: [0, 40, 0],
            lean: -70,
            bend: -12,
            nod: -8,
            legs: { foot: [52, 0, 20], turn: 10 },
            furniture: bench([-50, BENCH_HEIGHT_CM, 0], 'z'),
        },
        DUMBBELL_PULLOVER,
        IN_LINE_DUMBBELL,
    ),
    'stability-ball-dumbbell-pullover': buildMotion(
        BALL_BRIDGE,
        adjustRep(DUMBBELL_PULLOVER, { raise: 92 }, { raise: 172 }),
        IN_LINE_DUMBBELL,
    ),
    'barbell-pullover': buildMotion(BENCH_END, BARBELL_PULLOVER, LIGHT_BARBELL),
    'bent-arm-barbell-pullover': buildMotion(
        BENCH_END,
        bendElbows(BARBELL_PULLOVER),
        LIGHT_BARBELL,
    ),
    'wide-grip-decline-barbell-pullover': buildMotion(
        DECLINE_BENCH,
        adjustRep(BARBELL_PULLOVER, { handOut: 42, raise: 66 }, { raise: 156 }),
        LIGHT_BARBELL,
    ),
    'barbell-front-raise-and-pullover': buildMotion(
        BENCH_END,
        {
            ...adjustRep(BARBELL_PULLOVER, { raise: 8, elbow: 8 }, { raise: 170 }),
            tempo: { outS: 2.2, backS: 2.2 },
        },
        LIGHT_BARBELL,
    ),
    'kettlebell-pullover': buildMotion(
        SUPINE,
        adjustRep(createPullover(8, 'neutral'), {}, { raise: 162 }),
        KETTLEBELL_BY_HORNS,
    ),
    'lying-cable-pullover': buildMotion(
        BENCH_END,
        createPullover(18),
        createCableBar([-165, PULLEY_CM.low, 0]),
    ),
    'machine-pullover': buildMotion(
        UPRIGHT_BENCH,
        MACHINE_PULLOVER,
        createRotaryMachine('shoulder', -62),
        ELBOW_PADS_AND_BAR,
    ),
};
