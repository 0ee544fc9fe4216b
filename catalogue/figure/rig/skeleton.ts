import { placed, WORLD } from '../space/frame';
import { add, along, magnitude, subtract, type Vec } from '../space/vector';
import type { Limb } from './chain';
import { findLandmark, isOnLimb, POINT_OF } from './landmarks';
import {
    aimEnd,
    chainOf,
    forLimbs,
    isArm,
    LIMBS,
    plantedEnd,
    reachTarget,
    rootOf,
    solveLimb,
    type LimbGoal,
    type LimbName,
} from './limbGoal';
import type { Landmark, TrunkAngles } from './pose';
import { SIZE } from './proportions';
import { solveTrunk, type Trunk } from './trunk';

export interface Placement {
    angles: TrunkAngles;
    pin: Landmark;
    at: Vec;
    level?: Landmark;
    levelCm: number;
}

/** A pose as numbers. */
export interface Goals extends Record<LimbName, LimbGoal> {
    placement: Placement;
}

export interface Skeleton extends Trunk, Record<LimbName, Limb> {
    angles: TrunkAngles;
}

const { abs, hypot, max, min, sign, sqrt } = Math;

/** A straight limb keeps a trace of bend, which stops its joint from snapping. */
const SLACK_CM = 0.05;
const MOST_LEAN_STEP = 20;

export const landmarkOf = (skeleton: Skeleton, landmark: Landmark) =>
    findLandmark(landmark, skeleton, (name) => skeleton[name]);

const fromHips = (goals: Goals, angles: TrunkAngles) => {
    const trunk = solveTrunk(angles, WORLD.origin);
    return (landmark: Landmark) =>
        findLandmark(landmark, trunk, (name) => solveLimb(name, trunk, goals[name]));
};

/** Newton's method on the lean, from the written one. */
const levelled = (goals: Goals): TrunkAngles => {
    const { angles, pin, at, level, levelCm } = goals.placement;
    if (!level) return angles;
    const errorAt = (lean: number) => {
        const find = fromHips(goals, { ...angles, lean });
        return at[1] + find(level)[1] - find(pin)[1] - levelCm;
    };
    let { lean } = angles;
    for (let round = 0; round < 8; round++) {
        const error = errorAt(lean);
        if (abs(error) < 0.01) break;
        const slope = (errorAt(lean + 0.1) - error) / 0.1;
        if (abs(slope) < 0.01) break;
        lean -= max(-MOST_LEAN_STEP, min(MOST_LEAN_STEP, error / slope));
    }
    return { ...angles, lean };
};

/** How the body must move for a planted or fixed limb to reach: plumb where that is enough. */
const shortfall = (name: LimbName, trunk: Trunk, goal: LimbGoal): Vec | undefined => {
    if (goal.kind === 'angles' || (goal.kind === 'reach' && !goal.isFixed)) return undefined;
    const { upperCm, lowerCm } = chainOf(name);
    const isPlanted = goal.kind === 'plant';
    const reachCm = (isPlanted ? upperCm + lowerCm : SIZE.reach) - SLACK_CM;
    const target = isPlanted ? plantedEnd(name, goal).origin : reachTarget(name, trunk, goal);
    const span = subtract(target, rootOf(name, trunk, goal.girdle).origin);
    const spanCm = magnitude(span);
    if (spanCm < reachCm + 0.01) return undefined;
    const flatCm = hypot(span[0], span[2]);
    if (flatCm > 0.85 * reachCm) return along(WORLD.origin, span, 1 - reachCm / spanCm);
    return [0, span[1] - sign(span[1]) * sqrt(reachCm ** 2 - flatCm ** 2), 0];
};

const keptAboveFloor = (name: LimbName, limb: Limb) => {
    const lowest = isArm(name)
        ? POINT_OF.Hand(limb)[1]
        : min(POINT_OF.Heel(limb)[1], POINT_OF.Toes(limb)[1]);
    if (lowest >= 0) return limb;
    const lifted = placed(limb.end, add(limb.end.origin, [0, -lowest, 0]));
    return aimEnd(name, limb.upper, lifted, limb.upper.z);
};

export const solveSkeleton = (goals: Goals): Skeleton => {
    const { pin, at } = goals.placement;
    const angles = levelled(goals);
    let trunk = solveTrunk(
        angles,
        pin === 'hips' ? at : subtract(at, fromHips(goals, angles)(pin)),
    );
    for (let round = 0, isSettled = false; round < 4 && !isSettled; round++) {
        isSettled = true;
        for (const name of LIMBS) {
            const move = shortfall(name, trunk, goals[name]);
            if (!move) continue;
            trunk = solveTrunk(angles, add(trunk.hips.origin, move));
            isSettled = false;
        }
    }
    const limbs = forLimbs((name) => {
        const limb = solveLimb(name, trunk, goals[name]);
        return goals[name].kind === 'plant' || isOnLimb(pin, name)
            ? limb
            : keptAboveFloor(name, limb);
    });
    return { ...trunk, ...limbs, angles };
};
