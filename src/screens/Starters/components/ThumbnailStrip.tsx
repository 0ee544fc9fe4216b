import { useWindowDimensions } from 'react-native';
import { Row } from '@src/components/layout/Stack/Stack';
import { Text } from '@src/components/ui/Text/Text';
import { ExerciseThumbnail } from '@src/components/videos/ExerciseThumbnail/ExerciseThumbnail';
import { CONTENT_MAX_WIDTH, space, THUMBNAIL_SIZE } from '@src/theme/metrics';

/** One row of thumbnails inside a card. On overflow, the last slot counts the omitted ones. */
export const ThumbnailStrip = ({ exerciseIds }: { exerciseIds: string[] }) => {
    const { width } = useWindowDimensions();
    const rowWidth = Math.min(width, CONTENT_MAX_WIDTH) - 2 * (space.page + space.card);
    const slotCount = Math.floor((rowWidth + space.small) / (THUMBNAIL_SIZE + space.small));
    const visibleIds =
        exerciseIds.length <= slotCount ? exerciseIds : exerciseIds.slice(0, slotCount - 1);
    const omittedCount = exerciseIds.length - visibleIds.length;
    return (
        <Row aria-hidden>
            {visibleIds.map((exerciseId) => (
                <ExerciseThumbnail key={exerciseId} exerciseId={exerciseId} />
            ))}
            {omittedCount > 0 && <Text variant="strong" color="muted">{`+${omittedCount}`}</Text>}
        </Row>
    );
};
