import { xor } from 'es-toolkit';
import { Row } from '../../layout/Stack/Stack';
import { Chip } from '../../ui/Chip/Chip';
import { Field, type FieldProps } from '../Field/Field';

interface MultiChoiceProps<Value> extends FieldProps {
    options: readonly Value[];
    getLabel: (option: Value) => string;
    values: NoInfer<Value>[];
    onChange: (values: Value[]) => void;
}

/** Any number of `options`, as chips that wrap. */
export const MultiChoice = <Value extends string>({
    options,
    getLabel,
    values,
    onChange,
    ...fieldProps
}: MultiChoiceProps<Value>) => (
    <Field {...fieldProps}>
        <Row wraps role="group" aria-label={fieldProps.label}>
            {options.map((option) => (
                <Chip
                    key={option}
                    role="checkbox"
                    label={getLabel(option)}
                    isSelected={values.includes(option)}
                    onPress={() => onChange(xor(values, [option]))}
                />
            ))}
        </Row>
    </Field>
);
