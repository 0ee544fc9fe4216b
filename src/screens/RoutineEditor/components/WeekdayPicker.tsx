import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@src/components/fields/Field/Field';
import { Row } from '@src/components/layout/Stack/Stack';
import { Text } from '@src/components/ui/Text/Text';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import { weekdaysFrom } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';
import { useStyles } from './WeekdayPicker.styles';

interface WeekdayPickerProps {
    weekdays: readonly number[];
    onToggle: (weekday: number) => void;
}

export const WeekdayPicker = ({ weekdays, onToggle }: WeekdayPickerProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const label = t('routines.editor.weekdays');
    return (
        <Field label={label}>
            <Row gap="none" role="group" aria-label={label} style={styles.row}>
                {weekdaysFrom(format.firstWeekday).map((weekday) => {
                    const isSelected = weekdays.includes(weekday);
                    return (
                        <Touchable
                            key={weekday}
                            role="checkbox"
                            aria-checked={isSelected}
                            aria-label={format.weekday(weekday, 'long')}
                            onPress={() => onToggle(weekday)}
                            style={styles.target}
                        >
                            <View style={[styles.circle, isSelected && styles.selected]}>
                                <Text
                                    variant="label"
                                    color={isSelected ? 'onAccent' : 'text'}
                                    maxScale={1.1}
                                >
                                    {format.weekday(weekday).replace('.', '')}
                                </Text>
                            </View>
                        </Touchable>
                    );
                })}
            </Row>
        </Field>
    );
};
