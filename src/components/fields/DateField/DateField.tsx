import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { Platform } from 'react-native';
import { localDateOf, noonOf, parseLocalTime } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';
import { useTheme } from '@src/theme/theme';
import { Row } from '../../layout/Stack/Stack';
import { Icon } from '../../ui/Icon/Icon';
import { Text } from '../../ui/Text/Text';
import { Touchable } from '../../ui/Touchable/Touchable';
import { Field } from '../Field/Field';
import { useStyles } from '../Field/Field.styles';
import type { DateFieldProps } from './props';

const parseTimeToday = (time: string) => parseLocalTime(localDateOf(Date.now()), time);

export const DateField = ({ mode, value, onChange, max, ...field }: DateFieldProps) => {
    const format = useFormat();
    const styles = useStyles();
    const { isDark, colors } = useTheme();
    const isDate = mode === 'date';
    const picker = {
        mode,
        value: isDate ? noonOf(value) : parseTimeToday(value),
        maximumDate: max ? noonOf(max) : undefined,
        onValueChange: (_event: unknown, picked: Date) =>
            onChange(isDate ? localDateOf(picked) : lightFormat(picked, 'HH:mm')),
    };
    const valueText = isDate ? format.date(value) : format.time(picker.value.getTime());

    return (
        <Field {...field}>
            {Platform.OS === 'ios' ? (
                <Row>
                    <DateTimePicker
                        {...picker}
                        aria-label={field.label}
                        display="compact"
                        locale={format.locale}
                        accentColor={colors.accentText}
                        themeVariant={isDark ? 'dark' : 'light'}
                    />
                </Row>
            ) : (
                <Touchable
                    aria-label={`${field.label}, ${valueText}`}
                    onPress={() => DateTimePickerAndroid.open(picker)}
                    style={[styles.box, styles.picker]}
                >
                    <Icon
                        name={isDate ? 'calendar-outline' : 'time-outline'}
                        size={18}
                        color="muted"
                    />
                    <Text>{valueText}</Text>
                </Touchable>
            )}
        </Field>
    );
};
