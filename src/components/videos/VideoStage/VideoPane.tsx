import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '@src/theme/theme';
import { Text } from '../../ui/Text/Text';
import { LoopingVideo } from '../LoopingVideo/LoopingVideo';
import { useStyles } from './VideoStage.styles';

interface VideoPaneProps {
    label: string;
    uri: string | null;
    posterUrl?: string | null;
    isPaused?: boolean;
    playbackRate?: number;
    onLoad?: () => void;
    onError?: () => void;
}

/** One video with its loading and error states. */
export const VideoPane = ({
    label,
    uri,
    posterUrl,
    isPaused,
    playbackRate,
    onLoad,
    onError,
}: VideoPaneProps) => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const styles = useStyles();
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

    if (status === 'failed') {
        return (
            <View style={styles.pane}>
                <Text variant="small" color="onMedia" align="center" style={styles.message}>
                    {t('videos.unplayable')}
                </Text>
            </View>
        );
    }
    return (
        <View accessible role="img" aria-label={label} style={styles.pane}>
            {!!posterUrl && (
                <Image
                    source={posterUrl}
                    accessibilityLabel=""
                    contentFit="contain"
                    style={StyleSheet.absoluteFill}
                />
            )}
            {uri !== null && (
                <LoopingVideo
                    uri={uri}
                    isPaused={isPaused}
                    playbackRate={playbackRate}
                    onLoad={() => {
                        setStatus('loaded');
                        onLoad?.();
                    }}
                    onError={() => {
                        setStatus('failed');
                        onError?.();
                    }}
                />
            )}
            {status === 'loading' && (
                <ActivityIndicator color={colors.onMedia} aria-hidden testID="loading" />
            )}
        </View>
    );
};
