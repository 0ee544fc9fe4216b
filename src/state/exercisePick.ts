import { createStore } from 'zustand/vanilla';
import type { Exercise } from '@src/core/exercises/exercise';

/** Where the picker's choice goes: a route's params cannot carry a function. */
export const createExercisePickStore = () =>
    createStore<{ onPick?: (exercises: Exercise[]) => void }>(() => ({}));
