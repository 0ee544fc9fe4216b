import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import {
    bench,
    BENCH_HEIGHT_CM,
    post,
    seatUnder,
    stabilityBall,
} from '@catalogue/figure/props/furniture';
import { handles, lever, onBone, roller } from '@catalogue/figure/props/machines';
import { inHands } from '@catalogue/figure/props/mounts';
import { beam, block, bothSides, disc, tube, type Prop } from '@catalogue/figure/props/shapes';
import { barbell } from '@catalogue/figure/props/weights';
import { bodyIn, type Body } from '@catalogue/figure/rig/body';
import type { LegAngles } from '@catalogue/figure/rig/pose';
import { placed, pointIn } from '@catalogue/figure/space/frame';
import type { Vec } from '@catalogue/figure/space/vector';
import { ARMS_CROSSED, backRack } from '../../shared/arms';
import { SEATED_CM } from '../../shared/furnished';
import { hold, LOWER_FIRST, rep } from '../../shared/tempo';
import { drawCuffs, drawDialStack, drawFootPlate, locateAnkle } from '../common/apparatus';
import { createLoad, createMotion, type Load } from '../common/load';
import { PLATE_ON_CHEST } from '../common/loads';

/** Thigh pad, ankle roller and foot plate, fitted to the legs of `pose`. */
export const drawExtensionBench = (pose: Posture, padOffsetCm = 15): Prop => {
    const body = bodyIn(pose);
    const thighPad = onBone('thigh', [17, -padOffsetCm, 0])(body);
    const ankleRoller = onBone('shin', [-9, -34, 0])(body);
    const frameEnd = onBone('shin', [19, -52, 0])(body);
    return [
        disc(thighPad, [0, 0, 1], 10, 46, 'pad'),
        roller(ankleRoller),
        block(placed(body.right.shin, onBone('shin', [4, -52, 0])(body)), [34, 3, 44], 'iron'),
        beam(thighPad, frameEnd),
        beam(ankleRoller, onBone('shin', [18, -34, 0])(body), 3),
        post(thighPad),
        post(frameEnd),
    ];
};

const poseStraightBody = (heightCm: number, lean: number): Posture => ({
    at: [0, heightCm, 0],
    lean,
    legs: { hip: -lean, knee: 2, isPlumb: true },
});

const INCLINED = poseStraightBody(92, 45);
const HORIZONTAL = poseStraightBody(108, 90);

const createBackExtension = (
    load: Load,
    top = INCLINED,
    bottom: Partial<Posture> = { lean: 122, bend: 8 },
) =>
    createMotion(load, rep(top, { ...top, ...bottom }, LOWER_FIRST), {
        props: [drawExtensionBench({ ...top, leftLeg: undefined })],
        view: [74, 10],
    });

const CROSSED = createLoad(ARMS_CROSSED);
const HUGGING_PLATE = createLoad(
    { arms: { hand: [21, -12, 4], from: 'chest', elbowTo: [0, -1, 1], palmTo: 'back' } },
    PLATE_ON_CHEST,
    { view: [48, 4] },
);

const MACHINE_SEAT: Posture = { at: [0, 62, 0], legs: { foot: [62, 22, 13], slope: 35 } };
const locateBackRoller = ({ chest }: Body) => pointIn(chest, [-16, -9, 0]);
const BACK_MACHINE = [
    seatUnder(MACHINE_SEAT),
    drawFootPlate([62, 22, 0], 35, 34),
    roller(locateBackRoller),
    lever([0, 66, -30], locateBackRoller),
    post([0, 66, -30]),
    drawDialStack([0, 0, -62]),
];

const createReverseHyper = (base: Posture, lowered: LegAngles, raisedHip = -90): Motion => ({
    keys: rep(
        { ...base, legs: { ...lowered, isPlumb: true } },
        { ...base, legs: { ...lowered, hip: raisedHip, isPlumb: true } },
    ),
    view: [84, 14],
});

const ON_BENCH: Posture = {
    at: [0, SEATED_CM, 0],
    lean: 90,
    nod: -20,
    arms: { hand: [72, 40, 17], elbowTo: [0, -1, 1], isFist: true },
    furniture: bench([58, BENCH_HEIGHT_CM, 0], 'x', 108),
};

const PENDULUM_PIVOT: Vec = [14, 92, 0];
const ON_REVERSE_HYPER: Posture = {
    ...ON_BENCH,
    at: [0, 112, 0],
    arms: { hand: [88, 104, 22], elbowTo: [0.5, -1, 1], grip: 'neutral' },
    furniture: [
        bench([40, 101, 0], 'x', 66),
        bothSides((sign) => beam([60, 96, sign * 12], [88, 97, sign * 22], 3)),
        handles(),
        drawCuffs('both', 'iron'),
        (body) => {
            const strap = locateAnkle('both')(body);
            const weight = onBone('shin', [24, -18, 0])(body);
            return [
                tube([PENDULUM_PIVOT, weight, strap], 1.8, 'frame'),
                disc(weight, [0, 0, 1], 14, 10),
            ];
        },
    ],
};

const ON_STABILITY_BALL: Posture = {
    at: [0, 70, 0],
    lean: 103,
    nod: -25,
    arms: { palm: [60, 0, 24], elbowTo: 'down' },
    furniture: stabilityBall(6),
};

export const backExtensionMotions: Motions = {
    'back-extension': createBackExtension(CROSSED),
    'weighted-back-extension': createBackExtension(HUGGING_PLATE),
    'barbell-back-extension': createBackExtension(
        createLoad({ arms: backRack() }, barbell(inHands, 14), { view: 'quarter' }),
    ),
    'glute-focused-back-extension': createBackExtension(
        CROSSED,
        { ...INCLINED, bend: 38, nod: 30, legs: { hip: -45, knee: 2, rotate: 35, isPlumb: true } },
        { lean: 108 },
    ),
    'single-leg-back-extension': createBackExtension(CROSSED, {
        ...INCLINED,
        leftLeg: { hip: -48, knee: 55, isPlumb: true },
    }),
    'ghd-hip-extension': createBackExtension(CROSSED, HORIZONTAL, { lean: 162 }),
    'sorensen-hold': createMotion(CROSSED, hold(HORIZONTAL), {
        props: [drawExtensionBench(HORIZONTAL)],
        view: 'side',
    }),
    'machine-back-extension': createMotion(
        CROSSED,
        rep({ ...MACHINE_SEAT, lean: 38 }, { ...MACHINE_SEAT, lean: -20, dial: 30 }),
        { props: BACK_MACHINE, view: 'side' },
    ),
    'reverse-hyperextension': createReverseHyper(ON_REVERSE_HYPER, { hip: -8, knee: 4 }),
    'bench-reverse-hyperextension': createReverseHyper(
        ON_BENCH,
        { hip: -62, knee: 3, point: 25 },
        -94,
    ),
    'frog-reverse-hyperextension': {
        ...createReverseHyper(ON_BENCH, { hip: -32, knee: 90, out: 28, rotate: 38, invert: 20 }),
        view: [120, 20],
    },
    'stability-ball-reverse-hyperextension': createReverseHyper(
        ON_STABILITY_BALL,
        { hip: -56, knee: 3, point: 15 },
        -102,
    ),
};
