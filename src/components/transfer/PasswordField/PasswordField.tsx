import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../fields/TextField/TextField';
import { IconButton } from '../../ui/IconButton/IconButton';

/** A file's password is no sign-in, so password managers are kept out of it. */
export const PasswordField = ({
    isInitiallyVisible = false,
    ...field
}: Omit<TextFieldProps, 'label'> & { label?: string; isInitiallyVisible?: boolean }) => {
    const { t } = useTranslation();
    const [isVisible, setIsVisible] = useState(isInitiallyVisible);
    return (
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
    );
};
