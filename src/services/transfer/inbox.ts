import type { ByteSource } from '@src/core/bytes';
import { readTable } from '@src/core/imports/table';
import { HEADER_BYTES, isContainer } from '@src/core/packages/header';
import type { Watcher } from '@src/core/transfer/progress';
import { orRefusal } from '@src/core/transfer/refusal';
import type { ServiceContext } from '../context';
import { createBackupService } from './backups';
import { unlockContainer } from './containers';
import { createPackageService } from './packages';

export interface Incoming {
    source: ByteSource;
    password?: string;
}

/** Tells what a file is by its content, since messengers rename files. It changes nothing. */
export const openIncoming = (
    { cipher, resolve }: ServiceContext,
    { source, password = '' }: Incoming,
    watcher: Watcher = {},
) =>
    orRefusal(async () => {
        if (!isContainer(await source.read(0, HEADER_BYTES))) {
            return { status: 'table' as const, table: await readTable(source) };
        }
        const unlocked = await unlockContainer(cipher, source, password, watcher);
        if (!unlocked) return { status: 'needsPassword' as const };
        return unlocked.header.content === 'package'
            ? resolve(createPackageService).preview(unlocked)
            : resolve(createBackupService).preview(unlocked);
    });
