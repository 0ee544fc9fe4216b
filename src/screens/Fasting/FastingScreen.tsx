import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { NotificationsOff } from '@src/components/training/NotificationsOff/NotificationsOff';
import { Button } from '@src/components/ui/Button/Button';
import { Text } from '@src/components/ui/Text/Text';
import { useDevice, useNotificationPermission } from '@src/data/device';
import { useEndFast, useFastingPlan, useStartFast } from '@src/data/nutrition/fasting';
import { FastingHistory } from './components/FastingHistory';
import { FastingRing } from './components/FastingRing';
import { FastTimesSheet } from './components/FastTimesSheet';
import { RunningFastCard } from './components/RunningFastCard';
import { ScheduleCard } from './components/ScheduleCard';

export const FastingScreen = () => {
    const { t } = useTranslation();
    const { openSettings } = useDevice();
    const { permission } = useNotificationPermission();
    const planQuery = useFastingPlan();
    const startFast = useStartFast();
    const endFast = useEndFast();
    const { createUndoToastCallback } = useUndoToast();
    const [isEditingStart, setIsEditingStart] = useState(false);
    const fastStartedAt = planQuery.data?.state === 'fasting' ? planQuery.data.startedAt : null;

    const footer =
        fastStartedAt === null ? (
            <>
                <Button
                    grows
                    variant="secondary"
                    label={t('nutrition.fasting.startEarlier')}
                    onPress={() => setIsEditingStart(true)}
                />
                <Button
                    grows
                    label={t('nutrition.fasting.start')}
                    onPress={() =>
                        startFast(
                            'now',
                            createUndoToastCallback(t('nutrition.fasting.startedToast')),
                        )
                    }
                />
            </>
        ) : (
            <Button
                grows
                label={t('nutrition.fasting.end')}
                onPress={() =>
                    endFast(undefined, createUndoToastCallback(t('nutrition.fasting.endedToast')))
                }
            />
        );

    return (
        <Page title={t('common.drawer.Fasting')} footer={planQuery.isSuccess && footer}>
            <Loaded query={planQuery}>
                {(plan) => (
                    <>
                        <FastingRing plan={plan} />
                        {fastStartedAt !== null && (
                            <RunningFastCard
                                startedAt={fastStartedAt}
                                fastH={plan.fastH}
                                onEditStart={() => setIsEditingStart(true)}
                            />
                        )}
                        {fastStartedAt !== null && permission === 'denied' && (
                            <NotificationsOff
                                message={t('nutrition.reminders.denied')}
                                openSettings={openSettings}
                            />
                        )}
                        <ScheduleCard fastH={plan.fastH} />
                    </>
                )}
            </Loaded>
            <FastingHistory />
            <Text variant="caption" color="muted">
                {t('nutrition.fasting.caution')}
            </Text>
            {isEditingStart && (
                <FastTimesSheet
                    title={t('nutrition.fasting.editStart')}
                    initialStartedAt={fastStartedAt}
                    onSave={(startedAt) => startFast(startedAt)}
                    onClose={() => setIsEditingStart(false)}
                />
            )}
        </Page>
    );
};
