import { isSameYear } from 'date-fns/isSameYear';
import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { PeriodUnit } from '@src/core/progress/periods';
import { noonOf, shiftDate } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';
import { Segments } from '../../fields/Segments/Segments';
import { Row, Stack } from '../../layout/Stack/Stack';
import { useFoodFormat } from '../../nutrition/useFoodFormat';
import { IconButton } from '../../ui/IconButton/IconButton';
import { Text } from '../../ui/Text/Text';
import type { PeriodSelection } from './usePeriodSelection';

interface PeriodPickerProps {
    selection: PeriodSelection;
    /** If omitted, the unit is fixed. */
    units?: readonly PeriodUnit[];
}

export const PeriodPicker = ({ selection, units }: PeriodPickerProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { formatDay } = useFoodFormat();
    const { today, period, selectUnit, selectDate } = selection;
    const { unit, from, to } = period;
    const isPast = to < today;
    const isCurrentYear = isSameYear(noonOf(to), noonOf(today));
    const titles = {
        day: formatDay(from, today),
        week: `${format.date(from, 'short')} – ${format.date(to, isCurrentYear ? 'short' : 'medium')}`,
        month: upperFirst(format.date(from, 'month')),
    };

    return (
        <Stack gap="tight">
            {units && (
                <Segments
                    isLabelHidden
                    label={t('history.progress.period')}
                    options={units}
                    labelOf={(option) => t(`progress.period.unit.${option}`)}
                    value={unit}
                    onChange={selectUnit}
                />
            )}
            <Row gap="none">
                <Text variant="strong" role="heading" aria-live="polite" maxScale={1.5} grows>
                    {titles[unit]}
                </Text>
                {isPast && (
                    <IconButton
                        icon="today-outline"
                        color="accentText"
                        label={t('nutrition.day.backToToday')}
                        onPress={() => selectDate(today)}
                    />
                )}
                <IconButton
                    repeats
                    icon="chevron-back"
                    label={t(`progress.period.previous.${unit}`)}
                    onPress={() => selectDate(shiftDate(from, -1))}
                />
                <IconButton
                    repeats
                    icon="chevron-forward"
                    label={t(`progress.period.next.${unit}`)}
                    isDisabled={!isPast}
                    onPress={() => selectDate(shiftDate(to, 1))}
                />
            </Row>
        </Stack>
    );
};
