import { View } from 'react-native';
import { Field, type FieldProps } from '../Field/Field';
import { Row } from '../../layout/Stack/Stack';
import { Text } from '../../ui/Text/Text';
import { Touchable } from '../../ui/Touchable/Touchable';
import { weekdaysFrom } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';
import { useStyles } from './WeekdayPicker.styles';

interface WeekdayPickerProps extends FieldProps {
    weekdays: readonly number[];
    onToggle: (weekday: number) => void;
    disabledWeekday?: number;
}

export const WeekdayPicker = ({
    weekdays,
    onToggle,
    disabledWeekday,
    ...fieldProps
}: WeekdayPickerProps) => {
    const format = useFormat();
    const styles = useStyles();
    return (
        <Field {...fieldProps}>
            <Row gap="none" role="group" aria-label={fieldProps.label} style={styles.row}>
                {weekdaysFrom(format.firstWeekday).map((weekday) => {
                    const isSelected = weekdays.includes(weekday);
                    return (
                        <Touchable
                            key={weekday}
                            role="checkbox"
                            aria-checked={isSelected}
                            aria-label={format.weekday(weekday, 'long')}
                            disabled={weekday === disabledWeekday}
                            onPress={() => onToggle(weekday)}
                            style={styles.target}
                        >
                            <View style={[styles.circle, isSelected && styles.selected]}>
                                <Text variant="label" color={isSelected ? 'onAccent' : 'text'}>
                                    {format.weekday(weekday)}
                                </Text>
                            </View>
                        </Touchable>
                    );
                })}
            </Row>
        </Field>
    );
};
