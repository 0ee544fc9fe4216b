import type { Motion, ViewAngles } from '@catalogue/figure/motion';
import { bodyIn } from '@catalogue/figure/rig/body';
import type { ArmReach } from '@catalogue/figure/rig/pose';
import { SIZE } from '@catalogue/figure/rig/proportions';
import { subtract } from '@catalogue/figure/space/vector';
import { LOWER_FIRST } from '../../shared/tempo';
import { reachFromChest, reachFromShoulders } from '@catalogue/motions/shared/arms';
import { buildMotion, type Position, type Rep } from '../kit/buildMotion';
import { SMITH_MACHINE } from '../kit/freeWeights';
import { getLockout, LOCKOUT_CM, type Grip } from '../kit/reps';

const BENCH_VIEW: ViewAngles = [46, 24];

interface LyingPress {
    grip?: Grip;
    /** Distance of each fist from the midline at the bottom and at lockout. */
    handOut?: number;
    lockoutOut?: number;
    /** Distance from the shoulder line toward the hips at which the load stops. */
    touchCm?: number;
    /** Gap between the load and the chest at the bottom. */
    gapCm?: number;
    /** 0 keeps the elbows against the ribs and 1 points them out. */
    flare?: number;
}

/** Lowers from a vertical lockout to the chest, at any bench angle. */
export const createLyingPress = ({
    grip = 'overhand',
    handOut = 35,
    lockoutOut = handOut,
    touchCm = 12,
    gapCm = 0,
    flare = 0.55,
}: LyingPress = {}): Rep<ArmReach> => ({
    start: {
        ...reachFromShoulders(getLockout(178, lockoutOut), [-0.3, -0.6, 1.6 * flare], grip),
        // On an incline the shoulders would otherwise rise and leave the elbows bent.
        shrug: -2,
    },
    end: {
        ...reachFromChest([14.5 + gapCm, -touchCm, handOut], [-1, -0.5, flare], grip),
        protract: -2,
    },
    tempo: LOWER_FIRST,
    view: BENCH_VIEW,
});

/** Stops where the upper arms reach the floor. */
export const createFloorPress = (options: LyingPress = {}): Rep<ArmReach> => ({
    ...createLyingPress({ touchCm: 16, gapCm: 13, ...options }),
    tempo: { ...LOWER_FIRST, holdS: 0.5 },
});

/** Moves the lockout of `press` straight above its bottom position, as the rails require. */
export const buildSmithPress = (position: Position, press: Rep<ArmReach>): Motion => {
    const { right, chest } = bodyIn({ ...position, arms: press.end });
    const [x, , handOut] = subtract(right.hand, chest.origin);
    const y = Math.sqrt(LOCKOUT_CM ** 2 - x ** 2 - (handOut - SIZE.shoulderOut) ** 2);
    return buildMotion(
        position,
        { ...press, start: { ...press.start, hand: [x, y, handOut] } },
        SMITH_MACHINE,
    );
};
