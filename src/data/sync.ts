import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { createSyncService } from '@src/services/sync/autoSync';
import { createSyncStore } from '@src/services/sync/activity';
import { useService } from './context';

export const useSyncActivity = () => useStore(useService(createSyncStore));

export const useSyncNow = () => {
    const { syncNow } = useService(createSyncService);
    return () => void syncNow();
};

export const useSyncSummary = () => {
    const isUploading = useSyncActivity().progress?.phase === 'upload';
    return useQuery({
        queryKey: ['syncSummary'],
        queryFn: useService(createSyncService).summary,
        // Counting after each page would make a large upload quadratic.
        enabled: ({ state }) => !isUploading || state.data === undefined,
        meta: { tables: ['stamps', 'syncState', 'unreadRecords'] },
    });
};
