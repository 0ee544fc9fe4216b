import type { ComponentType } from 'react';
import { AboutScreen } from '@src/screens/About/AboutScreen';
import { AddFoodScreen } from '@src/screens/AddFood/AddFoodScreen';
import { BackupScreen } from '@src/screens/Backup/BackupScreen';
import { BarcodeScreen } from '@src/screens/Barcode/BarcodeScreen';
import { CalendarScreen } from '@src/screens/Calendar/CalendarScreen';
import { CoachScreen } from '@src/screens/Coach/CoachScreen';
import { DayScreen } from '@src/screens/Day/DayScreen';
import { ExerciseProgressScreen } from '@src/screens/ExerciseProgress/ExerciseProgressScreen';
import { ExerciseScreen } from '@src/screens/Exercise/ExerciseScreen';
import { ExerciseVideoScreen } from '@src/screens/ExerciseVideo/ExerciseVideoScreen';
import { ExercisesScreen } from '@src/screens/Exercises/ExercisesScreen';
import { FastingScreen } from '@src/screens/Fasting/FastingScreen';
import { FoodFormScreen } from '@src/screens/FoodForm/FoodFormScreen';
import { HistoryScreen } from '@src/screens/History/HistoryScreen';
import { ImportScreen } from '@src/screens/Import/ImportScreen';
import { MealPlanScreen } from '@src/screens/MealPlan/MealPlanScreen';
import { MilestoneScreen } from '@src/screens/Milestone/MilestoneScreen';
import { MyFoodsScreen } from '@src/screens/MyFoods/MyFoodsScreen';
import { NutritionScreen } from '@src/screens/Nutrition/NutritionScreen';
import { PaywallScreen } from '@src/screens/Paywall/PaywallScreen';
import { PhotoEstimateScreen } from '@src/screens/PhotoEstimate/PhotoEstimateScreen';
import { PickExercisesScreen } from '@src/screens/PickExercises/PickExercisesScreen';
import { QuickTimerScreen } from '@src/screens/QuickTimer/QuickTimerScreen';
import { RecipeEditorScreen } from '@src/screens/RecipeEditor/RecipeEditorScreen';
import { RecipeMakerScreen } from '@src/screens/RecipeMaker/RecipeMakerScreen';
import { RecordReferenceScreen } from '@src/screens/RecordReference/RecordReferenceScreen';
import { RemindersScreen } from '@src/screens/Reminders/RemindersScreen';
import { RoutineEditorScreen } from '@src/screens/RoutineEditor/RoutineEditorScreen';
import { RoutineVideosScreen } from '@src/screens/RoutineVideos/RoutineVideosScreen';
import { RoutinesScreen } from '@src/screens/Routines/RoutinesScreen';
import { SettingsScreen } from '@src/screens/Settings/SettingsScreen';
import { ShareScreen } from '@src/screens/Share/ShareScreen';
import { ShareWorkoutScreen } from '@src/screens/ShareWorkout/ShareWorkoutScreen';
import { ShoppingListScreen } from '@src/screens/ShoppingList/ShoppingListScreen';
import { SignInScreen } from '@src/screens/SignIn/SignInScreen';
import { StartersScreen } from '@src/screens/Starters/StartersScreen';
import { StatsScreen } from '@src/screens/Stats/StatsScreen';
import { SummaryScreen } from '@src/screens/Summary/SummaryScreen';
import { TargetsScreen } from '@src/screens/Targets/TargetsScreen';
import { TimerScreen } from '@src/screens/Timer/TimerScreen';
import { TodayScreen } from '@src/screens/Today/TodayScreen';
import { WeightScreen } from '@src/screens/Weight/WeightScreen';
import { WorkoutEditorScreen } from '@src/screens/WorkoutEditor/WorkoutEditorScreen';
import { WorkoutPlanScreen } from '@src/screens/WorkoutPlan/WorkoutPlanScreen';
import { WorkoutScreen } from '@src/screens/Workout/WorkoutScreen';
import type { DrawerParams, ScreenProps, StackParams } from './params';

/** With inline requires, a getter delays loading its screen's module until the screen opens. */
type ScreenGetters<Routes extends keyof (DrawerParams & StackParams)> = {
    [Route in Routes]: () => ComponentType<ScreenProps<Route>>;
};

const drawerScreens: ScreenGetters<keyof DrawerParams> = {
    Calendar: () => CalendarScreen,
    Coach: () => CoachScreen,
    Exercises: () => ExercisesScreen,
    Fasting: () => FastingScreen,
    History: () => HistoryScreen,
    MealPlan: () => MealPlanScreen,
    Nutrition: () => NutritionScreen,
    Routines: () => RoutinesScreen,
    Settings: () => SettingsScreen,
    Stats: () => StatsScreen,
    Today: () => TodayScreen,
    Weight: () => WeightScreen,
};

const stackScreens: ScreenGetters<Exclude<keyof StackParams, 'Home' | 'Onboarding'>> = {
    About: () => AboutScreen,
    AddFood: () => AddFoodScreen,
    Backup: () => BackupScreen,
    Barcode: () => BarcodeScreen,
    Day: () => DayScreen,
    Exercise: () => ExerciseScreen,
    ExerciseProgress: () => ExerciseProgressScreen,
    ExerciseVideo: () => ExerciseVideoScreen,
    FoodForm: () => FoodFormScreen,
    Import: () => ImportScreen,
    Milestone: () => MilestoneScreen,
    MyFoods: () => MyFoodsScreen,
    Paywall: () => PaywallScreen,
    PhotoEstimate: () => PhotoEstimateScreen,
    PickExercises: () => PickExercisesScreen,
    QuickTimer: () => QuickTimerScreen,
    RecipeEditor: () => RecipeEditorScreen,
    RecipeMaker: () => RecipeMakerScreen,
    RecordReference: () => RecordReferenceScreen,
    Reminders: () => RemindersScreen,
    RoutineEditor: () => RoutineEditorScreen,
    RoutineVideos: () => RoutineVideosScreen,
    Share: () => ShareScreen,
    ShareWorkout: () => ShareWorkoutScreen,
    ShoppingList: () => ShoppingListScreen,
    SignIn: () => SignInScreen,
    Starters: () => StartersScreen,
    Summary: () => SummaryScreen,
    Targets: () => TargetsScreen,
    Timer: () => TimerScreen,
    Workout: () => WorkoutScreen,
    WorkoutEditor: () => WorkoutEditorScreen,
    WorkoutPlan: () => WorkoutPlanScreen,
};

export const listScreens = (navigator: 'drawer' | 'stack') =>
    Object.entries(navigator === 'drawer' ? drawerScreens : stackScreens) as [
        routeName: string,
        getScreen: () => ComponentType,
    ][];
