import type { FeatureScreens } from './featureScreens';

export const accountScreens: FeatureScreens = { drawer: {}, stack: {} };
