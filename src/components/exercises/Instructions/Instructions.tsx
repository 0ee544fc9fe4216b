import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Card } from '@src/components/ui/Card/Card';
import { Icon } from '@src/components/ui/Icon/Icon';
import { StepsCard } from '@src/components/ui/StepsCard/StepsCard';
import { Text } from '@src/components/ui/Text/Text';
import type { Exercise } from '@src/core/exercises/exercise';

const TIPS = [
    { field: 'cue', icon: 'checkmark-circle', color: 'success' },
    { field: 'mistake', icon: 'close-circle', color: 'danger' },
] as const;

export const Instructions = ({ exercise }: { exercise: Exercise }) => {
    const { t } = useTranslation();
    if (exercise.steps.length === 0) return null;
    return (
        <Stack>
            <StepsCard label={t('exercises.detail.steps')} steps={exercise.steps} />
            {!exercise.isCustom && (
                <Card>
                    {TIPS.map(({ field, icon, color }) => (
                        <Row key={field} gap="row" align="flex-start" accessible>
                            <Icon scalesWithText name={icon} color={color} />
                            <Stack gap="hair" grows>
                                <Text variant="strong" color={color}>
                                    {t(`exercises.detail.${field}`)}
                                </Text>
                                <Text>{exercise[field]}</Text>
                            </Stack>
                        </Row>
                    ))}
                </Card>
            )}
        </Stack>
    );
};
