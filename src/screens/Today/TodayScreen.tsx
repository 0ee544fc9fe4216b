import { useTranslation } from 'react-i18next';
import { Page } from '@src/components/layout/Page/Page';
import { NutritionCards } from './components/NutritionCards';

export const TodayScreen = () => {
    const { t } = useTranslation();
    return (
        <Page title={t('common.drawer.Today')}>
            <NutritionCards />
        </Page>
    );
};
