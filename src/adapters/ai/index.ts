import type { AiPorts } from '@src/ports/ai';
import { mealPhotos } from './mealPhotos';

export const aiAdapters: AiPorts = { adGate: null, mealPhotos };
