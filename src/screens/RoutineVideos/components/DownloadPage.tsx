import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseRow } from '@src/components/exercises/ExerciseRow/ExerciseRow';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Icon } from '@src/components/ui/Icon/Icon';
import { Meter } from '@src/components/ui/Meter/Meter';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Text } from '@src/components/ui/Text/Text';
import type { Exercise } from '@src/core/exercises/exercise';
import { useIsOnline } from '@src/data/device';
import { useCacheClips } from '@src/data/videos/clips';
import { useOwnVideos } from '@src/data/videos/ownVideos';
import { useNavigator } from '@src/navigation/params';

interface DownloadPageProps {
    routineName: string | undefined;
    exercises: Exercise[];
    cachedIds: ReadonlySet<string>;
}

/** Starts the download when it opens or the connection returns. Leaving does not cancel it. */
export const DownloadPage = ({ routineName, exercises, cachedIds }: DownloadPageProps) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const isOnline = useIsOnline();
    const ownVideos = useOwnVideos().data;
    const download = useCacheClips();
    const clipIds = exercises.filter(({ isCustom }) => !isCustom).map(({ id }) => id);
    const cachedCount = clipIds.filter((id) => cachedIds.has(id)).length;

    const startDownload = useEffectEvent(() => download.mutate(clipIds));
    useEffect(() => {
        if (isOnline) startDownload();
    }, [isOnline]);

    const renderStatus = () => {
        if (cachedCount === clipIds.length)
            return <Notice tone="success" message={t('videos.routine.complete')} />;
        if (!isOnline) return <Notice tone="offline" message={t('videos.routine.offline')} />;
        if (download.isError) {
            const action = { label: t('common.retry'), onPress: () => download.mutate(clipIds) };
            return <Notice tone="error" message={t('videos.routine.failed')} action={action} />;
        }
        const progressText = t('videos.routine.progress', {
            done: cachedCount,
            total: clipIds.length,
        });
        return (
            <Stack gap="small">
                <Text variant="strong">{progressText}</Text>
                <Meter share={cachedCount / clipIds.length} label={progressText} />
            </Stack>
        );
    };

    const renderExercise = (exercise: Exercise) => {
        const { id, isCustom } = exercise;
        const isStored = isCustom ? ownVideos?.has(id) : cachedIds.has(id);
        const missingText = t(isCustom ? 'videos.routine.noVideo' : 'videos.routine.notCached');
        return (
            <ExerciseRow
                key={id}
                exercise={exercise}
                detail={isStored ? t('videos.routine.cached') : missingText}
                trailing={isStored ? <Icon name="checkmark-circle" color="success" /> : undefined}
                onPress={() => navigator.navigate('ExerciseVideo', { exerciseId: id })}
            />
        );
    };

    return (
        <Page
            title={t('videos.routine.title')}
            footer={<Button grows label={t('common.done')} onPress={() => navigator.goBack()} />}
        >
            {clipIds.length > 0 ? (
                renderStatus()
            ) : (
                <Stack>
                    <EmptyState
                        icon="film-outline"
                        title={t('videos.routine.emptyTitle')}
                        message={t('videos.routine.emptyHint')}
                    />
                </Stack>
            )}
            {exercises.length > 0 && (
                <Card label={routineName} gap="tight">
                    {exercises.map(renderExercise)}
                </Card>
            )}
        </Page>
    );
};
