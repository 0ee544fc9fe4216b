import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clamp, type Range } from '@src/core/fields';
import { parseNumber } from '@src/core/text/parseNumber';
import { roundTo, stepToMultiple } from '@src/core/units';
import { useFormat } from '@src/i18n/format';
import { IconButton } from '../../ui/IconButton/IconButton';
import { useStyles } from '../Field/Field.styles';
import { TextField, type TextFieldProps } from '../TextField/TextField';

export interface NumberFieldProps extends Omit<
    TextFieldProps,
    'value' | 'onChange' | 'isRequired'
> {
    value: number | null;
    /** Called only with a number in range. Anything else shows an error and blocks submitting. */
    onChange: (value: number) => void;
    /** Makes the field optional, and is called when it is emptied. */
    onClear?: () => void;
    range: Range;
    decimals?: number;
    /** Adds minus and plus buttons. */
    step?: number;
    /** Makes those buttons move to the next multiple of `step`. */
    snapsToStep?: boolean;
    /** Converts a typed number to the field's unit, before the range check. */
    normalizeValue?: (typedValue: number) => number;
}

export const NumberField = ({
    value,
    onChange,
    onClear,
    range,
    decimals = 0,
    step,
    snapsToStep,
    normalizeValue = (typedValue) => typedValue,
    problem,
    ...props
}: NumberFieldProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const rounded = value === null ? null : roundTo(value, decimals);

    // What was typed stays as typed, until the value changes from elsewhere.
    const [typed, setTyped] = useState<{ text: string; values: (number | null)[] } | null>(null);
    if (typed && !typed.values.includes(rounded)) setTyped(null);
    else if (typed && typed.values.length > 1 && typed.values[0] === rounded)
        setTyped({ ...typed, values: [rounded] });
    const text = typed?.text ?? String(rounded ?? '').replace('.', format.decimalMark);

    const parseValue = (candidate: string) => {
        const typedValue = parseNumber(candidate, format.decimalMark);
        if (typedValue === null) return null;
        const number = normalizeValue(typedValue);
        const isValid =
            number === clamp(number, range) && (decimals > 0 || Number.isInteger(number));
        return isValid ? roundTo(number, decimals) : null;
    };
    const isCleared = (candidate: string) => onClear !== undefined && candidate.trim() === '';

    const type = (next: string) => {
        const number = parseValue(next);
        const isAccepted = number !== null || isCleared(next);
        setTyped({ text: next, values: isAccepted ? [number, rounded] : [rounded] });
        if (number !== null) onChange(number);
        else if (isAccepted) onClear?.();
    };

    const renderStepButton = (delta: number) => (
        <IconButton
            repeats
            icon={delta > 0 ? 'add' : 'remove'}
            label={t(delta > 0 ? 'common.field.increase' : 'common.field.decrease', {
                label: props.label,
            })}
            isDisabled={rounded === (delta > 0 ? range.max : range.min)}
            onPress={() => {
                setTyped(null);
                const current = rounded ?? 0;
                const next = snapsToStep ? stepToMultiple(current, delta) : current + delta;
                onChange(clamp(roundTo(next, decimals), range));
            }}
        />
    );

    const limits = {
        min: String(range.min).replace('.', format.decimalMark),
        max: String(range.max).replace('.', format.decimalMark),
    };
    const isWrong = parseValue(text) === null && !isCleared(text);
    return (
        <TextField
            value={text}
            onChange={type}
            problem={
                isWrong
                    ? t(decimals > 0 ? 'common.field.range' : 'common.field.wholeRange', limits)
                    : problem
            }
            inputMode={decimals > 0 ? 'decimal' : 'numeric'}
            selectTextOnFocus
            maxLength={12}
            {...(step !== undefined && {
                before: renderStepButton(-step),
                after: renderStepButton(step),
                style: styles.stepperInput,
            })}
            {...props}
        />
    );
};
