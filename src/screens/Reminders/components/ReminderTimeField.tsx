import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@src/components/fields/DateField/DateField';
import type { Reminder } from '@src/core/nutrition/records';
import { useSaveReminder } from '@src/data/nutrition/reminders';

export const ReminderTimeField = ({ reminder }: { reminder: Reminder }) => {
    const { t } = useTranslation();
    const { mutate: saveReminder } = useSaveReminder();
    // Without local state, the picker would revert to the old time until the save commits.
    const [time, setTime] = useState(reminder.time);
    const changeTime = (nextTime: string) => {
        setTime(nextTime);
        saveReminder({ ...reminder, time: nextTime });
    };
    return (
        <DateField
            isLabelHidden
            mode="time"
            label={t('nutrition.reminders.time', {
                name: t(`nutrition.moments.${reminder.moment}`),
            })}
            value={time}
            onChange={changeTime}
        />
    );
};
