import type { Motions } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import { plate } from '@catalogue/figure/props/weights';
import type { ArmAngles } from '@catalogue/figure/rig/pose';
import { placed, WORLD } from '@catalogue/figure/space/frame';
import { cosDeg, sinDeg } from '@catalogue/figure/space/vector';
import { reachFromChest } from '@catalogue/motions/shared/arms';
import { buildMotion, type ArmKey, type Rep, type Sequence, type Setup } from '../kit/buildMotion';
import {
    BAND_UNDER_FEET,
    createCableBar,
    createCableRope,
    createSingleCable,
    LOW_REAR_PULLEY,
} from '../kit/cables';
import {
    ALTERNATING,
    DUMBBELL_BY_ENDS,
    DUMBBELLS,
    KETTLEBELL_BY_HORNS,
    LIGHT_BARBELL,
    ONE_DUMBBELL,
    PLATE,
} from '../kit/freeWeights';
import {
    CHEST_SUPPORTED,
    HIGH_INCLINE_BENCH,
    SEATED,
    STANDING,
    WIDE_STANDING,
} from '../kit/positions';
import { adjustRep, createJointRep, STATIC_HOLD, type Grip } from '../kit/reps';

const createFrontRaise = (handOut: number, grip: Grip = 'overhand') =>
    createJointRep({ raise: 9, elbow: 10, handOut, grip, isPlumb: true }, { raise: 87 }, [56, 10]);

const continueOverhead = (raise: Rep<ArmAngles>): Rep => ({
    ...adjustRep(raise, {}, { raise: 170 }),
    tempo: { outS: 1.6, backS: 2 },
});

const DUMBBELL_RAISE = createFrontRaise(18);
const BAR_RAISE: Rep<ArmAngles> = { ...createFrontRaise(22), view: [48, 10] };
const PLATE_RAISE = createFrontRaise(17, 0);
const RAISE_FROM_SIDES = adjustRep(
    DUMBBELL_RAISE,
    { raise: -3, handOut: 36 },
    { raise: 87, handOut: 27 },
);

const VERTICAL_PLATE: Setup = { prop: plate(({ hands }) => placed(WORLD, hands)) };

const rotatePlate = (degrees: number): ArmKey => {
    const getArm = (sign: number) =>
        reachFromChest(
            [59, -3 - sign * 17 * sinDeg(degrees), 17 * cosDeg(degrees)],
            [0, -1, 0.3],
            -sign * degrees - 15,
        );
    return { arm: getArm(1), leftArm: getArm(-1), moveS: 0.5, flows: degrees === 0 };
};

const BUS_DRIVER: Sequence = { keys: [0, 55, 0, -55].map(rotatePlate), view: [48, 12] };

export const frontRaiseMotions: Motions = {
    'dumbbell-front-raise': buildMotion(STANDING, DUMBBELL_RAISE, DUMBBELLS),
    'alternating-dumbbell-front-raise': buildMotion(
        STANDING,
        DUMBBELL_RAISE,
        DUMBBELLS,
        ALTERNATING,
    ),
    'one-arm-dumbbell-front-raise': buildMotion(STANDING, DUMBBELL_RAISE, ONE_DUMBBELL),
    'hammer-front-raise': buildMotion(
        STANDING,
        adjustRep(createFrontRaise(27, 0), { raise: 0 }, { raise: 87, handOut: 20 }),
        DUMBBELLS,
    ),
    'two-hand-dumbbell-front-raise': buildMotion(
        STANDING,
        createFrontRaise(16, 0),
        DUMBBELL_BY_ENDS,
    ),
    'seated-dumbbell-front-raise': buildMotion(SEATED, RAISE_FROM_SIDES, DUMBBELLS),
    'incline-dumbbell-front-raise': buildMotion(
        { ...HIGH_INCLINE_BENCH, legs: SEATED.legs },
        RAISE_FROM_SIDES,
        DUMBBELLS,
    ),
    'prone-incline-front-raise': buildMotion(CHEST_SUPPORTED, createFrontRaise(21), DUMBBELLS, {
        view: [70, 12],
    }),
    'overhead-dumbbell-front-raise': buildMotion(
        STANDING,
        continueOverhead(DUMBBELL_RAISE),
        DUMBBELLS,
    ),
    'barbell-front-raise': buildMotion(STANDING, BAR_RAISE, LIGHT_BARBELL),
    'overhead-barbell-front-raise': buildMotion(
        STANDING,
        continueOverhead(BAR_RAISE),
        LIGHT_BARBELL,
    ),
    'plate-front-raise': buildMotion(STANDING, PLATE_RAISE, PLATE, { view: [56, 18] }),
    'overhead-plate-raise': buildMotion(STANDING, continueOverhead(PLATE_RAISE), PLATE),
    'plate-bus-driver': buildMotion(STANDING, BUS_DRIVER, VERTICAL_PLATE),
    'plate-front-hold': buildMotion(
        STANDING,
        { ...PLATE_RAISE, tempo: STATIC_HOLD },
        VERTICAL_PLATE,
    ),
    'kettlebell-front-raise': buildMotion(STANDING, createFrontRaise(8, 0), KETTLEBELL_BY_HORNS),

    'cable-front-raise': buildMotion(
        WIDE_STANDING,
        createFrontRaise(16),
        createCableBar(LOW_REAR_PULLEY),
    ),
    'rope-cable-front-raise': buildMotion(
        WIDE_STANDING,
        createFrontRaise(7, 0),
        createCableRope(LOW_REAR_PULLEY),
    ),
    'one-arm-cable-front-raise': buildMotion(
        STANDING,
        adjustRep(createFrontRaise(26), { raise: -6 }, { raise: 87 }),
        createSingleCable([-72, PULLEY_CM.low, 26]),
    ),
    'band-front-raise': buildMotion(STANDING, DUMBBELL_RAISE, BAND_UNDER_FEET),
};
