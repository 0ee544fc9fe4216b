import { fromKg, toKg } from '@src/core/units';
import { useFormat } from '@src/i18n/format';
import { NumberField, type NumberFieldProps } from '../NumberField/NumberField';

/** Takes and gives kilograms, and shows the user's unit. `step` is in that unit. */
export const WeightField = ({ label, value, onChange, range, ...props }: NumberFieldProps) => {
    const { unit } = useFormat();
    return (
        <NumberField
            label={`${label} (${unit})`}
            value={value === null ? null : fromKg(value, unit)}
            onChange={(typed) => onChange(toKg(typed, unit))}
            range={{
                min: Math.ceil(fromKg(range.min, unit)),
                max: Math.floor(fromKg(range.max, unit)),
            }}
            decimals={2}
            {...props}
        />
    );
};
