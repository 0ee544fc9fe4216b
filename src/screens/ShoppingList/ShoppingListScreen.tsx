import { range, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekdayPicker } from '@src/components/fields/WeekdayPicker/WeekdayPicker';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { getPlannedMeals } from '@src/core/nutrition/mealPlan';
import { shoppingList, type ShoppingItem } from '@src/core/nutrition/shoppingList';
import { useFoodTable, useUserFoods } from '@src/data/nutrition/foods';
import { useActiveMealPlan, useShoppingChecklist } from '@src/data/nutrition/mealPlans';

export const ShoppingListScreen = () => {
    const { t } = useTranslation();
    const { formatAmount } = useFoodFormat();
    const [weekdays, setWeekdays] = useState(range(7));
    const planQuery = useActiveMealPlan();
    const userFoodsQuery = useUserFoods();
    const tableQuery = useFoodTable();
    const { checkedKeys, setCheckedKeys } = useShoppingChecklist(planQuery.data?.id ?? null);

    if (!planQuery.isSuccess || !userFoodsQuery.isSuccess || !tableQuery.isSuccess) {
        return (
            <Page title={t('nutrition.shopping.title')}>
                <Pending queries={[planQuery, userFoodsQuery, tableQuery]} />
            </Page>
        );
    }

    const meals = weekdays.flatMap((weekday) => getPlannedMeals(planQuery.data, weekday));
    const sections = shoppingList(meals, userFoodsQuery.data.recipes, tableQuery.data);

    const renderItem = (item: ShoppingItem) => {
        const isChecked = checkedKeys.includes(item.key);
        return (
            <ListRow
                key={item.key}
                role="checkbox"
                title={item.name}
                detail={formatAmount(item)}
                color={isChecked ? 'muted' : undefined}
                isChecked={isChecked}
                onPress={() => setCheckedKeys(xor(checkedKeys, [item.key]))}
            />
        );
    };

    return (
        <Page
            title={t('nutrition.shopping.title')}
            footer={
                checkedKeys.length > 0 && (
                    <Button
                        grows
                        variant="secondary"
                        label={t('nutrition.shopping.uncheckAll')}
                        onPress={() => setCheckedKeys([])}
                    />
                )
            }
        >
            <WeekdayPicker
                label={t('nutrition.shopping.days')}
                weekdays={weekdays}
                onToggle={(weekday) => setWeekdays(xor(weekdays, [weekday]))}
            />
            {sections.length === 0 && (
                <EmptyState
                    icon="basket-outline"
                    title={t('nutrition.shopping.empty')}
                    message={t('nutrition.shopping.emptyHint')}
                />
            )}
            {sections.map(({ aisle, items }) => (
                <Card key={aisle} label={t(`nutrition.shopping.aisles.${aisle}`)} gap="tight">
                    {items.map(renderItem)}
                </Card>
            ))}
        </Page>
    );
};
