import { QuickTimerScreen } from '@src/screens/QuickTimer/QuickTimerScreen';
import { RoutineEditorScreen } from '@src/screens/RoutineEditor/RoutineEditorScreen';
import { RoutinesScreen } from '@src/screens/Routines/RoutinesScreen';
import { StartersScreen } from '@src/screens/Starters/StartersScreen';
import { SummaryScreen } from '@src/screens/Summary/SummaryScreen';
import { TimerScreen } from '@src/screens/Timer/TimerScreen';
import { WorkoutPlanScreen } from '@src/screens/WorkoutPlan/WorkoutPlanScreen';
import type { FeatureScreens } from './featureScreens';

export const trainingScreens: FeatureScreens = {
    drawer: { Routines: () => RoutinesScreen },
    stack: {
        RoutineEditor: () => RoutineEditorScreen,
        Starters: () => StartersScreen,
        QuickTimer: () => QuickTimerScreen,
        Timer: () => TimerScreen,
        WorkoutPlan: () => WorkoutPlanScreen,
        Summary: () => SummaryScreen,
    },
};
