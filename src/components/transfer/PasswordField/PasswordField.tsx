import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../fields/TextField/TextField';
import { IconButton } from '../../ui/IconButton/IconButton';

/** A file's password is no sign-in, so password managers are kept out of it. */
export const PasswordField = ({
    startsShown = false,
    ...field
}: Omit<TextFieldProps, 'label'> & { label?: string; startsShown?: boolean }) => {
    const { t } = useTranslation();
    const [isShown, setIsShown] = useState(startsShown);
    return (
        <TextField
            label={t('transfer.password.label')}
            isRequired
            secureTextEntry={!isShown}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            after={
                <IconButton
                    icon={isShown ? 'eye-off-outline' : 'eye-outline'}
                    color="muted"
                    label={t(isShown ? 'transfer.password.hide' : 'transfer.password.show')}
                    onPress={() => setIsShown(!isShown)}
                />
            }
            {...field}
        />
    );
};
