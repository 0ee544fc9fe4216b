import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '@src/components/account/FailureNotice/FailureNotice';
import { TextField } from '@src/components/fields/TextField/TextField';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Button } from '@src/components/ui/Button/Button';
import { codeSchema, MAILED_CODE } from '@src/core/account/account';
import { formatEmail } from '@src/core/text/formatEmail';
import { useAndroidBack } from '@src/hooks/useAndroidBack';
import type { SignInFlow } from '../hooks/useSignInFlow';
import { AccountPasswordField } from './AccountPasswordField';
import { useStyles } from './CodeStep.styles';
import { StepHeading } from './StepHeading';

const { digits, lifeMinutes } = MAILED_CODE;

const isComplete = (code: string) => codeSchema.safeParse(code).success;

export const CodeStep = ({ flow }: { flow: SignInFlow }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const [code, setCode] = useState('');
    const { mode, failure } = flow;
    const goBack = () => flow.showCredentials(mode);
    useAndroidBack(goBack);

    const changeCode = (text: string) => {
        // A pasted code may contain spaces, so `maxLength` cannot do the truncation.
        const nextCode = text.replace(/\D/g, '').slice(0, digits);
        if (nextCode === code) return;
        setCode(nextCode);
        flow.clearFailure();
        if (mode !== 'reset' && isComplete(nextCode) && !flow.isBusy) flow.submitCode(nextCode);
    };

    const resendCode = () => {
        setCode('');
        flow.sendCode();
    };

    return (
        <Page
            title={t(`account.signIn.title.${mode}`)}
            leading={{ icon: 'chevron-back', label: t('common.back'), onPress: goBack }}
            notice={failure && <FailureNotice failure={failure} />}
            footer={
                <Button
                    grows
                    submits
                    label={t('account.signIn.confirm')}
                    isBusy={flow.isBusy}
                    onPress={() => flow.submitCode(code)}
                />
            }
        >
            <StepHeading
                title={t('account.signIn.checkEmail')}
                message={t('account.signIn.codeSent', {
                    email: formatEmail(flow.email.trim()),
                    digits,
                })}
            />
            <Stack>
                <TextField
                    label={t('account.signIn.code')}
                    hint={t('account.signIn.codeHint', { minutes: lifeMinutes })}
                    value={code}
                    onChange={changeCode}
                    problem={isComplete(code) ? null : t('account.signIn.invalidCode', { digits })}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    autoFocus
                    style={styles.code}
                />
                {mode === 'reset' && (
                    <AccountPasswordField flow={flow} label={t('account.signIn.newPassword')} />
                )}
                <Button
                    variant="quiet"
                    label={t('account.signIn.resend')}
                    isDisabled={flow.isBusy}
                    onPress={resendCode}
                />
            </Stack>
        </Page>
    );
};
