import { syncApi } from '@src/core/sync/endpoints';
import type { Routes } from '../http/serve';
import { download } from './download';
import { uploadRecords } from './upload';

export const syncRoutes: Routes = (serve, { db, now }) => {
    serve(syncApi.upload, ({ account, input }) =>
        uploadRecords(db, account.id, input.records, now()),
    );
    serve(syncApi.download, ({ account, input }) => download(db, account.id, input.since, now));
};
