import { Image } from 'expo-image';
import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon/Icon';
import { useStyles } from './ExerciseThumbnail.styles';
import { OwnVideoFrame } from './OwnVideoFrame';
import { ThumbnailContext } from './ThumbnailContext';

const Poster = ({ url }: { url: string }) => {
    const [failedUrl, setFailedUrl] = useState<string>();
    if (url === failedUrl) return null;
    return (
        <Image
            source={url}
            recyclingKey={url}
            accessibilityLabel=""
            onError={() => setFailedUrl(url)}
            style={StyleSheet.absoluteFill}
        />
    );
};

interface ExerciseThumbnailProps {
    exerciseId: string;
    hasPlayBadge?: boolean;
}

/** A frame of the user's own video, or else the catalogue poster, or else an icon. */
export const ExerciseThumbnail = ({ exerciseId, hasPlayBadge }: ExerciseThumbnailProps) => {
    const styles = useStyles();
    const { getPosterUrl, isOnline, ownVideos } = use(ThumbnailContext);
    const posterUrl = getPosterUrl(exerciseId);
    const ownVideo = ownVideos?.get(exerciseId);
    return (
        <View style={styles.thumbnail}>
            <Icon name="barbell-outline" color="muted" />
            {/* The key retries a failed poster when the connection returns. */}
            {posterUrl !== null && <Poster key={String(isOnline)} url={posterUrl} />}
            {ownVideo && <OwnVideoFrame video={ownVideo} />}
            {hasPlayBadge && !ownVideo && (
                <View style={styles.badge}>
                    <Icon name="play" size={10} color="onAccent" />
                </View>
            )}
        </View>
    );
};
