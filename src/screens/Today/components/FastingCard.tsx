import { useTranslation } from 'react-i18next';
import { StatusRow } from '@src/components/nutrition/StatusRow/StatusRow';
import { useFastingText } from '@src/components/nutrition/useFastingText';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Meter } from '@src/components/ui/Meter/Meter';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Text } from '@src/components/ui/Text/Text';
import { findFastBreakingEntry, getFastingStatus } from '@src/core/nutrition/fasting';
import type { FastingPlan, FoodEntry } from '@src/core/nutrition/records';
import { SECOND_MS } from '@src/core/time/localDate';
import { useEndFast, useFastingWindow, useStartFast } from '@src/data/nutrition/fasting';
import { useFormat } from '@src/i18n/format';
import { useNavigator } from '@src/navigation/params';

const REFRESH_INTERVAL_MS = 20 * SECOND_MS;

export const FastingCard = ({ plan, entries }: { plan: FastingPlan; entries: FoodEntry[] }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const navigator = useNavigator();
    const window = useFastingWindow(plan, REFRESH_INTERVAL_MS);
    const { statusText, detailText } = useFastingText(plan, window);
    const startFast = useStartFast();
    const endFast = useEndFast();
    const { createUndoToastCallback } = useUndoToast();
    const title = t('common.drawer.Fasting');
    const breakingEntry = findFastBreakingEntry(plan, entries);

    const endFastAt = (endedAt?: number) =>
        endFast(endedAt, createUndoToastCallback(t('nutrition.fasting.endedToast')));
    const action =
        window?.state === 'fasting'
            ? {
                  label: t('nutrition.fasting.end'),
                  onPress: () => endFastAt(),
              }
            : {
                  label: t('nutrition.fasting.start'),
                  onPress: () =>
                      startFast(
                          'now',
                          createUndoToastCallback(t('nutrition.fasting.startedToast')),
                      ),
              };

    return (
        <Card
            label={title}
            testID="today-fasting"
            actions={[
                {
                    icon: 'chevron-forward',
                    label: title,
                    onPress: () => navigator.popTo('Home', { screen: 'Fasting' }),
                },
            ]}
        >
            <StatusRow button={<Button variant="secondary" {...action} />}>
                <Text variant="strong">{statusText}</Text>
                <Text variant="small" color="muted">
                    {detailText}
                </Text>
            </StatusRow>
            {window && (
                <Meter
                    label={title}
                    share={window.progress}
                    color={getFastingStatus(window) === 'fasting' ? 'accent' : 'success'}
                />
            )}
            {breakingEntry && (
                <Notice
                    icon="restaurant"
                    message={t('nutrition.fasting.foodLogged')}
                    action={{
                        label: t('nutrition.fasting.endAtMeal', {
                            time: format.time(breakingEntry.createdAt),
                        }),
                        onPress: () => endFastAt(breakingEntry.createdAt),
                    }}
                />
            )}
        </Card>
    );
};
