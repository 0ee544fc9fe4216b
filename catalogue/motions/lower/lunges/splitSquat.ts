import type { Key, Motions, Posture } from '@catalogue/figure/motion';
import { bench, BENCH_HEIGHT_CM, box } from '@catalogue/figure/props/furniture';
import { straps } from '@catalogue/figure/props/stations';
import { add, lerp } from '@catalogue/figure/space/vector';
import { splitStance } from '../../shared/standing';
import { hold, LOWER_FIRST, rep } from '../../shared/tempo';
import { holdPostAndDumbbell } from '../common/apparatus';
import { addProps, createMotion, type Load } from '../common/load';
import {
    BAND_UNDER_FRONT_FOOT,
    BAR_ON_BACK,
    DUMBBELL_GOBLET,
    DUMBBELLS,
    HANDS_AT_HIPS,
    holdSmithBarOnBack,
    KETTLEBELL_GOBLET,
    KETTLEBELLS,
    ONE_DUMBBELL,
} from '../common/loads';

export const poseRearFootOnBench = (depth: number): Posture => ({
    at: [lerp(-24, -37, depth), lerp(88, 51, depth), 0],
    lean: lerp(10, 20, depth),
    nod: -8,
    rightLeg: { foot: [0, 0, 10] },
    leftLeg: { ankle: [-84, 50, 10], point: lerp(66, 28, depth) },
    furniture: bench([-100, BENCH_HEIGHT_CM, 0], 'z', 90),
});

const createSideViewMotion = (load: Load, keys: Key[]) =>
    createMotion(load, keys, { view: [68, 10] });

const createSplitSquat = (load: Load, getPose = splitStance) =>
    createSideViewMotion(load, rep(getPose(0), getPose(1), LOWER_FIRST));
const createBulgarianSquat = (load: Load) => createSplitSquat(load, poseRearFootOnBench);

const STEP_CM = 12;

const createFrontElevatedSquat = (getPose: typeof splitStance) =>
    createSplitSquat(addProps(DUMBBELLS, box([2, STEP_CM, 8], 38, 50)), (depth) => ({
        ...getPose(depth),
        at: add(getPose(depth).at, [0, 7 * (1 - depth), 0]),
        rightLeg: { foot: [0, STEP_CM, 11] },
    }));

export const splitSquatMotions: Motions = {
    'split-squat': createSplitSquat(HANDS_AT_HIPS),
    'dumbbell-split-squat': createSplitSquat(DUMBBELLS),
    'barbell-split-squat': createSplitSquat(BAR_ON_BACK),
    'goblet-split-squat': createSplitSquat(KETTLEBELL_GOBLET),
    'smith-machine-split-squat': createSplitSquat(holdSmithBarOnBack(-44)),
    'band-split-squat': createSplitSquat(BAND_UNDER_FRONT_FOOT),
    'front-foot-elevated-split-squat': createFrontElevatedSquat(splitStance),
    'knees-over-toes-split-squat': createSideViewMotion(
        HANDS_AT_HIPS,
        rep(
            splitStance(0),
            { ...splitStance(0.7), at: [-15, 40, 0], lean: 14, bend: -12 },
            { ...LOWER_FIRST, outS: 1.8 },
        ),
    ),
    'split-squat-hold': createSideViewMotion(
        HANDS_AT_HIPS,
        hold(splitStance(0.95), splitStance(0)),
    ),
    'lunge-pulse': createSideViewMotion(
        HANDS_AT_HIPS,
        [0.7, 1].map((depth) => ({ ...splitStance(depth), moveS: 0.4 })),
    ),
    'bulgarian-split-squat': createBulgarianSquat(HANDS_AT_HIPS),
    'dumbbell-bulgarian-split-squat': createBulgarianSquat(DUMBBELLS),
    'barbell-bulgarian-split-squat': createBulgarianSquat(BAR_ON_BACK),
    'goblet-bulgarian-split-squat': createBulgarianSquat(DUMBBELL_GOBLET),
    'kettlebell-bulgarian-split-squat': createBulgarianSquat(KETTLEBELLS),
    'smith-machine-bulgarian-split-squat': createBulgarianSquat(holdSmithBarOnBack(-25)),
    'one-arm-bulgarian-split-squat': createBulgarianSquat(ONE_DUMBBELL),
    'hand-supported-bulgarian-split-squat': createBulgarianSquat(
        holdPostAndDumbbell([22, 108, 32]),
    ),
    'deficit-bulgarian-split-squat': createFrontElevatedSquat(poseRearFootOnBench),
    'band-bulgarian-split-squat': createBulgarianSquat(BAND_UNDER_FRONT_FOOT),
    'suspension-split-squat': createSplitSquat(HANDS_AT_HIPS, (depth) => ({
        ...poseRearFootOnBench(depth),
        at: [lerp(-8, -34, depth), lerp(91, 53, depth), 0],
        leftLeg: { ankle: [lerp(-56, -96, depth), 46, 8], point: 40 },
        furniture: straps([-85, 225, -8], 'feet', 'left'),
    })),
};
