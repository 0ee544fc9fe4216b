import { memoryFiles } from '../memoryFiles';
import { nodeCipher } from '../nodeCipher';

export const transferStandIns = () => ({ files: memoryFiles(), cipher: nodeCipher });
