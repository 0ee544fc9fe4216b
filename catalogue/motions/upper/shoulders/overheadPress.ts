import type { Motions } from '@catalogue/figure/motion';
import { PULLEY_CM } from '@catalogue/figure/props/cables';
import { backrestBehind, seatUnder } from '@catalogue/figure/props/furniture';
import { rack } from '@catalogue/figure/props/stations';
import { kettlebell } from '@catalogue/figure/props/weights';
import type { ArmReach } from '@catalogue/figure/rig/pose';
import { add, type Vec } from '@catalogue/figure/space/vector';
import { reachFromChest, reachFromShoulders } from '@catalogue/motions/shared/arms';
import { buildMotion, type Rep, type Sequence } from '../kit/buildMotion';
import {
    BAND_UNDER_FEET,
    BAND_UNDER_ONE_FOOT,
    createDualCables,
    createSingleCable,
} from '../kit/cables';
import {
    ALTERNATING,
    BARBELL,
    DUMBBELLS,
    EZ_BAR,
    LIGHT_BARBELL,
    ONE_DUMBBELL,
    PLATE,
    RACK_WITH_PINS,
} from '../kit/freeWeights';
import {
    FLOOR_SEATED,
    HALF_KNEELING,
    HIGH_INCLINE_BENCH,
    KNEELING,
    STANDING,
    UPRIGHT_BENCH,
    WIDE_STANDING,
} from '../kit/positions';
import { createJointRep, getLockout, type Grip } from '../kit/reps';

/** The shoulder blade rises by this much when the arm is overhead. */
const SCAPULAR_RISE: Vec = [0, 4, 0];

export const reachOverhead = (handOut: number, grip: Grip = 'overhand', raise = 179): ArmReach =>
    reachFromShoulders(
        add(getLockout(raise, handOut), SCAPULAR_RISE),
        grip === 'overhand' ? [0.5, -0.1, 1] : [1, -0.3, 0.3],
        grip,
    );

const SHOULDER_PRESS: Rep<ArmReach> = {
    start: reachFromChest([9, 9, 39], [0.3, -1, 0.5], 'overhand'),
    via: reachFromShoulders([8, 38, 41], [0.5, -0.5, 1], 'overhand'),
    end: reachOverhead(19),
    view: [30, 10],
};

const createBarPress = (handOut: number, startY = 2): Rep<ArmReach> => ({
    start: reachFromChest([14, startY, handOut], [0.4, -1, 0.3], 'overhand'),
    via: reachFromChest([14, 31, handOut], [0.8, -0.6, 0.6], 'overhand'),
    end: reachOverhead(handOut),
    startPose: { nod: -10 },
    viaPose: { nod: -12 },
    view: 'frontQuarter',
});

const createTwoHandPress = (handOut: number): Rep => ({
    start: reachFromChest([25, 0, handOut], [0.2, -1, 0.3], 'neutral'),
    via: reachFromChest([26, 32, handOut], [0.8, -0.7, 0.4], 'neutral'),
    end: reachOverhead(handOut, 'neutral', 174),
});

const BAR_PRESS = createBarPress(27);
const BEHIND_NECK = reachFromChest([-10, 7, 40], [-0.1, -1, 0.5], 'overhand');
const BEHIND_NECK_PRESS: Rep = {
    start: BEHIND_NECK,
    via: reachFromChest([-9, 32, 40], [0.1, -0.6, 1], 'overhand'),
    end: reachOverhead(40, 'overhand', 182),
    startPose: { nod: 14 },
    viaPose: { nod: 14 },
    view: [146, 10],
};

const OVER_HEAD = {
    arm: reachFromChest([2, 39, 36], [0.5, -0.5, 1], 'overhand'),
    moveS: 0.35,
    flows: true,
};
const BEFORE_FACE = {
    arm: reachFromChest([15, 28, 36], [0.6, -0.8, 0.7], 'overhand'),
    nod: -10,
    moveS: 0.45,
    flows: true,
};
const BEHIND_HEAD = {
    arm: reachFromChest([-10, 28, 36], [0.1, -0.7, 1], 'overhand'),
    nod: 14,
    moveS: 0.45,
    flows: true,
};
const BRADFORD_PRESS: Sequence = {
    keys: [
        { arm: reachFromChest([14, 2, 36], [0.3, -1, 0.4], 'overhand'), moveS: 0.6, holdS: 0.15 },
        BEFORE_FACE,
        OVER_HEAD,
        BEHIND_HEAD,
        { arm: { ...BEHIND_NECK, hand: [-10, 7, 36] }, nod: 14, moveS: 0.6, holdS: 0.15 },
        BEHIND_HEAD,
        OVER_HEAD,
        BEFORE_FACE,
    ],
    view: [48, 10],
};

export const NEUTRAL_PRESS: Rep = {
    start: reachFromChest([19, 8, 24], [0.5, -1, 0.15], 'neutral'),
    end: reachOverhead(21, 'neutral', 177),
    view: [44, 10],
};
const W_PRESS = createJointRep(
    { raise: 42, plane: 82, rotate: 82, elbow: 112, grip: -80 },
    { raise: 166, elbow: 6 },
    'front',
);

const SIDE_PULLEY: Vec = [0, PULLEY_CM.low, 74];

export const overheadPressMotions: Motions = {
    'barbell-overhead-press': buildMotion(STANDING, BAR_PRESS, BARBELL),
    'seated-barbell-overhead-press': buildMotion(UPRIGHT_BENCH, BAR_PRESS, BARBELL, {
        prop: rack(-34, 128),
    }),
    'behind-the-neck-press': buildMotion(STANDING, BEHIND_NECK_PRESS, LIGHT_BARBELL),
    'seated-behind-the-neck-press': buildMotion(
        {
            ...UPRIGHT_BENCH,
            furniture: [seatUnder(UPRIGHT_BENCH), backrestBehind(UPRIGHT_BENCH, 46)],
        },
        BEHIND_NECK_PRESS,
        LIGHT_BARBELL,
    ),
    'barbell-z-press': buildMotion(FLOOR_SEATED, BAR_PRESS, BARBELL),
    'overhead-pin-press': buildMotion(STANDING, createBarPress(27, 12), BARBELL, RACK_WITH_PINS),
    'bradford-press': buildMotion(STANDING, BRADFORD_PRESS, LIGHT_BARBELL),
    'ez-bar-overhead-press': buildMotion(STANDING, createBarPress(25), EZ_BAR),
    'kneeling-barbell-overhead-press': buildMotion(KNEELING, BAR_PRESS, BARBELL),
    'plate-overhead-press': buildMotion(STANDING, createTwoHandPress(17), PLATE),
    'kettlebell-goblet-press': buildMotion(STANDING, createTwoHandPress(8), {
        prop: kettlebell('byHorns'),
    }),

    'seated-dumbbell-shoulder-press': buildMotion(UPRIGHT_BENCH, SHOULDER_PRESS, DUMBBELLS),
    'standing-dumbbell-shoulder-press': buildMotion(STANDING, SHOULDER_PRESS, DUMBBELLS),
    'seated-neutral-grip-dumbbell-shoulder-press': buildMotion(
        UPRIGHT_BENCH,
        NEUTRAL_PRESS,
        DUMBBELLS,
    ),
    'standing-neutral-grip-dumbbell-shoulder-press': buildMotion(
        STANDING,
        NEUTRAL_PRESS,
        DUMBBELLS,
    ),
    'one-arm-dumbbell-shoulder-press': buildMotion(STANDING, SHOULDER_PRESS, ONE_DUMBBELL),
    'seated-one-arm-dumbbell-shoulder-press': buildMotion(
        UPRIGHT_BENCH,
        SHOULDER_PRESS,
        ONE_DUMBBELL,
    ),
    'alternating-dumbbell-shoulder-press': buildMotion(
        STANDING,
        SHOULDER_PRESS,
        DUMBBELLS,
        ALTERNATING,
    ),
    'half-kneeling-dumbbell-shoulder-press': buildMotion(
        HALF_KNEELING,
        NEUTRAL_PRESS,
        ONE_DUMBBELL,
    ),
    'dumbbell-z-press': buildMotion(FLOOR_SEATED, SHOULDER_PRESS, DUMBBELLS, { view: [44, 12] }),
    'high-incline-dumbbell-press': buildMotion(
        HIGH_INCLINE_BENCH,
        {
            ...SHOULDER_PRESS,
            start: reachFromChest([13, 5, 39], [-0.3, -1, 0.5], 'overhand'),
            view: [48, 12],
        },
        DUMBBELLS,
    ),
    'dumbbell-w-press': buildMotion(STANDING, W_PRESS, DUMBBELLS),

    'cable-shoulder-press': buildMotion(STANDING, SHOULDER_PRESS, createDualCables(SIDE_PULLEY)),
    'seated-cable-shoulder-press': buildMotion(
        UPRIGHT_BENCH,
        SHOULDER_PRESS,
        createDualCables(SIDE_PULLEY),
    ),
    'alternating-cable-shoulder-press': buildMotion(
        STANDING,
        SHOULDER_PRESS,
        createDualCables(SIDE_PULLEY),
        ALTERNATING,
    ),
    'one-arm-cable-shoulder-press': buildMotion(
        STANDING,
        SHOULDER_PRESS,
        createSingleCable(SIDE_PULLEY),
    ),
    'band-shoulder-press': buildMotion(
        WIDE_STANDING,
        { ...SHOULDER_PRESS, end: reachOverhead(26) },
        BAND_UNDER_FEET,
    ),
    'one-arm-band-shoulder-press': buildMotion(
        WIDE_STANDING,
        { ...SHOULDER_PRESS, end: reachOverhead(26) },
        BAND_UNDER_ONE_FOOT,
    ),
};
