import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { AppConfig } from '@src/ports/dependencies';
import type { NutritionPorts } from '@src/ports/nutrition';
import { prepareBarcodeDecoder } from './barcodeDecoder';
import { createOpenFoodFacts } from './openFoodFacts';

export const createNutritionAdapters = ({ contactEmail }: AppConfig): NutritionPorts => {
    const appIdentifier = `Repique/${Constants.expoConfig?.version ?? ''}`;
    // Browsers cannot set User-Agent, so Open Food Facts also accepts X-User-Agent.
    const headerName = Platform.OS === 'web' ? 'X-User-Agent' : 'User-Agent';
    return {
        products: createOpenFoodFacts('https://world.openfoodfacts.org', {
            [headerName]: contactEmail ? `${appIdentifier} (${contactEmail})` : appIdentifier,
        }),
        prepareBarcodeDecoder,
    };
};
