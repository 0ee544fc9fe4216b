import type { Motions } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import { bench, BENCH_HEIGHT_CM } from '@catalogue/figure/props/furniture';
import { PLATE_RADIUS_CM } from '@catalogue/figure/props/weights';
import { bodyIn } from '@catalogue/figure/rig/body';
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
    ONE_DUMBBELL,
    ONE_HANGING_KETTLEBELL,
    SMITH_MACHINE,
} from '../kit/freeWeights';
import { BENT_OVER, FOREARM_ON_THIGH, HAND_ON_BENCH } from '../kit/positions';
import { EXPLOSIVE } from '../kit/reps';
import { alignRowToRails, createRow, startRowAt } from './row';

const ROW_BAR_VIEW: Setup = { view: [46, 14] };
export const OVERHAND_BAR_PATH = {
    grip: 'overhand',
    handOut: 28,
    depthCm: 14,
    touchCm: 23,
    flare: 0.45,
} as const;
const UNDERHAND_BAR_PATH = { grip: 'underhand', handOut: 23, depthCm: 13.5, touchCm: 32 } as const;

const BAR_ROW = createRow({ ...OVERHAND_BAR_PATH, raise: 68 });
const UNDERHAND_ROW = createRow({ ...UNDERHAND_BAR_PATH, raise: 60 });
const UNDERHAND_HINGE = hinged(62, 28);
const DUMBBELL_ROW = createRow({ raise: 72, startOut: 21 });
const ONE_ARM_ROW = createRow({ raise: 80, startOut: 22 });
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

const buildGorillaRow = (position: Position, handleCm: number, weights: Setup) =>
    buildMotion(
        position,
        {
            ...startRowAt(createRow({ raise: 80, depthCm: 15, touchCm: 12, handOut: 26 }), [
                20,
                handleCm,
                15,
            ]),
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

export const freeWeightRowMotions: Motions = {
    'barbell-row': buildMotion(BENT_OVER, BAR_ROW, BARBELL, ROW_BAR_VIEW),
    'underhand-barbell-row': buildMotion(UNDERHAND_HINGE, UNDERHAND_ROW, BARBELL, ROW_BAR_VIEW),
    'pendlay-row': buildMotion(
        hinged(84, 46),
        {
            ...startRowAt(createRow({ ...OVERHAND_BAR_PATH, raise: 84, touchCm: 17 }), [
                13,
                PLATE_RADIUS_CM,
                OVERHAND_BAR_PATH.handOut,
            ]),
            tempo: EXPLOSIVE,
        },
        BARBELL,
        ROW_BAR_VIEW,
    ),
    'yates-row': buildMotion(
        hinged(35, 22),
        createRow({ ...UNDERHAND_BAR_PATH, raise: 35 }),
        BARBELL,
        ROW_BAR_VIEW,
    ),
    'ez-bar-row': buildMotion(UNDERHAND_HINGE, UNDERHAND_ROW, EZ_BAR, ROW_BAR_VIEW),
    'smith-machine-row': buildMotion(BENT_OVER, alignRowToRails(BAR_ROW, -17, -20), SMITH_MACHINE),
    'underhand-smith-machine-row': buildMotion(
        hinged(66, 20),
        alignRowToRails(UNDERHAND_ROW, -22, -25),
        SMITH_MACHINE,
    ),
    'bent-over-cable-row': buildMotion(
        hinged(56, 34),
        createRow({ ...UNDERHAND_BAR_PATH, grip: 'overhand', raise: 92 }),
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
        ROW_BAR_VIEW,
    ),
    'double-kettlebell-row': buildMotion(BENT_OVER, DUMBBELL_ROW, HANGING_KETTLEBELLS),
    'alternating-kettlebell-row': buildMotion(
        BENT_OVER,
        DUMBBELL_ROW,
        HANGING_KETTLEBELLS,
        ALTERNATING,
        ROW_BAR_VIEW,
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
};
