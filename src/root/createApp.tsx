import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from '@src/components/modals/Toasts/Toasts';
import { Services } from '@src/data/context';
import { Navigation } from '@src/navigation/Navigation';
import type { Dependencies } from '@src/ports/dependencies';
import { Background } from './background/Background';
import { Preferences } from './Preferences';
import { startUp, type Started } from './startUp';
import { StartUpFailure } from './StartUpFailure';
import { ThumbnailProvider } from './ThumbnailProvider';

const StartedApp = ({ context, queryClient }: Started) => (
    <Services value={context}>
        <QueryClientProvider client={queryClient}>
            <Preferences>
                <ThumbnailProvider>
                    <Navigation>
                        <Background />
                    </Navigation>
                </ThumbnailProvider>
                <Toasts />
            </Preferences>
        </QueryClientProvider>
    </Services>
);

export const createApp = (dependencies: Dependencies) => {
    void SplashScreen.preventAutoHideAsync();
    const attemptStartUp = () => startUp(dependencies).catch((error: unknown) => ({ error }));
    const firstAttempt = attemptStartUp();

    return function App() {
        const [outcome, setOutcome] = useState<Started | { error: unknown }>();
        useEffect(() => void firstAttempt.then(setOutcome), []);
        useEffect(() => {
            if (outcome) SplashScreen.hide();
        }, [outcome]);

        // The outer providers render at once, so that their libraries load while the database opens.
        return (
            <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    {outcome && 'context' in outcome && <StartedApp {...outcome} />}
                    {outcome && 'error' in outcome && (
                        <StartUpFailure
                            error={outcome.error}
                            region={dependencies.device.region}
                            onRetry={() => void attemptStartUp().then(setOutcome)}
                        />
                    )}
                </SafeAreaProvider>
            </GestureHandlerRootView>
        );
    };
};
