import { useTranslation } from 'react-i18next';
import { Toggle } from '@src/components/fields/Toggle/Toggle';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { NotificationsOff } from '@src/components/training/NotificationsOff/NotificationsOff';
import { Card } from '@src/components/ui/Card/Card';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Text } from '@src/components/ui/Text/Text';
import type { Reminder } from '@src/core/nutrition/records';
import { parseLocalTime } from '@src/core/time/localDate';
import { useDevice, useNotificationPermission, useToday } from '@src/data/device';
import { useReminders, useSaveReminder } from '@src/data/nutrition/reminders';
import { useFormat } from '@src/i18n/format';
import { ReminderTimeField } from './components/ReminderTimeField';

export const RemindersScreen = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const today = useToday();
    const { formatMoment } = useFoodFormat();
    const { openSettings } = useDevice();
    const { permission, request: requestPermission } = useNotificationPermission();
    const remindersQuery = useReminders();
    const { mutate: saveReminder } = useSaveReminder();
    const hasEnabledReminder = remindersQuery.data?.some(({ enabled }) => enabled);

    const setEnabled = (reminder: Reminder, enabled: boolean) => {
        saveReminder({ ...reminder, enabled });
        if (enabled) requestPermission();
    };

    const formatTime = ({ time }: Reminder) => format.time(parseLocalTime(today, time).getTime());

    const renderReminder = (reminder: Reminder) => (
        <Stack key={reminder.id} gap="tight">
            <Toggle
                label={formatMoment(reminder.moment)}
                hint={reminder.enabled ? undefined : formatTime(reminder)}
                isOn={reminder.enabled}
                onChange={(enabled) => setEnabled(reminder, enabled)}
            />
            {reminder.enabled && <ReminderTimeField reminder={reminder} />}
        </Stack>
    );

    return (
        <Page title={t('nutrition.reminders.title')}>
            {permission === 'denied' && (
                <NotificationsOff
                    message={t('nutrition.reminders.denied')}
                    openSettings={openSettings}
                />
            )}
            {/* Reminders can arrive by sync, and Android may ask again after one refusal. */}
            {permission === 'undetermined' && hasEnabledReminder && (
                <Notice
                    icon="notifications-off"
                    message={t('nutrition.reminders.denied')}
                    action={{
                        label: t('nutrition.reminders.allow'),
                        onPress: () => requestPermission(),
                    }}
                />
            )}
            <Text variant="small" color="muted">
                {t('nutrition.reminders.hint')}
            </Text>
            <Loaded query={remindersQuery}>
                {(reminders) => <Card gap="small">{reminders.map(renderReminder)}</Card>}
            </Loaded>
        </Page>
    );
};
