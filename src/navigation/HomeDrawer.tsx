import { createDrawerNavigator } from '@react-navigation/drawer';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@src/theme/theme';
import { DrawerMenu } from './DrawerMenu/DrawerMenu';
import { renderScreenLayout } from './renderScreenLayout';
import { listScreens } from './screens';

const Drawer = createDrawerNavigator();

export const HomeDrawer = () => {
    const { t } = useTranslation();
    const { colors, isLargeText } = useTheme();
    // False on the first render only: the closed menu must not delay Today.
    const isMenuMounted = useDeferredValue(true, false);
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
            {listScreens('drawer').map(([name, screen]) => (
                <Drawer.Screen key={name} name={name} getComponent={screen} />
            ))}
        </Drawer.Navigator>
    );
};
