import type { Key, Posture } from '@catalogue/figure/motion';
import type { Leg, LegPlant } from '@catalogue/figure/rig/pose';
import { pointIn, WORLD, yawed } from '@catalogue/figure/space/frame';
import { along, cosDeg, sinDeg, type Vec } from '@catalogue/figure/space/vector';
import { movePose } from '@catalogue/figure/timeline/movePose';
import { KNEE_CM, quadruped } from '../../shared/floor';
import { standing, TALL_CM } from '../../shared/standing';

/** Visits `poses` in order and then in reverse, stopping only at the first and the last. */
export const createRoundTrip = (poses: readonly Key[], outS = 1.2, backS = 1.4): Key[] => {
    const moveCount = poses.length - 1;
    const addTiming = (pose: Key, seconds: number, isEnd: boolean): Key => ({
        moveS: seconds / moveCount,
        ...(isEnd ? { holdS: 0.25 } : { flows: true }),
        ...pose,
    });
    return [
        ...poses.map((pose, index) =>
            addTiming(pose, index === 0 ? backS : outS, index % moveCount === 0),
        ),
        ...poses
            .slice(1, -1)
            .reverse()
            .map((pose) => addTiming(pose, backS, false)),
    ];
};

export const translateKeys = (keys: readonly Key[], offset: Vec) =>
    keys.map((key) => movePose(key, offset));

/** Rotates `key` and its planted feet `degrees` to the right about the origin. */
export const rotateKey = (key: Key, degrees: number): Key => {
    const rotatePoint = (point: Vec, angle: number) => pointIn(yawed(WORLD, angle), point);
    const rotateLeg = (leg: Leg | undefined, angle: number) =>
        leg && 'foot' in leg
            ? { ...leg, foot: rotatePoint(leg.foot, angle), turn: (leg.turn ?? 0) + angle }
            : leg;
    return {
        ...key,
        at: rotatePoint(key.at, degrees),
        loose: key.loose && rotatePoint(key.loose, degrees),
        turn: degrees,
        rightLeg: rotateLeg(key.rightLeg ?? key.legs, degrees),
        leftLeg: rotateLeg(key.leftLeg ?? key.legs, -degrees),
    };
};

/** The three steps between facing forward and facing back, or the reverse. */
export const createTurnKeys = (isReturning: boolean): Key[] => {
    const steps = [
        [90, 0],
        [90, 90],
        [180, 90],
    ].map(([right = 0, left = 0]): Key => ({
        ...rotateKey(standing(), (right + left) / 2),
        rightLeg: rotateKey(standing(), right).rightLeg,
        leftLeg: rotateKey(standing(), left).leftLeg,
        moveS: 0.28,
    }));
    return isReturning ? steps.reverse() : steps;
};

/** Rocks about the ball of the foot both ways, so that the heel can hang below an edge. */
export const pivotOnForefoot = (rotateLeg: LegPlant, heel: number): LegPlant => {
    const slope = rotateLeg.slope ?? 0;
    const dropCm = 16.5 * sinDeg(Math.min(0, heel));
    return {
        ...rotateLeg,
        heel,
        foot: along(rotateLeg.foot, [-sinDeg(slope), cosDeg(slope), 0], dropCm),
    };
};

/** An airborne foot between two planted positions. */
export const liftFoot = (foot: Vec, heel = 30): LegPlant => ({ foot, heel, slides: true });

/** The right leg is free to work. */
export const ON_LEFT_LEG: Posture = {
    at: [-3, TALL_CM, -4],
    leftLeg: { foot: [0, 0, 9], turn: 5 },
    tilt: -5,
    sideBend: 7,
    rightLeg: { hip: 12, knee: 24, point: -12, isPlumb: true },
};

/** On all fours with the right leg free to work. */
export const ON_LEFT_KNEE: Posture = { ...quadruped(), pin: 'leftKnee', at: [0, KNEE_CM, -9] };

export const FLOOR_VIEW = [74, 12] as const;
