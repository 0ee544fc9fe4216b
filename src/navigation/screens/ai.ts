import { CoachScreen } from '@src/screens/Coach/CoachScreen';
import { PhotoEstimateScreen } from '@src/screens/PhotoEstimate/PhotoEstimateScreen';
import { RecipeMakerScreen } from '@src/screens/RecipeMaker/RecipeMakerScreen';
import type { FeatureScreens } from './featureScreens';

export const aiScreens: FeatureScreens = {
    drawer: { Coach: () => CoachScreen },
    stack: { PhotoEstimate: () => PhotoEstimateScreen, RecipeMaker: () => RecipeMakerScreen },
};
