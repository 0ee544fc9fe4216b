import { useTranslation } from 'react-i18next';
import type { BackendFailure } from '@src/core/backend/result';
import { useFormat } from '@src/i18n/format';
import { Notice } from '../../ui/Notice/Notice';

const getMessageKey = ({ status }: BackendFailure) => {
    switch (status) {
        case 'offline':
        case 'noServer':
        case 'wrongCredentials':
        case 'wrongCode':
        case 'mailFailed':
        case 'tooManyRequests':
        case 'signedOut':
        case 'invalidPurchase':
        case 'purchaseTaken':
        case 'storeUnavailable':
            return status;
        default:
            return 'serverError';
    }
};

/** Explains a failed account request. */
export const FailureNotice = ({ failure }: { failure: BackendFailure }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const message = failure.retryAt
        ? t('account.failure.retryAt', { time: format.time(failure.retryAt) })
        : t(`account.failure.${getMessageKey(failure)}`);
    const isUnreachable = failure.status === 'offline' || failure.status === 'noServer';
    return <Notice tone={isUnreachable ? 'offline' : 'error'} message={message} />;
};
