import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Card } from '@src/components/ui/Card/Card';
import { Icon } from '@src/components/ui/Icon/Icon';
import { Text } from '@src/components/ui/Text/Text';
import type { Exercise } from '@src/core/exercises/exercise';
import { useStyles } from './Instructions.styles';

const TIPS = [
    { field: 'cue', icon: 'checkmark-circle', color: 'success' },
    { field: 'mistake', icon: 'close-circle', color: 'danger' },
] as const;

export const Instructions = ({ exercise }: { exercise: Exercise }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    if (exercise.steps.length === 0) return null;
    return (
        <Stack>
            <Card label={t('exercises.detail.steps')}>
                {exercise.steps.map((step, index) => (
                    <Row key={index} gap="row" align="flex-start" accessible>
                        <View style={styles.stepNumber}>
                            <Text variant="label">{index + 1}</Text>
                        </View>
                        <Text grows>{step}</Text>
                    </Row>
                ))}
            </Card>
            {!exercise.isCustom && (
                <Card>
                    {TIPS.map(({ field, icon, color }) => (
                        <Row key={field} gap="row" align="flex-start" accessible>
                            <Icon name={icon} color={color} />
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
