import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@src/components/ui/Icon/Icon';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { ExerciseThumbnail } from '@src/components/videos/ExerciseThumbnail/ExerciseThumbnail';
import type { Exercise } from '@src/core/exercises/exercise';
import { useStyles } from './ExerciseRow.styles';

interface ExerciseRowProps extends Partial<ComponentProps<typeof ListRow>> {
    exercise: Exercise;
}

export const ExerciseRow = ({ exercise, ...row }: ExerciseRowProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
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
            leading={
                <View>
                    <ExerciseThumbnail exerciseId={exercise.id} />
                    {row.isChecked && (
                        <View style={styles.checkmark}>
                            <Icon name="checkmark" size={30} color="onAccent" />
                        </View>
                    )}
                </View>
            }
            // The checkmark covers the thumbnail, which leaves the width to long names.
            trailing={row.isChecked === undefined ? undefined : null}
            {...row}
        />
    );
};
