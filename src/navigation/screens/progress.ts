import type { FeatureScreens } from './featureScreens';

export const progressScreens: FeatureScreens = { drawer: {}, stack: {} };
