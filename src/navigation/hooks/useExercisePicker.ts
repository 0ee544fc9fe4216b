import type { Exercise } from '@src/core/exercises/exercise';
import { useExercisePick } from '@src/data/exercisePick';
import { useNavigator } from '../params';

export const useExercisePicker = () => {
    const navigator = useNavigator();
    const { expect } = useExercisePick();
    return {
        pickSeveral: (onPick: (exercises: Exercise[]) => void) => {
            expect(onPick);
            navigator.navigate('PickExercises', {});
        },
        pickInsteadOf: (replacing: string, onPick: (exercise: Exercise) => void) => {
            expect((exercises) => exercises.slice(0, 1).forEach(onPick));
            navigator.navigate('PickExercises', { replacing });
        },
    };
};
