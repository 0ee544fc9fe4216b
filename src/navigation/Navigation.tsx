import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { startTransition, useState, type ReactNode } from 'react';
import { useProfile } from '@src/data/profile';
import { OnboardingScreen } from '@src/screens/Onboarding/OnboardingScreen';
import { useTheme } from '@src/theme/theme';
import { HomeDrawer } from './HomeDrawer';
import { renderScreenLayout } from './renderScreenLayout';
import { listScreens } from './screens';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
    headerShown: false,
    // By default iOS 26 pops on a swipe from anywhere, which competes with sliders and pauses the timer.
    fullScreenGestureEnabled: false,
};

/** `children` are mounted once navigating is possible. */
export const Navigation = ({ children }: { children: ReactNode }) => {
    const { colors, isDark } = useTheme();
    const { disclaimerAccepted } = useProfile();
    const [isReady, setIsReady] = useState(false);
    const theme = {
        ...DefaultTheme,
        dark: isDark,
        colors: {
            ...DefaultTheme.colors,
            background: colors.page,
            card: colors.page,
            border: colors.border,
        },
    };

    return (
        <NavigationContainer
            theme={theme}
            documentTitle={{ enabled: false }}
            onReady={() => startTransition(() => setIsReady(true))}
        >
            <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
                {disclaimerAccepted ? (
                    <Stack.Screen name="Home" component={HomeDrawer} />
                ) : (
                    <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
                )}
                {/* The key closes every open screen when onboarding ends, or the data is erased. */}
                <Stack.Group navigationKey={String(disclaimerAccepted)}>
                    {listScreens('stack').map(([name, screen]) => (
                        <Stack.Screen key={name} name={name} getComponent={screen} />
                    ))}
                </Stack.Group>
            </Stack.Navigator>
            {isReady && children}
        </NavigationContainer>
    );
};
