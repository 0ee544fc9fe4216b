import type { Motions } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import { preacherPad, seatUnder } from '@catalogue/figure/props/furniture';
import { bonePads } from '@catalogue/figure/props/machines';
import type { ArmAngles } from '@catalogue/figure/rig/pose';
import { supine } from '../../shared/floor';
import { onBench } from '../../shared/furnished';
import { staggered } from '../../shared/standing';
import { buildMotion, type Position, type Rep, type Setup } from '../kit/buildMotion';
import { createCableBar } from '../kit/cables';
import { ALTERNATING, DUMBBELLS, EZ_BAR, LIGHT_BARBELL, ONE_DUMBBELL } from '../kit/freeWeights';
import { createRotaryMachine } from '../kit/machines';
import {
    createChestSupportedBench,
    createProneBench,
    drawInclineBench,
    FLAT_BENCH,
    MACHINE_SEAT,
    SEATED,
    UPRIGHT_BENCH,
} from '../kit/positions';
import { adjustRep, createJointRep } from '../kit/reps';
import { createBarCurl, createZottmanCurl, CURL, SUPINATED } from './curl';

const CURL_BENCH = onBench(52);
const INCLINE_CURL: Rep<ArmAngles> = {
    ...adjustRep(CURL, { raise: 0, out: 14, rotate: 20 }, { raise: 5, out: 12 }),
    view: [60, 12],
};
const INCLINE_HAMMER_CURL = adjustRep(INCLINE_CURL, { grip: 0 }, { elbow: 128 });

const PREACHER_ARM: ArmAngles = { raise: 48, elbow: 16, grip: SUPINATED, isPlumb: true };
export const PREACHER_CURL = createJointRep(PREACHER_ARM, { elbow: 126 }, [62, 12]);

const PREACHER_SEAT: Position = {
    ...MACHINE_SEAT,
    lean: 12,
    nod: -8,
    freeArm: { ...PREACHER_ARM, elbow: 80, rotate: -82, grip: 0 },
};
export const PREACHER_BENCH: Position = {
    ...PREACHER_SEAT,
    furniture: [seatUnder(PREACHER_SEAT), preacherPad({ ...PREACHER_SEAT, arms: PREACHER_ARM })],
};
const PREACHER_HAMMER_CURL = adjustRep(PREACHER_CURL, { grip: 0 }, { elbow: 120 });
const BAR_VIEW: Setup = { view: [50, 12] };

const BEHIND_INCLINE_BENCH: Position = {
    ...staggered(28),
    at: [-14, 85, 0],
    furniture: drawInclineBench([13, 116, 19], 90),
};

const SPIDER_BENCH = createChestSupportedBench(45);
const SPIDER_CURL = createJointRep(
    { raise: 12, elbow: 6, handOut: 23, grip: SUPINATED, isPlumb: true },
    { elbow: 124 },
    [58, 10],
);

export const supportedCurlMotions: Motions = {
    'incline-dumbbell-curl': buildMotion(CURL_BENCH, INCLINE_CURL, DUMBBELLS),
    'alternating-incline-dumbbell-curl': buildMotion(
        CURL_BENCH,
        INCLINE_CURL,
        DUMBBELLS,
        ALTERNATING,
        { view: [40, 14] },
    ),
    'incline-hammer-curl': buildMotion(CURL_BENCH, INCLINE_HAMMER_CURL, DUMBBELLS),
    'alternating-incline-hammer-curl': buildMotion(
        CURL_BENCH,
        INCLINE_HAMMER_CURL,
        DUMBBELLS,
        ALTERNATING,
        { view: [40, 14] },
    ),
    'incline-inner-biceps-curl': buildMotion(
        CURL_BENCH,
        adjustRep(INCLINE_CURL, { rotate: 50 }),
        DUMBBELLS,
        { view: [36, 14] },
    ),
    'flexor-incline-curl': buildMotion(
        CURL_BENCH,
        adjustRep(INCLINE_CURL, { wrist: -50 }),
        DUMBBELLS,
    ),
    'lying-dumbbell-curl': buildMotion(
        FLAT_BENCH,
        adjustRep(INCLINE_CURL, { raise: 44, out: 18 }, { raise: 44, elbow: 125 }),
        DUMBBELLS,
        { view: [68, 16] },
    ),

    'ez-bar-preacher-curl': buildMotion(
        PREACHER_BENCH,
        adjustRep(PREACHER_CURL, { handOut: 24 }),
        EZ_BAR,
        BAR_VIEW,
    ),
    'barbell-preacher-curl': buildMotion(
        PREACHER_BENCH,
        adjustRep(PREACHER_CURL, { handOut: 21 }),
        LIGHT_BARBELL,
        BAR_VIEW,
    ),
    'dumbbell-preacher-curl': buildMotion(PREACHER_BENCH, PREACHER_CURL, DUMBBELLS),
    'one-arm-dumbbell-preacher-curl': buildMotion(PREACHER_BENCH, PREACHER_CURL, ONE_DUMBBELL),
    'preacher-hammer-curl': buildMotion(PREACHER_BENCH, PREACHER_HAMMER_CURL, DUMBBELLS),
    'one-arm-preacher-hammer-curl': buildMotion(PREACHER_BENCH, PREACHER_HAMMER_CURL, ONE_DUMBBELL),
    'zottman-preacher-curl': buildMotion(
        PREACHER_BENCH,
        createZottmanCurl(PREACHER_CURL),
        DUMBBELLS,
    ),
    'cable-preacher-curl': buildMotion(
        PREACHER_BENCH,
        PREACHER_CURL,
        createCableBar([118, PULLEY_CM.low, 0]),
    ),
    'machine-preacher-curl': buildMotion(
        PREACHER_BENCH,
        PREACHER_CURL,
        createRotaryMachine('elbow', 98),
    ),
    'machine-biceps-curl': buildMotion(
        UPRIGHT_BENCH,
        adjustRep(PREACHER_CURL, { raise: 26, out: 8 }),
        createRotaryMachine('elbow', -50),
        { prop: bonePads('upperArm', [-7.5, -25, 3], [6, 18, 18]) },
    ),
    'one-arm-curl-over-incline-bench': buildMotion(
        BEHIND_INCLINE_BENCH,
        adjustRep(PREACHER_CURL, { raise: 42, elbow: 10 }, { elbow: 130 }),
        ONE_DUMBBELL,
        { view: [74, 10] },
    ),

    'barbell-spider-curl': buildMotion(SPIDER_BENCH, SPIDER_CURL, LIGHT_BARBELL),
    'ez-bar-spider-curl': buildMotion(SPIDER_BENCH, SPIDER_CURL, EZ_BAR),
    'dumbbell-spider-curl': buildMotion(SPIDER_BENCH, SPIDER_CURL, DUMBBELLS),
    'spider-hammer-curl': buildMotion(SPIDER_BENCH, adjustRep(SPIDER_CURL, { grip: 0 }), DUMBBELLS),
    'lying-high-bench-barbell-curl': buildMotion(
        createProneBench(86, 42),
        adjustRep(SPIDER_CURL, { raise: 2 }, { elbow: 114 }),
        LIGHT_BARBELL,
    ),

    'lying-cable-curl': buildMotion(
        supine(),
        createJointRep(
            { raise: 4, elbow: 16, handOut: 21, grip: 'underhand' },
            { elbow: 128 },
            [72, 22],
        ),
        createCableBar([118, 22, 0]),
    ),
    'lying-high-cable-curl': buildMotion(
        FLAT_BENCH,
        createJointRep(
            { raise: 96, elbow: 6, handOut: 19, grip: 'underhand' },
            { raise: 92, elbow: 116 },
            [66, 16],
        ),
        createCableBar([-100, 190, 0]),
    ),
    'seated-cable-curl': buildMotion(
        SEATED,
        adjustRep(createBarCurl(19), { raise: 48, elbow: 8 }, { raise: 42, elbow: 126 }),
        createCableBar([128, PULLEY_CM.low, 0]),
        { view: [66, 10] },
    ),
};
