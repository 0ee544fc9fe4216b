import type { Motion, Motions, Posture } from '@catalogue/figure/motion';
import {
    backrestBehind,
    bench,
    BENCH_HEIGHT_CM,
    post,
    seatUnder,
} from '@catalogue/figure/props/furniture';
import { handles, lever, onBone, roller } from '@catalogue/figure/props/machines';
import { beam, pad, type Prop, type Sides } from '@catalogue/figure/props/shapes';
import { bodyIn } from '@catalogue/figure/rig/body';
import type { LegAngles } from '@catalogue/figure/rig/pose';
import { SIZE } from '@catalogue/figure/rig/proportions';
import { SEATED_CM } from '../../shared/furnished';
import { rep, stopAtPose } from '../../shared/tempo';
import {
    drawAnkleBand,
    drawChair,
    drawDialStack,
    DUMBBELL_BETWEEN_FEET,
} from '../common/apparatus';

const poseSeatedLeg = (knee: number, hip = 90): LegAngles => ({ hip, knee, isPlumb: true });

const BENT = poseSeatedLeg(92);
const STRAIGHT = poseSeatedLeg(4);

const MACHINE_SEAT: Posture = {
    at: [0, 66, 0],
    lean: -14,
    nod: 8,
    arms: { hand: [6, 58, 28], grip: 'neutral' },
    legs: BENT,
};

/** A roller on a lever that pivots at the right knee. A negative `forwardCm` puts it behind the shin. */
export const drawShinLever = (pose: Posture, forwardCm: number, sides: Sides): Prop => {
    const [x, y] = bodyIn(pose).right.knee;
    const locateRoller = onBone(
        'shin',
        [forwardCm, -35, sides === 'both' ? -SIZE.hipOut : 2],
        'right',
    );
    return [
        roller(locateRoller, sides === 'both' ? 42 : 22),
        lever([x, y, 27], locateRoller),
        post([x, y, 27], 16),
    ];
};

const SEAT: Prop = [
    seatUnder(MACHINE_SEAT),
    pad([16, 56, 0], [34, 56, 0], 34),
    backrestBehind(MACHINE_SEAT, 72),
    handles(),
    drawDialStack([0, 0, -58]),
];
const THIGH_PAD = [roller([31, 79, 0]), beam([31, 79, 24], [43, 66, 27], 3)];
const VIEW = [62, 12] as const;

const createMachineExtension = (sides: 'both' | 'right'): Motion => ({
    keys: rep(MACHINE_SEAT, {
        ...MACHINE_SEAT,
        rightLeg: STRAIGHT,
        leftLeg: sides === 'both' ? STRAIGHT : BENT,
        dial: 32,
    }),
    props: [SEAT, drawShinLever(MACHINE_SEAT, 9, sides)],
    view: VIEW,
    posterKey: 1,
});

const createSeatedCurl = (sides: 'both' | 'right'): Motion => {
    const leftLeg = sides === 'both' ? undefined : STRAIGHT;
    return {
        keys: rep(
            { ...MACHINE_SEAT, legs: STRAIGHT },
            { ...MACHINE_SEAT, legs: poseSeatedLeg(108), leftLeg, dial: 32 },
        ),
        props: [SEAT, THIGH_PAD, drawShinLever(MACHINE_SEAT, -9, sides)],
        view: VIEW,
    };
};

const ON_BENCH: Posture = {
    at: [0, SEATED_CM, 0],
    lean: -8,
    arms: { hand: [-8, 44, 19], isFist: true, elbowTo: 'back' },
    legs: BENT,
    furniture: bench([-16, BENCH_HEIGHT_CM, 0], 'x', 95),
};

const createBenchRep = (prop: Prop, end: Partial<Posture>, start = ON_BENCH): Motion => ({
    keys: rep(start, { ...start, ...end }),
    props: [prop],
    view: VIEW,
    posterKey: 1,
});

export const legExtensionMotions: Motions = {
    'leg-extension': createMachineExtension('both'),
    'single-leg-extension': createMachineExtension('right'),
    'eccentric-leg-extension': {
        ...createMachineExtension('both'),
        keys: [
            stopAtPose(MACHINE_SEAT, 4, 0.3),
            stopAtPose({ ...MACHINE_SEAT, legs: STRAIGHT, dial: 32 }, 1, 0.2),
            stopAtPose({ ...MACHINE_SEAT, rightLeg: STRAIGHT, dial: 32 }, 0.7),
        ],
    },
    'band-leg-extension': createBenchRep(drawAnkleBand([-72, 12, 24]), { rightLeg: STRAIGHT }),
    'dumbbell-leg-extension': createBenchRep(
        DUMBBELL_BETWEEN_FEET,
        { legs: { ...STRAIGHT, point: 20 } },
        { ...ON_BENCH, legs: poseSeatedLeg(72, 92) },
    ),
    'seated-knee-extension': createBenchRep(
        [],
        { rightLeg: STRAIGHT },
        {
            ...ON_BENCH,
            lean: 0,
            arms: { hand: [4, 44, 24], isFist: true, elbowTo: 'back' },
            furniture: drawChair(7),
        },
    ),
    'seated-leg-curl': createSeatedCurl('both'),
    'single-leg-seated-leg-curl': createSeatedCurl('right'),
    'band-seated-leg-curl': createBenchRep(
        drawAnkleBand([145, 28, 0], 'both'),
        { legs: { ...poseSeatedLeg(108, 92), point: -14 } },
        { ...ON_BENCH, legs: poseSeatedLeg(18) },
    ),
};
