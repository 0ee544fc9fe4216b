import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Icon } from '@src/components/ui/Icon/Icon';
import type { IconButtonProps } from '@src/components/ui/IconButton/IconButton';
import { Text } from '@src/components/ui/Text/Text';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import type { MealSlot } from '@src/core/nutrition/moments';
import { useNavigator } from '@src/navigation/params';
import { useStyles } from './EntryMethods.styles';

/** Links to the entry methods other than the food field. */
export const EntryMethods = ({ slot }: { slot: MealSlot }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigator = useNavigator();
    const methods: IconButtonProps[] = [
        {
            icon: 'barcode-outline',
            label: t('nutrition.day.scan'),
            onPress: () => navigator.navigate('Barcode', slot),
        },
        {
            icon: 'camera-outline',
            label: t('ai.photo.entry'),
            onPress: () => navigator.navigate('PhotoEstimate', slot),
        },
        {
            icon: 'sparkles-outline',
            label: t('ai.recipe.entry'),
            onPress: () => navigator.navigate('RecipeMaker', slot),
        },
        {
            icon: 'create-outline',
            label: t('nutrition.add.manual'),
            onPress: () => navigator.navigate('FoodForm', { slot }),
        },
        {
            icon: 'book-outline',
            label: t('nutrition.myFoods.title'),
            onPress: () => navigator.navigate('MyFoods', { slot }),
        },
    ];
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="always"
            style={styles.scroller}
            contentContainerStyle={styles.tiles}
        >
            {methods.map(({ icon, label, onPress }) => (
                <Touchable key={icon} aria-label={label} onPress={onPress} style={styles.tile}>
                    <Icon scalesWithText name={icon} color="accentText" />
                    <Text variant="micro" align="center">
                        {label}
                    </Text>
                </Touchable>
            ))}
        </ScrollView>
    );
};
