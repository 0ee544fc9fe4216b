import { ExerciseScreen } from '@src/screens/Exercise/ExerciseScreen';
import { ExercisesScreen } from '@src/screens/Exercises/ExercisesScreen';
import { PickExercisesScreen } from '@src/screens/PickExercises/PickExercisesScreen';
import type { FeatureScreens } from './featureScreens';

export const exercisesScreens: FeatureScreens = {
    drawer: { Exercises: () => ExercisesScreen },
    stack: { Exercise: () => ExerciseScreen, PickExercises: () => PickExercisesScreen },
};
