import { useTranslation } from 'react-i18next';
import { Stack } from '@src/components/layout/Stack/Stack';
import { DaySummary } from '@src/components/nutrition/DaySummary/DaySummary';
import { MOMENT_ICONS } from '@src/components/nutrition/momentIcons';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { Card } from '@src/components/ui/Card/Card';
import type { IconButtonProps } from '@src/components/ui/IconButton/IconButton';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Text } from '@src/components/ui/Text/Text';
import { sumMacros } from '@src/core/nutrition/macros';
import { MOMENTS, type Moment } from '@src/core/nutrition/records';
import type { DayDetails } from '@src/data/progress/stats';
import { joinDetails } from '@src/i18n/trainingText';
import { useNavigator } from '@src/navigation/params';

export const DayMealsCard = ({ day }: { day: DayDetails }) => {
    const { t } = useTranslation();
    const { formatKcal, formatMoment } = useFoodFormat();
    const navigator = useNavigator();
    const editAction: IconButtonProps = {
        icon: 'create-outline',
        color: 'accentText',
        label: t('progress.day.editMeals'),
        onPress: () => navigator.popTo('Home', { screen: 'Nutrition', params: { date: day.date } }),
    };

    const renderMeal = (moment: Moment) => {
        const entries = day.entries.filter((entry) => entry.moment === moment);
        if (entries.length === 0) return null;
        return (
            <ListRow
                key={moment}
                icon={MOMENT_ICONS[moment]}
                title={formatMoment(moment)}
                detail={joinDetails(entries.map(({ name }) => name))}
                value={formatKcal(sumMacros(entries).kcal)}
            />
        );
    };

    return (
        <Card label={t('progress.day.meals')} actions={[editAction]} testID="day-meals">
            {day.entries.length === 0 ? (
                <Text color="muted">{t('progress.day.noMeals')}</Text>
            ) : (
                <>
                    <DaySummary items={day.entries} targets={day.targets} />
                    <Stack gap="none">{MOMENTS.map(renderMeal)}</Stack>
                </>
            )}
        </Card>
    );
};
