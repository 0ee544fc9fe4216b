import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import { cable, PULLEY_CM } from '@catalogue/figure/props/cables';
import { bench, BENCH_HEIGHT_CM, post } from '@catalogue/figure/props/furniture';
import { handles, roller } from '@catalogue/figure/props/machines';
import { beam, bothSides, pad, type Prop } from '@catalogue/figure/props/shapes';
import type { LegAngles } from '@catalogue/figure/rig/pose';
import { lerp } from '@catalogue/figure/space/vector';
import { ARMS_CROSSED } from '../../shared/arms';
import { kneeling, kneelingLeg } from '../../shared/floor';
import { SEATED_CM } from '../../shared/furnished';
import { passThroughPose, rep, stopAtPose } from '../../shared/tempo';
import {
    drawAnkleBand,
    drawBandAround,
    drawCuffs,
    drawDialStack,
    DUMBBELL_BETWEEN_FEET,
    locateAnkle,
} from '../common/apparatus';
import { addProps, createLoad, createMotion } from '../common/load';
import { drawExtensionBench } from '../hinges/backExtension';
import { PRONE_ON_HANDS } from '../hips/lying';
import { drawShinLever } from './legExtension';

const poseProneLeg = (knee: number): LegAngles => ({ hip: -85, knee, point: 10, isPlumb: true });

const createLyingCurl = (base: Posture, prop: Prop, [extended, flexed] = [8, 118]): Motion => ({
    keys: rep(
        { ...base, legs: poseProneLeg(extended) },
        { ...base, legs: poseProneLeg(flexed), dial: 30 },
    ),
    props: [prop],
    view: [88, 14],
    posterKey: 1,
});

const ON_MACHINE: Posture = {
    at: [0, 76, 0],
    lean: 100,
    bend: -10,
    nod: -18,
    arms: { hand: [74, 42, 22], grip: 'neutral', elbowTo: [0.4, -1, 0.6] },
    legs: poseProneLeg(8),
    furniture: [
        pad([-36, 61, 0], [0, 63, 0], 36),
        pad([0, 63, 0], [60, 54, 0], 32),
        post([-22, 58, 0]),
        post([48, 53, 0]),
        bothSides((sign) => beam([48, 40, 0], [74, 36, sign * 22], 3)),
        handles(),
        drawDialStack([20, 0, -58]),
    ],
};

const ON_BENCH: Posture = {
    at: [0, SEATED_CM, 0],
    lean: 90,
    nod: -22,
    arms: { hand: [66, 36, 16], elbowTo: [0, -1, 1], isFist: true },
    furniture: bench([20, BENCH_HEIGHT_CM, 0]),
};

/** A straight line from the knees to the head, `lean` degrees from vertical. */
const poseNordic = (lean: number): Posture => ({
    ...kneeling(),
    lean: lean + 4,
    legs: kneelingLeg(-lean),
});

const READY_TO_CATCH = createLoad(
    {
        arms: {
            hand: [26, -10, 22],
            from: 'chest',
            elbowTo: 'down',
            palmTo: 'forward',
            wrist: -40,
        },
    },
    [roller([-36, 17, 0]), bothSides((sign) => post([-36, 19, sign * 24], 12))],
    { view: 'side' },
);

const poseGluteHamRaise = (lean: number): Posture => ({
    pin: 'knees',
    at: [0, lerp(92, 100, lean / 90), 0],
    lean,
    legs: { hip: -lean, knee: lerp(102, 2, lean / 90), isPlumb: true },
});

export const legCurlMotions: Motions = {
    'lying-leg-curl': createLyingCurl(ON_MACHINE, drawShinLever(ON_MACHINE, -9, 'both')),
    'single-leg-lying-leg-curl': createLyingCurl(
        { ...ON_MACHINE, leftLeg: ON_MACHINE.legs },
        drawShinLever(ON_MACHINE, -9, 'right'),
    ),
    'dumbbell-leg-curl': createLyingCurl(ON_BENCH, DUMBBELL_BETWEEN_FEET, [18, 100]),
    'band-lying-leg-curl': createLyingCurl(
        PRONE_ON_HANDS,
        drawAnkleBand([-140, 14, 0], 'both'),
        [22, 115],
    ),
    'cable-lying-leg-curl': createLyingCurl(
        PRONE_ON_HANDS,
        [cable([-135, PULLEY_CM.low, 0], locateAnkle('both')), drawCuffs('both', 'iron')],
        [22, 115],
    ),
    'nordic-hamstring-curl': createMotion(
        READY_TO_CATCH,
        [
            stopAtPose(poseNordic(0), 0.9, 0.4),
            passThroughPose(poseNordic(50), 2.6),
            stopAtPose(
                { ...poseNordic(70), arms: { palm: [92, 0, 27], elbowTo: [-0.5, -1, 0.6] } },
                0.5,
                0.15,
            ),
            passThroughPose(poseNordic(46), 0.45),
        ],
        { posterKey: 1 },
    ),
    'band-assisted-nordic-curl': createMotion(
        addProps(READY_TO_CATCH, drawBandAround('chest', [-70, 165, 0])),
        rep(poseNordic(0), poseNordic(60), { outS: 2.6, backS: 1.4 }),
    ),
    'glute-ham-raise': createMotion(
        createLoad(ARMS_CROSSED, drawExtensionBench(poseGluteHamRaise(90), 32)),
        rep(poseGluteHamRaise(0), poseGluteHamRaise(88), { outS: 2, backS: 1.4 }),
        { view: 'side' },
    ),
};
