import { createDrawerNavigator } from '@react-navigation/drawer';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@src/data/account';
import { useTheme } from '@src/theme/theme';
import { DrawerMenu } from './DrawerMenu/DrawerMenu';
import { renderScreenLayout } from './renderScreenLayout';
import { listScreens } from './screens';

const Drawer = createDrawerNavigator();

export const HomeDrawer = () => {
    const { t } = useTranslation();
    const { colors, isLargeText } = useTheme();
    const { hasLapsed } = useAccount();
    // False on the first render only: the closed menu must not delay Today.
    const isMenuMounted = useDeferredValue(true, false);
    const screens = listScreens('drawer').filter(([name]) => name !== 'Coach' || !hasLapsed);
    return (
        <Drawer.Navigator
            initialRouteName="Today"
            backBehavior="initialRoute"
            screenLayout={renderScreenLayout}
            drawerContent={(props) => isMenuMounted && <DrawerMenu {...props} />}
            screenOptions={{
                headerShown: false,
                drawerType: 'front',
                drawerStyle: { width: isLargeText ? '90%' : 280 },
                overlayStyle: { backgroundColor: colors.scrim },
                overlayAccessibilityLabel: t('common.closeMenu'),
            }}
        >
            {screens.map(([name, screen]) => (
                <Drawer.Screen key={name} name={name} getComponent={screen} />
            ))}
        </Drawer.Navigator>
    );
};
