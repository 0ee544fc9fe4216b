import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { useDevice, useToday } from '@src/data/device';
import { useWorkoutState } from '@src/data/workout';
import { useWorkoutLauncher } from '@src/navigation/hooks/useWorkoutLauncher';
import { Greeting } from './components/Greeting';
import { NutritionCards } from './components/NutritionCards';
import { QuickStartTiles } from './components/QuickStartTiles';
import { TrainingCards } from './components/TrainingCards';

export const TodayScreen = () => {
    const { t } = useTranslation();
    const [launchDialog, launchWorkout] = useWorkoutLauncher();
    const today = useToday();
    const liveSessionId = useWorkoutState(({ workout }) => workout?.session.id);
    const { isForeground } = useDevice();
    const scrollRef = useRef<ScrollView>(null);

    // The screen stays mounted, so an old scroll offset would hide Start or Resume.
    useEffect(() => {
        const scrollToTop = () => scrollRef.current?.scrollTo({ y: 0, animated: false });
        scrollToTop();
        return isForeground.subscribe(scrollToTop);
    }, [today, liveSessionId, isForeground]);

    return (
        <Page scrollRef={scrollRef} title={t('common.drawer.Today')}>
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
