import { Row } from '@src/components/layout/Stack/Stack';
import { Chip } from '@src/components/ui/Chip/Chip';
import { BARS } from '@src/core/lifting/plates';
import type { PlannedSet } from '@src/core/timer/plan';
import { toDisplayLoad } from '@src/core/units';
import { useExerciseLibrary } from '@src/data/exercises';
import { useFormat } from '@src/i18n/format';
import { joinDetails } from '@src/i18n/trainingText';
import { useTheme } from '@src/theme/theme';
import { usePlatesText } from '../hooks/usePlatesText';

interface PlatesButtonProps {
    set: PlannedSet;
    onOpen: (weightKg: number) => void;
}

/** Rendered only for a barbell set that has a weight. In a rest, that is the upcoming set. */
export const PlatesButton = ({ set, onOpen }: PlatesButtonProps) => {
    const format = useFormat();
    const { hasShortLines } = useTheme();
    const describePlates = usePlatesText();
    const exercise = useExerciseLibrary().data?.byId.get(set.item.exerciseId);
    const { weightKg } = set.target;
    if (!weightKg || exercise?.equipment[0] !== 'barbell') return null;

    const platesText = describePlates(toDisplayLoad(weightKg, format.unit), BARS[format.unit][0]);
    const details = [format.load(weightKg), platesText];
    return (
        <Row justify="center">
            <Chip
                icon="barbell-outline"
                label={hasShortLines ? details.join('\n') : joinDetails(details)}
                onPress={() => onOpen(weightKg)}
            />
        </Row>
    );
};
