import { useTranslation } from 'react-i18next';
import type { PeriodUnit } from '@src/core/progress/periods';
import { Segments } from '../../fields/Segments/Segments';
import { Stack } from '../../layout/Stack/Stack';
import { PeriodStepper } from '../PeriodStepper/PeriodStepper';
import type { PeriodSelection } from './usePeriodSelection';

interface PeriodPickerProps {
    selection: PeriodSelection;
    units: readonly PeriodUnit[];
}

/** A `PeriodStepper` under a choice of its unit. */
export const PeriodPicker = ({ selection, units }: PeriodPickerProps) => {
    const { t } = useTranslation();
    const { today, period, selectUnit, selectDate } = selection;
    return (
        <Stack gap="tight">
            <Segments
                isLabelHidden
                label={t('history.progress.period')}
                options={units}
                labelOf={(option) => t(`progress.period.unit.${option}`)}
                value={period.unit}
                onChange={selectUnit}
            />
            <PeriodStepper period={period} today={today} onSelectDate={selectDate} />
        </Stack>
    );
};
