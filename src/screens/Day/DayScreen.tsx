import { useTranslation } from 'react-i18next';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { usePeriodSelection } from '@src/components/progress/PeriodPicker/usePeriodSelection';
import { PeriodStepper } from '@src/components/progress/PeriodStepper/PeriodStepper';
import { useToday } from '@src/data/device';
import { useDayDetails } from '@src/data/progress/stats';
import type { ScreenProps } from '@src/navigation/params';
import { DayBodyCard } from './components/DayBodyCard';
import { DayMealsCard } from './components/DayMealsCard';
import { DayWorkoutsCard } from './components/DayWorkoutsCard';

export const DayScreen = ({ route }: ScreenProps<'Day'>) => {
    const { t } = useTranslation();
    const today = useToday();
    const { period, selectDate } = usePeriodSelection(today, 'day', route.params.date);
    const dayQuery = useDayDetails(period.from);

    return (
        <Page
            title={t('progress.period.unit.day')}
            unpinsHeader
            header={<PeriodStepper period={period} today={today} onSelectDate={selectDate} />}
        >
            <Loaded query={dayQuery}>
                {(day) => (
                    <>
                        <DayWorkoutsCard day={day} isFuture={day.date > today} />
                        <DayMealsCard day={day} />
                        <DayBodyCard day={day} isFuture={day.date > today} />
                    </>
                )}
            </Loaded>
        </Page>
    );
};
