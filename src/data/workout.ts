import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { namesOf } from '@src/core/timer/liveSession';
import type { Routine } from '@src/core/routines/routine';
import { createExerciseService } from '@src/services/exercises';
import { createWorkoutRunner, type WorkoutState } from '@src/services/workout/runner';
import { useService } from './context';
import { useProfile } from './profile';
import { useSettings } from './settings';

export const useWorkoutControls = () => useService(createWorkoutRunner);

/** Changes at each phase and command, never on a tick. */
export const useWorkoutState = <T>(select: (state: WorkoutState) => T): T =>
    useStore(useWorkoutControls().store, select);

/** A routine, or a workout that has none. */
export type Startable = Pick<Routine, 'name' | 'items' | 'blocks'> &
    Partial<Pick<Routine, 'id' | 'locked'>>;

export const useStartWorkout = () => {
    const runner = useWorkoutControls();
    const exercises = useService(createExerciseService);
    const { language } = useProfile();
    const [{ getReadyS, sideSwitchS }] = useSettings();
    const liveName = useWorkoutState(({ workout }) => workout?.session.name);

    const { mutate } = useMutation({
        mutationFn: async ({ id, name, locked = false, items, blocks }: Startable) => {
            const { byId } = await exercises.library(language);
            const known = items.flatMap(({ exerciseId }) => byId.get(exerciseId) ?? []);
            await runner.start({
                routineId: id ?? null,
                name,
                locked,
                programme: { items, blocks },
                options: { getReadyS, sideSwitchS, isOpenEnded: items.length === 0 },
                names: namesOf(known),
            });
        },
    });
    return { start: mutate, liveName };
};
