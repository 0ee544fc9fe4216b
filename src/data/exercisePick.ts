import type { Exercise } from '@src/core/exercises/exercise';
import { createExercisePickStore } from '@src/state/exercisePick';
import { useService } from './context';

/** A screen calls `expect` and opens the picker, which calls `deliver`. */
export const useExercisePick = () => {
    const store = useService(createExercisePickStore);
    return {
        expect: (onPick: (exercises: Exercise[]) => void) => store.setState({ onPick }),
        deliver: (exercises: Exercise[]) => store.getState().onPick?.(exercises),
    };
};
