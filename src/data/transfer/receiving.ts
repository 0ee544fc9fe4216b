import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Answers } from '@src/core/imports/conventions';
import type { ImportPlan } from '@src/core/imports/plan';
import type { Table } from '@src/core/imports/table';
import { orRefusal } from '@src/core/transfer/refusal';
import { createBackupService } from '@src/services/transfer/backups';
import { openIncoming, type Incoming } from '@src/services/transfer/inbox';
import { createLogImportService } from '@src/services/transfer/logImports';
import { createPackageService } from '@src/services/transfer/packages';
import { createArrivalStore } from '@src/state/arrival';
import { createSettingsStore } from '@src/state/settings';
import { useService, useServiceContext } from '../context';
import { useJob } from './useJob';

export const useArrival = () => useStore(useService(createArrivalStore));

export const usePickFile = () => {
    const { files } = useServiceContext();
    const { arrive } = useArrival();
    return () => {
        files.pick().then(
            (source) => source && arrive(source),
            () => arrive(null),
        );
    };
};

export type Opened<Status> = Extract<Awaited<ReturnType<typeof openIncoming>>, { status: Status }>;

export const useOpenFile = () => {
    const context = useServiceContext();
    return useJob((incoming: Incoming, watcher) => openIncoming(context, incoming, watcher));
};

export const useAdoptPackage = (onDone: (result: { videosPassedOver: number }) => void) =>
    useJob(useService(createPackageService).adopt, onDone);

export const useRestoreBackup = (onDone: () => void) => {
    const settings = useService(createSettingsStore);
    return useJob(useService(createBackupService).restore, (restored) => {
        settings.setState(restored.settings);
        onDone();
    });
};

export const usePlanImport = (table: Table, onPlan: (plan: ImportPlan) => void) => {
    const { plan } = useService(createLogImportService);
    return useJob(
        (answers: Answers, watcher) =>
            orRefusal(async () => ({
                status: 'planned' as const,
                plan: await plan(table, answers, watcher),
            })),
        (result) => onPlan(result.plan),
    );
};

export const useApplyImport = () => useJob(useService(createLogImportService).apply);

export const useSaveOfferedRoutines = () =>
    useMutation({ mutationFn: useService(createLogImportService).saveRoutines });

export const usePastImports = () =>
    useQuery({
        queryKey: ['pastImports'],
        queryFn: useService(createLogImportService).past,
        meta: { tables: ['imports'] },
    });

export const useUndoImport = () =>
    useMutation({ mutationFn: useService(createLogImportService).undo });
