import type { Motion, Motions } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import { post } from '@catalogue/figure/props/furniture';
import { beam, block, pad } from '@catalogue/figure/props/shapes';
import type { Arm, ArmReach } from '@catalogue/figure/rig/pose';
import type { Vec } from '@catalogue/figure/space/vector';
import { hinged, staggered } from '../../shared/standing';
import { LOW_ROW_PULLEY, LOW_ROW_SEAT } from '../back/cableRow';
import { alignRowToRails, createRow } from '../back/row';
import {
    buildMotion,
    type ArmKey,
    type Position,
    type Rep,
    type Sequence,
} from '../kit/buildMotion';
import {
    BAND_BETWEEN_HANDS,
    createAnchoredBand,
    createCableRope,
    createDualCables,
    createSingleCable,
} from '../kit/cables';
import { DUMBBELLS, LIGHT_BARBELL, ONE_DUMBBELL, SMITH_MACHINE } from '../kit/freeWeights';
import { createFlyMachine } from '../kit/machines';
import {
    BENT_OVER,
    CHEST_PAD_SEAT,
    CHEST_SUPPORTED,
    HALF_KNEELING,
    HAND_ON_BENCH,
    HIGH_PRONE_BENCH,
    SEATED_BENT_OVER,
    SIDE_LYING,
    STANDING,
    SUPINE,
    WIDE_STANDING,
} from '../kit/positions';
import { adjustRep, createJointRep, getLockout, reachFromChest } from '../kit/reps';
import { reachOverhead } from './overheadPress';

/** Opens from `raise` degrees ahead of straight down, with the palms facing each other. */
const createReverseFly = (raise: number, view: Motion['view']) =>
    createJointRep(
        { raise, out: 3, rotate: -90, elbow: 18, grip: -90, isPlumb: true },
        { out: 96 },
        view,
    );

const BENT_OVER_FLY = createReverseFly(0, [28, 14]);
const SUPPORTED_FLY = adjustRep(createReverseFly(4, [136, 24]), { out: 8 }, { out: 96 });
const SEATED_FLY = adjustRep(BENT_OVER_FLY, { raise: -8, out: 16 }, { out: 96 });
const UPRIGHT_FLY = createReverseFly(88, [146, 20]);
const CROSSED_FLY = adjustRep(BENT_OVER_FLY, { out: -4 }, { out: 96 });

const PULL_APART = adjustRep(
    createReverseFly(86, [30, 18]),
    { grip: 0, out: 5, elbow: 8 },
    { out: 83, protract: -1 },
);
const OVERHEAD_PULL_APART = createJointRep(
    { raise: 160, out: 3, rotate: -90, elbow: 8 },
    { raise: 105, out: 82 },
    [22, 10],
);

const BAND_AT_CHEST: ArmKey = { arm: PULL_APART.start, moveS: 1.2, holdS: 0.2 };
const HIGH_DIAGONAL: Arm = { ...PULL_APART.start, raise: 160, out: 54 };
const LOW_DIAGONAL: Arm = { ...PULL_APART.start, raise: 20, out: 54 };
const DIAGONAL_PULL_APART: Sequence = {
    keys: [
        BAND_AT_CHEST,
        { arm: HIGH_DIAGONAL, leftArm: LOW_DIAGONAL, holdS: 0.25 },
        BAND_AT_CHEST,
        { arm: LOW_DIAGONAL, leftArm: HIGH_DIAGONAL, holdS: 0.25 },
    ],
    view: [22, 10],
};

const W_RAISE = createJointRep(
    { raise: 58, plane: 8, rotate: 8, elbow: 112, grip: 0 },
    { plane: 98, rotate: 98 },
    [140, 30],
);

const FOREHEAD_ON_BENCH: Position = {
    ...hinged(76, 28),
    nod: 0,
    furniture: [
        pad([50, 94, 0], [112, 46, 0]),
        post([82, 66, 0]),
        block([130, 41, 0], [36, 6, 30], 'pad'),
        post([130, 39, 0]),
        beam([82, 2.5, 0], [130, 2.5, 0]),
    ],
};

const createFacePull = (raise: number, startOut = 8): Rep<ArmReach> => ({
    start: { ...reachFromChest(getLockout(raise, startOut), [0, -0.4, 1], -35), protract: 2 },
    end: { ...reachFromChest([9, 21, 30], [-0.2, -0.3, 1], -45), protract: -3 },
    view: [118, 16],
});

const STAGGERED_UPRIGHT = staggered(0);
const FACE_PULL = createFacePull(102);
const FACE_PULL_PULLEY: Vec = [135, 172, 0];
const FACE_PULL_AND_RAISE: Sequence = {
    keys: [
        { arm: FACE_PULL.start, moveS: 1.2, holdS: 0.2 },
        { arm: FACE_PULL.end, holdS: 0.2 },
        { arm: { ...reachOverhead(30), grip: -30 }, holdS: 0.2 },
        { arm: FACE_PULL.end, holdS: 0.1 },
    ],
    view: FACE_PULL.view,
};

const createRearDeltRow = (raise: number, startOut: number, handOut = 42): Rep<ArmReach> => ({
    ...createRow({ raise, grip: 'overhand', startOut, handOut, depthCm: 17, touchCm: 5, flare: 1 }),
    view: [32, 16],
});

export const rearDeltMotions: Motions = {
    'dumbbell-reverse-fly': buildMotion(BENT_OVER, BENT_OVER_FLY, DUMBBELLS),
    'seated-dumbbell-reverse-fly': buildMotion(SEATED_BENT_OVER, SEATED_FLY, DUMBBELLS),
    'chest-supported-reverse-fly': buildMotion(CHEST_SUPPORTED, SUPPORTED_FLY, DUMBBELLS),
    'prone-dumbbell-reverse-fly': buildMotion(HIGH_PRONE_BENCH, SUPPORTED_FLY, DUMBBELLS, {
        view: [36, 22],
    }),
    'head-supported-reverse-fly': buildMotion(FOREHEAD_ON_BENCH, BENT_OVER_FLY, DUMBBELLS, {
        view: [50, 22],
    }),
    'one-arm-dumbbell-reverse-fly': buildMotion(
        HAND_ON_BENCH,
        adjustRep(BENT_OVER_FLY, { out: 8 }, { out: 96 }),
        ONE_DUMBBELL,
    ),
    'side-lying-rear-delt-raise': buildMotion(
        SIDE_LYING,
        createJointRep(
            { raise: 88, out: -14, rotate: -90, elbow: 12, grip: -90 },
            { out: 92 },
            [128, 20],
        ),
        ONE_DUMBBELL,
    ),
    'reverse-fly-with-external-rotation': buildMotion(
        CHEST_SUPPORTED,
        createJointRep(
            { raise: 58, plane: 0, elbow: 12 },
            { raise: 88, plane: 92, rotate: 110, grip: -65 },
            SUPPORTED_FLY.view,
        ),
        DUMBBELLS,
    ),
    'incline-dumbbell-w-raise': buildMotion(CHEST_SUPPORTED, W_RAISE, DUMBBELLS),

    'cable-reverse-fly': buildMotion(STANDING, UPRIGHT_FLY, createDualCables([92, 146, -48])),
    'one-arm-cable-reverse-fly': buildMotion(
        WIDE_STANDING,
        adjustRep(UPRIGHT_FLY, { out: -24 }, { out: 88 }),
        createSingleCable([42, 142, -92]),
        { view: [24, 18] },
    ),
    'bent-over-cable-reverse-fly': buildMotion(
        BENT_OVER,
        CROSSED_FLY,
        createDualCables([26, PULLEY_CM.low, -102]),
        { view: [22, 14] },
    ),
    'bent-over-one-arm-cable-reverse-fly': buildMotion(
        { ...BENT_OVER, freeArm: { hand: [2, 58, 13], elbowTo: [-0.5, 0, 1], grip: 40 } },
        adjustRep(BENT_OVER_FLY, { out: -14 }, { out: 96 }),
        createSingleCable([26, PULLEY_CM.low, -76]),
    ),
    'seated-cable-reverse-fly': buildMotion(
        SEATED_BENT_OVER,
        SEATED_FLY,
        createDualCables([36, PULLEY_CM.low, -102]),
        { view: [22, 14] },
    ),
    'machine-reverse-fly': buildMotion(CHEST_PAD_SEAT, UPRIGHT_FLY, createFlyMachine(92)),
    'one-arm-machine-reverse-fly': buildMotion(
        CHEST_PAD_SEAT,
        UPRIGHT_FLY,
        createFlyMachine(92, 'right'),
    ),
    'band-reverse-fly': buildMotion(STANDING, UPRIGHT_FLY, createAnchoredBand([125, 134, 0])),
    'band-pull-apart': buildMotion(STANDING, PULL_APART, BAND_BETWEEN_HANDS),
    'overhead-band-pull-apart': buildMotion(STANDING, OVERHEAD_PULL_APART, BAND_BETWEEN_HANDS),
    'diagonal-band-pull-apart': buildMotion(STANDING, DIAGONAL_PULL_APART, BAND_BETWEEN_HANDS),

    'face-pull': buildMotion(STAGGERED_UPRIGHT, FACE_PULL, createCableRope(FACE_PULL_PULLEY)),
    'seated-face-pull': buildMotion(
        LOW_ROW_SEAT,
        createFacePull(72),
        createCableRope(LOW_ROW_PULLEY),
    ),
    'half-kneeling-face-pull': buildMotion(
        HALF_KNEELING,
        FACE_PULL,
        createCableRope([135, 130, 0]),
    ),
    'lying-face-pull': buildMotion(
        SUPINE,
        createFacePull(78),
        createCableRope([36, PULLEY_CM.high, 0]),
        { view: [122, 24] },
    ),
    'face-pull-with-overhead-raise': buildMotion(
        STAGGERED_UPRIGHT,
        FACE_PULL_AND_RAISE,
        createCableRope(FACE_PULL_PULLEY),
    ),
    'band-face-pull': buildMotion(
        STAGGERED_UPRIGHT,
        FACE_PULL,
        createAnchoredBand(FACE_PULL_PULLEY),
    ),
    'dumbbell-face-pull': buildMotion(BENT_OVER, createFacePull(72, 16), DUMBBELLS, {
        view: [40, 14],
    }),

    'barbell-rear-delt-row': buildMotion(BENT_OVER, createRearDeltRow(72, 42), LIGHT_BARBELL),
    'dumbbell-rear-delt-row': buildMotion(BENT_OVER, createRearDeltRow(72, 20), DUMBBELLS),
    'chest-supported-rear-delt-row': buildMotion(
        CHEST_SUPPORTED,
        createRearDeltRow(56, 22),
        DUMBBELLS,
        { view: SUPPORTED_FLY.view },
    ),
    'cable-rear-delt-row': buildMotion(
        STAGGERED_UPRIGHT,
        createRearDeltRow(86, 7, 29),
        createCableRope([135, PULLEY_CM.chest, 0]),
        { view: [124, 22] },
    ),
    'smith-machine-rear-delt-row': buildMotion(
        BENT_OVER,
        alignRowToRails(createRearDeltRow(72, 42), -7, -17),
        SMITH_MACHINE,
        { view: [32, 16] },
    ),
};
