import type { FeatureScreens } from './featureScreens';

export const transferScreens: FeatureScreens = { drawer: {}, stack: {} };
