import { addItems } from '@src/core/routines/edits';
import type { Programme, RoutineItem } from '@src/core/routines/routine';
import { useInsertExercises } from '@src/data/workout';
import { useItemPicker } from './useItemPicker';

/** Sets of reps are added self-paced, so that none is credited while the user is still setting up. */
export const useAddToLiveWorkout = (programme: Programme) => {
    const insertExercises = useInsertExercises();
    const pickItems = useItemPicker(programme);
    return () =>
        pickItems((items, exercises) => {
            const pacedItems = items.map((item): RoutineItem =>
                item.reps === null ? item : { ...item, pace: 'selfPaced' },
            );
            insertExercises({ edit: addItems(pacedItems), exercises });
        });
};
