import { range } from 'es-toolkit';
import { WeekStrip } from '@src/components/nutrition/WeekStrip/WeekStrip';
import { targetsOn } from '@src/core/nutrition/targets';
import {
    noonOf,
    shiftDate,
    weekdayOf,
    weekdaysFrom,
    type LocalDate,
} from '@src/core/time/localDate';
import { useDailyTotals, useTargetsHistory } from '@src/data/nutrition/foodLog';
import { useFormat } from '@src/i18n/format';

interface LoggedWeekProps {
    selectedDate: LocalDate;
    onSelect: (date: LocalDate) => void;
}

/** The week that contains `selectedDate`. */
export const LoggedWeek = ({ selectedDate, onSelect }: LoggedWeekProps) => {
    const format = useFormat();
    const weekStart = shiftDate(
        selectedDate,
        -weekdaysFrom(format.firstWeekday).indexOf(weekdayOf(selectedDate)),
    );
    const { data: totals = [] } = useDailyTotals(weekStart, shiftDate(weekStart, 6));
    const { data: targetsHistory = [] } = useTargetsHistory();
    const dates = range(7).map((offset) => shiftDate(weekStart, offset));
    return (
        <WeekStrip
            days={dates.map((date) => ({
                name: format.date(date, 'long'),
                caption: format.date(date, 'narrowDay'),
                marker: String(noonOf(date).getDate()),
                kcal: totals.find((total) => total.date === date)?.kcal ?? 0,
                kcalTarget: targetsOn(targetsHistory, date).kcalTarget,
                isSelected: date === selectedDate,
                onPress: () => onSelect(date),
            }))}
        />
    );
};
