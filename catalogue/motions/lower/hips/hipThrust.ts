import type { Motions, Posture } from '@catalogue/figure/motion';
import { bandLoop } from '@catalogue/figure/props/bands';
import { bench, box, TRUNK_DEPTH_CM } from '@catalogue/figure/props/furniture';
import { block, bothSides } from '@catalogue/figure/props/shapes';
import { lerp } from '@catalogue/figure/space/vector';
import { kneeling } from '../../shared/floor';
import { rep } from '../../shared/tempo';
import { drawBandAround } from '../common/apparatus';
import { addProps, createLoad, createMotion, type Load } from '../common/load';
import { HANDS_CLASPED, UNLOADED } from '../common/loads';
import {
    BAR_ON_HIPS,
    drawBandOverHips,
    DUMBBELL_ON_HIPS,
    LEVER_ON_HIPS,
    SMITH_BAR_ON_HIPS,
} from './hipLoads';

const BENCH_TOP_CM = 39;

const poseHipThrust = (lift: number): Posture => ({
    pin: 'shoulders',
    at: [lerp(-45, -51, lift), lerp(56, BENCH_TOP_CM + TRUNK_DEPTH_CM, lift), 0],
    lean: lerp(-42, -90, lift),
    nod: lerp(8, 35, lift),
    dial: lift,
    arms: { hand: [-52, BENCH_TOP_CM + 5, 79], elbowTo: [-0.25, -1, 0], palmTo: 'back' },
    legs: { foot: [47, 0, 14], turn: 8 },
    furniture: bench([-56, BENCH_TOP_CM, 0], 'z', 150),
});

const createHipThrust = (load: Load, overrides: Partial<Posture> = {}) =>
    createMotion(
        load,
        rep(
            { ...poseHipThrust(0), ...overrides },
            { ...poseHipThrust(1), ...overrides },
            { holdS: 0.5 },
        ),
        { view: [62, 18], posterKey: 1 },
    );

const SINGLE_LEG = { leftLeg: { hip: 98, knee: 95 } };
const FLOOR_BAND = [
    drawBandOverHips([-4, 3, 46]),
    bothSides((sign) => block([-4, 2, sign * 46], [22, 4, 10], 'iron')),
];

export const hipThrustMotions: Motions = {
    'barbell-hip-thrust': createHipThrust(BAR_ON_HIPS),
    'bodyweight-hip-thrust': createHipThrust(UNLOADED),
    'dumbbell-hip-thrust': createHipThrust(DUMBBELL_ON_HIPS),
    'machine-hip-thrust': createHipThrust(LEVER_ON_HIPS, {
        furniture: bench([-56, BENCH_TOP_CM, 0], 'z', 56),
    }),
    'smith-machine-hip-thrust': createHipThrust(SMITH_BAR_ON_HIPS),
    'band-hip-thrust': createHipThrust(createLoad({}, FLOOR_BAND)),
    'mini-band-hip-thrust': createHipThrust(createLoad({}, bandLoop('knees'), { view: [42, 20] })),
    'single-leg-hip-thrust': createHipThrust(UNLOADED, SINGLE_LEG),
    'dumbbell-single-leg-hip-thrust': createHipThrust(DUMBBELL_ON_HIPS, SINGLE_LEG),
    'b-stance-hip-thrust': createHipThrust(BAR_ON_HIPS, {
        leftLeg: { foot: [74, 0, 15], heel: -35 },
    }),
    'feet-elevated-hip-thrust': createHipThrust(createLoad({}, box([66, BENCH_TOP_CM, 0], 40)), {
        legs: { foot: [60, BENCH_TOP_CM, 13], heel: -20 },
    }),
    'kneeling-band-hip-thrust': createMotion(
        addProps(HANDS_CLASPED, drawBandAround('hips', [-110, 40, 0])),
        rep({ ...kneeling(0.85), lean: 34 }, kneeling(), { holdS: 0.5 }),
        { view: [70, 10] },
    ),
};
