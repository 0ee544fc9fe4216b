import type { Motions } from '@catalogue/figure/motion';
import { band } from '@catalogue/figure/props/bands';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import {
    backrestBehind,
    bench,
    BENCH_HEIGHT_CM,
    seatUnder,
} from '@catalogue/figure/props/furniture';
import { tube } from '@catalogue/figure/props/shapes';
import { SIDES, type ArmAngles } from '@catalogue/figure/rig/pose';
import { pointIn } from '@catalogue/figure/space/frame';
import { between } from '@catalogue/figure/space/vector';
import { reachFromChest } from '../../shared/arms';
import { kneeling } from '../../shared/floor';
import { LOWER_FIRST } from '../../shared/tempo';
import { buildMotion, type Position, type Rep, type Setup } from '../kit/buildMotion';
import { createCableBar, createCableRope, createSingleCable, LOW_REAR_PULLEY } from '../kit/cables';
import {
    CUPPED_DUMBBELL,
    DUMBBELLS,
    EZ_BAR,
    KETTLEBELL_BY_HORNS,
    LIGHT_BARBELL,
    ONE_DUMBBELL,
    PLATE,
} from '../kit/freeWeights';
import { createRotaryMachine } from '../kit/machines';
import { FOREARM_ON_THIGH, MACHINE_SEAT, SEATED, STAGGERED, STANDING } from '../kit/positions';
import { adjustRep, createJointRep, reverseRep, type Grip } from '../kit/reps';

/** Starts with the elbows bent. `raise` is the upper arm's angle from straight down. */
const createExtension = (handOut: number, grip: Grip, raise = 170) =>
    createJointRep({ raise, elbow: 126, handOut, grip, isPlumb: true }, { elbow: 7 }, [74, 10]);

const createFreeWeightExtension = (handOut: number, grip: Grip): Rep<ArmAngles> => ({
    ...reverseRep(createExtension(handOut, grip)),
    tempo: LOWER_FIRST,
    view: [74, 8],
});

const CUPPED_EXTENSION = createFreeWeightExtension(5, 40);
const BAR_EXTENSION: Rep = { ...createFreeWeightExtension(15, 'overhand'), view: [52, 8] };
const ONE_ARM_EXTENSION: Rep = {
    ...createJointRep({ raise: 174, rotate: -48, elbow: 6, grip: 35 }, { elbow: 118 }, [148, 10]),
    tempo: LOWER_FIRST,
};

const getLowerTowelArm = (y: number) => reachFromChest([-16, y, -2], [-0.2, 0, 1], 0);
const TOWEL_EXTENSION: Rep = {
    start: reachFromChest([-19, 17, 5], [0.6, 1, 0.3], 0),
    end: reachFromChest([-12, 60, 9], [1, 0.3, 0.4], 0),
    startPose: { leftArm: getLowerTowelArm(-56) },
    endPose: { leftArm: getLowerTowelArm(-18) },
    tempo: { outS: 1.8, backS: 1.8 },
    view: [142, 10],
};
const TOWEL: Setup = {
    prop: ({ left, right }) =>
        tube(
            [between(left.hand, right.hand, -0.1), between(left.hand, right.hand, 1.1)],
            2.4,
            'rope',
        ),
};

const LONG_STRIDE: Position = { ...FOREARM_ON_THIGH, at: [-18, 80, 0], lean: 48, nod: 0 };
const ELBOWS_ON_BENCH: Position = {
    ...kneeling(),
    lean: 78,
    nod: 12,
    furniture: bench([90, BENCH_HEIGHT_CM, 0], 'z'),
};

const BAND_UNDER_REAR_FOOT: Setup = {
    prop: SIDES.map((side) =>
        band(
            ({ right }) => pointIn(right.sole, [-6, 1, 0]),
            ({ hips }) => pointIn(hips, [-22, 0, 3]),
            (body) => body[side].hand,
        ),
    ),
};

export const overheadExtensionMotions: Motions = {
    'overhead-dumbbell-triceps-extension': buildMotion(STANDING, CUPPED_EXTENSION, CUPPED_DUMBBELL),
    'seated-overhead-dumbbell-triceps-extension': buildMotion(
        SEATED,
        CUPPED_EXTENSION,
        CUPPED_DUMBBELL,
    ),
    'two-dumbbell-overhead-triceps-extension': buildMotion(
        STANDING,
        createFreeWeightExtension(9, 0),
        DUMBBELLS,
        { view: 'backQuarter' },
    ),
    'one-arm-overhead-dumbbell-triceps-extension': buildMotion(
        STANDING,
        ONE_ARM_EXTENSION,
        ONE_DUMBBELL,
    ),
    'seated-one-arm-dumbbell-triceps-extension': buildMotion(
        SEATED,
        ONE_ARM_EXTENSION,
        ONE_DUMBBELL,
    ),
    'overhead-barbell-triceps-extension': buildMotion(STANDING, BAR_EXTENSION, LIGHT_BARBELL),
    'seated-overhead-barbell-triceps-extension': buildMotion(SEATED, BAR_EXTENSION, LIGHT_BARBELL),
    'overhead-ez-bar-triceps-extension': buildMotion(STANDING, BAR_EXTENSION, EZ_BAR),
    'seated-ez-bar-french-press': buildMotion(SEATED, BAR_EXTENSION, EZ_BAR),
    'overhead-kettlebell-triceps-extension': buildMotion(
        STANDING,
        createFreeWeightExtension(8, 0),
        KETTLEBELL_BY_HORNS,
    ),
    'overhead-plate-triceps-extension': buildMotion(
        STANDING,
        adjustRep(createFreeWeightExtension(17, 0), {}, { raise: 176, elbow: 118 }),
        PLATE,
        { view: 'backQuarter' },
    ),
    'towel-triceps-extension': buildMotion(STANDING, TOWEL_EXTENSION, TOWEL),

    'overhead-cable-triceps-extension': buildMotion(
        STAGGERED,
        adjustRep(createExtension(7, 0), {}, { handOut: 15 }),
        createCableRope(LOW_REAR_PULLEY),
    ),
    'high-pulley-overhead-triceps-extension': buildMotion(
        LONG_STRIDE,
        createExtension(14, 'overhand', 120),
        createCableBar([-95, 200, 0]),
    ),
    'one-arm-overhead-cable-triceps-extension': buildMotion(
        STAGGERED,
        createExtension(15, 0),
        createSingleCable([-78, PULLEY_CM.low, 14]),
    ),
    'seated-overhead-cable-triceps-extension': buildMotion(
        SEATED,
        adjustRep(createExtension(7, 0), {}, { handOut: 15 }),
        createCableRope([-105, PULLEY_CM.low, 0]),
    ),
    'kneeling-cable-triceps-extension': buildMotion(
        ELBOWS_ON_BENCH,
        adjustRep(createExtension(15, 'overhand', 72), {}, { elbow: 14 }),
        createCableBar([-62, 190, 0]),
    ),
    'overhead-band-triceps-extension': buildMotion(
        STAGGERED,
        createExtension(6, 0),
        BAND_UNDER_REAR_FOOT,
    ),
    'overhead-machine-triceps-extension': buildMotion(
        { ...MACHINE_SEAT, furniture: [seatUnder(SEATED), backrestBehind(SEATED, 52)] },
        createExtension(20, 0, 162),
        createRotaryMachine('elbow', -58),
        { view: [52, 10] },
    ),
};
