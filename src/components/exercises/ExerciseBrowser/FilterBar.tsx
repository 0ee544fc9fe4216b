import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Row } from '@src/components/layout/Stack/Stack';
import type { ExerciseFilter } from '@src/core/exercises/filter';
import { EQUIPMENT, MUSCLE_GROUPS } from '@src/core/exercises/taxonomy';
import { useStyles } from './FilterBar.styles';
import { FilterChip } from './FilterChip';

interface FilterBarProps {
    filter: ExerciseFilter;
    onChange: (filter: ExerciseFilter) => void;
}

/** Scrolls instead of wrapping, which leaves more rows visible above the keyboard. */
export const FilterBar = ({ filter, onChange }: FilterBarProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
        >
            <Row style={styles.chips}>
                <FilterChip
                    label={t('exercises.filter.muscleGroup')}
                    icon="body-outline"
                    options={MUSCLE_GROUPS}
                    getLabel={(muscleGroup) => t(`exercises.muscleGroup.${muscleGroup}`)}
                    value={filter.muscleGroup}
                    onChange={(muscleGroup) => onChange({ ...filter, muscleGroup })}
                />
                <FilterChip
                    label={t('exercises.filter.equipment')}
                    icon="barbell-outline"
                    options={EQUIPMENT}
                    getLabel={(equipment) => t(`exercises.equipment.${equipment}`)}
                    value={filter.equipment}
                    onChange={(equipment) => onChange({ ...filter, equipment })}
                />
            </Row>
        </ScrollView>
    );
};
