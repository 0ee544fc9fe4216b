import { Touchable } from '../../ui/Touchable/Touchable';
import { ExerciseThumbnail } from '../ExerciseThumbnail/ExerciseThumbnail';

interface ThumbnailButtonProps {
    exerciseId: string;
    label: string;
    onPress: () => void;
}

export const ThumbnailButton = ({ exerciseId, label, onPress }: ThumbnailButtonProps) => (
    <Touchable aria-label={label} onPress={onPress}>
        <ExerciseThumbnail exerciseId={exerciseId} hasPlayBadge />
    </Touchable>
);
