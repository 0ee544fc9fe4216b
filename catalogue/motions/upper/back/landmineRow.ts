import type { Motions } from '@catalogue/figure/motion';
import { handles } from '@catalogue/figure/props/machines';
import { block, tube } from '@catalogue/figure/props/shapes';
import { landmine } from '@catalogue/figure/props/stations';
import type { Body } from '@catalogue/figure/rig/body';
import { pitched, placed, WORLD } from '@catalogue/figure/space/frame';
import { add, along, direction, type Vec } from '@catalogue/figure/space/vector';
import { hinged } from '../../shared/standing';
import { buildMotion, type Position, type Setup } from '../kit/buildMotion';
import { CHEST_SUPPORTED, FOREARM_ON_THIGH, HAND_ON_KNEE } from '../kit/positions';
import { OVERHAND_BAR_PATH } from './freeWeightRow';
import { createRow } from './row';
import { CANTILEVER_PAD } from './supportedRow';

const T_BAR_MACHINE: Position = {
    ...CHEST_SUPPORTED,
    furniture: [
        CANTILEVER_PAD,
        block(pitched(placed(WORLD, [-63, 9, 0]), -45), [24, 2.5, 62], 'iron'),
    ],
};

const T_BAR_HINGE = hinged(58, 36, 'shoulder');

/** The bar passes `dropCm` below the hands and carries its plates beyond them. */
const createTBar = (dropCm: number, pivotX = -150): Setup => {
    const joint: Vec = [pivotX, 6, 0];
    const getClamp = ({ hands }: Body) => add(hands, [0, -dropCm, 0]);
    return {
        prop: [
            landmine(joint, (body) => along(getClamp(body), direction(joint, getClamp(body)), 44)),
            handles(),
            (body) => tube([body.left.hand, getClamp(body), body.right.hand], 1.3),
        ],
    };
};

const ONE_ARM_LANDMINE_PIVOT: Vec = [-150, 6, 30];
const LANDMINE_BEHIND_PLATES: Setup = {
    side: 'one',
    prop: landmine(ONE_ARM_LANDMINE_PIVOT, ({ right }) =>
        along(right.hand, direction(ONE_ARM_LANDMINE_PIVOT, right.hand), 42),
    ),
};

export const landmineRowMotions: Motions = {
    't-bar-row': buildMotion(
        T_BAR_HINGE,
        createRow({ raise: 52, handOut: 7, depthCm: 21, touchCm: 24, flare: 0.5 }),
        createTBar(10),
    ),
    'wide-grip-t-bar-row': buildMotion(
        T_BAR_HINGE,
        createRow({
            raise: 52,
            grip: 'overhand',
            handOut: 32,
            depthCm: 21,
            touchCm: 22,
            flare: 0.7,
        }),
        createTBar(8),
        { view: [52, 14] },
    ),
    'one-arm-landmine-row': buildMotion(
        {
            ...hinged(62, 32),
            freeArm: HAND_ON_KNEE,
        },
        createRow({ raise: 56, handOut: 30, depthCm: 14, touchCm: 22 }),
        LANDMINE_BEHIND_PLATES,
    ),
    'meadows-row': buildMotion(
        FOREARM_ON_THIGH,
        createRow({
            raise: 58,
            grip: 'overhand',
            startOut: 22,
            handOut: 34,
            depthCm: 14,
            touchCm: 14,
            flare: 0.7,
        }),
        { side: 'one', prop: landmine([10, 0, 215], (body) => body.right.hand), view: [36, 14] },
    ),
    'chest-supported-t-bar-row': buildMotion(
        T_BAR_MACHINE,
        createRow({ ...OVERHAND_BAR_PATH, raise: 52, depthCm: 21, touchCm: 20 }),
        createTBar(12, -75),
    ),
};
