import { endAnglesOf } from '../rig/chain';
import { isOnLimb } from '../rig/landmarks';
import {
    isArm,
    LIMBS,
    rootOf,
    sided,
    swingBase,
    type AnglesGoal,
    type LimbGoal,
    type LimbName,
    type ReachGoal,
} from '../rig/limbGoal';
import type { Anchor, Landmark } from '../rig/pose';
import { BALL, GRIP, HEEL } from '../rig/proportions';
import { nearestTurn } from '../rig/readLimb';
import type { SolvedPose } from '../rig/readPose';
import { landmarkOf, type Placement } from '../rig/skeleton';
import { anchorFrame } from '../rig/trunk';
import { localHeading, localPoint, pitched, pointIn, rolled, WORLD, yawed } from '../space/frame';
import { asinDeg, atanDeg, distance, dot, subtract, type Vec } from '../space/vector';

/** A point that moves less than this between two keys is meant to stay where it is. */
const STILL_CM = 3;

/** Restates any key in the terms chosen for one move. */
type Restate<Value> = (key: SolvedPose) => Value;

const isInWorld = (goal: LimbGoal) =>
    goal.kind === 'plant' || (goal.kind === 'reach' && goal.anchor === 'world');

/** A landmark can place the body only while its limb is posed from the body. */
export const canPin = (landmark: Landmark, { goals }: SolvedPose) =>
    !LIMBS.some(
        (name) =>
            isOnLimb(landmark, name) && !landmark.endsWith('Shoulder') && isInWorld(goals[name]),
    );

export const placementTerms = (from: SolvedPose, to: SolvedPose): Restate<Placement> => {
    const first = from.goals.placement;
    const second = to.goals.placement;
    const staysPut = (landmark: Landmark) =>
        canPin(landmark, from) &&
        canPin(landmark, to) &&
        distance(landmarkOf(from.skeleton, landmark), landmarkOf(to.skeleton, landmark)) < STILL_CM;
    const isSamePin = first.pin === second.pin;
    const pin = isSamePin ? first.pin : ([first.pin, second.pin].find(staysPut) ?? 'hips');
    const level = isSamePin && first.level === second.level ? first.level : undefined;
    return ({ skeleton }) => ({
        angles: skeleton.angles,
        pin,
        at: landmarkOf(skeleton, pin),
        level,
        levelCm: level ? landmarkOf(skeleton, level)[1] : 0,
    });
};

const asReach =
    (name: LimbName, anchor: Anchor, effector: Vec, isFixed = false): Restate<ReachGoal> =>
    ({ skeleton, goals }) => {
        const { girdle, digits } = goals[name];
        const limb = skeleton[name];
        return {
            kind: 'reach',
            girdle,
            digits,
            anchor,
            isFixed,
            effector,
            target: localPoint(
                sided(name, anchorFrame(skeleton, anchor)),
                pointIn(limb.end, effector),
            ),
            hinge: localHeading(rootOf(name, skeleton, girdle), limb.upper.z),
            endAngles: endAnglesOf(limb),
        };
    };

const asAngles =
    (name: LimbName, like: AnglesGoal): Restate<AnglesGoal> =>
    ({ skeleton, goals }) => {
        const goal = goals[name];
        const keepsWidth = like.handOut !== undefined;
        if (
            goal.kind === 'angles' &&
            goal.isPlumb === like.isPlumb &&
            keepsWidth === (goal.handOut !== undefined)
        )
            return goal;
        const { girdle, digits } = goal;
        const limb = skeleton[name];
        const base = swingBase(name, skeleton, { girdle, isPlumb: like.isPlumb });
        const inPlane = yawed(base, like.plane);
        const bone = localHeading(inPlane, limb.upper.y);
        const raise = nearestTurn(atanDeg(-bone[0], bone[1]), like.isPlumb ? like.raise : 70);
        const out = -asinDeg(bone[2]);
        const front = localHeading(rolled(pitched(inPlane, raise), -out), limb.upper.x);
        const fromMidline = subtract(pointIn(limb.end, GRIP), skeleton.chest.origin);
        return {
            ...like,
            girdle,
            digits,
            raise,
            out,
            rotate: nearestTurn(atanDeg(front[2], front[0]) + like.plane, like.rotate),
            flexion: limb.flexion,
            handOut: keepsWidth ? dot(fromMidline, base.z) : undefined,
            endAngles: endAnglesOf(limb),
        };
    };

/** Chooses how a limb is interpolated between two keys that may be written differently. */
export const limbTerms = (
    name: LimbName,
    from: SolvedPose,
    to: SolvedPose,
    { pin, level }: Placement,
): Restate<LimbGoal> => {
    const first = from.goals[name];
    const second = to.goals[name];
    if (first.kind === 'plant' && second.kind === 'plant') return ({ goals }) => goals[name];
    const tip = isArm(name) ? GRIP : WORLD.origin;
    if (first.kind === 'reach' && second.kind === 'reach' && first.anchor === second.anchor)
        return asReach(name, first.anchor, tip, first.isFixed && second.isFixed);

    const placesBody = isOnLimb(pin, name) || (!!level && isOnLimb(level, name));
    const isWrittenAlike = first.kind === 'angles' && second.kind === 'angles';
    const contact = (isArm(name) ? [GRIP] : [BALL, HEEL]).find((point) => {
        const start = pointIn(from.skeleton[name].end, point);
        const isStill = distance(start, pointIn(to.skeleton[name].end, point)) < STILL_CM;
        return isStill && (!isWrittenAlike || start[1] < 2 * STILL_CM);
    });
    if (contact && !placesBody) return asReach(name, 'world', contact);

    const swings = [first, second].filter((goal) => goal.kind === 'angles');
    const swing = swings.find((goal) => goal.handOut === undefined) ?? swings[0];
    if (swing) return asAngles(name, swing);
    return asReach(name, isInWorld(first) || isInWorld(second) ? 'world' : 'shoulders', tip);
};
