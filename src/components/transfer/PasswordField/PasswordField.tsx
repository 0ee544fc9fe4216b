import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@src/theme/theme';
import { TextField, type TextFieldProps } from '../../fields/TextField/TextField';
import { IconButton } from '../../ui/IconButton/IconButton';
import { Text } from '../../ui/Text/Text';

/** Autofill is off by default, because a file's password is not a sign-in credential. */
export const PasswordField = ({
    isInitiallyVisible = false,
    ...field
}: Omit<TextFieldProps, 'label'> & { label?: string; isInitiallyVisible?: boolean }) => {
    const { t } = useTranslation();
    const [isVisible, setIsVisible] = useState(isInitiallyVisible);
    // With short lines the input is too narrow for a whole password, so a wrapping copy follows it.
    const hasWrappedCopy = useTheme().hasShortLines && isVisible && field.value !== '';
    return (
        <>
            <TextField
                label={t('transfer.password.label')}
                isRequired
                secureTextEntry={!isVisible}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                after={
                    <IconButton
                        icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                        color="muted"
                        label={t(isVisible ? 'transfer.password.hide' : 'transfer.password.show')}
                        onPress={() => setIsVisible(!isVisible)}
                    />
                }
                {...field}
            />
            {hasWrappedCopy && (
                <Text variant="strong" selectable>
                    {field.value}
                </Text>
            )}
        </>
    );
};
