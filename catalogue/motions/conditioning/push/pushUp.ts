import type { Motion, Motions, Posture, ViewAngles } from '@catalogue/figure/motion';
import { bandBehindBack } from '@catalogue/figure/props/bands';
import { bench, BENCH_HEIGHT_CM, stabilityBall, wall } from '@catalogue/figure/props/furniture';
import { bothSides, sphere } from '@catalogue/figure/props/shapes';
import type { Arm } from '@catalogue/figure/rig/pose';
import { add, type Vec } from '@catalogue/figure/space/vector';
import { KNEE_CM, kneeling, kneelingLeg, plank } from '@catalogue/motions/shared/floor';
import { LOWER_FIRST, rep, stopAtPose } from '@catalogue/motions/shared/tempo';
import {
    createRaisedPlank,
    createSlantedPose,
    extendLegs,
    FLOOR_VIEW,
    plantPalms,
} from '../common/postures';
import { drawBosu, drawPlateStacks, drawRestingDumbbell, PLATE_ON_BACK } from '../common/props';
import { type PoseOverrides, type SceneOptions } from '../common/timing';

type PlankOptions = Parameters<typeof plank>[1];

interface Variation extends SceneOptions {
    overrides?: PoseOverrides;
    depth?: number;
}

const buildPushUp = (
    plankOptions: PlankOptions = {},
    { overrides, depth = 1, ...sceneOptions }: Variation = {},
): Motion => ({
    keys: rep(
        { ...plank(0, plankOptions), ...overrides },
        { ...plank(depth, plankOptions), ...overrides },
        LOWER_FIRST,
    ),
    view: [55, 18],
    ...sceneOptions,
});

const tuckElbows = (palm: Vec, turn = 0): PoseOverrides => ({
    arms: { palm, turn, elbowTo: [-0.5, -1, 0.35] },
});

const ON_BENCH = { handsCm: BENCH_HEIGHT_CM };
const BENCH = [bench([6, BENCH_HEIGHT_CM, 0], 'z')];
const FROM_AHEAD: ViewAngles = [32, 16];
const ON_WALL: Arm = { palm: [72, 134, 27], slope: 90, elbowTo: [-0.3, -1, 0.6] };

const createKneelingIncline = (lean: number): Posture => ({
    ...kneeling(),
    at: [-86, KNEE_CM, 0],
    lean,
    legs: kneelingLeg(-lean),
    arms: plantPalms(0, 25, BENCH_HEIGHT_CM),
});

export const pushUpMotions: Motions = {
    'push-up': buildPushUp(),
    'knee-push-up': buildPushUp({ isOnKnees: true }),
    'wide-push-up': buildPushUp(
        { handOut: 42 },
        {
            overrides: { arms: { palm: [0, 0, 42], turn: 20, elbowTo: [-0.8, -0.5, 1] } },
            view: FROM_AHEAD,
        },
    ),
    'close-grip-push-up': buildPushUp(
        { handOut: 15 },
        { overrides: tuckElbows([-6, 0, 15]), view: FROM_AHEAD },
    ),
    'diamond-push-up': buildPushUp(
        { handOut: 8 },
        { overrides: tuckElbows([-8, 0, 6], -38), depth: 0.92, view: FROM_AHEAD },
    ),
    'weighted-push-up': buildPushUp({}, { props: [PLATE_ON_BACK] }),
    'band-resisted-push-up': buildPushUp({}, { props: [bandBehindBack], view: 'high' }),
    'deficit-push-up': buildPushUp(
        { handsCm: 10, handOut: 32 },
        { depth: 1.14, props: [drawPlateStacks(35)] },
    ),
    'dumbbell-push-up': buildPushUp(
        { handsCm: 13 },
        {
            overrides: { arms: { hand: [-8, 6.6, 26], grip: 'neutral', elbowTo: [-0.6, -1, 0.3] } },
            depth: 1.15,
            props: [bothSides((sign) => drawRestingDumbbell([-8, 6.6, sign * 26]))],
        },
    ),
    'hand-release-push-up': {
        keys: [
            stopAtPose(plank(0, { handOut: 30 }), 1, 0.25),
            stopAtPose({ ...plank(1.22), arms: plantPalms(0, 30) }, 1.2),
            stopAtPose(
                { ...plank(1.22), arms: { ...plantPalms(0, 38, 9), slides: true } },
                0.35,
                0.25,
            ),
            stopAtPose({ ...plank(1.22), arms: plantPalms(0, 30) }, 0.3),
        ],
        view: [55, 18],
    },
    'staggered-push-up': buildPushUp(
        {},
        { overrides: { leftArm: plantPalms(18), rightArm: plantPalms(-20) }, depth: 0.92 },
    ),
    'single-leg-push-up': buildPushUp(
        {},
        {
            overrides: {
                pin: 'leftToes',
                at: add(plank().at, [0, 0, -9]),
                rightLeg: extendLegs(-22),
            },
            view: FLOOR_VIEW,
        },
    ),
    'incline-push-up': buildPushUp(ON_BENCH, { props: BENCH }),
    'close-grip-incline-push-up': buildPushUp(
        { ...ON_BENCH, handOut: 9 },
        {
            overrides: tuckElbows([0, BENCH_HEIGHT_CM, 9]),
            depth: 0.9,
            props: BENCH,
            view: FROM_AHEAD,
        },
    ),
    'kneeling-incline-push-up': {
        keys: rep(createKneelingIncline(28), createKneelingIncline(52), LOWER_FIRST),
        props: BENCH,
        view: FLOOR_VIEW,
    },
    'wall-push-up': {
        keys: rep(
            { ...createSlantedPose(11), arms: ON_WALL },
            { ...createSlantedPose(24), arms: ON_WALL },
            LOWER_FIRST,
        ),
        props: [wall(72)],
        view: [100, 10],
    },
    'decline-push-up': buildPushUp(
        { feetCm: BENCH_HEIGHT_CM },
        { overrides: { nod: -25 }, depth: 0.92, props: [bench([-148, BENCH_HEIGHT_CM, 0], 'z')] },
    ),
    'stability-ball-push-up': buildPushUp(
        { handsCm: 55, handOut: 17 },
        {
            overrides: { arms: { ...plantPalms(0, 17, 55), turn: 35, edge: -22 } },
            depth: 0.8,
            props: [stabilityBall(0)],
        },
    ),
    'stability-ball-decline-push-up': {
        keys: rep(createRaisedPlank(65), createRaisedPlank(68, 1), LOWER_FIRST),
        props: [stabilityBall(-128)],
        view: FLOOR_VIEW,
    },
    'bosu-push-up': buildPushUp({ handsCm: 20, handOut: 27 }, { props: [drawBosu(0, 'platform')] }),
    'medicine-ball-push-up': buildPushUp(
        { handsCm: 27, handOut: 7 },
        { overrides: tuckElbows([0, 27, 6], 15), depth: 0.85, props: [sphere([1, 14, 0], 14)] },
    ),
    'uneven-medicine-ball-push-up': buildPushUp(
        {},
        {
            overrides: { rightArm: plantPalms(-6, 36, 22) },
            depth: 0.75,
            props: [sphere([-5, 11, 36], 11)],
            view: FROM_AHEAD,
        },
    ),
};
