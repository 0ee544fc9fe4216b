import { useTranslation } from 'react-i18next';
import { PLAN_LIMITS } from '@src/core/routines/routine';
import { NumberField } from '../../fields/NumberField/NumberField';

const RANGE_MINUTES = { min: PLAN_LIMITS.capS.min / 60, max: PLAN_LIMITS.capS.max / 60 };

interface TimeCapFieldProps {
    /** Seconds. The field displays minutes. */
    value: number;
    onChange: (seconds: number) => void;
}

export const TimeCapField = ({ value, onChange }: TimeCapFieldProps) => {
    const { t } = useTranslation();
    return (
        <NumberField
            label={t('routines.fields.cap')}
            range={RANGE_MINUTES}
            decimals={1}
            step={1}
            value={value / 60}
            onChange={(minutes) => onChange(Math.round(minutes * 60))}
        />
    );
};
