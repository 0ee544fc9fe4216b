import { useTranslation } from 'react-i18next';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { useWorkoutLauncher } from '@src/navigation/hooks/useWorkoutLauncher';
import { Greeting } from './components/Greeting';
import { NutritionCards } from './components/NutritionCards';
import { QuickStartTiles } from './components/QuickStartTiles';
import { TrainingCards } from './components/TrainingCards';

export const TodayScreen = () => {
    const { t } = useTranslation();
    const [launchDialog, launchWorkout] = useWorkoutLauncher();
    return (
        <Page title={t('common.drawer.Today')}>
            <Greeting />
            <Stack>
                <TrainingCards onStart={launchWorkout} />
                <QuickStartTiles onStart={launchWorkout} />
            </Stack>
            <NutritionCards />
            {launchDialog}
        </Page>
    );
};
