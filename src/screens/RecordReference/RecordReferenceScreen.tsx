import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { CameraPermissionGate } from '@src/components/camera/CameraPermissionGate/CameraPermissionGate';
import { MediaPage } from '@src/components/videos/MediaPage/MediaPage';
import type { PlayableVideo } from '@src/core/clips/ownVideo';
import { useDevice } from '@src/data/device';
import { useExerciseLibrary } from '@src/data/exercises';
import { useSettings } from '@src/data/settings';
import { useVideoDrafts } from '@src/data/videos/ownVideos';
import type { ScreenProps } from '@src/navigation/params';
import { DraftPreview } from './components/DraftPreview';
import { Recorder, type RecorderOptions } from './components/Recorder';
import { useStyles } from './RecordReferenceScreen.styles';

export const RecordReferenceScreen = ({ route: { params } }: ScreenProps<'RecordReference'>) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const [{ accent }] = useSettings();
    const { openSettings } = useDevice();
    const exercise = useExerciseLibrary().data?.byId.get(params.exerciseId);
    const { createDraft, discardDraft } = useVideoDrafts();
    const [draft, setDraft] = useState<PlayableVideo | null>(null);
    // Owned by the screen, so that a retake uses the same camera and self-timer.
    const [options, setOptions] = useState<RecorderOptions>({ facing: 'front', delayS: 3 });

    useEffect(
        () => () => {
            if (draft) discardDraft(draft).catch(noop);
        },
        [draft, discardDraft],
    );

    return (
        <MediaPage title={exercise?.name ?? t('videos.own.record')} accent={accent}>
            <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
                {draft ? (
                    <DraftPreview draft={draft} onRetake={() => setDraft(null)} />
                ) : (
                    <CameraPermissionGate
                        deniedTitle={t('videos.recorder.permissionTitle')}
                        deniedMessage={t('videos.recorder.permissionReason')}
                        openSettings={openSettings}
                    >
                        <Recorder
                            options={options}
                            onChangeOptions={setOptions}
                            onRecorded={async (recording) =>
                                setDraft(await createDraft(params.exerciseId, recording))
                            }
                        />
                    </CameraPermissionGate>
                )}
            </ScrollView>
        </MediaPage>
    );
};
