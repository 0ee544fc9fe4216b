import type { AppConfig } from '@src/ports/dependencies';
import type { TransferPorts } from '@src/ports/transfer';

export const createTransferAdapters: (config: AppConfig) => TransferPorts = () => ({});
