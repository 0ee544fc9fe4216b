import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Instructions } from '@src/components/exercises/Instructions/Instructions';
import { Segments } from '@src/components/fields/Segments/Segments';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Button } from '@src/components/ui/Button/Button';
import { ConnectionNotice } from '@src/components/videos/ConnectionNotice/ConnectionNotice';
import { VideoStage } from '@src/components/videos/VideoStage/VideoStage';
import type { Exercise } from '@src/core/exercises/exercise';
import { useDemonstration } from '@src/data/videos/clips';
import { useOwnVideos } from '@src/data/videos/ownVideos';
import { useNavigator } from '@src/navigation/params';
import { useStyles } from './FullScreenPlayer.styles';

const VIEWS = ['demonstration', 'both', 'own'] as const;

/** Of the window's height. The header, the controls and the view selector take the rest. */
const MAX_STAGE_HEIGHT_RATIO = 0.62;

export const FullScreenPlayer = ({ exercise }: { exercise: Exercise }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigator = useNavigator();
    const { width, height } = useWindowDimensions();
    const demonstration = useDemonstration(exercise);
    const ownVideo = useOwnVideos().data?.get(exercise.id);
    const [selectedView, setSelectedView] = useState<(typeof VIEWS)[number]>('both');

    const hasBothVideos = !!ownVideo && !!demonstration?.isAvailable;
    const onlyView = ownVideo ? 'own' : 'demonstration';
    const view = hasBothVideos ? selectedView : onlyView;
    // A demonstration is square, and a recording is usually in portrait.
    const maxStageHeight = Math.round(height * MAX_STAGE_HEIGHT_RATIO);
    const stageHeight = view === 'own' ? maxStageHeight : Math.min(width, maxStageHeight);

    return (
        <ScrollView tabIndex={0}>
            <VideoStage
                demonstration={view === 'own' ? null : demonstration}
                ownVideo={view === 'demonstration' ? undefined : ownVideo}
                height={stageHeight}
            />
            <Stack style={styles.details}>
                {hasBothVideos && (
                    <Segments
                        label={t('videos.view.label')}
                        isLabelHidden
                        options={VIEWS}
                        labelOf={(option) => t(`videos.view.${option}`)}
                        value={view}
                        onChange={setSelectedView}
                    />
                )}
                <ConnectionNotice demonstration={demonstration} />
                <Instructions exercise={exercise} />
                <Button
                    variant="secondary"
                    icon="videocam-outline"
                    label={t(ownVideo ? 'videos.own.replace' : 'videos.own.record')}
                    onPress={() =>
                        navigator.navigate('RecordReference', { exerciseId: exercise.id })
                    }
                />
            </Stack>
        </ScrollView>
    );
};
