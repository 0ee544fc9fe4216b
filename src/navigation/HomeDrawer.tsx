import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@src/data/account';
import { useTheme } from '@src/theme/theme';
import { DrawerMenu } from './DrawerMenu/DrawerMenu';
import { listScreens } from './screens';

const Drawer = createDrawerNavigator();

export const HomeDrawer = () => {
    const { t } = useTranslation();
    const { colors, isLargeText } = useTheme();
    const { hasLapsed } = useAccount();
    const screens = listScreens('drawer').filter(([name]) => name !== 'Coach' || !hasLapsed);
    return (
        <Drawer.Navigator
            initialRouteName="Today"
            backBehavior="initialRoute"
            drawerContent={(props) => <DrawerMenu {...props} />}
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
