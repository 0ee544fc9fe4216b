import { fromKg, toDisplayLoad, toDisplayWeight, toKg } from '@src/core/units';
import { useFormat } from '@src/i18n/format';
import { NumberField, type NumberFieldProps } from '../NumberField/NumberField';

interface WeightFieldProps extends NumberFieldProps {
    /** A converted body weight keeps a decimal that a converted load does not. */
    isBodyWeight?: boolean;
}

/** `value`, `range` and `onChange` are in kilograms. The text and `step` are in the user's unit. */
export const WeightField = ({
    label,
    value,
    onChange,
    range,
    isBodyWeight,
    ...props
}: WeightFieldProps) => {
    const { unit } = useFormat();
    const toDisplayValue = isBodyWeight ? toDisplayWeight : toDisplayLoad;
    return (
        <NumberField
            snapsToStep
            label={`${label} (${unit})`}
            value={value === null ? null : toDisplayValue(value, unit)}
            onChange={(typedValue) => onChange(toKg(typedValue, unit))}
            range={{
                min: Math.ceil(fromKg(range.min, unit)),
                max: Math.floor(fromKg(range.max, unit)),
            }}
            decimals={2}
            {...props}
        />
    );
};
