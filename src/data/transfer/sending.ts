import { useQuery } from '@tanstack/react-query';
import type { Packing } from '@src/core/packages/manifest';
import { PASSPHRASE_SYLLABLES, passphraseFrom } from '@src/core/packages/passphrase';
import type { Watcher } from '@src/core/transfer/progress';
import type { Refusal } from '@src/core/transfer/refusal';
import { createBackupService } from '@src/services/transfer/backups';
import type { ReadyFile } from '@src/services/transfer/containers';
import { createCsvExportService, type ExportRequest } from '@src/services/transfer/csvExports';
import { createPackageService } from '@src/services/transfer/packages';
import { createSettingsStore } from '@src/state/settings';
import { useService, useServiceContext } from '../context';
import { useJob } from './useJob';

/** Makes a file and opens the share sheet. Nothing waits for the sheet, which may never answer. */
const useSend = <Input>(
    create: (input: Input, watcher: Watcher) => Promise<ReadyFile | Refusal>,
    onShareFailure: () => void,
) => {
    const { files } = useServiceContext();
    return useJob<Input, ReadyFile>(create, ({ name, mimeType }) => {
        files.share(name, mimeType).catch(onShareFailure);
    });
};

export const usePassphraseMaker = () => {
    const { cipher } = useServiceContext();
    return () => passphraseFrom(cipher.randomBytes(PASSPHRASE_SYLLABLES));
};

export const useShareOffer = () =>
    useQuery({
        queryKey: ['shareOffer'],
        queryFn: useService(createPackageService).offer,
        meta: { tables: ['routines', 'customExercises', 'mealPlans', 'ownVideos'] },
    });

export const useSendPackage = (onShareFailure: () => void) =>
    useSend(useService(createPackageService).create, onShareFailure);

/** Every change to a record of any kind leaves a stamp. */
export const useHoldings = () =>
    useQuery({
        queryKey: ['holdings'],
        queryFn: useService(createBackupService).holdings,
        meta: { tables: ['stamps', 'ownVideos'] },
    });

export const useLockedWorkoutCount = () =>
    useQuery({
        queryKey: ['lockedWorkoutCount'],
        queryFn: useService(createCsvExportService).countLocked,
        meta: { tables: ['sessions', 'customExercises'] },
    });

export const useSendBackupOrTable = (onShareFailure: () => void) => {
    const backups = useService(createBackupService);
    const settings = useService(createSettingsStore);
    const tables = useService(createCsvExportService);
    return useSend<Packing | ExportRequest>(
        (request, watcher) =>
            'subject' in request
                ? tables.create(request, watcher)
                : backups.create({ ...request, settings: settings.getState() }, watcher),
        onShareFailure,
    );
};
