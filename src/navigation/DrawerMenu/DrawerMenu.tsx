import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@src/components/ui/Icon/Icon';
import { Logo } from '@src/components/ui/Logo/Logo';
import { Text } from '@src/components/ui/Text/Text';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import { useAccount } from '@src/data/account';
import type { DrawerParams } from '../params';
import { useStyles } from './DrawerMenu.styles';
import { PendingPlanGate } from './PendingPlanGate';

const GROUPS: [route: keyof DrawerParams, icon: IconName][][] = [
    [
        ['Today', 'today-outline'],
        ['Routines', 'barbell-outline'],
        ['Exercises', 'body-outline'],
        ['History', 'time-outline'],
        ['Coach', 'sparkles-outline'],
    ],
    [
        ['Nutrition', 'restaurant-outline'],
        ['MealPlan', 'basket-outline'],
        ['Fasting', 'hourglass-outline'],
    ],
    [
        ['Calendar', 'calendar-outline'],
        ['Weight', 'scale-outline'],
        ['Stats', 'stats-chart-outline'],
    ],
    [['Settings', 'settings-outline']],
];

export const DrawerMenu = ({ state, navigation }: DrawerContentComponentProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();
    const { hasLapsed } = useAccount();
    const isClosed = useDrawerStatus() === 'closed';

    const renderLink = ([route, icon]: (typeof GROUPS)[number][number]) => {
        const isActive = state.routeNames[state.index] === route;
        const color = isActive ? 'onAccent' : 'text';
        const link = (
            <Touchable
                key={route}
                role="link"
                tabIndex={isClosed ? -1 : 0}
                // The router closes the drawer only when the route changes.
                onPress={() => (isActive ? navigation.closeDrawer() : navigation.navigate(route))}
                style={[styles.row, isActive && styles.active]}
            >
                <Icon name={icon} color={color} />
                <Text variant="strong" color={color}>
                    {t(`common.drawer.${route}`)}
                </Text>
            </Touchable>
        );
        if (route === 'Coach' && hasLapsed)
            return <PendingPlanGate key={route}>{link}</PendingPlanGate>;
        return link;
    };

    return (
        <View role="navigation" aria-hidden={isClosed} style={styles.drawer}>
            <View style={[styles.header, { paddingTop: top }]}>
                <View style={styles.brand}>
                    <Logo size={44} hasName />
                </View>
            </View>
            <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
                {GROUPS.map((group, index) => (
                    <View key={index} style={[styles.group, index > 0 && styles.divided]}>
                        {group.map(renderLink)}
                    </View>
                ))}
            </ScrollView>
        </View>
    );
};
