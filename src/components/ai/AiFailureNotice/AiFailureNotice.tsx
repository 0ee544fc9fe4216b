import { useTranslation } from 'react-i18next';
import type { AiFeature } from '@src/core/ai/quota';
import type { BackendFailure } from '@src/core/backend/result';
import { FailureNotice } from '../../account/FailureNotice/FailureNotice';
import { Notice } from '../../ui/Notice/Notice';

export const AiFailureNotice = ({
    failure,
    feature,
}: {
    failure: BackendFailure;
    feature: AiFeature;
}) => {
    const { t } = useTranslation();
    switch (failure.status) {
        case 'offline':
            return <Notice tone="offline" message={t('common.needsConnection')} />;
        case 'tooManyRequests':
            return <FailureNotice failure={failure} />;
        case 'planInfeasible':
            return <Notice tone="error" message={t('ai.failure.planInfeasible')} />;
        default:
            return (
                <Notice
                    tone="error"
                    message={t(feature === 'coach' ? 'ai.failure.plan' : 'ai.failure.estimate')}
                />
            );
    }
};
