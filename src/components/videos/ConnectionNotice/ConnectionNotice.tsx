import { useTranslation } from 'react-i18next';
import type { Demonstration } from '@src/core/clips/demonstration';
import { Notice } from '../../ui/Notice/Notice';

/** Rendered only while `demonstration` exists and is unavailable. */
export const ConnectionNotice = ({ demonstration }: { demonstration: Demonstration | null }) => {
    const { t } = useTranslation();
    if (!demonstration || demonstration.isAvailable) return null;
    const { retry } = demonstration;
    return (
        <Notice
            tone="offline"
            message={t('videos.needsConnection')}
            action={retry && { label: t('common.retry'), onPress: retry }}
        />
    );
};
