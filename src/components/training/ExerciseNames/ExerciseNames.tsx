import { uniq } from 'es-toolkit';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import { joinDetails } from '@src/i18n/trainingText';
import { Text } from '../../ui/Text/Text';

interface ExerciseNamesProps {
    exercises: readonly { exerciseId: string }[];
    /** Undefined while the catalogue loads. The line is then blank and keeps its height. */
    library: ExerciseLibrary | undefined;
}

/** A one-line preview of the exercises in a routine or a workout. */
export const ExerciseNames = ({ exercises, library }: ExerciseNamesProps) => {
    const names = uniq(exercises.map(({ exerciseId }) => library?.byId.get(exerciseId)?.name));
    return (
        <Text variant="small" color="muted" numberOfLines={1}>
            {joinDetails(names) || ' '}
        </Text>
    );
};
