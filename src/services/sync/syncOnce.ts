import { updateSyncState } from '@src/db/repositories/syncState';
import { downloadChanges } from './downloadChanges';
import { asOwner, type Exchange, type SyncFailure } from './exchange';
import { uploadChanges } from './uploadChanges';

/** Downloads first: that sets the clock right, and spares uploading what would lose. */
export const syncOnce = async (exchange: Exchange): Promise<SyncFailure | { status: 'ok' }> => {
    const downloaded = await downloadChanges(exchange);
    if (downloaded.status !== 'ok') return downloaded;

    const uploaded = await uploadChanges(exchange);
    if (uploaded.status !== 'ok') return uploaded;

    const outcome = uploaded.hasNews ? await downloadChanges(exchange) : downloaded;
    if (outcome.status === 'ok') {
        const syncedAt = exchange.now();
        await exchange.database.write(asOwner(exchange, (db) => updateSyncState(db, { syncedAt })));
    }
    return outcome;
};
