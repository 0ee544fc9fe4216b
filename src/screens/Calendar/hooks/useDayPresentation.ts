import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { getAdherence, type DayTotals } from '@src/core/progress/dayTotals';
import type { LocalDate } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';
import { useTheme } from '@src/theme/theme';
import { DAY_MARKS } from '../dayMarks';

export interface CalendarViewProps {
    days: DayTotals[];
    today: LocalDate;
    onOpenDay: (date: LocalDate) => void;
}

/** The label and colours of a day, shared by the week and month views. */
export const useDayPresentation = (today: LocalDate) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { colors } = useTheme();

    return {
        describeDay: (day: DayTotals) => {
            const adherence = getAdherence(day);
            return compact([
                format.date(day.date, 'long'),
                day.date === today && t('common.today'),
                day.isTrained && t('progress.calendar.legend.trained'),
                day.intake && format.amount(day.intake.kcal, 'kcal'),
                adherence && t(`progress.calendar.adherence.${adherence}`),
            ]).join('. ');
        },

        getDayColors: (day: DayTotals) => {
            const adherence = getAdherence(day);
            const fill = colors[adherence ? DAY_MARKS[adherence].fill : 'card'];
            return {
                backgroundColor: day.date > today ? colors.page : fill,
                borderColor: day.date === today ? colors.text : fill,
            };
        },
    };
};
