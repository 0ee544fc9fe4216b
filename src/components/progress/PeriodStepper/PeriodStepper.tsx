import { isSameYear } from 'date-fns/isSameYear';
import { upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { containsDate, type Period } from '@src/core/progress/periods';
import { noonOf, shiftDate, type LocalDate } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';
import { TARGET_SIZE } from '@src/theme/metrics';
import { useTheme } from '@src/theme/theme';
import { Row } from '../../layout/Stack/Stack';
import { useFoodFormat } from '../../nutrition/useFoodFormat';
import { Icon } from '../../ui/Icon/Icon';
import { IconButton } from '../../ui/IconButton/IconButton';
import { Text } from '../../ui/Text/Text';
import { Touchable } from '../../ui/Touchable/Touchable';
import { DateSheet } from './DateSheet';
import { useStyles } from './PeriodStepper.styles';

interface PeriodStepperProps {
    period: Period;
    today: LocalDate;
    /** If false, the period that contains `today` is the last one. */
    allowsFuture?: boolean;
    /** Receives a date inside the requested period. */
    onSelectDate: (date: LocalDate) => void;
}

/** Previous and next buttons, beside a title that opens a date picker. */
export const PeriodStepper = ({
    period,
    today,
    allowsFuture = false,
    onSelectDate,
}: PeriodStepperProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const { hasShortLines, cardLineWidth } = useTheme();
    const { formatDay } = useFoodFormat();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { unit, from, to } = period;
    const isCurrentPeriod = containsDate(period, today);
    const isCurrentYear = isSameYear(noonOf(to), noonOf(today));
    // Non-breaking spaces make a week's range wrap at its dash, not inside a date.
    const formatShortDate = (date: LocalDate) => format.date(date, 'short').replace(/ /g, '\u00a0');
    const titles = {
        day: formatDay(from, today),
        week: `${formatShortDate(from)} – ${isCurrentYear ? formatShortDate(to) : format.date(to)}`,
        month: upperFirst(format.date(from, 'month')),
    };

    // Top alignment keeps the buttons in place when the title changes its line count.
    return (
        <Row gap="none" align="flex-start">
            <Touchable
                aria-label={`${titles[unit]}. ${t('progress.period.chooseDay')}`}
                onPress={() => setIsSheetOpen(true)}
                style={styles.title}
            >
                <Text
                    variant="strong"
                    aria-live="polite"
                    lineWidth={cardLineWidth - 2 * TARGET_SIZE}
                >
                    {titles[unit]}
                </Text>
                <Icon scalesWithText name="caret-down" size={14} color="muted" />
            </Touchable>
            <Row gap="none">
                {!isCurrentPeriod && !hasShortLines && (
                    <IconButton
                        icon="today-outline"
                        color="accentText"
                        label={t('progress.period.backToToday')}
                        onPress={() => onSelectDate(today)}
                    />
                )}
                <IconButton
                    repeats
                    icon="chevron-back"
                    label={t(`progress.period.previous.${unit}`)}
                    onPress={() => onSelectDate(shiftDate(from, -1))}
                />
                <IconButton
                    repeats
                    icon="chevron-forward"
                    label={t(`progress.period.next.${unit}`)}
                    isDisabled={!allowsFuture && to >= today}
                    onPress={() => onSelectDate(shiftDate(to, 1))}
                />
            </Row>
            {isSheetOpen && (
                <DateSheet
                    initialDate={isCurrentPeriod ? today : from}
                    today={today}
                    allowsFuture={allowsFuture}
                    onConfirm={onSelectDate}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </Row>
    );
};
