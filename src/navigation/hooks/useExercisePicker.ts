import type { Exercise } from '@src/core/exercises/exercise';
import { useSetPickHandler } from '@src/data/exercisePick';
import { useNavigator } from '../params';

export const useExercisePicker = () => {
    const navigator = useNavigator();
    const setPickHandler = useSetPickHandler();
    return {
        pickSeveral: (onPick: (exercises: Exercise[]) => void) => {
            setPickHandler(onPick);
            navigator.navigate('PickExercises', {});
        },
        pickInsteadOf: (replacing: string, onPick: (exercise: Exercise) => void) => {
            setPickHandler((exercises) => exercises.slice(0, 1).forEach(onPick));
            navigator.navigate('PickExercises', { replacing });
        },
    };
};
