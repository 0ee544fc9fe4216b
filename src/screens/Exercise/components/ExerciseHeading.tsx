import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Tag } from '@src/components/ui/Tag/Tag';
import { Text } from '@src/components/ui/Text/Text';
import type { Exercise } from '@src/core/exercises/exercise';

export const ExerciseHeading = ({ exercise }: { exercise: Exercise }) => {
    const { t } = useTranslation();
    const attributeLabels = [
        ...exercise.equipment.map((equipment) => t(`exercises.equipment.${equipment}`)),
        exercise.isCustom ? t('exercises.custom.tag') : t(`exercises.level.${exercise.level}`),
        ...(exercise.oneSided ? [t('exercises.detail.oneSided')] : []),
    ];
    return (
        <Stack gap="small">
            <Text variant="title" role="heading">
                {exercise.name}
            </Text>
            <Row wraps gap="tight">
                <Tag label={t(`exercises.muscleGroup.${exercise.muscleGroup}`)} />
                {attributeLabels.map((label) => (
                    <Tag key={label} label={label} color="muted" fill="card" />
                ))}
            </Row>
        </Stack>
    );
};
