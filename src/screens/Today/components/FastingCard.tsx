import { useTranslation } from 'react-i18next';
import { StatusRow } from '@src/components/nutrition/StatusRow/StatusRow';
import { useFastingText } from '@src/components/nutrition/useFastingText';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Meter } from '@src/components/ui/Meter/Meter';
import { Text } from '@src/components/ui/Text/Text';
import { getFastingStatus } from '@src/core/nutrition/fasting';
import type { FastingPlan } from '@src/core/nutrition/records';
import { SECOND_MS } from '@src/core/time/localDate';
import { useEndFast, useFastingWindow, useStartFast } from '@src/data/nutrition/fasting';
import { useNavigator } from '@src/navigation/params';

const REFRESH_INTERVAL_MS = 20 * SECOND_MS;

export const FastingCard = ({ plan }: { plan: FastingPlan }) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const window = useFastingWindow(plan, REFRESH_INTERVAL_MS);
    const { statusText, detailText } = useFastingText(plan, window);
    const startFast = useStartFast();
    const endFast = useEndFast();
    const { withUndoToast } = useUndoToast();
    const title = t('common.drawer.Fasting');

    const action =
        window?.state === 'fasting'
            ? {
                  label: t('nutrition.fasting.end'),
                  onPress: () =>
                      endFast(undefined, withUndoToast(t('nutrition.fasting.endedToast'))),
              }
            : {
                  label: t('nutrition.fasting.start'),
                  onPress: () =>
                      startFast('now', withUndoToast(t('nutrition.fasting.startedToast'))),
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
        </Card>
    );
};
