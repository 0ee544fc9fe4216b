import { useTranslation } from 'react-i18next';
import { ExerciseRow } from '@src/components/exercises/ExerciseRow/ExerciseRow';
import { Card } from '@src/components/ui/Card/Card';
import { findAlternatives } from '@src/core/exercises/alternatives';
import type { Exercise } from '@src/core/exercises/exercise';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import { useNavigator } from '@src/navigation/params';

const MAX_ALTERNATIVE_COUNT = 6;

interface AlternativesProps {
    exercise: Exercise;
    library: ExerciseLibrary;
}

export const Alternatives = ({ exercise, library }: AlternativesProps) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const alternatives = findAlternatives(exercise, library.all).slice(0, MAX_ALTERNATIVE_COUNT);
    if (alternatives.length === 0) return null;
    return (
        <Card label={t('exercises.section.alternatives')} gap="tight">
            {alternatives.map((alternative) => (
                <ExerciseRow
                    key={alternative.id}
                    exercise={alternative}
                    onPress={() => navigator.push('Exercise', { exerciseId: alternative.id })}
                />
            ))}
        </Card>
    );
};
