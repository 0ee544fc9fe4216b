import { pointIn } from '../space/frame';
import { add, between, type Vec } from '../space/vector';
import type { Limb } from './chain';
import type { LimbName } from './limbGoal';
import { SIDES, type Landmark, type LimbPoint, type PairedPoint } from './pose';
import { BALL, GRIP, HEEL, MID_SOLE, PAD_RADIUS_CM } from './proportions';
import type { Trunk } from './trunk';

const underPad = (limb: Limb, pad: Vec) => add(pointIn(limb.end, pad), [0, -PAD_RADIUS_CM, 0]);

export const POINT_OF: Record<LimbPoint, (limb: Limb) => Vec> = {
    Shoulder: (limb) => limb.upper.origin,
    Elbow: (limb) => limb.lower.origin,
    Hand: (limb) => pointIn(limb.end, GRIP),
    Knee: (limb) => limb.lower.origin,
    Ankle: (limb) => limb.end.origin,
    Heel: (limb) => underPad(limb, HEEL),
    Foot: (limb) => pointIn(limb.end, MID_SOLE),
    Toes: (limb) => underPad(limb, BALL),
};

const POINTS: readonly (readonly [LimbPoint, 'Arm' | 'Leg', PairedPoint?])[] = [
    ['Shoulder', 'Arm'],
    ['Elbow', 'Arm', 'elbows'],
    ['Hand', 'Arm', 'hands'],
    ['Knee', 'Leg', 'knees'],
    ['Ankle', 'Leg', 'ankles'],
    ['Heel', 'Leg', 'heels'],
    ['Foot', 'Leg', 'feet'],
    ['Toes', 'Leg', 'toes'],
];

const ON_LIMBS = new Map<Landmark, { point: LimbPoint; limbs: readonly [LimbName, LimbName?] }>();
for (const [point, limb, pair] of POINTS) {
    for (const side of SIDES) ON_LIMBS.set(`${side}${point}`, { point, limbs: [`${side}${limb}`] });
    if (pair) ON_LIMBS.set(pair, { point, limbs: [`left${limb}`, `right${limb}`] });
}

export const isOnLimb = (landmark: Landmark, name: LimbName) =>
    ON_LIMBS.get(landmark)?.limbs.includes(name) ?? false;

/** Asks only for the limbs that the landmark is on. */
export const findLandmark = (
    landmark: Landmark,
    trunk: Trunk,
    limbOf: (name: LimbName) => Limb,
): Vec => {
    const place = ON_LIMBS.get(landmark);
    if (!place) {
        if (landmark === 'hips') return trunk.hips.origin;
        return landmark === 'head' ? trunk.head.origin : trunk.chest.origin;
    }
    const [first, second] = place.limbs;
    const locate = (name: LimbName) => POINT_OF[place.point](limbOf(name));
    return second ? between(locate(first), locate(second)) : locate(first);
};
