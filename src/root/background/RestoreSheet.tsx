import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import { Button } from '@src/components/ui/Button/Button';
import { Meter } from '@src/components/ui/Meter/Meter';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Text } from '@src/components/ui/Text/Text';
import { getFailureStatus } from '@src/core/sync/status';
import { useService } from '@src/data/context';
import { useSyncActivity, useSyncNow } from '@src/data/sync';
import { useWorkoutState } from '@src/data/workout';
import { createSyncStore } from '@src/services/sync/activity';

const RestoreProgress = ({ share, isDone }: { share: number; isDone: boolean }) => {
    const { t } = useTranslation();
    const store = useService(createSyncStore);
    const { failure, isRunning } = useSyncActivity();
    const syncNow = useSyncNow();
    const [isHidden, setIsHidden] = useState(false);

    useEffect(() => {
        if (!isHidden || !isDone) return;
        showToast(t('account.restore.done'));
        store.setState({ restore: null });
    }, [isHidden, isDone, store, t]);

    if (isHidden) return null;
    const phase = isDone ? 'done' : 'running';
    const closeSheet = () => (isDone ? store.setState({ restore: null }) : setIsHidden(true));
    return (
        <Sheet
            title={t(`account.restore.${phase}`)}
            onClose={closeSheet}
            footer={
                <Button
                    grows
                    variant={isDone ? 'primary' : 'secondary'}
                    label={t(isDone ? 'common.done' : 'account.restore.hide')}
                    onPress={closeSheet}
                />
            }
        >
            <Stack>
                <Meter
                    share={share}
                    color={isDone ? 'success' : 'accent'}
                    label={t('account.restore.running')}
                />
                <Text color="muted">{t(`account.restore.${phase}Hint`)}</Text>
                {failure && !isRunning && !isDone && (
                    <Notice
                        tone="error"
                        message={t(`account.sync.status.${getFailureStatus(failure)}`)}
                        action={{ label: t('common.retry'), onPress: syncNow }}
                    />
                )}
                <Notice icon="videocam-off" message={t('account.restore.ownVideos')} />
            </Stack>
        </Sheet>
    );
};

/**
 * Reports the first download of a cloud copy. It is not a route, because the restored profile ends
 * onboarding, which resets the stack.
 */
export const RestoreSheet = () => {
    const { restore } = useSyncActivity();
    const hasWorkout = useWorkoutState(({ workout }) => workout !== null);
    return (
        restore && !hasWorkout && <RestoreProgress share={restore.share} isDone={restore.isDone} />
    );
};
