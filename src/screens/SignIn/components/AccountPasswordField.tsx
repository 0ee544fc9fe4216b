import { useTranslation } from 'react-i18next';
import type { TextFieldProps } from '@src/components/fields/TextField/TextField';
import { PasswordField } from '@src/components/transfer/PasswordField/PasswordField';
import { PASSWORD_LENGTH, passwordSchema } from '@src/core/account/account';
import type { SignInFlow } from '../hooks/useSignInFlow';

interface AccountPasswordFieldProps extends Partial<TextFieldProps> {
    flow: SignInFlow;
}

export const AccountPasswordField = ({ flow, ...field }: AccountPasswordFieldProps) => {
    const { t } = useTranslation();
    const isNew = flow.mode !== 'signIn';
    const rule = t('account.signIn.passwordRule', { min: PASSWORD_LENGTH.min });
    return (
        <PasswordField
            value={flow.password}
            onChange={flow.setPassword}
            onKeyPress={flow.clearFailure}
            maxLength={PASSWORD_LENGTH.max}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            hint={isNew ? rule : undefined}
            problem={isNew && !passwordSchema.safeParse(flow.password).success ? rule : null}
            {...field}
        />
    );
};
