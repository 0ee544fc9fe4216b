import { createStore } from 'zustand/vanilla';
import type { Edit } from '@src/core/routines/edits';
import type { LoggedSet, Session } from '@src/core/sessions/session';
import { localDateOf } from '@src/core/time/localDate';
import { catchUp, pause, resume, updateLog, type Command } from '@src/core/timer/clock';
import { propagateFirstWeight } from '@src/core/timer/corrections';
import {
    endedSession,
    hasExpired,
    type LiveSession,
    type Workout,
} from '@src/core/timer/liveSession';
import { correctEntry } from '@src/core/timer/log';
import { planOf } from '@src/core/timer/plan';
import { carryOver } from '@src/core/timer/replan';
import { phaseOf, runFrom } from '@src/core/timer/run';
import type { ServiceContext } from '../context';
import { createStreakService } from '../progress/streaks';
import { createCheckpoint } from './checkpoint';
import { createGuide } from './guide';

export interface WorkoutState {
    workout: Workout | null;
    /** The workout is over but could not be written. It is kept until it can be. */
    isUnsaved: boolean;
    /** The last workout that was finished; its `session` is `null` if no set was done. */
    finished: { session: Session | null; liveSession: LiveSession } | null;
}

export type WorkoutStart = Pick<
    LiveSession,
    'routineId' | 'name' | 'locked' | 'programme' | 'options' | 'names'
> &
    Partial<Pick<LiveSession, 'initialProgramme'>>;

const IDLE: WorkoutState = { workout: null, isUnsaved: false, finished: null };

/** Owns the one live session, outside React, so that it runs on with the screen off. */
export const createWorkoutRunner = (context: ServiceContext) => {
    const { now, newId, storage, device } = context;
    const store = createStore(() => IDLE);
    const checkpoint = createCheckpoint(storage);
    const guide = createGuide(context, {
        onBeat: () => tick(),
        onRemote: (name) => send({ pause, resume }[name]),
    });

    const discard = async (finished: WorkoutState['finished'] = null) => {
        guide.stop();
        store.setState({ ...IDLE, finished });
        await checkpoint.clear();
    };

    const endSession = async (live: LiveSession, state: Session['state']) => {
        const session = endedSession(live, state);
        if (session) await context.resolve(createStreakService).saveEndedSession(session);
        if (store.getState().workout?.session.id !== live.id) return;
        await discard(state === 'completed' ? { session, liveSession: live } : null);
    };

    const isOver = ({ plan, session }: Workout) => !phaseOf(plan, session.cursor);

    /** Writes the session if it has ended, or has been paused for too long. */
    const settle = async () => {
        const { workout } = store.getState();
        if (!workout || !(isOver(workout) || hasExpired(workout.session, now()))) return;
        await endSession(workout.session, isOver(workout) ? 'completed' : 'abandoned').catch(() =>
            store.setState({ isUnsaved: true }),
        );
    };

    const publish = (workout: Workout) => {
        store.setState({ workout });
        checkpoint.save(workout.session);
        guide.follow(workout);
        void settle();
    };

    /** The workout as of now, unless it is over. */
    const catchUpWorkout = (): Workout | null => {
        const { workout } = store.getState();
        if (!workout || isOver(workout)) return null;
        const cursor = catchUp(workout.plan, workout.session.cursor, now());
        if (cursor === workout.session.cursor) return workout;
        publish({ ...workout, session: { ...workout.session, cursor } });
        return catchUpWorkout();
    };

    const tick = () => {
        if (catchUpWorkout()?.session.cursor.pausedAt !== null) return;
        guide.tick();
        checkpoint.touch(now());
    };

    const send = (command: Command) => {
        const workout = catchUpWorkout();
        if (!workout) return;
        if (hasExpired(workout.session, now())) return void settle();
        const cursor = command(workout.plan, workout.session.cursor, now());
        if (cursor !== workout.session.cursor)
            publish({ ...workout, session: { ...workout.session, cursor } });
    };

    /** `names` are those of any exercises that `edit` adds. */
    const editProgramme = (edit: Edit, names: LiveSession['names'] = {}) => {
        const workout = catchUpWorkout();
        if (!workout) return;
        const { session } = workout;
        const programme = edit(session.programme);
        const plan = planOf(programme, session.options);
        const cursor = carryOver(workout.plan, plan, session.cursor, now());
        publish({
            plan,
            session: {
                ...session,
                programme,
                cursor,
                names: { ...session.names, ...names },
            },
        });
    };

    const correctSet = (entryKey: string, set: LoggedSet) => {
        const workout = catchUpWorkout();
        const entry = workout?.session.cursor.log.find(({ key }) => key === entryKey);
        if (!workout || !entry) return;
        const weightEdit = propagateFirstWeight(workout, entry, set.weightKg);
        send(updateLog((log) => correctEntry(log, entryKey, set)));
        if (weightEdit) editProgramme(weightEdit);
    };

    device.isForeground.subscribe(() => {
        if (catchUpWorkout()) void settle();
    });

    return {
        store,
        send,
        tick,
        settle,
        discard,
        correctSet,
        edit: editProgramme,
        setVoice: guide.setVoice,

        /** At launch: reopens the saved session, paused. */
        restore: async () => {
            guide.stop();
            // An unreadable checkpoint must not keep the app from opening.
            store.setState({ workout: await checkpoint.load().catch(() => null) });
            await settle();
        },

        /** Abandons any other session first, keeping its sets. */
        start: async (request: WorkoutStart) => {
            catchUpWorkout();
            const previousWorkout = store.getState().workout;
            if (previousWorkout)
                await endSession(
                    previousWorkout.session,
                    isOver(previousWorkout) ? 'completed' : 'abandoned',
                );
            const startedAt = now();
            store.setState(IDLE);
            publish({
                plan: planOf(request.programme, request.options),
                session: {
                    ...request,
                    id: newId(),
                    startedAt,
                    date: localDateOf(startedAt),
                    initialProgramme: request.initialProgramme ?? request.programme,
                    cursor: runFrom(startedAt),
                },
            });
        },
    };
};
