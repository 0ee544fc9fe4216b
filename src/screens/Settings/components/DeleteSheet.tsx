import { noop } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '@src/components/account/FailureNotice/FailureNotice';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { Button } from '@src/components/ui/Button/Button';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Text } from '@src/components/ui/Text/Text';
import type { BackendFailure, BackendResult } from '@src/core/backend/result';
import { useAccount, useDeleteAccount, useErasePhone } from '@src/data/account';
import { useSyncSummary } from '@src/data/sync';

/** `account` deletes the cloud copy and then the local data; `phone` only the local data. */
export type DeletionScope = 'account' | 'phone';

/** A successful deletion opens onboarding, which unmounts this sheet. */
export const DeleteSheet = ({ scope, onClose }: { scope: DeletionScope; onClose: () => void }) => {
    const { t } = useTranslation();
    const { isPro } = useAccount();
    const hasOwner = useSyncSummary().data?.hasOwner;
    const deleteAccount = useDeleteAccount();
    const erasePhone = useErasePhone();
    const [failure, setFailure] = useState<BackendFailure | null>(null);
    const isBusy = deleteAccount.isPending || erasePhone.isPending;

    const handleResult = (result: BackendResult<unknown>) => {
        // On `signedOut` the SignIn screen opens, and the sheet would cover it.
        if (result.status === 'signedOut') onClose();
        else if (result.status !== 'ok') setFailure(result);
    };

    const deleteData = () => {
        setFailure(null);
        if (scope === 'account') deleteAccount.mutate(undefined, { onSuccess: handleResult });
        else erasePhone.mutate();
    };

    return (
        <Sheet
            title={t(`account.deletion.${scope}.title`)}
            onClose={isBusy ? noop : onClose}
            footer={
                <>
                    <Button
                        grows
                        variant="secondary"
                        label={t('common.cancel')}
                        isDisabled={isBusy}
                        onPress={onClose}
                    />
                    <Button
                        grows
                        variant="danger"
                        label={t('account.deletion.confirm')}
                        isBusy={isBusy}
                        onPress={deleteData}
                    />
                </>
            }
        >
            {failure?.status === 'offline' && (
                <Notice tone="error" icon="cloud-offline" message={t('account.deletion.offline')} />
            )}
            {failure && failure.status !== 'offline' && <FailureNotice failure={failure} />}
            <Text color="muted">{t(`account.deletion.${scope}.message`)}</Text>
            {isPro && <Notice message={t('account.deletion.subscriptionContinues')} />}
            {scope === 'phone' && hasOwner && (
                <Notice message={t('account.deletion.accountRemains')} />
            )}
        </Sheet>
    );
};
