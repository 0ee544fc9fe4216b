import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ListBoundary } from '@src/components/layout/ListBoundary/ListBoundary';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { PortionRow } from '@src/components/nutrition/PortionRow/PortionRow';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import type { MealSlot } from '@src/core/nutrition/moments';
import { foodKeyOf } from '@src/core/nutrition/recents';
import type { Portion } from '@src/core/nutrition/records';
import { foldText } from '@src/core/text/foldText';
import { useLogPortions } from '@src/data/nutrition/foodLog';
import { space } from '@src/theme/metrics';

interface SavedFoodRow {
    portion: Portion;
    onEdit: () => void;
}

interface SavedFoodListProps {
    kind: 'foods' | 'recipes';
    rows: SavedFoodRow[];
    searchText: string;
    /** Where each row's add button logs. */
    slot: MealSlot;
}

export const SavedFoodList = ({ kind, rows, searchText, slot }: SavedFoodListProps) => {
    const { t } = useTranslation();
    const logPortions = useLogPortions();
    const { createAddedToastCallback } = useUndoToast();
    const query = foldText(searchText.trim());

    const emptyState =
        rows.length === 0 ? (
            <EmptyState
                icon="book-outline"
                title={t(`nutrition.myFoods.empty.${kind}`)}
                message={t(`nutrition.myFoods.emptyHint.${kind}`)}
            />
        ) : (
            <EmptyState icon="search" title={t('nutrition.myFoods.noMatch')} />
        );

    const renderRow = ({ portion, onEdit }: SavedFoodRow) => (
        <PortionRow
            portion={portion}
            onPress={onEdit}
            actions={[
                {
                    icon: 'add-circle',
                    color: 'accentText',
                    label: t('nutrition.addNamed', { name: portion.name }),
                    onPress: () =>
                        logPortions(
                            { ...slot, portions: [portion] },
                            createAddedToastCallback([portion], slot.moment),
                        ),
                },
            ]}
        />
    );

    return (
        <ListBoundary>
            <FlashList
                data={rows.filter(({ portion }) => foldText(portion.name).includes(query))}
                keyExtractor={({ portion }) => foodKeyOf(portion)}
                renderItem={({ item }) => renderRow(item)}
                ListEmptyComponent={emptyState}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ flexGrow: 1, padding: space.page }}
            />
        </ListBoundary>
    );
};
