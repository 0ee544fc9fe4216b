import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice/Notice';

export const SampleNotice = () => {
    const { t } = useTranslation();
    return <Notice icon="flask" message={t('ai.sample')} />;
};
