import type { Key, Posture } from '@catalogue/figure/motion';
import type { Arm, LegAngles } from '@catalogue/figure/rig/pose';
import { SIZE } from '@catalogue/figure/rig/proportions';
import { WORLD } from '@catalogue/figure/space/frame';
import { add, subtract, type Vec } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { squatting, STANCES, standing, type Stance } from '../../shared/standing';
import { flight, stopAtPose } from '../../shared/tempo';

export const swingArms = (raise: number, elbow = 20): Arm => ({
    raise,
    elbow,
    out: 8,
    isPlumb: true,
});

export const FLIGHT_LEG: LegAngles = { hip: 4, knee: 8, out: 2, point: 40, isPlumb: true };
export const TUCKED_LEG: LegAngles = { hip: 88, knee: 108, out: 4, point: 5, isPlumb: true };
const FREE_LEG: LegAngles = { hip: 18, knee: 95, point: 25, isPlumb: true };

/** Hip height on straight legs with the heels raised. */
export const TAKE_OFF_HEIGHT_CM = 99;

export interface Jump {
    /** Points on the take-off and landing surfaces, midway between the feet. */
    from?: Vec;
    to?: Vec;
    /** Rise of the hips above their take-off height. */
    riseCm?: number;
    stance?: Stance;
    depth?: number;
    landingDepth?: number;
    /** Overrides for the pose at the apex. */
    apex?: Partial<Posture>;
}

export const poseCrouch = (depth: number, stance: Stance, arms?: Arm): Posture => ({
    ...squatting(depth, stance, Math.min(42, 18 + 50 * depth)),
    arms,
});

/** Five keys: countermovement, take-off, apex, touchdown and landing. */
export const createJumpKeys = ({
    from = WORLD.origin,
    to = from,
    riseCm = 32,
    stance = 'hip',
    depth = 0.42,
    landingDepth = depth,
    apex,
}: Jump): Key[] => {
    const [distanceX, climbCm, distanceZ] = subtract(to, from);
    const takeOff: Posture = {
        at: [0.2 * (distanceX - climbCm), TAKE_OFF_HEIGHT_CM, 0.2 * distanceZ],
        lean: 3 + 0.2 * distanceX,
        legs: { ...STANCES[stance], heel: 42 },
        arms: swingArms(105),
    };
    const top: Posture = {
        at: [distanceX / 2 - climbCm / 5, TAKE_OFF_HEIGHT_CM + riseCm, distanceZ / 2],
        legs: { ...FLIGHT_LEG, out: 0.7 * (STANCES[stance].foot[2] - SIZE.hipOut) },
        arms: swingArms(110),
        ...apex,
    };
    const touchdown: Posture = {
        at: [-6 - 0.2 * distanceX, 92 - 0.45 * climbCm - 0.08 * distanceX, -0.15 * distanceZ],
        lean: 12 + climbCm / 3,
        legs: { ...STANCES[stance], heel: 16 },
        arms: swingArms(60),
    };
    return [
        stopAtPose(movePose(poseCrouch(depth, stance, swingArms(-50)), from), 0.35 + 0.4 * depth),
        ...flight(movePose(takeOff, from), movePose(top, from), movePose(touchdown, to)),
        stopAtPose(
            movePose(poseCrouch(landingDepth, stance, swingArms(62)), to),
            0.12 + 0.25 * landingDepth,
            0.1,
        ),
    ];
};

export const standAt = (position: Vec, stance: Stance = 'hip') =>
    stopAtPose(movePose(standing(stance), position), 0.55, 0.25);

/** Removes the arm swing from `keys`, so that a load poses the arms. */
export const clearArms = (keys: readonly Key[]) =>
    keys.map((key): Key => ({ ...key, arms: undefined }));

export const liftLeftLeg = (keys: readonly Key[]) =>
    keys.map((key): Key => ({ ...key, at: add(key.at, [0, 0, 6]), leftLeg: FREE_LEG }));
