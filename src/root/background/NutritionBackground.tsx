import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { NutritionAlert } from '@src/core/nutrition/alerts';
import { useService } from '@src/data/context';
import { useDevice, useNotificationPermission } from '@src/data/device';
import { useFastingPlan } from '@src/data/nutrition/fasting';
import { useReminders } from '@src/data/nutrition/reminders';
import { createReminderService } from '@src/services/nutrition/reminders';

/** Reschedules meal and fasting notifications when their records or the language change. */
export const NutritionBackground = () => {
    const { t } = useTranslation();
    const { isForeground } = useDevice();
    const { scheduleAlerts } = useService(createReminderService);
    const { permission } = useNotificationPermission();
    const reminders = useReminders().data;
    const plan = useFastingPlan().data;

    useEffect(() => {
        if (!reminders || !plan || !permission) return;
        const formatAlert = (alert: NutritionAlert) => ({
            topicName: t('nutrition.reminders.topic'),
            ...(alert.kind === 'fastEnd'
                ? {
                      title: t('nutrition.fasting.alertTitle'),
                      body: t('nutrition.fasting.alertBody', { hours: alert.fastH }),
                  }
                : {
                      title: t(`nutrition.moments.${alert.moment}`),
                      body: t('nutrition.reminders.body'),
                  }),
        });
        const rescheduleAlerts = () => void scheduleAlerts(formatAlert).catch(noop);
        rescheduleAlerts();
        return isForeground.subscribe(rescheduleAlerts);
    }, [reminders, plan, permission, t, scheduleAlerts, isForeground]);

    return null;
};
