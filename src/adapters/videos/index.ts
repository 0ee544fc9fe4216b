import type { AppConfig } from '@src/ports/dependencies';
import type { VideosPorts } from '@src/ports/videos';

export const createVideosAdapters: (config: AppConfig) => VideosPorts = () => ({});
