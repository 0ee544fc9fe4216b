import type { FeatureScreens } from './featureScreens';

export const aiScreens: FeatureScreens = { drawer: {}, stack: {} };
