import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Card } from '@src/components/ui/Card/Card';
import { Icon } from '@src/components/ui/Icon/Icon';
import { Text } from '@src/components/ui/Text/Text';
import type { Exercise } from '@src/core/exercises/exercise';
import type { Muscle } from '@src/core/exercises/taxonomy';
import { useTheme } from '@src/theme/theme';
import { BodyMap } from './BodyMap';

const SIDES = ['front', 'back'] as const;
const LEGEND = [
    { field: 'mainMuscles', color: 'mainMuscle' },
    { field: 'secondaryMuscles', color: 'secondaryMuscle' },
] as const;

export const MusclesCard = ({ exercise }: { exercise: Exercise }) => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const legend = LEGEND.filter(({ field }) => exercise[field].length > 0);
    if (legend.length === 0) return null;

    const getFill = (muscle: Muscle) =>
        colors[legend.find(({ field }) => exercise[field].includes(muscle))?.color ?? 'wash'];
    return (
        <Card label={t('exercises.detail.muscles')}>
            <Row justify="space-evenly" align="flex-start" aria-hidden>
                {SIDES.map((side) => (
                    <Stack key={side} gap="tight" align="center">
                        <BodyMap side={side} getFill={getFill} />
                        <Text variant="caption" color="muted">
                            {t(`exercises.detail.${side}`)}
                        </Text>
                    </Stack>
                ))}
            </Row>
            {legend.map(({ field, color }) => (
                <Row key={field} align="flex-start" accessible>
                    <Icon scalesWithText name="ellipse" size={16} color={color} />
                    <Stack gap="none" grows>
                        <Text variant="label" color="muted">
                            {t(`exercises.detail.${field}`)}
                        </Text>
                        <Text>
                            {exercise[field]
                                .map((muscle) => t(`exercises.muscle.${muscle}`))
                                .join(', ')}
                        </Text>
                    </Stack>
                </Row>
            ))}
        </Card>
    );
};
