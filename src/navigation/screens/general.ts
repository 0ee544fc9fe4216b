import { AboutScreen } from '@src/screens/About/AboutScreen';
import { SettingsScreen } from '@src/screens/Settings/SettingsScreen';
import { TodayScreen } from '@src/screens/Today/TodayScreen';
import type { FeatureScreens } from './featureScreens';

export const generalScreens: FeatureScreens = {
    drawer: { Today: () => TodayScreen, Settings: () => SettingsScreen },
    stack: { About: () => AboutScreen },
};
