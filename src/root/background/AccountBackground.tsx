import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { settingsSchema } from '@src/core/settings';
import { useServiceContext } from '@src/data/context';
import { createWipeService } from '@src/services/account/wipe';
import { createSyncService } from '@src/services/sync/autoSync';
import { createSettingsStore } from '@src/state/settings';
import { RestoreSheet } from './RestoreSheet';
import { useAccountPrompt } from './useAccountPrompt';

/** Runs sync, opens the screens that the server's replies require, and resets caches on a wipe. */
export const AccountBackground = () => {
    const { resolve } = useServiceContext();
    const queryClient = useQueryClient();
    useAccountPrompt();

    useEffect(() => resolve(createSyncService).start(), [resolve]);

    useEffect(
        () =>
            resolve(createWipeService).onWipe(() => {
                resolve(createSettingsStore).setState(settingsSchema.parse({}));
                queryClient.removeQueries({ type: 'inactive' });
                // The data is still on disk here, so mounted queries refetch on their next mount.
                void queryClient.invalidateQueries({ refetchType: 'none' });
            }),
        [resolve, queryClient],
    );

    return <RestoreSheet />;
};
