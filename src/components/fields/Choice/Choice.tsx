import { Row } from '../../layout/Stack/Stack';
import { Chip } from '../../ui/Chip/Chip';
import { Field, type FieldProps } from '../Field/Field';

export interface ChoiceProps<Value> extends FieldProps {
    options: readonly Value[];
    labelOf: (option: Value) => string;
    value: NoInfer<Value> | null;
    onChange: (value: Value) => void;
}

/** One of several, as chips that wrap. */
export const Choice = <Value extends string | number>({
    options,
    labelOf,
    value,
    onChange,
    ...field
}: ChoiceProps<Value>) => (
    <Field {...field}>
        <Row wraps role="radiogroup" aria-label={field.label}>
            {options.map((option) => (
                <Chip
                    key={option}
                    role="radio"
                    label={labelOf(option)}
                    isSelected={option === value}
                    onPress={() => onChange(option)}
                />
            ))}
        </Row>
    </Field>
);
