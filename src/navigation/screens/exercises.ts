import type { FeatureScreens } from './featureScreens';

export const exercisesScreens: FeatureScreens = { drawer: {}, stack: {} };
