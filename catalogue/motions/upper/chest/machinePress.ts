import type { Motions } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import type { ArmReach } from '@catalogue/figure/rig/pose';
import { onBench } from '../../shared/furnished';
import { staggered } from '../../shared/standing';
import { reachFromChest, reachFromShoulders } from '@catalogue/motions/shared/arms';
import { buildMotion, type Rep, type Setup } from '../kit/buildMotion';
import {
    createDualCables,
    createRearBand,
    createSingleBand,
    createSingleCable,
} from '../kit/cables';
import { createLeverMachine } from '../kit/machines';
import { FLAT_BENCH, INCLINE_BENCH, STAGGERED, UPRIGHT_BENCH } from '../kit/positions';
import { getLockout, reverseRep } from '../kit/reps';
import { createLyingPress } from './lyingPress';

/** Presses from beside the chest to a lockout `raise` degrees from straight down. */
const createForwardPress = (raise: number, lockoutOut: number, startY = -10): Rep<ArmReach> => ({
    start: reachFromChest([15, startY, 33], [-1, -0.5, 0.6], 'overhand'),
    end: reachFromShoulders(getLockout(raise, lockoutOut), [-0.2, -0.5, 1], 'overhand'),
});

const FLAT_PRESS = createForwardPress(84, 33);
const INCLINE_PRESS = createForwardPress(122, 33, -3);
const DECLINE_PRESS = createForwardPress(62, 33, -16);
const CABLE_PRESS = createForwardPress(86, 10);
const RISING_PRESS = createForwardPress(112, 9, -14);
const ONE_ARM_PRESS = createForwardPress(86, 17);
const PRESS_AROUND: Rep = {
    ...createForwardPress(84, -21),
    via: reachFromChest([44, -8, 17], [-0.3, -0.4, 1], 'overhand'),
    endPose: { twist: -12 },
    view: [25, 16],
};
const LYING_CABLE_PRESS = {
    ...reverseRep(createLyingPress({ handOut: 39, lockoutOut: 10, touchCm: 8 })),
    view: [32, 24],
} as const;

const RECLINED_SEAT = onBench(70);
const LEVERS = { leverCm: 80, mastX: -58 };
const STACK_MACHINE = createLeverMachine({ ...LEVERS, load: 'stack' });
const PLATE_MACHINE = createLeverMachine({ ...LEVERS, load: 'plates' });

const createRearCables = (heightCm: number): Setup => ({
    ...createDualCables([-70, heightCm, 55]),
    view: [58, 10],
});

export const machinePressMotions: Motions = {
    'machine-chest-press': buildMotion(UPRIGHT_BENCH, FLAT_PRESS, STACK_MACHINE),
    'incline-machine-chest-press': buildMotion(RECLINED_SEAT, INCLINE_PRESS, STACK_MACHINE),
    'decline-machine-chest-press': buildMotion(UPRIGHT_BENCH, DECLINE_PRESS, STACK_MACHINE),
    'neutral-grip-machine-chest-press': buildMotion(
        UPRIGHT_BENCH,
        {
            start: reachFromChest([17, -15, 25], [-1, -0.7, 0.2], 'neutral'),
            end: reachFromShoulders(getLockout(80, 25), [0, -1, 0.3], 'neutral'),
        },
        STACK_MACHINE,
    ),
    'one-arm-machine-chest-press': buildMotion(
        UPRIGHT_BENCH,
        FLAT_PRESS,
        createLeverMachine({ ...LEVERS, load: 'stack', sides: 'right' }),
    ),
    'iso-lateral-chest-press': buildMotion(UPRIGHT_BENCH, FLAT_PRESS, PLATE_MACHINE),
    'iso-lateral-incline-chest-press': buildMotion(RECLINED_SEAT, INCLINE_PRESS, PLATE_MACHINE),
    'iso-lateral-decline-chest-press': buildMotion(UPRIGHT_BENCH, DECLINE_PRESS, PLATE_MACHINE),
    'lying-machine-chest-press': buildMotion(
        FLAT_BENCH,
        reverseRep(createLyingPress()),
        createLeverMachine({ leverCm: 75, mastX: -128, load: 'stack' }),
    ),

    'standing-cable-chest-press': buildMotion(
        STAGGERED,
        CABLE_PRESS,
        createRearCables(PULLEY_CM.chest),
    ),
    'seated-cable-chest-press': buildMotion(UPRIGHT_BENCH, CABLE_PRESS, createRearCables(98)),
    'cable-bench-press': buildMotion(
        FLAT_BENCH,
        LYING_CABLE_PRESS,
        createDualCables([-46, PULLEY_CM.low, 92]),
    ),
    'incline-cable-chest-press': buildMotion(
        INCLINE_BENCH,
        LYING_CABLE_PRESS,
        createDualCables([-38, PULLEY_CM.low, 92]),
    ),
    'decline-cable-chest-press': buildMotion(
        staggered(16),
        createForwardPress(48, 9),
        createRearCables(PULLEY_CM.high),
    ),
    'low-to-high-cable-chest-press': buildMotion(
        STAGGERED,
        RISING_PRESS,
        createRearCables(PULLEY_CM.low),
    ),
    'one-arm-cable-chest-press': buildMotion(
        STAGGERED,
        ONE_ARM_PRESS,
        createSingleCable([-85, PULLEY_CM.chest, 38]),
    ),
    'cable-press-around': buildMotion(
        STAGGERED,
        PRESS_AROUND,
        createSingleCable([-45, PULLEY_CM.chest, 85]),
    ),
    'band-chest-press': buildMotion(STAGGERED, CABLE_PRESS, createRearBand(PULLEY_CM.chest)),
    'incline-band-chest-press': buildMotion(STAGGERED, RISING_PRESS, createRearBand(25)),
    'one-arm-band-chest-press': buildMotion(
        STAGGERED,
        ONE_ARM_PRESS,
        createSingleBand([-100, PULLEY_CM.chest, 36]),
    ),
};
