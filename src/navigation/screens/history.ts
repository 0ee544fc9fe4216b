import { ExerciseProgressScreen } from '@src/screens/ExerciseProgress/ExerciseProgressScreen';
import { HistoryScreen } from '@src/screens/History/HistoryScreen';
import { WorkoutScreen } from '@src/screens/Workout/WorkoutScreen';
import { WorkoutEditorScreen } from '@src/screens/WorkoutEditor/WorkoutEditorScreen';
import type { FeatureScreens } from './featureScreens';

export const historyScreens: FeatureScreens = {
    drawer: { History: () => HistoryScreen },
    stack: {
        Workout: () => WorkoutScreen,
        WorkoutEditor: () => WorkoutEditorScreen,
        ExerciseProgress: () => ExerciseProgressScreen,
    },
};
