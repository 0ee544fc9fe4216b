import type { Motions } from '@catalogue/figure/motion';
import { onBack } from '@catalogue/figure/props/mounts';
import { beam, bothSides, disc } from '@catalogue/figure/props/shapes';
import { dumbbells, kettlebells, sandbag } from '@catalogue/figure/props/weights';
import type { Arm } from '@catalogue/figure/rig/pose';
import { shifted, yawed } from '@catalogue/figure/space/frame';
import { add } from '@catalogue/figure/space/vector';
import { armsHanging } from '../../shared/arms';
import { gait, WALK, type Gait } from '../../shared/gait';
import { standing, TALL_CM } from '../../shared/standing';
import { alternate, rep } from '../../shared/tempo';
import { createLoad, createMotion, poseSingleArm, type Load } from '../common/load';
import {
    BAR_IN_ELBOWS,
    BAR_OVERHEAD,
    BOTTOMS_UP,
    DUMBBELL_GOBLET,
    DUMBBELLS,
    KETTLEBELL_OVERHEAD,
    KETTLEBELLS,
    KETTLEBELLS_RACKED,
    ONE_KETTLEBELL,
    poseLockout,
    SANDBAG_HUGGED,
    TRAP_BAR,
} from '../common/loads';
import { liftFoot } from '../common/poses';

const LOADED_WALK: Gait = {
    ...WALK,
    strideCm: 96,
    strideS: 1.1,
    hipsCm: 91,
    bobCm: 1,
    heel: [-12, 38],
};

/** A walk whose arms are posed by `load` instead of swinging. */
export const createWalk = (load: Load, style = LOADED_WALK) => {
    const { keys, travel } = gait(style, () => ({
        leftArm: undefined,
        rightArm: undefined,
        twist: 0,
    }));
    return createMotion(load, keys, { travel, view: [60, 10], posterKey: 0 });
};

const createMarch = (load: Load) =>
    createMotion(
        load,
        alternate(
            rep(
                standing(),
                { ...standing(), at: [-2, TALL_CM, -5], rightLeg: liftFoot([38, 43, 10], 10) },
                { outS: 0.7, backS: 0.7 },
            ),
        ),
    );

export const STEADYING_SHOULDER_LOAD: Arm = {
    hand: [14, 28, 24],
    from: 'chest',
    elbowTo: [0.4, 0, 1],
    palmTo: 'down',
};

const SANDBAG_ON_SHOULDER = createLoad(
    poseSingleArm(STEADYING_SHOULDER_LOAD),
    sandbag(({ chest }) => yawed(shifted(chest, [0, 16, 21]), 90)),
    { view: 'frontQuarter' },
);

const YOKE = createLoad(
    {
        arms: {
            hand: [-6, -24, 56],
            from: 'chest',
            elbowTo: [-0.5, -1, 0],
            grip: 'neutral',
            isFist: true,
        },
    },
    (body) => {
        const crossbar = onBack(body).origin;
        return [
            disc(crossbar, [0, 0, 1], 3.5, 116, 'steel'),
            bothSides((sign) => {
                const base = add(crossbar, [0, -134, sign * 58]);
                return [
                    beam(base, add(base, [0, 152, 0])),
                    beam(add(base, [-45, 0, 0]), add(base, [45, 0, 0])),
                    [-32, 32].map((x) => disc(add(base, [x, 8, 0]), [0, 1, 0], 18, 10)),
                ];
            }),
        ];
    },
    { view: 'frontQuarter' },
);

export const carryMotions: Motions = {
    'farmers-carry': createWalk(KETTLEBELLS),
    'dumbbell-farmers-carry': createWalk(DUMBBELLS),
    'trap-bar-carry': createWalk(TRAP_BAR, { ...LOADED_WALK, strideCm: 80 }),
    'suitcase-carry': createWalk(ONE_KETTLEBELL),
    'kettlebell-front-rack-carry': createWalk(KETTLEBELLS_RACKED),
    'goblet-carry': createWalk(DUMBBELL_GOBLET),
    'zercher-carry': createWalk(BAR_IN_ELBOWS),
    'sandbag-bear-hug-carry': createWalk(SANDBAG_HUGGED),
    'sandbag-shoulder-carry': createWalk(SANDBAG_ON_SHOULDER),
    'yoke-walk': createWalk(YOKE, { ...LOADED_WALK, strideCm: 76, strideS: 0.9, hipsCm: 90 }),
    'waiters-carry': createWalk(KETTLEBELL_OVERHEAD),
    'dumbbell-overhead-carry': createWalk(createLoad({ arms: poseLockout() }, dumbbells())),
    'barbell-overhead-carry': createWalk(BAR_OVERHEAD),
    'cross-body-carry': createWalk(
        createLoad(
            { leftArm: poseLockout(21, 'overhand'), rightArm: armsHanging(30) },
            [kettlebells('left', 'racked'), kettlebells('right', 'hanging')],
            { view: 'frontQuarter' },
        ),
    ),
    'kettlebell-bottoms-up-carry': createWalk(
        createLoad(poseSingleArm(BOTTOMS_UP), kettlebells('right', 'inLine')),
    ),
    'farmers-march': createMarch(DUMBBELLS),
    'kettlebell-front-rack-march': createMarch(KETTLEBELLS_RACKED),
};
