import type { Motion, Motions } from '@catalogue/figure/motion';
import { band } from '@catalogue/figure/props/bands';
import { bench, BENCH_HEIGHT_CM, box } from '@catalogue/figure/props/furniture';
import { onBone } from '@catalogue/figure/props/machines';
import type { Prop } from '@catalogue/figure/props/shapes';
import {
    BAR_HEIGHT_CM,
    DIP_HEIGHT_CM,
    DIP_OUT_CM,
    fixedBar,
} from '@catalogue/figure/props/stations';
import { plate } from '@catalogue/figure/props/weights';
import type { Arm, Leg } from '@catalogue/figure/rig/pose';
import { placed } from '@catalogue/figure/space/frame';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { support } from '@catalogue/motions/shared/furnished';
import { hold, LOWER_FIRST, rep, stopAtPose } from '@catalogue/motions/shared/tempo';
import { ABOVE_BAR, ON_RINGS, OVER_BAR } from '../common/hanging';
import { createCrabPose, extendLegs } from '../common/postures';
import { ASSIST_MACHINE, drawDipBelt, ON_ASSIST_PAD } from '../common/props';
import { buildRep, type PoseOverrides } from '../common/timing';

const buildDip = (overrides: PoseOverrides = {}, ...props: Prop[]): Motion => ({
    keys: rep({ ...support(0), ...overrides }, { ...support(1, 20), ...overrides }, LOWER_FIRST),
    props,
});

const buildSupportHold = (overrides: PoseOverrides = {}): Motion => ({
    keys: hold({ ...support(0, 2), legs: extendLegs(5), ...overrides }),
});

const KNEE_BAND = band(
    [8, DIP_HEIGHT_CM, -DIP_OUT_CM],
    onBone('shin', [6, -6, 6], 'left'),
    onBone('shin', [6, -6, 6], 'right'),
    [8, DIP_HEIGHT_CM, DIP_OUT_CM],
);

const buildBenchDip = (legs: Leg, topX: number, ...props: Prop[]): Motion => ({
    keys: buildRep(
        {
            at: [topX, 49 + 0.3 * topX, 0],
            lean: -12 - topX,
            nod: 10,
            arms: { palm: [-18, BENCH_HEIGHT_CM, 24], turn: 15, elbowTo: [-1, 0, 0.1] },
            legs,
        },
        { at: [-1, 24, 0], lean: -2, nod: 0 },
        LOWER_FIRST,
    ),
    props: [bench([-28, BENCH_HEIGHT_CM, 0], 'z'), props],
    view: [68, 12],
});

const HEELS_UP: Leg = { foot: [94, BENCH_HEIGHT_CM, 9], heel: -65 };
const FAR_BENCH = bench([88, BENCH_HEIGHT_CM, 0], 'z');
const FINGERS_FORWARD: Arm = { palm: [-38, 0, 23], turn: 20, elbowTo: 'back' };

export const dipMotions: Motions = {
    dip: buildDip(),
    'chest-dip': { keys: rep(support(0, 20), support(1.08, 48), LOWER_FIRST) },
    'weighted-dip': buildDip({}, drawDipBelt),
    'machine-assisted-dip': {
        ...buildDip({ legs: ON_ASSIST_PAD }, ASSIST_MACHINE),
        view: [105, 10],
    },
    'band-assisted-dip': buildDip(
        { legs: { hip: 22, knee: 105, point: 40, isPlumb: true } },
        KNEE_BAND,
    ),
    'negative-dip': {
        keys: [
            stopAtPose(support(0), 0.5, 0.4),
            stopAtPose(support(1, 20), 4.5),
            stopAtPose({ ...support(1, 20), legs: { foot: [-12, 25, 10], heel: 15 } }, 0.6, 0.2),
        ],
        props: [box([-14, 25, 0], 34, 40)],
    },
    'ring-dip': buildDip(ON_RINGS),
    'straight-bar-dip': {
        keys: rep(ABOVE_BAR, OVER_BAR, LOWER_FIRST).map((key) => ({
            ...movePose(key, [0, 130 - BAR_HEIGHT_CM, 0]),
            furniture: fixedBar(130),
        })),
    },
    'parallel-bar-support-hold': buildSupportHold(),
    'ring-support-hold': buildSupportHold(ON_RINGS),
    'bench-dip': buildBenchDip({ foot: [90, 0, 9], heel: -45 }, 5),
    'bent-knee-bench-dip': buildBenchDip({ foot: [52, 0, 12] }, 1),
    'feet-elevated-bench-dip': buildBenchDip(HEELS_UP, 0, FAR_BENCH),
    'weighted-bench-dip': buildBenchDip(
        HEELS_UP,
        0,
        FAR_BENCH,
        plate((body) => placed(body.right.thigh, onBone('thigh', [10, -27, 0])(body))),
    ),
    'floor-dip': {
        keys: rep(
            { ...createCrabPose(32, -58), arms: FINGERS_FORWARD },
            { ...createCrabPose(14, -54, 4), arms: FINGERS_FORWARD },
            LOWER_FIRST,
        ),
        view: 'side',
    },
};
