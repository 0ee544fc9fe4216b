import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import pLimit from 'p-limit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlayableVideo } from '@src/core/clips/ownVideo';
import { Icon } from '../../ui/Icon/Icon';
import { useStyles } from './ExerciseThumbnail.styles';
import { extractFrame } from './extractFrame';

const FRAME_WIDTH_PX = 240;

/** Each extraction takes a hardware decoder, of which a phone has few. */
const enqueueExtraction = pLimit(1);

/** Shows the middle frame: at the start and the end, the user is usually reaching for the phone. */
export const OwnVideoFrame = ({ video: { id, uri, durationS } }: { video: PlayableVideo }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { data: frame } = useQuery({
        queryKey: ['ownVideoFrame', id],
        queryFn: () => enqueueExtraction(() => extractFrame(uri, durationS / 2, FRAME_WIDTH_PX)),
    });
    return (
        <View
            accessible
            role="img"
            aria-label={t('videos.ownVideo')}
            style={StyleSheet.absoluteFill}
        >
            {!!frame && (
                <Image
                    source={frame}
                    accessibilityLabel=""
                    cachePolicy="none"
                    style={StyleSheet.absoluteFill}
                />
            )}
            <View style={styles.badge}>
                <Icon name="videocam" size={12} color="onAccent" />
            </View>
        </View>
    );
};
