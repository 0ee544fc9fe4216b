import type { FeatureScreens } from './featureScreens';

export const nutritionScreens: FeatureScreens = { drawer: {}, stack: {} };
