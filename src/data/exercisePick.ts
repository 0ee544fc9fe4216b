import { useState } from 'react';
import type { Exercise } from '@src/core/exercises/exercise';
import { createExercisePickStore } from '@src/state/exercisePick';
import { useService } from './context';

/** Call the returned function before opening the picker. */
export const useSetPickHandler = () => {
    const store = useService(createExercisePickStore);
    return (onPick: (exercises: Exercise[]) => void) => store.setState({ onPick });
};

/** The handler that was set when the caller mounted, since a second picker can open above it. */
export const usePickHandler = () => {
    const store = useService(createExercisePickStore);
    const [{ onPick }] = useState(store.getState);
    return onPick;
};
