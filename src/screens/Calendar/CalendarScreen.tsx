import { useTranslation } from 'react-i18next';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { PeriodPicker } from '@src/components/progress/PeriodPicker/PeriodPicker';
import { usePeriodSelection } from '@src/components/progress/PeriodPicker/usePeriodSelection';
import type { LocalDate } from '@src/core/time/localDate';
import { useToday } from '@src/data/device';
import { useCalendar } from '@src/data/progress/stats';
import { useStreaks } from '@src/data/progress/streaks';
import { useNavigator } from '@src/navigation/params';
import { CalendarLegend } from './components/CalendarLegend';
import { MilestonesCard } from './components/MilestonesCard';
import { MonthGrid } from './components/MonthGrid';
import { StreakCard } from './components/StreakCard';
import { WeekList } from './components/WeekList';

export const CalendarScreen = () => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const today = useToday();
    const selection = usePeriodSelection(today, 'month');
    const calendarQuery = useCalendar(selection.period);
    const streaksQuery = useStreaks(today);
    const calendar = calendarQuery.data;
    const Days = calendar?.period.unit === 'week' ? WeekList : MonthGrid;
    const openDay = (date: LocalDate) => navigator.navigate('Day', { date });

    return (
        <Page title={t('common.drawer.Calendar')}>
            {calendar && streaksQuery.data ? (
                <>
                    <StreakCard streaks={streaksQuery.data.streaks} />
                    <Stack gap="small">
                        <PeriodPicker selection={selection} units={['week', 'month']} />
                        <Days days={calendar.days} today={today} onOpenDay={openDay} />
                        <CalendarLegend />
                    </Stack>
                    <MilestonesCard {...streaksQuery.data} />
                </>
            ) : (
                <Pending queries={[calendarQuery, streaksQuery]} />
            )}
        </Page>
    );
};
