import type { Motions } from '@catalogue/figure/motion';
import { band } from '@catalogue/figure/props/bands';
import { cableVHandle, PULLEY_CM } from '@catalogue/figure/props/cables';
import { bench } from '@catalogue/figure/props/furniture';
import { beam, block } from '@catalogue/figure/props/shapes';
import { pitched, placed, pointIn, WORLD } from '@catalogue/figure/space/frame';
import type { Vec } from '@catalogue/figure/space/vector';
import { hinged } from '../../shared/standing';
import { buildMotion, type Position, type Rep, type Setup } from '../kit/buildMotion';
import {
    createAnchoredBand,
    createCableBar,
    createCableRope,
    createSingleBand,
    createSingleCable,
} from '../kit/cables';
import {
    FLOOR_SEATED,
    FOREARM_ON_THIGH,
    HALF_KNEELING,
    KNEELING,
    STAGGERED,
} from '../kit/positions';
import { createRow } from './row';

export const LOW_ROW_PULLEY: Vec = [106, 56, 0];

export const LOW_ROW_SEAT: Position = {
    at: [0, 42, 0],
    legs: { foot: [87, 30, 14], slope: 65 },
    freeArm: { hand: [28, 58, 14], elbowTo: [-1, 0, 0.5], palmTo: 'down' },
    furniture: [
        bench([0, 32, 0], 'x', 90),
        beam([30, 2.5, 0], [120, 2.5, 0]),
        beam([91, 27, 0], [100, 3, 0]),
        block(pitched(placed(WORLD, [89, 30, 0]), 65), [32, 2.5, 48], 'iron'),
    ],
};

const createSeatedRow = (options: Partial<Parameters<typeof createRow>[0]>): Rep => ({
    ...createRow({ raise: 78, depthCm: 15, touchCm: 28, ...options }),
    startPose: { lean: 9 },
    endPose: { lean: -5 },
    view: [74, 14],
});

const BAND_AROUND_FEET: Setup = {
    prop: band(
        ({ left }) => left.hand,
        ({ left }) => pointIn(left.sole, [2, -1, 6]),
        ({ right }) => pointIn(right.sole, [2, -1, 6]),
        ({ right }) => right.hand,
    ),
};

const KNEES_BENT = hinged(10, 34, 'shoulder');
const LEVEL_ROW = createRow({ raise: 84, startOut: 16, handOut: 22, touchCm: 24 });
const HIGH_ROW = createRow({ raise: 128, startOut: 17, handOut: 23, touchCm: 19 });

export const cableRowMotions: Motions = {
    'seated-cable-row': buildMotion(
        LOW_ROW_SEAT,
        createSeatedRow({ handOut: 7, depthCm: 18, flare: 0.5 }),
        { prop: cableVHandle(LOW_ROW_PULLEY) },
    ),
    'wide-grip-seated-cable-row': buildMotion(
        LOW_ROW_SEAT,
        createSeatedRow({ grip: 'overhand', handOut: 40, touchCm: 18, flare: 0.7 }),
        createCableBar(LOW_ROW_PULLEY),
        { view: [56, 20] },
    ),
    'straight-bar-seated-cable-row': buildMotion(
        LOW_ROW_SEAT,
        createSeatedRow({ grip: 'overhand', handOut: 22, flare: 0.3 }),
        createCableBar(LOW_ROW_PULLEY),
        { view: [60, 18] },
    ),
    'underhand-seated-cable-row': buildMotion(
        LOW_ROW_SEAT,
        createSeatedRow({ grip: 'underhand', handOut: 21 }),
        createCableBar(LOW_ROW_PULLEY),
        { view: [60, 18] },
    ),
    'rope-seated-cable-row': buildMotion(
        LOW_ROW_SEAT,
        createSeatedRow({ startOut: 6, handOut: 20, flare: 0.3 }),
        createCableRope(LOW_ROW_PULLEY),
        { view: [60, 18] },
    ),
    'one-arm-seated-cable-row': buildMotion(
        LOW_ROW_SEAT,
        createSeatedRow({ startOut: 10, handOut: 21, depthCm: 9 }),
        createSingleCable(LOW_ROW_PULLEY),
    ),
    'seated-band-row': buildMotion(
        FLOOR_SEATED,
        createSeatedRow({ raise: 72, startOut: 17, handOut: 20, depthCm: 12 }),
        BAND_AROUND_FEET,
    ),

    'standing-cable-row': buildMotion(
        KNEES_BENT,
        createRow({
            raise: 78,
            grip: 'overhand',
            handOut: 22,
            depthCm: 15,
            touchCm: 25,
            flare: 0.3,
        }),
        createCableBar([120, 102, 0]),
    ),
    'standing-one-arm-cable-row': buildMotion(
        STAGGERED,
        LEVEL_ROW,
        createSingleCable([120, 124, 16]),
    ),
    'half-kneeling-cable-row': buildMotion(
        HALF_KNEELING,
        LEVEL_ROW,
        createSingleCable([120, 92, 16]),
    ),
    'one-arm-high-cable-row': buildMotion(
        STAGGERED,
        HIGH_ROW,
        createSingleCable([115, PULLEY_CM.high, 16]),
    ),
    'half-kneeling-high-cable-row': buildMotion(
        HALF_KNEELING,
        HIGH_ROW,
        createSingleCable([125, 200, 16]),
    ),
    'kneeling-high-cable-row': buildMotion(
        KNEELING,
        createRow({ raise: 130, startOut: 6, handOut: 21, depthCm: 14, touchCm: 15, flare: 0.4 }),
        createCableRope([115, 200, 0]),
    ),
    'shotgun-row': buildMotion(
        {
            ...FOREARM_ON_THIGH,
            lean: 48,
            freeArm: { hand: [12, 62, 14], elbowTo: [-0.6, 0, 1], palmTo: 'down' },
        },
        createRow({ raise: 92, startOut: 18, handOut: 22 }),
        createSingleCable([128, PULLEY_CM.low, 18]),
    ),
    'standing-band-row': buildMotion(KNEES_BENT, LEVEL_ROW, createAnchoredBand([125, 122, 0])),
    'one-arm-band-row': buildMotion(STAGGERED, LEVEL_ROW, createSingleBand([125, 124, 14])),
};
