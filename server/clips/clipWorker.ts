import { encodeClip } from '@catalogue/figure/encode/clip';
import { createRenderTask } from './workerTasks';

export { hashContent } from './workerTasks';
export const renderFile = createRenderTask(encodeClip);
