import type { AccountPorts } from '@src/ports/account';
import type { AppConfig } from '@src/ports/dependencies';
import { createHttpBackend } from './httpBackend';
import { secrets } from './secrets';

export const createAccountAdapters = ({ serverUrl }: AppConfig): AccountPorts => ({
    callBackend: createHttpBackend(serverUrl),
    secrets,
    billing: null,
});
