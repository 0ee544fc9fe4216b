import { encodePoster } from '@catalogue/figure/encode/poster';
import { createRenderTask } from './workerTasks';

export { hashContent } from './workerTasks';
export const renderFile = createRenderTask(encodePoster);
