import { useTranslation } from 'react-i18next';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Icon } from '@src/components/ui/Icon/Icon';
import type { IconButtonProps } from '@src/components/ui/IconButton/IconButton';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Meter } from '@src/components/ui/Meter/Meter';
import { Notice } from '@src/components/ui/Notice/Notice';
import { getSyncStatus } from '@src/core/sync/status';
import { localDateOf } from '@src/core/time/localDate';
import { useAccount } from '@src/data/account';
import { useIsOnline } from '@src/data/device';
import { useSyncActivity, useSyncNow, useSyncSummary } from '@src/data/sync';
import { useFormat } from '@src/i18n/format';

const STATUS_ICONS = {
    off: { name: 'cloud-offline-outline', color: 'muted' },
    offline: { name: 'cloud-offline-outline', color: 'muted' },
    syncing: { name: 'cloud-upload-outline', color: 'accentText' },
    storage: { name: 'alert-circle-outline', color: 'danger' },
    failed: { name: 'alert-circle-outline', color: 'danger' },
    partial: { name: 'cloud-outline', color: 'accentText' },
    synced: { name: 'cloud-done-outline', color: 'success' },
} as const;

const EMPTY_SUMMARY = { waiting: 0, refused: 0, unread: 0, syncedAt: null };

export const SyncStatus = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const isOnline = useIsOnline();
    const syncNow = useSyncNow();
    const { isPro, isSignedIn } = useAccount();
    const { isRunning, failure, progress } = useSyncActivity();
    const { waiting, refused, unread, syncedAt } = useSyncSummary().data ?? EMPTY_SUMMARY;
    const waitingCount = progress?.remainingCount ?? waiting;

    const status = getSyncStatus({
        isEnabled: isPro && isSignedIn,
        isOnline,
        isRunning,
        failure,
        waitingCount,
        skippedCount: refused + unread,
        syncedAt,
    });

    const getDetail = () => {
        if (status === 'off') return t('account.sync.offHint');
        if (waitingCount > 0) return t('account.sync.waiting', { count: waitingCount });
        if (syncedAt === null) return undefined;
        return t('account.sync.syncedAt', {
            date: format.date(localDateOf(syncedAt), 'short'),
            time: format.time(syncedAt),
        });
    };
    const syncAction: IconButtonProps = {
        icon: 'refresh',
        label: t('account.sync.syncNow'),
        isDisabled: isRunning,
        onPress: syncNow,
    };

    return (
        <Stack gap="small">
            <ListRow
                leading={<Icon {...STATUS_ICONS[status]} />}
                title={t(`account.sync.status.${status}`)}
                detail={getDetail()}
                actions={status === 'off' ? [] : [syncAction]}
            />
            {progress && progress.share < 1 && (
                <Meter share={progress.share} label={t('account.sync.status.syncing')} />
            )}
            {refused > 0 && <Notice message={t('account.sync.refused', { count: refused })} />}
            {unread > 0 && <Notice message={t('account.sync.unread')} />}
        </Stack>
    );
};
