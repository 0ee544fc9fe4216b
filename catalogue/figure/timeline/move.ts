import type { Key } from '../motion';
import { forLimbs, type LimbGoal } from '../rig/limbGoal';
import type { SolvedPose } from '../rig/readPose';
import { landmarkOf, solveSkeleton } from '../rig/skeleton';
import { lerp, sinDeg, smoothStep, type Vec } from '../space/vector';
import { limbTerms, placementTerms } from './commonTerms';
import { curve } from './curve';

export interface SolvedKey extends SolvedPose {
    key: Key;
}

export interface Instant extends SolvedPose {
    loose?: Vec;
    dial?: number;
    abdomenCm?: number;
}

const { hypot, min } = Math;
const SHORTEST_STEP_CM = 1;
const HIGHEST_STEP_CM = 9;

export const moveSecondsOf = (key: Key) => key.moveS ?? 1;

/** Lifts a planted hand or foot on its way to another place, clear of a box's edge. */
const stepping = (from: LimbGoal, to: LimbGoal, glide: (share: number) => LimbGoal) => {
    if (from.kind !== 'plant' || to.kind !== 'plant' || from.slides || to.slides) return glide;
    const [startX, startY, startZ] = from.target;
    const [endX, endY, endZ] = to.target;
    const lengthCm = hypot(endX - startX, endZ - startZ);
    if (lengthCm < SHORTEST_STEP_CM) return glide;
    return (share: number): LimbGoal => {
        const goal = glide(share);
        if (goal.kind !== 'plant') return goal;
        const [x, , z] = goal.target;
        const covered = min(1, hypot(x - startX, z - startZ) / lengthCm);
        const climbed = endY > startY ? smoothStep(0, 0.5, share) : smoothStep(0.5, 1, share);
        const liftCm = min(HIGHEST_STEP_CM, lengthCm / 2) * sinDeg(180 * covered) ** 0.6;
        return { ...goal, target: [x, lerp(startY, endY, climbed) + liftCm, z] };
    };
};

/** The figure at any share of the way from one key to the next. */
export const planMove = (before: SolvedKey, from: SolvedKey, to: SolvedKey, after: SolvedKey) => {
    const moveS = moveSecondsOf(to.key);
    const follow = <Value>(
        read: (key: SolvedKey) => Value,
        isAlike: (value: Value) => boolean = () => true,
    ) => {
        const beyond = ({ key }: SolvedKey, neighbour: SolvedKey, neighbourS: number) => {
            if (!key.flows || key.holdS) return undefined;
            const value = read(neighbour);
            return { value: isAlike(value) ? value : undefined, pace: moveS / neighbourS };
        };
        return curve(
            read(from),
            read(to),
            beyond(from, before, moveSecondsOf(from.key)),
            beyond(to, after, moveSecondsOf(after.key)),
        );
    };

    const placementOf = placementTerms(from, to);
    const placementAt = follow(placementOf);
    const limbAt = forLimbs((name) => {
        const goalOf = limbTerms(name, from, to, placementOf(from));
        const start = goalOf(from);
        return stepping(
            start,
            goalOf(to),
            follow(goalOf, ({ kind }) => kind === start.kind),
        );
    });
    const dialAt = follow(({ key }) => key.dial ?? 0);
    const getAbdomenCm = follow(({ key }) => key.abdomenCm ?? 0);
    const looseAt =
        (from.key.loose ?? to.key.loose) &&
        follow(({ key, skeleton }) => key.loose ?? landmarkOf(skeleton, 'hands'));

    return (share: number): Instant => {
        const goals = { placement: placementAt(share), ...forLimbs((name) => limbAt[name](share)) };
        return {
            goals,
            skeleton: solveSkeleton(goals),
            dial: dialAt(share),
            abdomenCm: getAbdomenCm(share),
            loose: looseAt?.(share),
        };
    };
};
