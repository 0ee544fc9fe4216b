import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Text } from '@src/components/ui/Text/Text';
import type { LocalDate } from '@src/core/time/localDate';
import { useProfile } from '@src/data/profile';
import type { WeightOverview } from '@src/data/progress/weight';
import { GoalProgress } from './GoalProgress';
import { GoalSheet } from './GoalSheet';
import { GoalTargetsOffer } from './GoalTargetsOffer';

export const WeightGoalCard = ({
    overview,
    today,
}: {
    overview: WeightOverview;
    today: LocalDate;
}) => {
    const { t } = useTranslation();
    const { goalWeightKg, goalStartKg } = useProfile();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const openSheet = () => setIsSheetOpen(true);
    const hasGoal = goalWeightKg !== null;

    return (
        <Card
            label={t('progress.goal.title')}
            actions={
                hasGoal
                    ? [
                          {
                              icon: 'create-outline',
                              color: 'accentText',
                              label: t('progress.goal.edit'),
                              onPress: openSheet,
                          },
                      ]
                    : undefined
            }
            testID="weight-goal"
        >
            {hasGoal ? (
                <GoalProgress
                    goal={{
                        goalKg: goalWeightKg,
                        startKg: goalStartKg ?? overview.firstWeighIn.kg,
                    }}
                    overview={overview}
                    today={today}
                />
            ) : (
                <>
                    <Text variant="small" color="muted">
                        {t('progress.goal.hint')}
                    </Text>
                    <Button
                        variant="secondary"
                        icon="flag-outline"
                        label={t('progress.goal.set')}
                        onPress={openSheet}
                    />
                </>
            )}
            {hasGoal && <GoalTargetsOffer overview={overview} today={today} />}
            {isSheetOpen && (
                <GoalSheet
                    latestKg={overview.latestWeighIn.kg}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </Card>
    );
};
