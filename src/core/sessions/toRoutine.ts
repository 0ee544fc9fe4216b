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

const programmeFromLog = ({ exercises, blocks }: Session, newId: () => string): Programme => {
    const groups: Group[] = [];
    exercises.slice(0, PLAN_LIMITS.items.max).forEach((exercise, position) => {
        const kind = blocks.find(({ id }) => id === exercise.blockId)?.kind;
        const item = { ...itemFromLog(exercise, newId()), ...(kind && STATION_DEFAULTS[kind]) };
        if (kind && exercises[position - 1]?.blockId === exercise.blockId)
            groups.at(-1)?.items.push(item);
        else
            groups.push({
                block: kind ? { ...blockOf(kind, newId()), rounds: item.sets } : null,
                items: [item],
            });
    });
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
            : programmeFromLog(session, newId)),
        id: newId(),
        name,
        locked,
        weekdays: [],
        source: 'user',
        createdAt: now,
        updatedAt: now,
    };
};
