import type { Motions } from '@catalogue/figure/motion';
import { bench } from '@catalogue/figure/props/furniture';
import { beam, block, pad, type Prop } from '@catalogue/figure/props/shapes';
import { hinged } from '../../shared/standing';
import { buildMotion, type Position } from '../kit/buildMotion';
import { BARBELL, DUMBBELLS, HANGING_KETTLEBELLS, LIGHT_BARBELL } from '../kit/freeWeights';
import { CHEST_SUPPORTED, drawInclineBench, HIGH_PRONE_BENCH } from '../kit/positions';
import { STATIC_HOLD } from '../kit/reps';
import { OVERHAND_BAR_PATH } from './freeWeightRow';
import { createRow } from './row';

const INCLINE_ROW = createRow({ raise: 55, handOut: 27, depthCm: 7 });
const LEVEL_ROW = createRow({ raise: 88, handOut: 27, touchCm: 23 });

/** The supports of these benches stand clear of the path of a bar. */
const SEAL_BENCH: Position = {
    ...HIGH_PRONE_BENCH,
    nod: -24,
    furniture: bench([0, 86, 0], 'x', 156),
};
export const CANTILEVER_PAD: Prop = [
    pad([5, 58, 0], [49, 89, 0]),
    beam([12, 60, 0], [-8, 3, 0]),
    beam([-45, 2.5, 0], [30, 2.5, 0]),
    [-45, 30].map((x) => block([x, 2, 0], [7, 4, 30])),
];
const CANTILEVER_BENCH: Position = { ...CHEST_SUPPORTED, furniture: CANTILEVER_PAD };
const CHEST_ON_BENCH_EDGE: Position = {
    ...hinged(68, 26),
    furniture: drawInclineBench([20, 94, 0], 100),
};

export const supportedRowMotions: Motions = {
    'chest-supported-dumbbell-row': buildMotion(CHEST_SUPPORTED, INCLINE_ROW, DUMBBELLS),
    'chest-supported-barbell-row': buildMotion(
        CANTILEVER_BENCH,
        createRow({ ...OVERHAND_BAR_PATH, raise: 56, depthCm: 21, touchCm: 19 }),
        LIGHT_BARBELL,
        { view: [54, 14] },
    ),
    'chest-supported-kettlebell-row': buildMotion(
        CHEST_SUPPORTED,
        INCLINE_ROW,
        HANGING_KETTLEBELLS,
    ),
    'barbell-seal-row': buildMotion(
        SEAL_BENCH,
        createRow({ ...OVERHAND_BAR_PATH, raise: 86, handOut: 31, depthCm: 20, touchCm: 16 }),
        BARBELL,
        { view: [52, 14] },
    ),
    'dumbbell-seal-row': buildMotion(HIGH_PRONE_BENCH, LEVEL_ROW, DUMBBELLS),
    'helms-row': buildMotion(
        CHEST_ON_BENCH_EDGE,
        createRow({ raise: 68, handOut: 26 }),
        DUMBBELLS,
        { view: [80, 12] },
    ),
    'dumbbell-batwing-hold': buildMotion(
        CHEST_SUPPORTED,
        { ...createRow({ raise: 55, handOut: 27, depthCm: 4, touchCm: 22 }), tempo: STATIC_HOLD },
        DUMBBELLS,
    ),
};
