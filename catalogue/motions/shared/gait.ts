import type { Motion, Posture } from '@catalogue/figure/motion';
import type { ArmAngles, LegPlant } from '@catalogue/figure/rig/pose';
import { cosDeg, lerp, sinDeg, smoothStep } from '@catalogue/figure/space/vector';
import { cycle } from './tempo';

export interface Gait {
    /** The length and time of two steps. A negative length goes backward. */
    strideCm: number;
    strideS: number;
    /** Sixteenths of a stride that a foot is down: over 8 walks, under 8 runs. */
    contact: number;
    hipsCm: number;
    /** How far the hips rise over the standing foot; negative sinks onto it, as in running. */
    bobCm: number;
    liftCm: number;
    /** The heel's angle as the foot lands and as it leaves. */
    heel: readonly [number, number];
    lean: number;
    armSwing: number;
    elbow: number;
    /** Moves the footfalls ahead of the hips; negative for pushing a sled. */
    aheadCm?: number;
    footOut?: number;
    /** The height of the ground under the figure, and the degrees that it rises ahead. */
    groundCm?: number;
    slope?: number;
}

export const WALK: Gait = {
    strideCm: 116,
    strideS: 1.15,
    contact: 10,
    hipsCm: 90.6,
    bobCm: 1.4,
    liftCm: 5,
    heel: [-16, 48],
    lean: 2,
    armSwing: 16,
    elbow: 16,
};
export const RUN: Gait = {
    strideCm: 210,
    strideS: 0.75,
    contact: 5,
    hipsCm: 90.5,
    bobCm: -3.5,
    liftCm: 27,
    heel: [-4, 52],
    lean: 8,
    armSwing: 34,
    elbow: 88,
};

const KEYS = 16;

/**
 * One stride on the spot while the floor passes. `carry` overrides the pose at each phase (0 is the
 * right foot's landing); `x` is how far the figure has travelled, to add to targets in the world.
 */
export const gait = (
    style: Gait,
    carry: (phase: number, x: number) => Partial<Posture> = () => ({}),
): Pick<Motion, 'keys' | 'travel'> => {
    const {
        aheadCm = 0,
        footOut = 9,
        groundCm = 0,
        slope = 0,
        heel: [landing, leaving],
    } = style;
    const strideCm = Math.abs(style.strideCm);
    const way = style.strideCm < 0 ? -1 : 1;
    const down = style.contact / KEYS;
    const groundAt = (x: number) => groundCm + (x * sinDeg(slope)) / cosDeg(slope);

    const leg = (time: number, startsAt: number): LegPlant => {
        const lap = Math.floor(time - startsAt);
        const own = time - startsAt - lap;
        const swing = Math.max(0, (own - down) / (1 - down));
        const x = aheadCm + strideCm * (lap + startsAt + 0.44 * down + smoothStep(0, 1, swing));
        const resting = Math.max(0, landing);
        const heel =
            own <= down
                ? lerp(
                      lerp(landing, resting, smoothStep(0, 0.2, own / down)),
                      leaving,
                      smoothStep(0.45, 1.15, own / down) / smoothStep(0.45, 1.15, 1),
                  )
                : lerp(leaving, landing, smoothStep(0.1, 0.95, swing)) +
                  style.liftCm * sinDeg(180 * swing) * (strideCm / 200);
        return {
            foot: [x, groundAt(x) + style.liftCm * sinDeg(180 * swing ** 0.8), footOut],
            heel,
            slope,
            turn: 4,
            slides: swing > 0,
        };
    };
    const arm = (forward: number): ArmAngles => ({
        raise: style.armSwing * (forward - 0.3),
        out: 8,
        rotate: -style.elbow / 6,
        elbow: style.elbow + 10 * forward,
        isFist: style.elbow > 60,
    });

    const poseAt = (phase: number): Posture => {
        const time = way * phase;
        const x = strideCm * time;
        const swing = cosDeg(360 * (time + 0.5 - Math.min(0.5, down + 0.08)));
        const carried = carry(phase, x);
        return {
            at: [x, groundAt(x) + style.hipsCm + style.bobCm * cosDeg(720 * (time - down / 2)), 0],
            lean: style.lean,
            nod: -style.lean / 2,
            twist: carried.arms ? 0 : (swing * style.armSwing) / 4,
            rightLeg: leg(time, 0),
            leftLeg: leg(time, 0.5),
            ...(carried.arms ? {} : { leftArm: arm(swing), rightArm: arm(-swing) }),
            ...carried,
        };
    };
    return {
        keys: cycle(style.strideS, poseAt, KEYS),
        travel: [style.strideCm, groundAt(style.strideCm) - groundCm, 0],
    };
};
