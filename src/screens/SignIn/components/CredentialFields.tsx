import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@src/components/fields/TextField/TextField';
import { EMAIL_MAX_LENGTH, emailSchema } from '@src/core/account/account';
import type { SignInFlow } from '../hooks/useSignInFlow';
import { AccountPasswordField } from './AccountPasswordField';

export const CredentialFields = ({ flow }: { flow: SignInFlow }) => {
    const { t } = useTranslation();
    const form = useFormContext();
    const passwordField = useRef<{ focus: () => void }>(null);
    const hasPassword = flow.mode !== 'reset';
    const isEmailValid = emailSchema.safeParse(flow.email).success;

    const submitForm = () => {
        if (!flow.isBusy) void form.handleSubmit(flow.submitCredentials)();
    };

    return (
        <>
            <TextField
                label={t('account.signIn.email')}
                value={flow.email}
                onChange={flow.setEmail}
                onKeyPress={flow.clearFailure}
                isRequired
                problem={isEmailValid ? null : t('account.signIn.invalidEmail')}
                maxLength={EMAIL_MAX_LENGTH}
                inputMode="email"
                autoCapitalize="none"
                autoCorrect={false}
                autoComplete="email"
                // iOS pairs a saved password with the field whose content type is `username`.
                textContentType="username"
                enterKeyHint={hasPassword ? 'next' : 'send'}
                submitBehavior="submit"
                onSubmitEditing={hasPassword ? () => passwordField.current?.focus() : submitForm}
            />
            {hasPassword && (
                <AccountPasswordField
                    ref={passwordField}
                    flow={flow}
                    enterKeyHint="go"
                    onSubmitEditing={submitForm}
                />
            )}
        </>
    );
};
