import type { AppConfig } from '@src/ports/dependencies';
import type { AiPorts } from '@src/ports/ai';

export const createAiAdapters: (config: AppConfig) => AiPorts = () => ({});
