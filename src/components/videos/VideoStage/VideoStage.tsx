import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Demonstration } from '@src/core/clips/demonstration';
import type { PlayableVideo } from '@src/core/clips/ownVideo';
import { useFormat } from '@src/i18n/format';
import { Row } from '../../layout/Stack/Stack';
import { IconButton } from '../../ui/IconButton/IconButton';
import { Tag } from '../../ui/Tag/Tag';
import { Text } from '../../ui/Text/Text';
import { Touchable } from '../../ui/Touchable/Touchable';
import { VideoPane } from './VideoPane';
import { useStyles } from './VideoStage.styles';

const HALF_SPEED = 0.5;

interface VideoStageProps {
    demonstration: Demonstration | null;
    ownVideo: PlayableVideo | undefined;
    /** Of the videos, without the controls. */
    height: number;
    /** Given inside a page, where the stage has rounded corners and a full-screen button. */
    onFullScreen?: () => void;
}

/** The demonstration, the own video or both side by side, with shared controls. Empty without either. */
export const VideoStage = ({ demonstration, ownVideo, height, onFullScreen }: VideoStageProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const [isPaused, setIsPaused] = useState(false);
    const [isHalfSpeed, setIsHalfSpeed] = useState(false);
    if (!demonstration?.isAvailable && !ownVideo) return null;

    const playback = { isPaused, playbackRate: isHalfSpeed ? HALF_SPEED : 1 };
    const captions = compact([
        demonstration?.isAvailable && t('videos.demonstration'),
        ownVideo && t('videos.ownVideo'),
    ]);
    return (
        <View style={[styles.stage, onFullScreen && styles.rounded]}>
            <Row gap="none" align="stretch" style={{ height }}>
                {demonstration?.isAvailable && (
                    <VideoPane label={t('videos.demonstration')} {...demonstration} {...playback} />
                )}
                {ownVideo && (
                    <VideoPane
                        key={ownVideo.id}
                        label={t('videos.ownVideo')}
                        uri={ownVideo.uri}
                        {...playback}
                    />
                )}
            </Row>
            <Row wraps gap="none" justify="flex-end" style={styles.controls}>
                <Text variant="caption" color="onMedia" style={styles.caption}>
                    {captions.join(' · ')}
                </Text>
                <Touchable
                    role="switch"
                    aria-label={t('videos.halfSpeed')}
                    aria-checked={isHalfSpeed}
                    onPress={() => setIsHalfSpeed(!isHalfSpeed)}
                    style={styles.speed}
                >
                    <Tag
                        label={`${format.number(HALF_SPEED, 1)}×`}
                        icon={isHalfSpeed ? 'checkmark' : undefined}
                        color={isHalfSpeed ? 'onAccent' : 'onMedia'}
                        fill={isHalfSpeed ? 'accent' : 'wash'}
                    />
                </Touchable>
                <IconButton
                    icon={isPaused ? 'play' : 'pause'}
                    label={t(isPaused ? 'videos.play' : 'videos.pause')}
                    color="onMedia"
                    repeats
                    onPress={() => setIsPaused(!isPaused)}
                />
                {onFullScreen && (
                    <IconButton
                        icon="expand"
                        label={t('videos.fullScreen')}
                        color="onMedia"
                        onPress={onFullScreen}
                    />
                )}
            </Row>
        </View>
    );
};
