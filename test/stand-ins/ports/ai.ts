import { localAdGate } from '@dev/adGate';

export const createAiStandIns = () => ({ adGate: localAdGate });
