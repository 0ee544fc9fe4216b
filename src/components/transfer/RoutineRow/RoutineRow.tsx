import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Routine } from '@src/core/routines/routine';
import { weekdaysFrom } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';
import { ListRow } from '../../ui/ListRow/ListRow';

export const useWeekdayList = () => {
    const format = useFormat();
    return (weekdays: readonly number[]) =>
        weekdaysFrom(format.firstWeekday)
            .filter((weekday) => weekdays.includes(weekday))
            .map((weekday) => format.weekday(weekday))
            .join(', ');
};

type RoutineRowProps = Partial<ComponentProps<typeof ListRow>> & { routine: Routine };

/** A routine on its way in or out. */
export const RoutineRow = ({ routine, detail, ...row }: RoutineRowProps) => {
    const { t } = useTranslation();
    const weekdays = useWeekdayList()(routine.weekdays);
    const facts = [t('transfer.exercises', { count: routine.items.length }), weekdays];
    return (
        <ListRow
            title={routine.name}
            detail={detail ?? facts.filter(Boolean).join(' · ')}
            {...row}
        />
    );
};
