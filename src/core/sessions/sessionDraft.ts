import { lightFormat } from 'date-fns/lightFormat';
import type { Exercise } from '../exercises/exercise';
import { itemFor } from '../routines/defaults';
import { getPlannedAmount } from '../routines/setAmount';
import { localDateOf, SECOND_MS, parseLocalTime, type LocalDate } from '../time/localDate';
import type { LoggedExercise, Session } from './session';

const DEFAULT_DURATION_S = 45 * 60;

/** A workout that ended at `now` and has no exercises yet. */
export const createPastSession = (id: string, name: string, now: number): Session => {
    const startedAt = now - DEFAULT_DURATION_S * SECOND_MS;
    return {
        id,
        name,
        routineId: null,
        date: localDateOf(startedAt),
        startedAt,
        endedAt: now,
        durationS: DEFAULT_DURATION_S,
        state: 'completed',
        volumeKg: 0,
        exercises: [],
        blocks: [],
        snapshot: null,
        note: '',
        locked: false,
    };
};

export const createLoggedExercise = (exercise: Exercise): LoggedExercise => ({
    exerciseId: exercise.id,
    blockId: null,
    sets: [
        {
            ...getPlannedAmount(itemFor(exercise, exercise.id), 0),
            kind: 'work',
            effort: null,
            note: '',
        },
    ],
});

/** HH:mm in the phone's time zone. */
export const getStartTime = ({ startedAt }: Session): string => lightFormat(startedAt, 'HH:mm');

export const moveSessionStart = (session: Session, date: LocalDate, time: string): Session => {
    const startedAt = Math.max(0, parseLocalTime(date, time).getTime());
    return {
        ...session,
        date,
        startedAt,
        endedAt: startedAt + session.endedAt - session.startedAt,
    };
};

export const setSessionDuration = (session: Session, durationS: number): Session => ({
    ...session,
    durationS,
    endedAt: session.startedAt + durationS * SECOND_MS,
});
