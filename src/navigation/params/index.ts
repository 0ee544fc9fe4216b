import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { LocalDate } from '@src/core/time/localDate';
import type { AccountParams } from './account';
import type { AiParams } from './ai';
import type { ExercisesParams } from './exercises';
import type { HistoryParams } from './history';
import type { NutritionParams } from './nutrition';
import type { ProgressParams } from './progress';
import type { TrainingParams } from './training';
import type { TransferParams } from './transfer';
import type { VideosParams } from './videos';

/** React Navigation takes a plain object type, not an interface. */
type Plain<Params> = { [Route in keyof Params]: Params[Route] };

export type DrawerParams = {
    Today: undefined;
    Routines: undefined;
    Exercises: undefined;
    History: undefined;
    Coach: undefined;
    Nutrition: { date?: LocalDate } | undefined;
    MealPlan: undefined;
    Fasting: undefined;
    Calendar: undefined;
    Weight: undefined;
    Stats: undefined;
    Settings: undefined;
};

interface RootParams
    extends
        AccountParams,
        AiParams,
        ExercisesParams,
        HistoryParams,
        NutritionParams,
        ProgressParams,
        TrainingParams,
        TransferParams,
        VideosParams {
    Onboarding: undefined;
    Home: NavigatorScreenParams<DrawerParams> | undefined;
    About: undefined;
}

export type StackParams = Plain<RootParams>;

type AllParams = StackParams & DrawerParams;

export interface ScreenProps<Route extends keyof AllParams> {
    route: { params: AllParams[Route] };
}

/** Any screen's way to any other. Reach a drawer screen with `popTo('Home', { screen })`. */
export const useNavigator = () => useNavigation<NativeStackNavigationProp<StackParams>>();
