import type { Motions } from '@catalogue/figure/motion';
import { asinDeg } from '@catalogue/figure/space/vector';
import { reachFromChest, reachFromShoulders } from '@catalogue/motions/shared/arms';
import { buildMotion, type Rep } from '../kit/buildMotion';
import { SMITH_MACHINE } from '../kit/freeWeights';
import { createLeverMachine } from '../kit/machines';
import { HIGH_INCLINE_BENCH, SEATED, STANDING, UPRIGHT_BENCH } from '../kit/positions';
import { getLockout } from '../kit/reps';
import { NEUTRAL_PRESS, reachOverhead } from './overheadPress';

/** A vertical path `x` ahead of the shoulders. */
const createSmithPress = (x: number, startY: number, handOut: number): Rep => ({
    start: reachFromShoulders([x, startY, handOut], [x > 0 ? 0.3 : 0, -1, 0.5], 'overhand'),
    end: reachOverhead(handOut, 'overhand', 180 - asinDeg(x / getLockout(180, handOut)[1])),
    view: [32, 10],
});

const MACHINE_PRESS: Rep = {
    start: reachFromChest([13, 8, 36], [0.3, -1, 0.5], 'overhand'),
    end: reachOverhead(36, 'overhand', 176),
    view: [44, 10],
};
const NEUTRAL_MACHINE_PRESS: Rep = { ...NEUTRAL_PRESS, end: reachOverhead(24, 'neutral', 172) };
const LEVERS = { leverCm: 62, mastX: -66 };
const STACK_MACHINE = createLeverMachine({ ...LEVERS, load: 'stack' });

export const machineShoulderPressMotions: Motions = {
    'machine-shoulder-press': buildMotion(UPRIGHT_BENCH, MACHINE_PRESS, STACK_MACHINE),
    'neutral-grip-machine-shoulder-press': buildMotion(
        UPRIGHT_BENCH,
        NEUTRAL_MACHINE_PRESS,
        STACK_MACHINE,
    ),
    'iso-lateral-shoulder-press': buildMotion(
        UPRIGHT_BENCH,
        MACHINE_PRESS,
        createLeverMachine({ ...LEVERS, load: 'plates' }),
    ),
    'seated-smith-machine-shoulder-press': buildMotion(
        UPRIGHT_BENCH,
        createSmithPress(14, 12, 30),
        SMITH_MACHINE,
    ),
    'standing-smith-machine-shoulder-press': buildMotion(
        STANDING,
        createSmithPress(15, 11, 29),
        SMITH_MACHINE,
    ),
    'high-incline-smith-machine-press': buildMotion(
        HIGH_INCLINE_BENCH,
        createSmithPress(9, 15, 32),
        SMITH_MACHINE,
        { view: [44, 12] },
    ),
    'smith-machine-behind-the-neck-press': buildMotion(
        { ...SEATED, nod: 14 },
        createSmithPress(-9, 19, 40),
        SMITH_MACHINE,
        { view: [148, 10] },
    ),
};
