import { mapValues } from 'es-toolkit';
import { asinDeg } from '../space/vector';
import { isOnLimb } from './landmarks';
import { forLimbs, type LimbName } from './limbGoal';
import type { Arm, Landmark, Leg, Pose } from './pose';
import { readArm, readLeg, refineGoal } from './readLimb';
import { landmarkOf, solveSkeleton, type Goals, type Skeleton } from './skeleton';
import { UPRIGHT } from './trunk';

const RESTING_ARM: Arm = { raise: 0, out: 8, elbow: 8 };
const STRAIGHT_LEG: Leg = { hip: 0 };
const REFINEMENTS = 3;

export interface SolvedPose {
    goals: Goals;
    skeleton: Skeleton;
}

const standsOnToes = (name: LimbName, landmark?: Landmark) =>
    !!landmark && /toes$/i.test(landmark) && isOnLimb(landmark, name);

/** Works a written pose out to numbers. Hints depend on the solution, so it takes a few rounds. */
export const readPose = (pose: Pose): SolvedPose => {
    const { at, pin = 'hips', level, arms = RESTING_ARM, legs = STRAIGHT_LEG } = pose;
    const { leftArm = arms, rightArm = arms, leftLeg = legs, rightLeg = legs } = pose;
    const written = { leftArm, rightArm, leftLeg, rightLeg };
    const angles = mapValues(UPRIGHT, (upright, name) => pose[name] ?? upright);
    const placement = { angles, pin, at, level: level?.[0], levelCm: level?.[1] ?? 0 };

    let limbs = {
        leftArm: readArm(leftArm),
        rightArm: readArm(rightArm),
        leftLeg: readLeg(leftLeg),
        rightLeg: readLeg(rightLeg),
    };
    let skeleton = solveSkeleton({ placement, ...limbs });
    for (let round = 0; round < REFINEMENTS; round++) {
        limbs = forLimbs((name) =>
            refineGoal(name, written[name], limbs[name], skeleton, skeleton[name]),
        );
        placement.angles = skeleton.angles;
        skeleton = solveSkeleton({ placement, ...limbs });
    }
    for (const name of ['leftLeg', 'rightLeg'] as const)
        if (standsOnToes(name, pin) || standsOnToes(name, placement.level))
            limbs[name].digits = Math.max(0, asinDeg(-skeleton[name].end.x[1]));

    placement.at = landmarkOf(skeleton, pin);
    if (placement.level) placement.levelCm = landmarkOf(skeleton, placement.level)[1];
    return { goals: { placement, ...limbs }, skeleton };
};
