import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@src/components/layout/Stack/Stack';
import { useDiscardGuard } from '@src/components/modals/Confirm/useDiscardGuard';
import { Button } from '@src/components/ui/Button/Button';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Text } from '@src/components/ui/Text/Text';
import { VideoPane } from '@src/components/videos/VideoStage/VideoPane';
import type { PlayableVideo } from '@src/core/clips/ownVideo';
import { useOwnVideos, useSaveOwnVideo } from '@src/data/videos/ownVideos';
import { useNavigator } from '@src/navigation/params';
import { useStyles } from '../RecordReferenceScreen.styles';

interface DraftPreviewProps {
    draft: PlayableVideo;
    onRetake: () => void;
}

export const DraftPreview = ({ draft, onRetake }: DraftPreviewProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigator = useNavigator();
    const saveVideo = useSaveOwnVideo();
    const currentVideo = useOwnVideos().data?.get(draft.exerciseId);
    const [discardDialog, markSaved] = useDiscardGuard(true);
    const isReplacement = !!currentVideo && currentVideo.id !== draft.id;

    const keepDraft = () =>
        saveVideo.mutate(draft, {
            onSuccess: () => {
                markSaved();
                navigator.goBack();
            },
        });

    return (
        <>
            <View style={styles.viewfinder}>
                <VideoPane label={t('videos.ownVideo')} uri={draft.uri} />
            </View>
            {saveVideo.isError && <Notice tone="error" message={t('common.saveFailed')} />}
            <Text variant="small" color="muted" align="center">
                {t(isReplacement ? 'videos.recorder.replaceHint' : 'videos.recorder.keepHint')}
            </Text>
            <Row wraps>
                <Button
                    grows
                    variant="secondary"
                    icon="refresh"
                    label={t('videos.recorder.retake')}
                    isDisabled={saveVideo.isPending}
                    onPress={onRetake}
                />
                <Button
                    grows
                    icon="checkmark"
                    label={t('videos.recorder.keep')}
                    isBusy={saveVideo.isPending}
                    onPress={keepDraft}
                />
            </Row>
            {discardDialog}
        </>
    );
};
