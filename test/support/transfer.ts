import { sortBy } from 'es-toolkit';
import type { Answers } from '@src/core/imports/conventions';
import { settingsSchema } from '@src/core/settings';
import type { Watcher } from '@src/core/transfer/progress';
import { RECORD_KINDS, type RecordKind } from '@src/db/records/kinds';
import { allRecords } from '@src/db/repositories/anyKind';
import { allOwnVideos, putOwnVideos } from '@src/db/repositories/ownVideos';
import { createBackupService } from '@src/services/transfer/backups';
import { createCsvExportService, type ExportRequest } from '@src/services/transfer/csvExports';
import { openIncoming } from '@src/services/transfer/inbox';
import { createLogImportService } from '@src/services/transfer/logImports';
import { createPackageService } from '@src/services/transfer/packages';
import { sourceOf } from '../stand-ins/memoryFiles';
import type { testPhone } from './testPhone';

export type Phone = Awaited<ReturnType<typeof testPhone>>;

export const readRecords = async <Kind extends RecordKind>(phone: Phone, kind: Kind) =>
    sortBy(await phone.database.read((db) => allRecords(db, kind)), ['id']);

export const addOwnVideo = async (phone: Phone, exerciseId: string, bytes: Uint8Array) => {
    const id = phone.newId();
    const video = {
        id,
        exerciseId,
        localUri: `${id}.mp4`,
        durationS: 9,
        createdAt: 1,
        locked: false,
    };
    await phone.files.write('videos', video.localUri, (append) => append(bytes));
    await phone.database.write((db) => putOwnVideos(db, [video]));
};

/** The own videos with their content, without the ids and file names that an import regenerates. */
export const readVideos = async (phone: Phone) =>
    sortBy(await phone.database.read(allOwnVideos), ['exerciseId']).map(
        ({ exerciseId, locked, localUri }) => ({
            exerciseId,
            locked,
            content: Buffer.from(phone.files.folders.videos.get(localUri)!).toString('latin1'),
        }),
    );

export const takeSnapshot = async (phone: Phone) => {
    const records: Record<string, unknown[]> = {};
    for (const kind of RECORD_KINDS) records[kind] = await readRecords(phone, kind);
    return {
        records,
        videos: await readVideos(phone),
        videoFileCount: phone.files.folders.videos.size,
    };
};

const readOutput = (phone: Phone, result: { name?: string; reason?: string }) => {
    if (!result.name) throw new Error(`Refused: ${result.reason}`);
    return phone.files.folders.outbox.get(result.name)!;
};

/** By default packs every routine, the meal plan and the videos, without a password. */
export const exportPackage = async (phone: Phone, options = {}, watcher?: Watcher) => {
    const routineIds = (await readRecords(phone, 'routine')).map(({ id }) => id);
    const request = { routineIds, hasMealPlan: true, hasVideos: true, password: null, ...options };
    return readOutput(phone, await phone.resolve(createPackageService).create(request, watcher));
};

export const exportBackup = async (phone: Phone, options = {}) => {
    const request = {
        hasVideos: true,
        password: null,
        settings: settingsSchema.parse({}),
        ...options,
    };
    return readOutput(phone, await phone.resolve(createBackupService).create(request));
};

export const exportCsv = async (
    phone: Phone,
    subject: ExportRequest['subject'],
    options: Partial<ExportRequest> = {},
) => {
    const request: ExportRequest = {
        subject,
        language: 'en',
        unit: 'kg',
        decimalMark: '.',
        ...options,
    };
    const bytes = readOutput(phone, await phone.resolve(createCsvExportService).create(request));
    return Buffer.from(bytes).toString();
};

interface ImportOptions {
    password?: string;
    takesWeekdays?: boolean;
    removesOthers?: boolean;
    answers?: Answers;
    choices?: Record<string, string>;
    watcher?: Watcher;
}

/** Opens a package, backup or CSV and confirms its preview, as the Import screen does. */
export const importFile = async (
    phone: Phone,
    content: Uint8Array | string,
    options: ImportOptions = {},
) => {
    const {
        password,
        takesWeekdays = false,
        removesOthers = false,
        answers = {},
        choices = {},
        watcher,
    } = options;
    const opened = await openIncoming(phone, { source: sourceOf(content), password });
    switch (opened.status) {
        case 'package':
            return phone.resolve(createPackageService).adopt({ ...opened, takesWeekdays }, watcher);
        case 'backup':
            return phone
                .resolve(createBackupService)
                .restore({ ...opened, removesOthers }, watcher);
        case 'table': {
            const importer = phone.resolve(createLogImportService);
            return importer.apply(
                { plan: await importer.plan(opened.table, answers), choices },
                watcher,
            );
        }
        default:
            return opened;
    }
};

/** A watcher that aborts at the first progress report above `minProgress`. */
export const createCancellingWatcher = (minProgress = 0): Watcher => {
    const controller = new AbortController();
    return {
        signal: controller.signal,
        onProgress: (progress) => {
            if (progress > minProgress) controller.abort();
        },
    };
};
