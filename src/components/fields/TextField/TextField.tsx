import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { NAME_MAX_LENGTH, NOTE_MAX_LENGTH } from '@src/core/fields';
import { MAX_TEXT_SCALE } from '@src/theme/textScale';
import { useTheme } from '@src/theme/theme';
import { Field, type FieldProps } from '../Field/Field';
import { useStyles } from '../Field/Field.styles';
import { useFieldCheck } from '../Field/useFieldCheck';

export interface TextFieldProps
    extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'value'> {
    value: string;
    onChange: (text: string) => void;
    isRequired?: boolean;
    /** What is wrong with the value. It blocks submitting; `error` only shows. */
    problem?: string | null;
    before?: ReactNode;
    after?: ReactNode;
    ref?: Ref<{ focus: () => void }>;
}

export const TextField = ({
    label,
    isLabelHidden,
    hint,
    error,
    value,
    onChange,
    isRequired,
    problem = null,
    before,
    after,
    ref,
    style,
    onFocus,
    onBlur,
    ...input
}: TextFieldProps) => {
    const { t } = useTranslation();
    const { colors, isDark } = useTheme();
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    const check = useFieldCheck(isRequired && !value.trim() ? t('common.field.required') : problem);
    const shownError = error ?? check.error;

    const field = useRef<TextInput>(null);
    const handle = () => ({ focus: () => field.current?.focus() });
    useImperativeHandle(ref, handle);
    useImperativeHandle(check.register, handle);

    return (
        <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={shownError}>
            <View
                style={[
                    styles.box,
                    input.multiline && styles.tallBox,
                    isFocused && styles.focused,
                    !!shownError && styles.wrong,
                ]}
            >
                {before}
                <TextInput
                    ref={field}
                    aria-label={label}
                    value={value}
                    onChangeText={onChange}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        // An empty field that was only passed through is not yet a mistake.
                        if (value) check.onBlur();
                        onBlur?.(event);
                    }}
                    maxLength={input.multiline ? NOTE_MAX_LENGTH : NAME_MAX_LENGTH}
                    maxFontSizeMultiplier={MAX_TEXT_SCALE}
                    placeholderTextColor={colors.muted}
                    keyboardAppearance={isDark ? 'dark' : 'light'}
                    style={[styles.input, input.multiline && styles.tallInput, style]}
                    {...input}
                />
                {after}
            </View>
        </Field>
    );
};
