import { useTranslation } from 'react-i18next';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Card } from '@src/components/ui/Card/Card';
import { Figures } from '@src/components/ui/Figures/Figures';
import { Meter } from '@src/components/ui/Meter/Meter';
import { Text } from '@src/components/ui/Text/Text';
import type { Streaks } from '@src/core/progress/streak';

export const StreakCard = ({ streaks }: { streaks: Streaks }) => {
    const { t } = useTranslation();
    const { trainedDayCount, plannedDayCount } = streaks.currentWeek;
    const weekText =
        trainedDayCount >= plannedDayCount
            ? t('progress.streak.weekComplete')
            : t('progress.streak.weekProgress', {
                  trained: trainedDayCount,
                  count: plannedDayCount,
              });

    return (
        <Card label={t('progress.streak.title')} testID="streak">
            <Figures
                figures={[
                    {
                        caption: t('progress.streak.current'),
                        value: t('today.streak', { count: streaks.currentDayCount }),
                    },
                    {
                        caption: t('progress.streak.best'),
                        value: t('today.streak', { count: streaks.bestDayCount }),
                    },
                    {
                        caption: t('progress.streak.onPlan'),
                        value: t('progress.streak.weeks', { count: streaks.weekCount }),
                    },
                ]}
            />
            <Stack gap="tight">
                <Meter share={trainedDayCount / plannedDayCount} label={weekText} />
                <Text aria-hidden variant="caption" color="muted">
                    {weekText}
                </Text>
            </Stack>
        </Card>
    );
};
