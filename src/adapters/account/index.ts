import type { AppConfig } from '@src/ports/dependencies';
import type { AccountPorts } from '@src/ports/account';

export const createAccountAdapters: (config: AppConfig) => AccountPorts = () => ({});
