import type { FeatureScreens } from './featureScreens';

export const historyScreens: FeatureScreens = { drawer: {}, stack: {} };
