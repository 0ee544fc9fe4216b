import { useTranslation } from 'react-i18next';
import { FailureNotice } from '@src/components/account/FailureNotice/FailureNotice';
import { Notice } from '@src/components/ui/Notice/Notice';
import type { PurchaseFailure } from '@src/core/account/offers';

export const PurchaseNotice = ({ failure }: { failure: PurchaseFailure }) => {
    const { t } = useTranslation();
    if (failure.status === 'pending' || failure.status === 'nothingToRestore')
        return <Notice message={t(`account.paywall.${failure.status}`)} />;
    return <FailureNotice failure={failure} />;
};
