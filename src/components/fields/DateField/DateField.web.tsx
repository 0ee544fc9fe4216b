import { useState } from 'react';
import { View } from 'react-native';
import { TARGET_SIZE, TEXT_VARIANTS } from '@src/theme/metrics';
import { useTheme } from '@src/theme/theme';
import { Field } from '../Field/Field';
import { useStyles } from '../Field/Field.styles';
import type { DateFieldProps } from './props';

/** The font stack that react-native-web gives to all other text. */
const SYSTEM_FONTS =
    '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export const DateField = ({ mode, value, onChange, max, ...field }: DateFieldProps) => {
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    const { colors, isDark, textScale } = useTheme();
    return (
        <Field {...field}>
            <View style={[styles.box, styles.picker, isFocused && styles.focused]}>
                <input
                    type={mode}
                    aria-label={field.label}
                    value={value}
                    max={max}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    onChange={({ target }) => {
                        if (target.value && target.validity.valid) onChange(target.value);
                    }}
                    style={{
                        flex: 1,
                        minWidth: 0,
                        minHeight: TARGET_SIZE,
                        padding: 0,
                        border: 0,
                        outline: 0,
                        background: 'none',
                        color: colors.text,
                        colorScheme: isDark ? 'dark' : 'light',
                        font: `${TEXT_VARIANTS.body.fontSize * textScale}px ${SYSTEM_FONTS}`,
                    }}
                />
            </View>
        </Field>
    );
};
