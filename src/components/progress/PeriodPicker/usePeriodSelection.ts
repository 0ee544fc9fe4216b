import { useState } from 'react';
import { containsDate, getPeriod, type PeriodUnit } from '@src/core/progress/periods';
import type { LocalDate } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';

/** The state of a `PeriodPicker`. While no past period is selected, it follows `today`. */
export const usePeriodSelection = (
    today: LocalDate,
    initialUnit: PeriodUnit,
    initialDate?: LocalDate,
) => {
    const { firstWeekday } = useFormat();
    const [unit, selectUnit] = useState(initialUnit);
    const [selectedDate, setSelectedDate] = useState(initialDate);

    const selectDate = (date: LocalDate) => {
        const isCurrentPeriod = containsDate(getPeriod(unit, date, firstWeekday), today);
        setSelectedDate(isCurrentPeriod ? undefined : date);
    };
    return {
        today,
        period: getPeriod(unit, selectedDate ?? today, firstWeekday),
        selectUnit,
        selectDate,
    };
};

export type PeriodSelection = ReturnType<typeof usePeriodSelection>;
