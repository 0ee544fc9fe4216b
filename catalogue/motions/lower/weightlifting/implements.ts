import type { Mount } from '@catalogue/figure/props/mounts';
import type { Prop } from '@catalogue/figure/props/shapes';
import {
    dumbbells,
    kettlebells,
    medicineBall,
    plate,
    PLATE_RADIUS_CM,
    sandbag,
} from '@catalogue/figure/props/weights';
import type { Arm } from '@catalogue/figure/rig/pose';
import { placed, WORLD } from '@catalogue/figure/space/frame';
import { add, between, smoothStep } from '@catalogue/figure/space/vector';
import {
    backRack,
    frontRack,
    KETTLEBELL_RACK,
    pressRack,
    reachFromShoulders,
} from '../../shared/arms';
import { AT_SIDES, BETWEEN_LEGS, CLEAN_GRIP, SNATCH_GRIP, type Hang } from '../common/hang';
import { createLoad, type Load } from '../common/load';
import {
    BARBELL,
    CRADLING,
    DUMBBELL_RACK,
    DUMBBELLS,
    holdInRightHand,
    ON_BALL,
    poseLockout,
    SNATCH_GRIP_CM,
} from '../common/loads';

/** The arm poses that one implement and grip pass through between the floor and overhead. */
export interface Implement {
    load: Load;
    hang: Hang;
    /** Height of the hands when the implement is at its lowest. */
    floorHeightCm: number;
    highPull: Arm;
    turnover: Arm;
    rack: Arm;
    /** Level with the head, between `rack` and `lockout`. */
    press: Arm;
    lockout: Arm;
}

export const CLEAN_BAR: Implement = {
    load: BARBELL,
    hang: CLEAN_GRIP,
    floorHeightCm: PLATE_RADIUS_CM,
    highPull: { ...reachFromShoulders([19, -15, 26], [-0.2, 0.5, 1]), shrug: 3 },
    turnover: reachFromShoulders([22, -2, 26], [0, -1, 0.7]),
    rack: frontRack(26),
    press: reachFromShoulders([15, 30, 26], [0.7, -1, 0.5]),
    lockout: poseLockout(26, 'overhand'),
};

export const PRESS_BAR: Implement = {
    ...CLEAN_BAR,
    rack: { ...pressRack(26), hand: [13, 4, 26], elbowTo: [0.5, -1, 0.2] },
};

export const SNATCH_BAR: Implement = {
    ...CLEAN_BAR,
    hang: SNATCH_GRIP,
    highPull: { ...reachFromShoulders([19, -14, SNATCH_GRIP_CM], [-0.3, 0.8, 1]), shrug: 3 },
    turnover: reachFromShoulders([24, 6, SNATCH_GRIP_CM], [-0.6, -0.3, 1]),
    press: reachFromShoulders([18, 34, SNATCH_GRIP_CM], [0, -1, 1]),
    lockout: poseLockout(SNATCH_GRIP_CM, 'overhand'),
};

export const createBackRackBar = (handOut: number): Implement => ({
    ...CLEAN_BAR,
    rack: backRack(handOut),
    press: reachFromShoulders([-9, 32, handOut], [0, -1, 1]),
    lockout: poseLockout(handOut, 'overhand'),
});

export const DUMBBELL_PAIR: Implement = {
    load: DUMBBELLS,
    hang: AT_SIDES,
    floorHeightCm: 20,
    highPull: { ...reachFromShoulders([12, -28, 28], [-1, 0.2, 0.7], 'neutral'), shrug: 3 },
    turnover: reachFromShoulders([27, -8, 25], [0, -1, 0.3], 'neutral'),
    rack: DUMBBELL_RACK,
    press: reachFromShoulders([16, 36, 27], [1, -0.6, 0.6], 'neutral'),
    lockout: poseLockout(),
};

export const SINGLE_DUMBBELL: Implement = {
    ...DUMBBELL_PAIR,
    load: holdInRightHand(dumbbells('right')),
    hang: { ...BETWEEN_LEGS, standingX: 18, loweredX: 8 },
    floorHeightCm: 8,
    highPull: reachFromShoulders([22, -16, 14], [0, 0.5, 1]),
    turnover: reachFromShoulders([25, 4, 18], [0, -0.6, 1]),
};

export const SINGLE_KETTLEBELL: Implement = {
    load: holdInRightHand(kettlebells('right')),
    hang: BETWEEN_LEGS,
    floorHeightCm: 26,
    highPull: reachFromShoulders([16, -44, 11], [-1, 0, 0.7], 70),
    turnover: reachFromShoulders([24, -24, 9], [-0.5, -1, 0.6], 20),
    rack: KETTLEBELL_RACK,
    press: reachFromShoulders([12, 34, 22], [1, -0.6, 0.5], 30),
    lockout: poseLockout(21, 'overhand'),
};

export const KETTLEBELL_PAIR: Implement = {
    ...SINGLE_KETTLEBELL,
    load: createLoad({}, kettlebells(), { view: [44, 10] }),
    hang: { ...BETWEEN_LEGS, handOut: 10, stance: 'wide' },
};

/** An object held by both sides, with the hands `handOut` from the midline. */
const createSideGripImplement = (
    prop: Prop,
    handOut: number,
    floorHeightCm: number,
): Implement => ({
    load: createLoad({}, prop),
    hang: { handOut, grip: 'neutral', stance: 'shoulder', standingX: 23, loweredX: 22 },
    floorHeightCm,
    highPull: reachFromShoulders([29, -32, handOut], [-0.6, -0.3, 1], 'neutral'),
    turnover: reachFromShoulders([30, -16, handOut], [0, -1, 0.6], 'neutral'),
    rack: { ...ON_BALL, hand: [27, -4, handOut] },
    press: reachFromShoulders([26, 32, handOut], [0.6, -1, 0.4], 'neutral'),
    lockout: poseLockout(handOut),
});

export const BALL_IMPLEMENT = createSideGripImplement(medicineBall(), 15, 14);
export const PLATE_IMPLEMENT = createSideGripImplement(
    plate(({ hands }) => placed(WORLD, hands)),
    17,
    17,
);

/** The bag hangs below the hands, rolls onto the arms at the chest, and rests on the hands overhead. */
const mountSandbag: Mount = ({ hands, chest }) => {
    const handHeightCm = hands[1] - chest.origin[1];
    const rackOffset = between([0, -12, 0], [-9, -5, 0], smoothStep(-20, 0, handHeightCm));
    return placed(
        WORLD,
        add(hands, between(rackOffset, [-2, 10, 0], smoothStep(8, 45, handHeightCm))),
    );
};

export const SANDBAG_IMPLEMENT: Implement = {
    ...createSideGripImplement(sandbag(mountSandbag), 15, 24),
    rack: CRADLING,
};
