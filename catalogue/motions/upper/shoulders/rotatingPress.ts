import type { Motions } from '@catalogue/figure/motion';
import { kettlebells } from '@catalogue/figure/props/weights';
import type { ArmAngles } from '@catalogue/figure/rig/pose';
import { KETTLEBELL_RACK, reachFromChest } from '../../shared/arms';
import { buildMotion, type Rep, type Sequence, type Setup } from '../kit/buildMotion';
import {
    ALTERNATING,
    DUMBBELLS,
    ONE_RACKED_KETTLEBELL,
    RACKED_KETTLEBELLS,
} from '../kit/freeWeights';
import { FLOOR_SEATED, HALF_KNEELING, KNEELING, STANDING, UPRIGHT_BENCH } from '../kit/positions';
import { createJointRep } from '../kit/reps';
import { reachOverhead } from './overheadPress';

const ARNOLD_PRESS: Rep<ArmAngles> = {
    start: { raise: 42, plane: 0, rotate: 0, elbow: 132, grip: -85 },
    via: { raise: 88, plane: 62, rotate: 62, elbow: 92, grip: 5 },
    end: { raise: 172, plane: 72, rotate: 72, elbow: 8, grip: 18 },
    tempo: { outS: 1.5, backS: 1.7 },
    view: [28, 10],
};

const KETTLEBELL_PRESS: Rep = {
    start: KETTLEBELL_RACK,
    via: reachFromChest([15, 28, 31], [0.7, -0.7, 0.6], 10),
    end: reachOverhead(21),
    view: [32, 10],
};

const BOTTOMS_UP_PRESS = createJointRep(
    { raise: 50, elbow: 128, plane: 14, rotate: 14 },
    { raise: 174, elbow: 5 },
    [48, 10],
);
const BOTTOMS_UP_KETTLEBELL: Setup = { prop: kettlebells('right', 'inLine'), side: 'one' };

const SEESAW_PRESS: Sequence = {
    keys: [
        {
            arm: KETTLEBELL_PRESS.end,
            leftArm: KETTLEBELL_RACK,
            sideBend: -6,
            moveS: 1.2,
            holdS: 0.15,
        },
        {
            arm: KETTLEBELL_RACK,
            leftArm: KETTLEBELL_PRESS.end,
            sideBend: 6,
            moveS: 1.2,
            holdS: 0.15,
        },
    ],
    view: [24, 10],
};

export const rotatingPressMotions: Motions = {
    'arnold-press': buildMotion(UPRIGHT_BENCH, ARNOLD_PRESS, DUMBBELLS),
    'standing-arnold-press': buildMotion(STANDING, ARNOLD_PRESS, DUMBBELLS),
    'alternating-arnold-press': buildMotion(UPRIGHT_BENCH, ARNOLD_PRESS, DUMBBELLS, ALTERNATING),
    'kneeling-arnold-press': buildMotion(KNEELING, ARNOLD_PRESS, DUMBBELLS, { view: [42, 10] }),
    'kettlebell-arnold-press': buildMotion(STANDING, ARNOLD_PRESS, ONE_RACKED_KETTLEBELL),

    'one-arm-kettlebell-press': buildMotion(STANDING, KETTLEBELL_PRESS, ONE_RACKED_KETTLEBELL),
    'double-kettlebell-press': buildMotion(STANDING, KETTLEBELL_PRESS, RACKED_KETTLEBELLS),
    'alternating-kettlebell-press': buildMotion(
        STANDING,
        KETTLEBELL_PRESS,
        RACKED_KETTLEBELLS,
        ALTERNATING,
    ),
    'kettlebell-seesaw-press': buildMotion(STANDING, SEESAW_PRESS, RACKED_KETTLEBELLS),
    'bottoms-up-kettlebell-press': buildMotion(STANDING, BOTTOMS_UP_PRESS, BOTTOMS_UP_KETTLEBELL),
    'half-kneeling-kettlebell-press': buildMotion(
        HALF_KNEELING,
        KETTLEBELL_PRESS,
        ONE_RACKED_KETTLEBELL,
        { view: [46, 10] },
    ),
    'half-kneeling-bottoms-up-kettlebell-press': buildMotion(
        HALF_KNEELING,
        BOTTOMS_UP_PRESS,
        BOTTOMS_UP_KETTLEBELL,
    ),
    'one-arm-kettlebell-z-press': buildMotion(
        FLOOR_SEATED,
        KETTLEBELL_PRESS,
        ONE_RACKED_KETTLEBELL,
        { view: [44, 12] },
    ),
    'double-kettlebell-z-press': buildMotion(FLOOR_SEATED, KETTLEBELL_PRESS, RACKED_KETTLEBELLS, {
        view: [44, 12],
    }),
};
