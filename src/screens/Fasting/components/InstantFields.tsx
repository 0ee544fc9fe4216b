import { lightFormat } from 'date-fns/lightFormat';
import { DateField } from '@src/components/fields/DateField/DateField';
import { Columns } from '@src/components/layout/Columns/Columns';
import { localDateOf, parseLocalTime, type LocalDate } from '@src/core/time/localDate';
import { useToday } from '@src/data/device';

interface InstantFieldsProps {
    dateLabel: string;
    timeLabel: string;
    /** Milliseconds since the epoch. */
    value: number;
    onChange: (value: number) => void;
}

const parseInstant = (date: LocalDate, time: string) => parseLocalTime(date, time).getTime();

export const InstantFields = ({ dateLabel, timeLabel, value, onChange }: InstantFieldsProps) => {
    const today = useToday();
    const date = localDateOf(value);
    const time = lightFormat(value, 'HH:mm');
    return (
        <Columns minWidth={150}>
            <DateField
                mode="date"
                label={dateLabel}
                max={today}
                value={date}
                onChange={(nextDate) => onChange(parseInstant(nextDate, time))}
            />
            <DateField
                mode="time"
                label={timeLabel}
                value={time}
                onChange={(nextTime) => onChange(parseInstant(date, nextTime))}
            />
        </Columns>
    );
};
