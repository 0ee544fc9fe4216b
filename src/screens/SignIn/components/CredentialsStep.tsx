import { useTranslation } from 'react-i18next';
import { FailureNotice } from '@src/components/account/FailureNotice/FailureNotice';
import { Page } from '@src/components/layout/Page/Page';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Button } from '@src/components/ui/Button/Button';
import { Notice } from '@src/components/ui/Notice/Notice';
import { useAccount } from '@src/data/account';
import { useAndroidBack } from '@src/hooks/useAndroidBack';
import type { SignInFlow } from '../hooks/useSignInFlow';
import { CredentialFields } from './CredentialFields';
import { StepHeading } from './StepHeading';

export const CredentialsStep = ({ flow }: { flow: SignInFlow }) => {
    const { t } = useTranslation();
    const { isSessionExpired } = useAccount();
    const { mode, failure } = flow;
    const showSignIn = () => flow.showCredentials('signIn');
    useAndroidBack(mode === 'reset' ? showSignIn : null);

    return (
        <Page
            title={t(`account.signIn.title.${mode}`)}
            leading={
                mode === 'reset'
                    ? { icon: 'chevron-back', label: t('common.back'), onPress: showSignIn }
                    : undefined
            }
            notice={failure && <FailureNotice failure={failure} />}
            footer={
                <Button
                    grows
                    submits
                    label={t(`account.signIn.submit.${mode}`)}
                    isBusy={flow.isBusy}
                    onPress={flow.submitCredentials}
                />
            }
        >
            {isSessionExpired && mode === 'signIn' ? (
                <Notice message={t('account.signIn.expired')} />
            ) : (
                <StepHeading
                    title={t(`account.signIn.heading.${mode}`)}
                    message={t(`account.signIn.intro.${mode}`)}
                />
            )}
            <Stack>
                <CredentialFields flow={flow} />
                {mode === 'signIn' && (
                    <>
                        <Row justify="flex-end">
                            <Button
                                variant="quiet"
                                label={t('account.signIn.forgotPassword')}
                                isDisabled={flow.isBusy}
                                onPress={() => flow.showCredentials('reset')}
                            />
                        </Row>
                        <Button
                            variant="secondary"
                            label={t('account.signIn.offerSignUp')}
                            isDisabled={flow.isBusy}
                            onPress={() => flow.showCredentials('signUp')}
                        />
                    </>
                )}
                {mode === 'signUp' && (
                    <Button
                        variant="quiet"
                        label={t('account.signIn.offerSignIn')}
                        isDisabled={flow.isBusy}
                        onPress={showSignIn}
                    />
                )}
            </Stack>
        </Page>
    );
};
