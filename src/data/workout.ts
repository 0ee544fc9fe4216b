import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Exercise } from '@src/core/exercises/exercise';
import { fillMissingWeights } from '@src/core/lifting/missingWeights';
import type { Edit } from '@src/core/routines/edits';
import { namesOf } from '@src/core/timer/liveSession';
import type { Routine } from '@src/core/routines/routine';
import { createExerciseService } from '@src/services/exercises';
import { createTrainingService } from '@src/services/training';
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
    const exerciseService = useService(createExerciseService);
    const trainingService = useService(createTrainingService);
    const { language } = useProfile();
    const [{ getReadyS, sideSwitchS }] = useSettings();
    const liveName = useWorkoutState(({ workout }) => workout?.session.name);

    const { mutate } = useMutation({
        mutationFn: async ({ id, name, locked = false, items, blocks }: Startable) => {
            const { byId } = await exerciseService.library(language);
            const exercises = items.flatMap(({ exerciseId }) => byId.get(exerciseId) ?? []);
            const initialProgramme = { items, blocks };
            const recentSets = await trainingService.getRecentSets(initialProgramme);
            const programme = fillMissingWeights(exercises, recentSets)(initialProgramme);
            await runner.start({
                routineId: id ?? null,
                name,
                locked,
                programme,
                initialProgramme,
                options: { getReadyS, sideSwitchS, isOpenEnded: items.length === 0 },
                names: namesOf(exercises),
            });
        },
    });
    return { start: mutate, liveName };
};

/** Applies an `edit` that adds `exercises` to the live workout, then fills in their last weights. */
export const useInsertExercises = () => {
    const runner = useWorkoutControls();
    const trainingService = useService(createTrainingService);
    return useMutation({
        mutationFn: async ({ edit, exercises }: { edit: Edit; exercises: Exercise[] }) => {
            const { workout } = runner.store.getState();
            if (!workout) return;
            const recentSets = await trainingService.getRecentSets(edit(workout.session.programme));
            const fillWeights = fillMissingWeights(exercises, recentSets);
            runner.edit((programme) => fillWeights(edit(programme)), namesOf(exercises));
        },
    }).mutate;
};
