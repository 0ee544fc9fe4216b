import type { AppConfig } from '@src/ports/dependencies';
import type { TransferPorts } from '@src/ports/transfer';
import { deviceCipher } from '../cipher/deviceCipher';
import { deviceFiles } from '../files/deviceFiles';

export const createTransferAdapters: (config: AppConfig) => TransferPorts = () => ({
    files: deviceFiles,
    cipher: deviceCipher,
});
