import type { Motions } from '@catalogue/figure/motion';
import { kettlebell } from '@catalogue/figure/props/weights';
import type { ArmReach } from '@catalogue/figure/rig/pose';
import { reachFromShoulders } from '@catalogue/motions/shared/arms';
import { buildMotion, type Rep } from '../kit/buildMotion';
import { BAND_UNDER_FEET, createCableBar, LOW_FRONT_PULLEY } from '../kit/cables';
import { DUMBBELLS, EZ_BAR, LIGHT_BARBELL, ONE_DUMBBELL, SMITH_MACHINE } from '../kit/freeWeights';
import { STANDING } from '../kit/positions';
import { adjustRep, getLockout } from '../kit/reps';

const createUprightRow = (handOut: number, endOut = handOut): Rep<ArmReach> => ({
    start: reachFromShoulders([14, getLockout(13, handOut)[1], handOut], [-0.4, 0, 1], 'overhand'),
    end: { ...reachFromShoulders([14, -11, endOut], [0, 0.6, 1], 'overhand'), shrug: 2 },
    view: [28, 10],
});

const DUMBBELL_UPRIGHT_ROW = adjustRep(
    createUprightRow(17),
    { hand: [16, -61, 17] },
    { hand: [20, -11, 21] },
);
const KETTLEBELL_UPRIGHT_ROW = adjustRep(
    createUprightRow(4),
    { hand: [17, -59, 4] },
    { hand: [21, -6, 4] },
);
const MONKEY_ROW: Rep = {
    start: reachFromShoulders(getLockout(1, 27), [-0.2, 0, 1], 'neutral'),
    end: { ...reachFromShoulders([3, -25, 26], [-0.2, 0, 1], 'neutral'), shrug: 3 },
    view: 'front',
};

export const uprightRowMotions: Motions = {
    'barbell-upright-row': buildMotion(STANDING, createUprightRow(19), LIGHT_BARBELL),
    'wide-grip-barbell-upright-row': buildMotion(
        STANDING,
        adjustRep(createUprightRow(35), {}, { hand: [15, -18, 35] }),
        LIGHT_BARBELL,
    ),
    'ez-bar-upright-row': buildMotion(STANDING, createUprightRow(14), EZ_BAR),
    'dumbbell-upright-row': buildMotion(STANDING, DUMBBELL_UPRIGHT_ROW, DUMBBELLS),
    'one-arm-dumbbell-upright-row': buildMotion(STANDING, DUMBBELL_UPRIGHT_ROW, ONE_DUMBBELL),
    'cable-upright-row': buildMotion(
        STANDING,
        createUprightRow(15),
        createCableBar(LOW_FRONT_PULLEY),
        { view: [46, 10] },
    ),
    'smith-machine-upright-row': buildMotion(STANDING, createUprightRow(20), SMITH_MACHINE),
    'kettlebell-upright-row': buildMotion(STANDING, KETTLEBELL_UPRIGHT_ROW, { prop: kettlebell() }),
    'band-upright-row': buildMotion(STANDING, createUprightRow(14), BAND_UNDER_FEET),
    'dumbbell-monkey-row': buildMotion(STANDING, MONKEY_ROW, DUMBBELLS),
};
