import { memoryStorage } from '../memoryStorage';

export const accountStandIns = () => ({
    callBackend: async () => ({ status: 'noServer' }),
    secrets: memoryStorage(),
    billing: null,
});
