import type { Motions } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import type { ArmReach } from '@catalogue/figure/rig/pose';
import type { Vec } from '@catalogue/figure/space/vector';
import { reachFromChest } from '../../shared/arms';
import { staggered } from '../../shared/standing';
import { LOW_ROW_PULLEY, LOW_ROW_SEAT } from '../back/cableRow';
import { alignRowToRails, createRow } from '../back/row';
import { buildMotion, type Rep, type Sequence } from '../kit/buildMotion';
import { createAnchoredBand, createCableRope } from '../kit/cables';
import { DUMBBELLS, LIGHT_BARBELL, SMITH_MACHINE } from '../kit/freeWeights';
import { BENT_OVER, CHEST_SUPPORTED, HALF_KNEELING, SUPINE } from '../kit/positions';
import { getLockout } from '../kit/reps';
import { reachOverhead } from './overheadPress';
import { SUPPORTED_FLY } from './rearDelt';

const createFacePull = (raise: number, startOut = 8): Rep<ArmReach> => ({
    start: reachFromChest(getLockout(raise, startOut), [0, -0.4, 1], -35),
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

export const facePullMotions: Motions = {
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
