import type { AppConfig } from '@src/ports/dependencies';
import type { NutritionPorts } from '@src/ports/nutrition';

export const createNutritionAdapters: (config: AppConfig) => NutritionPorts = () => ({});
