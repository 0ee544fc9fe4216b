import { CalendarScreen } from '@src/screens/Calendar/CalendarScreen';
import { DayScreen } from '@src/screens/Day/DayScreen';
import { MilestoneScreen } from '@src/screens/Milestone/MilestoneScreen';
import { ShareWorkoutScreen } from '@src/screens/ShareWorkout/ShareWorkoutScreen';
import { StatsScreen } from '@src/screens/Stats/StatsScreen';
import { WeightScreen } from '@src/screens/Weight/WeightScreen';
import type { FeatureScreens } from './featureScreens';

export const progressScreens: FeatureScreens = {
    drawer: {
        Calendar: () => CalendarScreen,
        Weight: () => WeightScreen,
        Stats: () => StatsScreen,
    },
    stack: {
        Day: () => DayScreen,
        Milestone: () => MilestoneScreen,
        ShareWorkout: () => ShareWorkoutScreen,
    },
};
