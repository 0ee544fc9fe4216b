import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Stack } from '@src/components/layout/Stack/Stack';
import { useConfirm } from '@src/components/modals/Confirm/useConfirm';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { ConnectionNotice } from '@src/components/videos/ConnectionNotice/ConnectionNotice';
import { VideoStage } from '@src/components/videos/VideoStage/VideoStage';
import { MAX_RECORDING_S } from '@src/core/clips/ownVideo';
import type { Exercise } from '@src/core/exercises/exercise';
import { localDateOf } from '@src/core/time/localDate';
import { useDemonstration } from '@src/data/videos/clips';
import { useDeleteOwnVideo, useOwnVideos } from '@src/data/videos/ownVideos';
import { useFormat } from '@src/i18n/format';
import { joinDetails } from '@src/i18n/trainingText';
import { useNavigator } from '@src/navigation/params';

/** Of the window's height. Leaves the first steps visible under the video. */
const STAGE_HEIGHT_RATIO = 0.32;

export const ExerciseVideos = ({ exercise }: { exercise: Exercise }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const navigator = useNavigator();
    const { height } = useWindowDimensions();
    const demonstration = useDemonstration(exercise);
    const ownVideo = useOwnVideos().data?.get(exercise.id);
    const deleteVideo = useDeleteOwnVideo();
    const [dialog, confirm] = useConfirm();

    const openRecorder = () => navigator.navigate('RecordReference', { exerciseId: exercise.id });
    const confirmDeletion = () =>
        confirm({
            title: t('videos.own.deleteTitle'),
            message: t('videos.own.deleteMessage'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
            onConfirm: () => deleteVideo.mutate(exercise.id),
        });

    return (
        <Stack gap="small">
            <VideoStage
                demonstration={demonstration}
                ownVideo={ownVideo}
                height={Math.round(height * STAGE_HEIGHT_RATIO)}
                onFullScreen={() =>
                    navigator.navigate('ExerciseVideo', { exerciseId: exercise.id })
                }
            />
            <ConnectionNotice demonstration={demonstration} />
            {ownVideo ? (
                <ListRow
                    icon="videocam"
                    title={t('videos.ownVideo')}
                    detail={joinDetails([
                        format.duration(Math.round(ownVideo.durationS)),
                        format.date(localDateOf(ownVideo.createdAt)),
                    ])}
                    actions={[
                        {
                            icon: 'refresh',
                            label: t('videos.own.replace'),
                            onPress: openRecorder,
                        },
                        {
                            icon: 'trash-outline',
                            label: t('videos.own.delete'),
                            onPress: confirmDeletion,
                        },
                    ]}
                />
            ) : (
                <ListRow
                    icon="videocam-outline"
                    color="accentText"
                    title={t('videos.own.record')}
                    detail={t('videos.own.recordHint', { seconds: MAX_RECORDING_S })}
                    onPress={openRecorder}
                />
            )}
            {dialog}
        </Stack>
    );
};
