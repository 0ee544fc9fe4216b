import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { ExerciseThumbnail } from '@src/components/videos/ExerciseThumbnail/ExerciseThumbnail';
import type { Exercise } from '@src/core/exercises/exercise';

interface ExerciseRowProps extends Partial<ComponentProps<typeof ListRow>> {
    exercise: Exercise;
}

export const ExerciseRow = ({ exercise, ...row }: ExerciseRowProps) => {
    const { t } = useTranslation();
    const [implement] = exercise.equipment;
    const details = [
        t(`exercises.muscleGroup.${exercise.muscleGroup}`),
        implement && t(`exercises.equipment.${implement}`),
        exercise.isCustom && t('exercises.custom.tag'),
    ];
    return (
        <ListRow
            title={exercise.name}
            detail={details.filter(Boolean).join(' · ')}
            leading={<ExerciseThumbnail exerciseId={exercise.id} />}
            {...row}
        />
    );
};
