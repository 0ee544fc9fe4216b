import type { Motions } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import { seated } from '../../shared/furnished';
import { hinged } from '../../shared/standing';
import { buildMotion, type Position } from '../kit/buildMotion';
import { createSingleCable } from '../kit/cables';
import { LIGHT_BARBELL, ONE_DUMBBELL } from '../kit/freeWeights';
import { adjustRep, createJointRep } from '../kit/reps';
import { CURLED_KETTLEBELL, PRONATED, SUPINATED } from './curl';

const KNEES_WIDE: Position = {
    ...seated(38),
    lean: 42,
    bend: 10,
    nod: -5,
    freeArm: { hand: [35, 60, 27], elbowTo: [-0.3, 0.2, 1], grip: 40 },
};
const CONCENTRATION_CURL = createJointRep(
    { raise: -4, out: -4, rotate: -42, elbow: 10, grip: SUPINATED, isPlumb: true },
    { elbow: 132 },
    [14, 10],
);
const STANDING_HAND_ON_KNEE: Position = {
    ...hinged(62, 40, 'wide'),
    freeArm: { hand: [5, 54, 31], elbowTo: [-0.3, 0, 1], grip: 60 },
};

export const concentrationCurlMotions: Motions = {
    'dumbbell-concentration-curl': buildMotion(KNEES_WIDE, CONCENTRATION_CURL, ONE_DUMBBELL),
    'standing-concentration-curl': buildMotion(
        STANDING_HAND_ON_KNEE,
        adjustRep(CONCENTRATION_CURL, { raise: 0 }, { elbow: 124 }),
        ONE_DUMBBELL,
        { view: [40, 8] },
    ),
    'reverse-grip-concentration-curl': buildMotion(
        KNEES_WIDE,
        adjustRep(CONCENTRATION_CURL, { grip: PRONATED }),
        ONE_DUMBBELL,
    ),
    'cable-concentration-curl': buildMotion(
        KNEES_WIDE,
        CONCENTRATION_CURL,
        createSingleCable([78, PULLEY_CM.low, -52]),
        { view: [24, 10] },
    ),
    'kettlebell-concentration-curl': buildMotion(
        { ...KNEES_WIDE, lean: 38 },
        adjustRep(CONCENTRATION_CURL, { elbow: 20 }, { elbow: 132 }),
        CURLED_KETTLEBELL,
    ),
    'barbell-concentration-curl': buildMotion(
        KNEES_WIDE,
        createJointRep(
            { raise: 10, elbow: 20, handOut: 10, grip: 'underhand', isPlumb: true },
            { elbow: 120 },
            [32, 10],
        ),
        LIGHT_BARBELL,
    ),
};
