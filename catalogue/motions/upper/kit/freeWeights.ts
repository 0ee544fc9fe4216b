import { inHand, inHands, offset, upright } from '@catalogue/figure/props/mounts';
import { bothSides, tube, type Prop } from '@catalogue/figure/props/shapes';
import { rack, smithMachine } from '@catalogue/figure/props/stations';
import {
    barbell,
    dumbbell,
    dumbbells,
    ezBar,
    kettlebell,
    kettlebells,
    loadedSleeve,
    plate,
} from '@catalogue/figure/props/weights';
import type { Body } from '@catalogue/figure/rig/body';
import { pointIn } from '@catalogue/figure/space/frame';
import type { Setup } from './buildMotion';

export const ALTERNATING: Setup = { side: 'alternating' };

export const BARBELL: Setup = { prop: barbell() };
export const LIGHT_BARBELL: Setup = { prop: barbell(inHands, 14) };
export const ONE_ARM_BARBELL: Setup = { prop: barbell(inHand('right'), 10), side: 'one' };
export const EZ_BAR: Setup = { prop: ezBar() };

export const DUMBBELLS: Setup = { prop: dumbbells() };
export const ONE_DUMBBELL: Setup = { prop: dumbbells('right'), side: 'one' };
/** Vertical, with both hands under its top end. */
export const CUPPED_DUMBBELL: Setup = { prop: dumbbell(offset(upright(inHands), [0, 0, -5])) };
/** Horizontal, with one hand on each end, 17 cm out. */
export const DUMBBELL_BY_ENDS: Setup = { prop: dumbbell(inHands) };

export const RACKED_KETTLEBELLS: Setup = { prop: kettlebells('both', 'racked') };
export const ONE_RACKED_KETTLEBELL: Setup = { prop: kettlebells('right', 'racked'), side: 'one' };
export const HANGING_KETTLEBELLS: Setup = { prop: kettlebells('both', 'hanging') };
export const ONE_HANGING_KETTLEBELL: Setup = { prop: kettlebells('right', 'hanging'), side: 'one' };
/** In both hands, 8 cm out, in line with the forearms. */
export const KETTLEBELL_BY_HORNS: Setup = {
    prop: kettlebell('inLine', offset(inHands, [0, 4, 0])),
};

/** Held by its rim, with the hands 17 cm out. */
export const PLATE: Setup = { prop: plate() };

const drawSwissBar = (body: Body): Prop => {
    const frame = inHands(body);
    return bothSides((sign) => {
        const getPoint = (x: number, z: number) => pointIn(frame, [x, 0, sign * z]);
        return [
            [-9, 9].map((x) => tube([getPoint(x, 0), getPoint(x, 46)])),
            [11, 22, 33, 46].map((z) => tube([getPoint(-9, z), getPoint(9, z)])),
            tube([getPoint(0, 46), getPoint(0, 60)]),
            loadedSleeve(frame, sign * 60, 17),
        ];
    });
};

/** For neutral hands 22 cm out. */
export const SWISS_BAR: Setup = { prop: drawSwissBar };

/** Hooks behind the highest point of the bar. */
export const RACK: Setup = {
    fitProp: (start, end) =>
        rack(start.chest.origin[0] - 27, Math.max(start.hands[1], end.hands[1]) - 9),
};

/** A rack whose safety pins carry the bar at the start of the movement. */
export const RACK_WITH_PINS: Setup = {
    fitProp: (start, end) => rack(start.chest.origin[0] - 27, end.hands[1] - 9, start.hands[1]),
};

/** The movement must keep the hands on one vertical line. */
export const SMITH_MACHINE: Setup = { fitProp: (start) => smithMachine(start.hands[0]) };
