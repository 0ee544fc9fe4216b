import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Text } from '@src/components/ui/Text/Text';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import type { DayTotals } from '@src/core/progress/dayTotals';
import { useFormat } from '@src/i18n/format';
import { joinDetails } from '@src/i18n/trainingText';
import { useDayPresentation, type CalendarViewProps } from '../hooks/useDayPresentation';
import { useStyles } from './Calendar.styles';
import { DayMarks } from './DayMarks';

export const WeekList = ({ days, today, onOpenDay }: CalendarViewProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const { describeDay, getDayColors } = useDayPresentation(today);

    const renderDay = (day: DayTotals) => {
        const details = joinDetails([
            day.intake &&
                t('nutrition.day.of', {
                    value: format.number(day.intake.kcal),
                    target: format.amount(day.targets.kcalTarget, 'kcal'),
                }),
            day.isTrained && format.duration(day.durationS),
        ]);
        return (
            <Touchable
                key={day.date}
                aria-label={describeDay(day)}
                onPress={() => onOpenDay(day.date)}
                style={[styles.row, getDayColors(day)]}
            >
                <Stack gap="none" grows>
                    <Text variant="strong" color={day.date > today ? 'muted' : 'text'}>
                        {upperFirst(format.date(day.date, 'weekday'))}
                    </Text>
                    {details !== '' && (
                        <Text variant="small" color="muted">
                            {details}
                        </Text>
                    )}
                </Stack>
                <DayMarks day={day} />
            </Touchable>
        );
    };

    return <Stack gap="tight">{days.map(renderDay)}</Stack>;
};
