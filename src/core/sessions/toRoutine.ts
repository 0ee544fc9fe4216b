import { clamp } from '../fields';
import { blockOf, itemFor, STATION_DEFAULTS } from '../routines/defaults';
import { withTargets } from '../routines/edits';
import { programmeOf, type Group } from '../routines/groups';
import {
    PLAN_LIMITS,
    type Programme,
    type Routine,
    type RoutineItem,
    type SetTarget,
} from '../routines/routine';
import type { LoggedExercise, LoggedSet, Session } from './session';

const USUAL = { sets: 3, workS: 40, restS: 90 };

/** `LOG_LIMITS` are wider than `PLAN_LIMITS`, so a logged set is clamped to become a target. */
export const clampToTarget = ({ kind, reps, weightKg }: LoggedSet): SetTarget => ({
    kind,
    reps: reps === null ? null : clamp(reps, PLAN_LIMITS.reps),
    weightKg: weightKg === null ? null : clamp(weightKg, PLAN_LIMITS.weightKg),
});

const itemFromLog = ({ exerciseId, sets }: LoggedExercise, id: string): RoutineItem => {
    const { reps, durationS, distanceM } = sets.at(-1) ?? {};
    const isHold = !reps && !distanceM && !!durationS;
    const defaults = {
        ...USUAL,
        ...(!reps && durationS && { workS: clamp(Math.round(durationS), PLAN_LIMITS.seconds) }),
        distanceM: clamp(Math.round(distanceM ?? 0), PLAN_LIMITS.distanceM),
    };
    const item = itemFor(
        { id: exerciseId, measure: distanceM ? 'distance' : 'time', oneSided: false, defaults },
        id,
    );
    const targets = sets.map(clampToTarget);
    // Nobody timed these sets, so the user keeps setting the pace.
    return withTargets({ ...item, pace: isHold || distanceM ? item.pace : 'selfPaced' }, targets);
};

/** Exercises and blocks that `snapshot` contains keep their planned times. */
const buildProgrammeFromLog = (
    { exercises, blocks, snapshot }: Session,
    newId: () => string,
): Programme => {
    const groups: Group[] = [];
    for (const [index, exercise] of exercises.slice(0, PLAN_LIMITS.items.max).entries()) {
        const { exerciseId, blockId, sets } = exercise;
        const kind = blocks.find(({ id }) => id === blockId)?.kind;
        const plannedItem = snapshot?.items.find(
            (item) => item.exerciseId === exerciseId && item.blockId === blockId,
        );
        const item = plannedItem
            ? withTargets({ ...plannedItem, id: newId() }, sets.map(clampToTarget))
            : { ...itemFromLog(exercise, newId()), ...(kind && STATION_DEFAULTS[kind]) };

        if (!kind) groups.push({ block: null, items: [item] });
        else if (exercises[index - 1]?.blockId === blockId) groups.at(-1)?.items.push(item);
        else {
            const defaultBlock = { ...blockOf(kind, newId()), rounds: item.sets };
            const plannedBlock = snapshot?.blocks.find(({ id }) => id === blockId);
            groups.push({
                block: plannedBlock ? { ...plannedBlock, id: defaultBlock.id } : defaultBlock,
                items: [item],
            });
        }
    }
    return programmeOf(groups);
};

/** Gives each planned exercise the figures that were really lifted. */
const withLoggedFigures = ({ items, blocks }: Programme, { exercises }: Session): Programme => {
    const unused = [...exercises];
    return {
        blocks,
        items: items.map((item) => {
            const position = unused.findIndex(({ exerciseId }) => exerciseId === item.exerciseId);
            const [logged] = position < 0 ? [] : unused.splice(position, 1);
            if (!logged) return item;
            const { sets, reps, weightKg, setTargets } = itemFromLog(logged, item.id);
            return { ...item, sets, reps, weightKg, setTargets };
        }),
    };
};

export const routineFromSession = (session: Session, newId: () => string, now: number): Routine => {
    const { snapshot, exercises, name, locked } = session;
    const followsSnapshot =
        snapshot &&
        exercises.every((logged) =>
            snapshot.items.some(({ exerciseId }) => exerciseId === logged.exerciseId),
        );
    return {
        ...(followsSnapshot
            ? withLoggedFigures(snapshot, session)
            : buildProgrammeFromLog(session, newId)),
        id: newId(),
        name,
        locked,
        weekdays: [],
        source: 'user',
        createdAt: now,
        updatedAt: now,
    };
};
