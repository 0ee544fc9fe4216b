import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import type { SignIn, SignInResult } from '@src/core/account/account';
import type { BackendFailure } from '@src/core/backend/result';
import { useAccount, useConfirmCode, useRequestCode, useSignIn } from '@src/data/account';
import { useProfile } from '@src/data/profile';
import { useNavigator } from '@src/navigation/params';

type Mode = 'signIn' | 'signUp' | 'reset';

/** State and requests shared by the steps of sign-in, sign-up and password reset. */
export const useSignInFlow = (initialMode: Mode) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const { language } = useProfile();
    const { account } = useAccount();
    const signIn = useSignIn();
    const requestCode = useRequestCode();
    const confirmCode = useConfirmCode();

    const [mode, setMode] = useState(initialMode);
    const [email, setEmail] = useState(account?.email ?? '');
    const [password, setPassword] = useState('');
    const [isCodeSent, setIsCodeSent] = useState(false);
    const [failure, setFailure] = useState<BackendFailure | null>(null);
    const [pendingSignIn, setPendingSignIn] = useState<SignIn | null>(null);

    const finishSignIn = () => {
        showToast(t('account.signIn.signedInAs', { email: email.trim() }));
        navigator.goBack();
    };

    const sendCode = () => {
        setFailure(null);
        requestCode.mutate(
            { purpose: mode === 'reset' ? 'reset' : 'signUp', email, password, language },
            {
                onSuccess: (result) => {
                    if (result.status !== 'ok') setFailure(result);
                    else if (isCodeSent) showToast(t('account.signIn.resent'));
                    else setIsCodeSent(true);
                },
            },
        );
    };

    const handleResult = (result: SignInResult) => {
        if (result.status === 'ok') finishSignIn();
        else if (result.status === 'otherOwner') setPendingSignIn(result.signIn);
        else setFailure(result);
    };

    const submitCredentials = () => {
        setFailure(null);
        if (mode === 'signIn') signIn.mutate({ email, password }, { onSuccess: handleResult });
        else sendCode();
    };

    const submitCode = (code: string) => {
        setFailure(null);
        confirmCode.mutate({ email, password, code }, { onSuccess: handleResult });
    };

    const showCredentials = (nextMode: Mode) => {
        setMode(nextMode);
        setIsCodeSent(false);
        setFailure(null);
        // A rejected password must not prefill the new-password field.
        if (nextMode === 'reset') setPassword('');
    };

    return {
        mode,
        email,
        password,
        isCodeSent,
        failure,
        pendingSignIn,
        isBusy: signIn.isPending || requestCode.isPending || confirmCode.isPending,
        setEmail,
        setPassword,
        clearFailure: () => setFailure(null),
        showCredentials,
        submitCredentials,
        sendCode,
        submitCode,
        finishSignIn,
    };
};

export type SignInFlow = ReturnType<typeof useSignInFlow>;
