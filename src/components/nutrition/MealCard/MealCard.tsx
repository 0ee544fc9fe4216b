import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sumMacros } from '@src/core/nutrition/macros';
import type { Macros, Moment } from '@src/core/nutrition/records';
import { useFormat } from '@src/i18n/format';
import { Row } from '../../layout/Stack/Stack';
import { Card } from '../../ui/Card/Card';
import { Icon } from '../../ui/Icon/Icon';
import type { IconButtonProps } from '../../ui/IconButton/IconButton';
import { Text } from '../../ui/Text/Text';
import { Touchable } from '../../ui/Touchable/Touchable';
import { MOMENT_ICONS } from '../momentIcons';
import { NutrientInitials } from '../NutrientInitials/NutrientInitials';
import { useStyles } from './MealCard.styles';

interface MealCardProps {
    moment: Moment;
    /** The items that count towards the total. */
    items: readonly Macros[];
    onAdd: () => void;
    onOpenMenu: () => void;
    children: ReactNode;
}

/** One moment of a day. Without `children` it collapses to a single row. */
export const MealCard = ({ moment, items, onAdd, onOpenMenu, children }: MealCardProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const name = t(`nutrition.moments.${moment}`);
    const addLabel = t('nutrition.addTo', { name });

    if (Children.toArray(children).length === 0) {
        return (
            <Touchable aria-label={addLabel} onPress={onAdd} style={styles.empty}>
                <Icon scalesWithText name={MOMENT_ICONS[moment]} size={18} color="muted" />
                <Text variant="button" color="muted" grows>
                    {name}
                </Text>
                <Icon scalesWithText name="add" color="accentText" />
            </Touchable>
        );
    }

    const total = sumMacros(items);
    const hasItems = items.length > 0;
    const addAction: IconButtonProps = {
        icon: 'add',
        label: addLabel,
        color: 'accentText',
        onPress: onAdd,
    };
    const menuAction: IconButtonProps = {
        icon: 'ellipsis-horizontal',
        label: t('common.optionsFor', { name }),
        onPress: onOpenMenu,
    };
    return (
        <Card
            label={name}
            actions={hasItems ? [menuAction, addAction] : [addAction]}
            gap="tight"
            testID={`meal-${moment}`}
        >
            {hasItems && (
                <Row wraps justify="space-between" style={styles.total}>
                    <Text variant="subheading">{format.amount(total.kcal, 'kcal')}</Text>
                    <NutrientInitials macros={total} />
                </Row>
            )}
            {children}
        </Card>
    );
};
