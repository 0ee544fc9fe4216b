import { View } from 'react-native';
import { Text } from '../../ui/Text/Text';
import { Touchable } from '../../ui/Touchable/Touchable';
import type { ChoiceProps } from '../Choice/Choice';
import { Field } from '../Field/Field';
import { useStyles } from './Segments.styles';

/** One of two to four short options, in a single pill. */
export const Segments = <Value extends string | number>({
    options,
    labelOf,
    value,
    onChange,
    ...field
}: ChoiceProps<Value>) => {
    const styles = useStyles();
    return (
        <Field {...field}>
            <View role="radiogroup" aria-label={field.label} style={styles.track}>
                {options.map((option) => (
                    <Touchable
                        key={option}
                        role="radio"
                        aria-checked={option === value}
                        onPress={() => onChange(option)}
                        style={[styles.segment, option === value && styles.selected]}
                    >
                        <Text
                            variant="button"
                            align="center"

                            color={option === value ? 'onAccent' : 'text'}
                        >
                            {labelOf(option)}
                        </Text>
                    </Touchable>
                ))}
            </View>
        </Field>
    );
};
