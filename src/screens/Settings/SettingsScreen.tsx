import { useTranslation } from 'react-i18next';
import { Page } from '@src/components/layout/Page/Page';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { useNavigator } from '@src/navigation/params';
import { AccountSection } from './components/AccountSection';
import { AppearanceSection } from './components/AppearanceSection';
import { DataSection } from './components/DataSection';
import { DeleteSection } from './components/DeleteSection';
import { GeneralSection } from './components/GeneralSection';
import { NutritionSection } from './components/NutritionSection';
import { WorkoutSection } from './components/WorkoutSection';

export const SettingsScreen = () => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    return (
        <Page title={t('common.drawer.Settings')}>
            <AccountSection />
            <GeneralSection />
            <WorkoutSection />
            <NutritionSection />
            <AppearanceSection />
            <DataSection />
            <Card>
                <ListRow
                    icon="information-circle-outline"
                    title={t('settings.about.title')}
                    onPress={() => navigator.navigate('About')}
                />
            </Card>
            <DeleteSection />
        </Page>
    );
};
