import type { Motions } from '@catalogue/figure/motion';
import { block, type Prop } from '@catalogue/figure/props/shapes';
import { barbell } from '@catalogue/figure/props/weights';
import type { Body } from '@catalogue/figure/rig/body';
import { placed, shifted, WORLD, yawed } from '@catalogue/figure/space/frame';
import { drawBandsFromAbove, drawBandsToFloor, drawChains } from '../../shared/barResistance';
import { LOWER_FIRST } from '../../shared/tempo';
import { buildMotion, type Setup } from '../kit/buildMotion';
import { BARBELL, LIGHT_BARBELL, RACK, RACK_WITH_PINS, SWISS_BAR } from '../kit/freeWeights';
import { DECLINE_BENCH, FLAT_BENCH, INCLINE_BENCH, SUPINE } from '../kit/positions';
import { reverseRep } from '../kit/reps';
import { buildSmithPress, createFloorPress, createLyingPress } from './lyingPress';

const FLAT_PRESS = createLyingPress();
const INCLINE_PRESS = createLyingPress({ touchCm: 4 });
const DECLINE_PRESS = createLyingPress({ touchCm: 17 });
const REVERSE_GRIP_PRESS = createLyingPress({
    grip: 'underhand',
    handOut: 28,
    touchCm: 20,
    flare: 0.12,
});
const BOARD_CM = 10;

const BARBELL_ALONG_BODY: Setup = {
    prop: barbell(({ right }) => yawed(placed(WORLD, right.hand), 90), 10),
    side: 'one',
};

const drawBoard = ({ chest }: Body): Prop => [
    block(shifted(chest, [12 + BOARD_CM / 2, -16, 0]), [BOARD_CM, 30, 15], 'wood'),
    block(shifted(chest, [15, -40, 0]), [4, 20, 6], 'wood'),
];

export const barbellPressMotions: Motions = {
    'barbell-bench-press': buildMotion(FLAT_BENCH, FLAT_PRESS, BARBELL, RACK),
    'incline-barbell-bench-press': buildMotion(INCLINE_BENCH, INCLINE_PRESS, BARBELL, RACK),
    'decline-barbell-bench-press': buildMotion(DECLINE_BENCH, DECLINE_PRESS, BARBELL, RACK),
    'wide-grip-bench-press': buildMotion(
        FLAT_BENCH,
        createLyingPress({ handOut: 46, flare: 0.7 }),
        BARBELL,
        RACK,
    ),
    'wide-grip-decline-bench-press': buildMotion(
        DECLINE_BENCH,
        createLyingPress({ handOut: 46, touchCm: 17, flare: 0.7 }),
        BARBELL,
        RACK,
    ),
    'reverse-grip-bench-press': buildMotion(FLAT_BENCH, REVERSE_GRIP_PRESS, BARBELL, RACK),
    'reverse-grip-incline-bench-press': buildMotion(
        INCLINE_BENCH,
        createLyingPress({ grip: 'underhand', handOut: 27, touchCm: 17, flare: 0.1 }),
        BARBELL,
        RACK,
    ),
    'paused-bench-press': buildMotion(
        FLAT_BENCH,
        { ...FLAT_PRESS, tempo: { outS: 1.4, holdS: 2, backS: 0.7 } },
        BARBELL,
        RACK,
    ),
    'spoto-press': buildMotion(
        FLAT_BENCH,
        { ...createLyingPress({ gapCm: 4 }), tempo: { ...LOWER_FIRST, holdS: 1 } },
        BARBELL,
        RACK,
    ),
    'feet-up-bench-press': buildMotion(
        { ...FLAT_BENCH, legs: { hip: 85, knee: 90, point: 15 } },
        FLAT_PRESS,
        BARBELL,
        RACK,
        { view: [58, 28] },
    ),
    'larsen-press': buildMotion(
        { ...FLAT_BENCH, legs: { hip: 0, knee: 3, point: 20 } },
        FLAT_PRESS,
        BARBELL,
        RACK,
    ),
    'guillotine-press': buildMotion(
        FLAT_BENCH,
        createLyingPress({ handOut: 46, touchCm: -3, flare: 1 }),
        LIGHT_BARBELL,
        RACK,
    ),
    'swiss-bar-bench-press': buildMotion(
        FLAT_BENCH,
        createLyingPress({ grip: 'neutral', handOut: 22, touchCm: 16, gapCm: 3, flare: 0.3 }),
        SWISS_BAR,
        RACK,
    ),

    'bench-press-with-bands': buildMotion(FLAT_BENCH, FLAT_PRESS, BARBELL, RACK, {
        fitProp: ({ hands }) => drawBandsToFloor(hands[0]),
    }),
    'bench-press-with-chains': buildMotion(FLAT_BENCH, FLAT_PRESS, BARBELL, RACK, {
        prop: drawChains(125),
    }),
    'reverse-band-bench-press': buildMotion(FLAT_BENCH, FLAT_PRESS, BARBELL, {
        fitProp: ({ hands }) => drawBandsFromAbove(hands[0], 180),
    }),
    'board-press': buildMotion(
        FLAT_BENCH,
        createLyingPress({ gapCm: BOARD_CM - 1 }),
        BARBELL,
        RACK,
        { prop: drawBoard },
    ),
    'pin-bench-press': buildMotion(
        FLAT_BENCH,
        reverseRep(createLyingPress({ gapCm: 8 })),
        BARBELL,
        RACK_WITH_PINS,
    ),

    'smith-machine-bench-press': buildSmithPress(FLAT_BENCH, FLAT_PRESS),
    'incline-smith-machine-bench-press': buildSmithPress(INCLINE_BENCH, INCLINE_PRESS),
    'decline-smith-machine-bench-press': buildSmithPress(DECLINE_BENCH, DECLINE_PRESS),
    'reverse-grip-smith-machine-bench-press': buildSmithPress(FLAT_BENCH, REVERSE_GRIP_PRESS),

    'barbell-floor-press': buildMotion(SUPINE, createFloorPress(), BARBELL, RACK),
    'floor-press-with-chains': buildMotion(SUPINE, createFloorPress(), BARBELL, RACK, {
        prop: drawChains(85),
    }),
    'one-arm-barbell-floor-press': buildMotion(
        SUPINE,
        createFloorPress({ grip: 'neutral', handOut: 32, lockoutOut: 22, touchCm: 22, flare: 0.3 }),
        BARBELL_ALONG_BODY,
    ),
};
