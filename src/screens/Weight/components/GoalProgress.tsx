import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Figures } from '@src/components/ui/Figures/Figures';
import { Meter } from '@src/components/ui/Meter/Meter';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Text } from '@src/components/ui/Text/Text';
import {
    calculateGoalProgress,
    forecastGoal,
    type WeightGoal,
} from '@src/core/progress/goalForecast';
import type { LocalDate } from '@src/core/time/localDate';
import type { WeightOverview } from '@src/data/progress/weight';
import { useFormat } from '@src/i18n/format';

interface GoalProgressProps {
    goal: WeightGoal;
    overview: WeightOverview;
    today: LocalDate;
}

export const GoalProgress = ({
    goal,
    overview: { trend, latestWeighIn },
    today,
}: GoalProgressProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const forecast = forecastGoal(goal, trend, today);

    return (
        <>
            {forecast.status === 'onTrack' ? (
                <Figures
                    figures={[
                        {
                            caption: t('progress.goal.estimate', { count: forecast.dayCount }),
                            value: format.date(forecast.date),
                        },
                        {
                            caption: t('progress.goal.remaining'),
                            value: format.weight(forecast.remainingKg, 1),
                        },
                    ]}
                />
            ) : (
                <Notice
                    tone={forecast.status === 'reached' ? 'success' : 'info'}
                    message={t(`progress.goal.status.${forecast.status}`)}
                />
            )}
            <Stack gap="tight">
                <Meter
                    label={t('progress.goal.progress')}
                    share={calculateGoalProgress(goal, trend?.currentKg ?? latestWeighIn.kg)}
                />
                <Row justify="space-between">
                    <Text variant="caption" color="muted">
                        {t('progress.goal.startValue', { weight: format.bodyWeight(goal.startKg) })}
                    </Text>
                    <Text variant="label" align="right">
                        {t('progress.goal.goalValue', { weight: format.bodyWeight(goal.goalKg) })}
                    </Text>
                </Row>
            </Stack>
        </>
    );
};
