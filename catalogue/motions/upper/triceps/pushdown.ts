import type { Motions } from '@catalogue/figure/motion';
import { cable, PULLEY_CM } from '@catalogue/figure/props/cables';
import { sphere, tube } from '@catalogue/figure/props/shapes';
import type { Body } from '@catalogue/figure/rig/body';
import { SIDES } from '@catalogue/figure/rig/pose';
import { along, between, direction, type Vec } from '@catalogue/figure/space/vector';
import { hinged } from '../../shared/standing';
import { reachFromChest, reachFromShoulders } from '@catalogue/motions/shared/arms';
import { PREACHER_BENCH, PREACHER_CURL } from '../biceps/supportedCurl';
import { buildMotion, type Rep, type Setup } from '../kit/buildMotion';
import {
    BAND_UNDER_FEET,
    createAnchoredBand,
    createCableBar,
    createCableRope,
    createDualCables,
    createSingleCable,
} from '../kit/cables';
import { DUMBBELLS, ONE_DUMBBELL } from '../kit/freeWeights';
import { createLeverMachine, createRotaryMachine } from '../kit/machines';
import {
    BENT_OVER,
    CHEST_SUPPORTED,
    FOREARM_ON_THIGH,
    HAND_ON_BENCH,
    INCLINE_BENCH,
    SEATED,
    SEATED_BENT_OVER,
    STANDING,
    UPRIGHT_BENCH,
} from '../kit/positions';
import { adjustRep, createJointRep, getLockout, reverseRep, type Grip } from '../kit/reps';

const SLIGHT_HINGE = hinged(12, 16);
const PULLEY: Vec = [48, PULLEY_CM.high, 0];
const RIGHT_PULLEY: Vec = [48, PULLEY_CM.high, 14];

const createPushdown = (handOut: number, grip: Grip) =>
    createJointRep({ raise: 5, elbow: 112, handOut, grip, isPlumb: true }, { elbow: 6 }, [56, 12]);

const SPREADING_PUSHDOWN = adjustRep(createPushdown(7, 0), {}, { handOut: 21, grip: 35 });

const getVBarApex = ({ hands }: Body) => along(hands, direction(hands, PULLEY), 10);

const V_BAR: Setup = {
    prop: [
        cable(PULLEY, getVBarApex),
        (body) =>
            SIDES.map((side) => {
                const tip = between(getVBarApex(body), body[side].hand, 1.45);
                return [tube([getVBarApex(body), tip]), sphere(tip, 2.6, 'iron')];
            }),
    ],
};

const CROSS_BODY_EXTENSION = createJointRep(
    { raise: 42, out: 12, rotate: -62, elbow: 122 },
    { raise: 30, out: 30, elbow: 6 },
    [24, 10],
);

const DRAG_PUSHDOWN: Rep = {
    start: reachFromChest([15, -20, 16], [-1, -0.3, 0.4], 0),
    end: reachFromChest(getLockout(14, 19), [-1, 0, 0.3], 20),
    view: [76, 10],
};

const INCLINE_PUSHDOWN = createJointRep(
    { raise: 22, elbow: 112, handOut: 17, grip: 'overhand' },
    { raise: 24, elbow: 8 },
    [70, 12],
);

const KICKBACK = createJointRep(
    { raise: -82, out: 8, elbow: 88, isPlumb: true },
    { raise: -86, elbow: 4 },
    [82, 12],
);

const MACHINE_DIP: Rep = {
    start: reachFromShoulders([4, -27, 28], [-1, 0, 0.2], 'neutral'),
    end: reachFromShoulders(getLockout(2, 28), [-1, 0, 0.2], 'neutral'),
    view: [62, 10],
};

export const pushdownMotions: Motions = {
    'cable-triceps-pushdown': buildMotion(
        SLIGHT_HINGE,
        createPushdown(16, 'overhand'),
        createCableBar(PULLEY),
    ),
    'rope-triceps-pushdown': buildMotion(SLIGHT_HINGE, SPREADING_PUSHDOWN, createCableRope(PULLEY)),
    'v-bar-triceps-pushdown': buildMotion(SLIGHT_HINGE, createPushdown(9, 45), V_BAR),
    'reverse-grip-triceps-pushdown': buildMotion(
        SLIGHT_HINGE,
        createPushdown(19, 'underhand'),
        createCableBar(PULLEY),
    ),
    'one-arm-triceps-pushdown': buildMotion(
        SLIGHT_HINGE,
        createPushdown(20, 'overhand'),
        createSingleCable(RIGHT_PULLEY),
        { view: 'side' },
    ),
    'one-arm-reverse-grip-triceps-pushdown': buildMotion(
        SLIGHT_HINGE,
        createPushdown(20, 'underhand'),
        createSingleCable(RIGHT_PULLEY),
        { view: 'side' },
    ),
    'cross-body-cable-triceps-extension': buildMotion(
        STANDING,
        CROSS_BODY_EXTENSION,
        createSingleCable([28, 200, -70]),
    ),
    'cross-cable-triceps-extension': buildMotion(
        STANDING,
        {
            ...CROSS_BODY_EXTENSION,
            startPose: { leftArm: { ...CROSS_BODY_EXTENSION.start, raise: 52, elbow: 110 } },
        },
        createDualCables([60, PULLEY_CM.high, -68]),
        { view: [8, 10] },
    ),
    'drag-pushdown': buildMotion(
        SLIGHT_HINGE,
        DRAG_PUSHDOWN,
        createCableRope([40, PULLEY_CM.high, 0]),
    ),
    'incline-bench-cable-pushdown': buildMotion(
        INCLINE_BENCH,
        INCLINE_PUSHDOWN,
        createCableBar([-95, 200, 0]),
    ),
    'band-triceps-pushdown': buildMotion(
        SLIGHT_HINGE,
        SPREADING_PUSHDOWN,
        createAnchoredBand([62, 205, 0]),
    ),

    'dumbbell-triceps-kickback': buildMotion(HAND_ON_BENCH, KICKBACK, ONE_DUMBBELL),
    'two-arm-dumbbell-triceps-kickback': buildMotion(BENT_OVER, KICKBACK, DUMBBELLS, {
        view: [108, 18],
    }),
    'seated-dumbbell-triceps-kickback': buildMotion(SEATED_BENT_OVER, KICKBACK, DUMBBELLS, {
        view: [108, 18],
    }),
    'chest-supported-triceps-kickback': buildMotion(
        CHEST_SUPPORTED,
        adjustRep(KICKBACK, { raise: -72 }),
        DUMBBELLS,
        { view: [108, 18] },
    ),
    'cable-triceps-kickback': buildMotion(
        FOREARM_ON_THIGH,
        adjustRep(KICKBACK, { raise: -76 }),
        createSingleCable([92, PULLEY_CM.low, 26]),
    ),
    'band-triceps-kickback': buildMotion(BENT_OVER, KICKBACK, BAND_UNDER_FEET),

    'machine-triceps-extension': buildMotion(
        PREACHER_BENCH,
        adjustRep(reverseRep(PREACHER_CURL), { grip: 0 }, { elbow: 8 }),
        createRotaryMachine('elbow', 98),
    ),
    'seated-dip-machine': buildMotion(
        { ...UPRIGHT_BENCH, lean: 4, legs: SEATED.legs },
        MACHINE_DIP,
        createLeverMachine({ leverCm: -56, mastX: -62, load: 'stack' }),
    ),
};
