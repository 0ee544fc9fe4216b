import type { Motion, Motions } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import { trapBar } from '@catalogue/figure/props/weights';
import type { ArmAngles } from '@catalogue/figure/rig/pose';
import { armsHanging, armsOverhead } from '../../shared/arms';
import { LOW_ROW_PULLEY, LOW_ROW_SEAT } from '../back/cableRow';
import { PULLDOWN_PULLEY, PULLDOWN_SEAT } from '../back/pulldown';
import { buildMotion, type Rep } from '../kit/buildMotion';
import {
    BAND_UNDER_FEET,
    createAnchoredBand,
    createCableBar,
    createDualCables,
    LOW_FRONT_PULLEY,
} from '../kit/cables';
import { BARBELL, DUMBBELLS, HANGING_KETTLEBELLS, RACK, SMITH_MACHINE } from '../kit/freeWeights';
import { createLeverMachine } from '../kit/machines';
import { CHEST_SUPPORTED, FLAT_BENCH, INCLINE_BENCH, SEATED, STANDING } from '../kit/positions';
import { adjustRep, createJointRep, SHORT_RANGE, type Grip } from '../kit/reps';

/** Moves only the shoulder girdle of a straight `arm`. */
const createScapularRep = (
    arm: ArmAngles,
    change: Partial<ArmAngles>,
    view: Motion['view'],
): Rep<ArmAngles> => ({ ...createJointRep(arm, change, view), tempo: SHORT_RANGE });

const createShrug = (arm: ArmAngles, view: Motion['view'] = [26, 8]) =>
    createScapularRep({ ...arm, shrug: -2 }, { shrug: 7 }, view);

const createRetraction = (raise: number, handOut: number, grip: Grip) =>
    createScapularRep(
        { ...armsHanging(handOut, grip, raise), protract: 5 },
        { protract: -5 },
        [116, 22],
    );

const createProtraction = (handOut: number, grip: Grip) =>
    createScapularRep({ ...armsOverhead(handOut, grip), protract: -2 }, { protract: 7 }, [66, 12]);

const BAR_SHRUG = createShrug(armsHanging(25, 'overhand', 10));
const REAR_SHRUG = createShrug(armsHanging(26, 'overhand', -15), [146, 8]);
const SIDE_SHRUG = createShrug(armsHanging(30));
const SCAPULAR_PULLDOWN = createScapularRep(
    { ...armsOverhead(36), raise: 168, shrug: 4 },
    { shrug: -6 },
    [148, 10],
);

export const shrugMotions: Motions = {
    'barbell-shrug': buildMotion(STANDING, BAR_SHRUG, BARBELL),
    'dumbbell-shrug': buildMotion(STANDING, SIDE_SHRUG, DUMBBELLS),
    'seated-dumbbell-shrug': buildMotion(SEATED, SIDE_SHRUG, DUMBBELLS),
    'behind-the-back-barbell-shrug': buildMotion(STANDING, REAR_SHRUG, BARBELL),
    'snatch-grip-barbell-shrug': buildMotion(
        STANDING,
        createShrug(armsHanging(47, 'overhand', 11)),
        BARBELL,
    ),
    'overhead-barbell-shrug': buildMotion(
        STANDING,
        adjustRep(createShrug(armsOverhead(42)), { shrug: -4 }, { shrug: 4 }),
        BARBELL,
    ),
    'trap-bar-shrug': buildMotion(STANDING, SIDE_SHRUG, { prop: trapBar, view: [26, 16] }),
    'smith-machine-shrug': buildMotion(STANDING, BAR_SHRUG, SMITH_MACHINE),
    'behind-the-back-smith-machine-shrug': buildMotion(STANDING, REAR_SHRUG, SMITH_MACHINE),
    'cable-shrug': buildMotion(
        STANDING,
        createShrug(armsHanging(21, 'overhand', 16), [46, 8]),
        createCableBar(LOW_FRONT_PULLEY),
    ),
    'cable-shrug-in': buildMotion(
        STANDING,
        createShrug(armsHanging(48), 'front'),
        createDualCables([0, PULLEY_CM.low, 84]),
    ),
    'machine-shrug': buildMotion(
        STANDING,
        SIDE_SHRUG,
        createLeverMachine({ leverCm: 64, mastX: -70, load: 'plates' }),
        { view: 'frontQuarter' },
    ),
    'kettlebell-shrug': buildMotion(STANDING, SIDE_SHRUG, HANGING_KETTLEBELLS),
    'band-shrug': buildMotion(STANDING, SIDE_SHRUG, BAND_UNDER_FEET),

    'kelso-shrug': buildMotion(CHEST_SUPPORTED, createRetraction(0, 23, 0), DUMBBELLS),
    'seated-cable-scapular-retraction': buildMotion(
        LOW_ROW_SEAT,
        createRetraction(69, 20, 'overhand'),
        createCableBar(LOW_ROW_PULLEY),
    ),
    'band-scapular-retraction': buildMotion(
        STANDING,
        createRetraction(82, 16, 0),
        createAnchoredBand([125, PULLEY_CM.chest, 0]),
    ),
    'scapular-pulldown': buildMotion(
        PULLDOWN_SEAT,
        SCAPULAR_PULLDOWN,
        createCableBar(PULLDOWN_PULLEY),
    ),
    'dumbbell-serratus-punch': buildMotion(FLAT_BENCH, createProtraction(19, 'neutral'), DUMBBELLS),
    'incline-dumbbell-shoulder-raise': buildMotion(
        INCLINE_BENCH,
        createProtraction(19, 'neutral'),
        DUMBBELLS,
    ),
    'incline-barbell-shoulder-raise': buildMotion(
        INCLINE_BENCH,
        createProtraction(28, 'overhand'),
        BARBELL,
        RACK,
        { view: [46, 14] },
    ),
};
