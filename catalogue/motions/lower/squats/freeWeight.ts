import type { Motions } from '@catalogue/figure/motion';
import { cableRope, PULLEY_CM } from '@catalogue/figure/props/cables';
import { box } from '@catalogue/figure/props/furniture';
import { inHands } from '@catalogue/figure/props/mounts';
import { bothSides, type Prop } from '@catalogue/figure/props/shapes';
import { barbell, kettlebell, plate } from '@catalogue/figure/props/weights';
import { armsHanging, atChest } from '../../shared/arms';
import { STANCES } from '../../shared/standing';
import { createLoad, type Arms, type Load } from '../common/load';
import {
    BAND_AT_SHOULDERS,
    BAND_IN_HANDS,
    DUMBBELL_GOBLET,
    DUMBBELL_ON_END,
    DUMBBELL_OVERHEAD,
    DUMBBELLS,
    DUMBBELLS_RACKED,
    holdLandmineAtChest,
    KETTLEBELL_GOBLET,
    KETTLEBELL_OVERHEAD,
    KETTLEBELLS_RACKED,
    MEDICINE_BALL,
    ONE_DUMBBELL_RACKED,
    ONE_KETTLEBELL,
    ONE_KETTLEBELL_RACKED,
    REACHING,
    SANDBAG_HUGGED,
    SANDBAG_RACKED,
    TRAP_BAR,
} from '../common/loads';
import { createBoxSquat, createHeelsElevatedSquat, createSquat } from './squat';

const createSuitcaseSquat = (load: Load) =>
    createSquat(load, { stance: 'hip', depth: 0.93, bottom: { lean: 30 } });

const createSumoSquat = (prop: Prop, depth = 0.85, raisedCm = 0) =>
    createSquat(createLoad({ arms: armsHanging(5, 'overhand', 4) }, prop), {
        stance: 'wide',
        depth,
        raisedCm,
        top: { arms: armsHanging(5, 'overhand', 15) },
    });

const gripBehindLegs = (x: number, y: number): Arms => ({
    arms: { hand: [x, y, 28], grip: 'overhand', elbowTo: 'back' },
});

const gripStraddledBar = (y: number): Arms => ({
    rightArm: { hand: [22, y, 0], grip: -60, elbowTo: 'out' },
    leftArm: { hand: [-30, y, 0], grip: 20, elbowTo: 'out' },
});

export const freeWeightSquatMotions: Motions = {
    'goblet-squat': createSquat(DUMBBELL_GOBLET),
    'kettlebell-goblet-squat': createSquat(KETTLEBELL_GOBLET),
    'heels-elevated-goblet-squat': createHeelsElevatedSquat(DUMBBELL_GOBLET),
    'goblet-box-squat': createBoxSquat(DUMBBELL_GOBLET),
    'goblet-sumo-squat': createSquat(DUMBBELL_GOBLET, { stance: 'wide', depth: 0.92 }),
    'kickstand-goblet-squat': createSquat(KETTLEBELL_GOBLET, {
        depth: 0.75,
        feet: { rightLeg: STANCES.hip, leftLeg: { foot: [-30, 0, 14], heel: 48 } },
    }),
    'plate-counterbalance-squat': createSquat(
        createLoad({ arms: { ...REACHING, handOut: 17, grip: 'neutral' } }, plate(inHands, 'y'), {
            squatLean: 24,
        }),
    ),
    'medicine-ball-squat': createSquat(MEDICINE_BALL),
    'sandbag-bear-hug-squat': createSquat(SANDBAG_HUGGED),
    'landmine-squat': createSquat(holdLandmineAtChest()),
    'cable-goblet-squat': createSquat(
        createLoad({ arms: atChest(6) }, cableRope([105, PULLEY_CM.low, 0]), {
            squatLean: 22,
            view: 'side',
        }),
    ),
    'dumbbell-front-squat': createSquat(DUMBBELLS_RACKED),
    'one-arm-dumbbell-front-squat': createSquat(ONE_DUMBBELL_RACKED),
    'one-arm-dumbbell-overhead-squat': createSquat(DUMBBELL_OVERHEAD),
    'double-kettlebell-front-squat': createSquat(KETTLEBELLS_RACKED),
    'one-arm-kettlebell-front-squat': createSquat(ONE_KETTLEBELL_RACKED),
    'one-arm-kettlebell-overhead-squat': createSquat(KETTLEBELL_OVERHEAD),
    'sandbag-front-squat': createSquat(SANDBAG_RACKED),
    'band-front-squat': createSquat(BAND_AT_SHOULDERS),
    'dumbbell-squat': createSuitcaseSquat(DUMBBELLS),
    'dumbbell-box-squat': createBoxSquat(DUMBBELLS, undefined, 'hip'),
    'dumbbell-sumo-squat': createSumoSquat(DUMBBELL_ON_END),
    'kettlebell-sumo-squat': createSumoSquat(kettlebell()),
    'deficit-sumo-squat': createSumoSquat(
        [DUMBBELL_ON_END, bothSides((sign) => box([0, 18, sign * 42], 50, 38))],
        1.15,
        18,
    ),
    'kettlebell-suitcase-squat': createSuitcaseSquat(ONE_KETTLEBELL),
    'trap-bar-squat': createSquat(TRAP_BAR, { stance: 'hip', depth: 0.86, bottom: { lean: 23 } }),
    'barbell-hack-squat': createSquat(createLoad({}, barbell(), { view: [120, 10] }), {
        stance: 'hip',
        top: gripBehindLegs(-17, 80),
        bottom: { at: [-27, 44, 0], lean: 38, ...gripBehindLegs(-16, 22.5) },
    }),
    'jefferson-squat': createSquat(createLoad({}, barbell(), { view: [-50, 12] }), {
        stance: 'wide',
        top: { twist: -60, look: 45, ...gripStraddledBar(80) },
        bottom: { at: [-14, 41, 0], lean: 24, twist: -60, look: 45, ...gripStraddledBar(28) },
    }),
    'band-squat': createSquat(BAND_IN_HANDS, { depth: 0.85, bottom: { arms: armsHanging(38) } }),
};
