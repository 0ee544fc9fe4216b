import type { FeatureScreens } from './featureScreens';

export const videosScreens: FeatureScreens = { drawer: {}, stack: {} };
