import { chunk, range } from 'es-toolkit';
import { useWindowDimensions, View } from 'react-native';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Text } from '@src/components/ui/Text/Text';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import type { DayTotals } from '@src/core/progress/dayTotals';
import { getWeekdayIndex } from '@src/core/progress/periods';
import { noonOf, weekdaysFrom } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';
import { space, TARGET_SIZE } from '@src/theme/metrics';
import { useDayPresentation, type CalendarViewProps } from '../hooks/useDayPresentation';
import { useStyles } from './Calendar.styles';
import { DayMarks } from './DayMarks';

export const MonthGrid = ({ days, today, onOpenDay }: CalendarViewProps) => {
    const format = useFormat();
    const styles = useStyles();
    const { describeDay, getDayColors } = useDayPresentation(today);
    const isNarrow = useWindowDimensions().width < 7 * TARGET_SIZE + 2 * space.page;

    const leadingCellCount = getWeekdayIndex(days[0]?.date ?? today, format.firstWeekday);
    const cellCount = Math.ceil((leadingCellCount + days.length) / 7) * 7;
    const weeks = chunk(
        range(cellCount).map((index) => days[index - leadingCellCount]),
        7,
    );

    const renderDay = (day: DayTotals) => (
        <Touchable
            key={day.date}
            aria-label={describeDay(day)}
            onPress={() => onOpenDay(day.date)}
            style={styles.column}
        >
            <View style={[styles.cell, getDayColors(day)]}>
                <Text variant="button" color={day.date > today ? 'muted' : 'text'} maxScale={1.5}>
                    {noonOf(day.date).getDate()}
                </Text>
                <DayMarks day={day} />
                <Text variant="micro" color="muted" maxScale={1.1} numberOfLines={1}>
                    {day.intake ? format.number(day.intake.kcal) : '\u00a0'}
                </Text>
            </View>
        </Touchable>
    );

    return (
        <Stack gap="none" style={isNarrow && styles.narrowGrid}>
            <Row aria-hidden gap="none">
                {weekdaysFrom(format.firstWeekday).map((weekday) => (
                    <Text
                        key={weekday}
                        variant="caption"
                        color="muted"
                        align="center"
                        maxScale={1.3}
                        grows
                    >
                        {format.weekday(weekday)}
                    </Text>
                ))}
            </Row>
            {weeks.map((week, weekIndex) => (
                <Row key={weekIndex} gap="none" align="stretch">
                    {week.map((day, index) =>
                        day ? renderDay(day) : <View key={index} style={styles.column} />,
                    )}
                </Row>
            ))}
        </Stack>
    );
};
