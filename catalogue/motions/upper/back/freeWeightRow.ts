import type { Motions } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import { bench, BENCH_HEIGHT_CM, post } from '@catalogue/figure/props/furniture';
import { handles } from '@catalogue/figure/props/machines';
import { beam, block, pad, tube, type Prop } from '@catalogue/figure/props/shapes';
import { landmine } from '@catalogue/figure/props/stations';
import { PLATE_RADIUS_CM } from '@catalogue/figure/props/weights';
import { bodyIn, type Body } from '@catalogue/figure/rig/body';
import { pitched, placed, WORLD } from '@catalogue/figure/space/frame';
import { add, along, direction, type Vec } from '@catalogue/figure/space/vector';
import { KNEE_CM, kneelingLeg, plank } from '../../shared/floor';
import { hinged } from '../../shared/standing';
import { buildMotion, type Position, type Setup } from '../kit/buildMotion';
import { BAND_UNDER_FEET, createCableBar } from '../kit/cables';
import {
    ALTERNATING,
    BARBELL,
    DUMBBELLS,
    EZ_BAR,
    HANGING_KETTLEBELLS,
    LIGHT_BARBELL,
    ONE_DUMBBELL,
    ONE_HANGING_KETTLEBELL,
    SMITH_MACHINE,
} from '../kit/freeWeights';
import {
    BENT_OVER,
    CHEST_SUPPORTED,
    FOREARM_ON_THIGH,
    HAND_ON_BENCH,
    HIGH_PRONE_BENCH,
} from '../kit/positions';
import { EXPLOSIVE, STATIC_HOLD } from '../kit/reps';
import { alignRowToRails, createRow, startRowAt } from './row';

const BAR_VIEW: Setup = { view: [46, 14] };
const OVERHAND = { grip: 'overhand', handOut: 28, depthCm: 14, touchCm: 23, flare: 0.45 } as const;
const UNDERHAND = { grip: 'underhand', handOut: 23, depthCm: 13.5, touchCm: 32 } as const;

const BAR_ROW = createRow({ ...OVERHAND, raise: 68 });
const UNDERHAND_ROW = createRow({ ...UNDERHAND, raise: 60 });
const UNDERHAND_HINGE = hinged(62, 28);
const DUMBBELL_ROW = createRow({ raise: 72, startOut: 21 });
const ONE_ARM_ROW = createRow({ raise: 80, startOut: 22 });
const INCLINE_ROW = createRow({ raise: 55, handOut: 27, depthCm: 7 });
const LEVEL_ROW = createRow({ raise: 88, handOut: 27, touchCm: 23 });

/** Heights of the handle of a weight that stands on the floor. */
const DUMBBELL_HANDLE_CM = 7;
const KETTLEBELL_HANDLE_CM = 26;

const BENCH_KNEE_CM = BENCH_HEIGHT_CM + KNEE_CM;

const KNEE_ON_BENCH: Position = {
    pin: 'leftKnee',
    at: [0, BENCH_KNEE_CM, -12],
    lean: 79,
    nod: -10,
    leftLeg: kneelingLeg(20),
    rightLeg: { foot: [-18, 0, 22], turn: 12 },
    freeArm: { palm: [46, BENCH_HEIGHT_CM, 18], elbowTo: 'down' },
    furniture: bench([6, BENCH_HEIGHT_CM, -14]),
};

const BIRD_DOG: Position = {
    pin: 'rightKnee',
    at: [0, BENCH_KNEE_CM, 5],
    lean: 81,
    nod: -8,
    rightLeg: kneelingLeg(),
    leftLeg: { hip: -88, isPlumb: true, point: 20 },
    freeArm: { palm: [55, BENCH_HEIGHT_CM, 14], elbowTo: 'down' },
    furniture: bench([14, BENCH_HEIGHT_CM, -5]),
};

const SINGLE_LEG_HINGE: Position = {
    at: [-12, 90, 0],
    lean: 80,
    nod: -10,
    leftLeg: { foot: [0, 0, 4] },
    rightLeg: { hip: -80, knee: 5, isPlumb: true, point: 15 },
    freeArm: { raise: 65, plane: 85, elbow: 12 },
};

/** The supports of these benches stand clear of the path of a bar. */
const SEAL_BENCH: Position = {
    ...HIGH_PRONE_BENCH,
    nod: -24,
    furniture: bench([0, 86, 0], 'x', 156),
};
const CANTILEVER_PAD: Prop = [
    pad([5, 58, 0], [49, 89, 0]),
    beam([12, 60, 0], [-8, 3, 0]),
    beam([-45, 2.5, 0], [30, 2.5, 0]),
    [-45, 30].map((x) => block([x, 2, 0], [7, 4, 30])),
];
const CANTILEVER_BENCH: Position = { ...CHEST_SUPPORTED, furniture: CANTILEVER_PAD };
const T_BAR_MACHINE: Position = {
    ...CHEST_SUPPORTED,
    furniture: [
        CANTILEVER_PAD,
        block(pitched(placed(WORLD, [-63, 9, 0]), -45), [24, 2.5, 62], 'iron'),
    ],
};

const CHEST_ON_BENCH_EDGE: Position = {
    ...hinged(68, 26),
    furniture: [
        pad([20, 91, 0], [82, 44, 0]),
        post([52, 63, 0]),
        block([100, 40, 0], [36, 6, 30], 'pad'),
        post([100, 38, 0]),
        beam([52, 2.5, 0], [100, 2.5, 0]),
    ],
};

const buildGorillaRow = (position: Position, handleCm: number, weights: Setup) =>
    buildMotion(
        position,
        {
            ...startRowAt(createRow({ raise: 80, depthCm: 14, touchCm: 22 }), [16, handleCm, 15]),
            view: [42, 14],
        },
        weights,
        ALTERNATING,
    );

const buildRenegadeRow = (handleCm: number, weights: Setup) => {
    const position: Position = {
        ...plank(0, { handsCm: handleCm + 9 }),
        legs: { hip: 0, out: 11, point: -4 },
    };
    const [shoulderX] = bodyIn(position).chest.origin;
    return buildMotion(
        position,
        { ...startRowAt(ONE_ARM_ROW, [shoulderX, handleCm, 21]), view: [52, 20] },
        weights,
        ALTERNATING,
    );
};

const T_BAR_HINGE = hinged(58, 36, 'shoulder');

/** The bar passes `dropCm` below the hands and carries its plates beyond them. */
const createTBar = (dropCm: number, pivotX = -150): Setup => {
    const joint: Vec = [pivotX, 6, 0];
    const getClamp = ({ hands }: Body) => add(hands, [0, -dropCm, 0]);
    return {
        prop: [
            landmine(joint, (body) => along(getClamp(body), direction(joint, getClamp(body)), 44)),
            handles(),
            (body) => tube([body.left.hand, getClamp(body), body.right.hand], 1.3),
        ],
    };
};

const ONE_ARM_LANDMINE_PIVOT: Vec = [-150, 6, 30];
const LANDMINE_BEHIND_PLATES: Setup = {
    side: 'one',
    prop: landmine(ONE_ARM_LANDMINE_PIVOT, ({ right }) =>
        along(right.hand, direction(ONE_ARM_LANDMINE_PIVOT, right.hand), 42),
    ),
};

export const freeWeightRowMotions: Motions = {
    'barbell-row': buildMotion(BENT_OVER, BAR_ROW, BARBELL, BAR_VIEW),
    'underhand-barbell-row': buildMotion(UNDERHAND_HINGE, UNDERHAND_ROW, BARBELL, BAR_VIEW),
    'pendlay-row': buildMotion(
        hinged(84, 46),
        {
            ...startRowAt(createRow({ ...OVERHAND, raise: 84, touchCm: 17 }), [
                13,
                PLATE_RADIUS_CM,
                OVERHAND.handOut,
            ]),
            tempo: EXPLOSIVE,
        },
        BARBELL,
        BAR_VIEW,
    ),
    'yates-row': buildMotion(
        hinged(35, 22),
        createRow({ ...UNDERHAND, raise: 35 }),
        BARBELL,
        BAR_VIEW,
    ),
    'ez-bar-row': buildMotion(UNDERHAND_HINGE, UNDERHAND_ROW, EZ_BAR, BAR_VIEW),
    'smith-machine-row': buildMotion(BENT_OVER, alignRowToRails(BAR_ROW, -17, -20), SMITH_MACHINE),
    'underhand-smith-machine-row': buildMotion(
        hinged(66, 20),
        alignRowToRails(UNDERHAND_ROW, -22, -25),
        SMITH_MACHINE,
    ),
    'bent-over-cable-row': buildMotion(
        hinged(56, 34),
        createRow({ ...UNDERHAND, grip: 'overhand', raise: 92 }),
        createCableBar([118, PULLEY_CM.low, 0]),
    ),

    'one-arm-dumbbell-row': buildMotion(KNEE_ON_BENCH, ONE_ARM_ROW, ONE_DUMBBELL),
    'three-point-dumbbell-row': buildMotion(HAND_ON_BENCH, DUMBBELL_ROW, ONE_DUMBBELL),
    'kroc-row': buildMotion(
        HAND_ON_BENCH,
        {
            ...createRow({ raise: 78, startOut: 34, touchCm: 22 }),
            startPose: { lean: 78, twist: -14 },
            endPose: { lean: 68, twist: 20 },
            tempo: EXPLOSIVE,
        },
        ONE_DUMBBELL,
    ),
    'dead-stop-dumbbell-row': buildMotion(
        { ...HAND_ON_BENCH, at: [-26, 71, 0], lean: 86 },
        { ...startRowAt(ONE_ARM_ROW, [23, DUMBBELL_HANDLE_CM, 22]), startPose: { twist: -10 } },
        ONE_DUMBBELL,
    ),
    'one-arm-kettlebell-row': buildMotion(
        FOREARM_ON_THIGH,
        createRow({ raise: 64, startOut: 20 }),
        ONE_HANGING_KETTLEBELL,
    ),
    'bird-dog-row': buildMotion(BIRD_DOG, createRow({ raise: 81, handOut: 26 }), ONE_DUMBBELL),
    'single-leg-dumbbell-row': buildMotion(SINGLE_LEG_HINGE, ONE_ARM_ROW, ONE_DUMBBELL),

    'bent-over-dumbbell-row': buildMotion(BENT_OVER, DUMBBELL_ROW, DUMBBELLS),
    'underhand-dumbbell-row': buildMotion(
        BENT_OVER,
        createRow({ raise: 72, grip: 'underhand', startOut: 22, handOut: 29, depthCm: 14 }),
        DUMBBELLS,
    ),
    'alternating-dumbbell-row': buildMotion(
        BENT_OVER,
        DUMBBELL_ROW,
        DUMBBELLS,
        ALTERNATING,
        BAR_VIEW,
    ),
    'double-kettlebell-row': buildMotion(BENT_OVER, DUMBBELL_ROW, HANGING_KETTLEBELLS),
    'alternating-kettlebell-row': buildMotion(
        BENT_OVER,
        DUMBBELL_ROW,
        HANGING_KETTLEBELLS,
        ALTERNATING,
        BAR_VIEW,
    ),
    'kettlebell-gorilla-row': buildGorillaRow(
        hinged(74, 44, 'wide'),
        KETTLEBELL_HANDLE_CM,
        HANGING_KETTLEBELLS,
    ),
    'dumbbell-gorilla-row': buildGorillaRow(hinged(82, 68, 'wide'), DUMBBELL_HANDLE_CM, DUMBBELLS),
    'renegade-row': buildRenegadeRow(DUMBBELL_HANDLE_CM, DUMBBELLS),
    'kettlebell-renegade-row': buildRenegadeRow(KETTLEBELL_HANDLE_CM, HANGING_KETTLEBELLS),
    'bent-over-band-row': buildMotion(
        BENT_OVER,
        createRow({ raise: 64, startOut: 21 }),
        BAND_UNDER_FEET,
    ),

    'chest-supported-dumbbell-row': buildMotion(CHEST_SUPPORTED, INCLINE_ROW, DUMBBELLS),
    'chest-supported-barbell-row': buildMotion(
        CANTILEVER_BENCH,
        createRow({ ...OVERHAND, raise: 56, depthCm: 21, touchCm: 19 }),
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
        createRow({ ...OVERHAND, raise: 86, handOut: 31, depthCm: 20, touchCm: 16 }),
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

    't-bar-row': buildMotion(
        T_BAR_HINGE,
        createRow({ raise: 52, handOut: 7, depthCm: 21, touchCm: 24, flare: 0.5 }),
        createTBar(10),
    ),
    'wide-grip-t-bar-row': buildMotion(
        T_BAR_HINGE,
        createRow({
            raise: 52,
            grip: 'overhand',
            handOut: 32,
            depthCm: 21,
            touchCm: 22,
            flare: 0.7,
        }),
        createTBar(8),
        { view: [52, 14] },
    ),
    'one-arm-landmine-row': buildMotion(
        {
            ...hinged(62, 32),
            freeArm: { hand: [2, 58, 13], elbowTo: [-0.5, 0, 1], palmTo: 'down' },
        },
        createRow({ raise: 56, handOut: 30, depthCm: 14, touchCm: 22 }),
        LANDMINE_BEHIND_PLATES,
    ),
    'meadows-row': buildMotion(
        FOREARM_ON_THIGH,
        createRow({
            raise: 58,
            grip: 'overhand',
            startOut: 22,
            handOut: 34,
            depthCm: 14,
            touchCm: 14,
            flare: 0.7,
        }),
        { side: 'one', prop: landmine([10, 0, 215], (body) => body.right.hand), view: [36, 14] },
    ),
    'chest-supported-t-bar-row': buildMotion(
        T_BAR_MACHINE,
        createRow({ ...OVERHAND, raise: 52, depthCm: 21, touchCm: 20 }),
        createTBar(12, -75),
    ),
};
