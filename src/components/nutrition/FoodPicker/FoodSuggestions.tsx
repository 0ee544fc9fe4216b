import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoodLibrary } from '@src/core/nutrition/foodLibrary';
import { foodKeyOf } from '@src/core/nutrition/recents';
import type { Portion } from '@src/core/nutrition/records';
import { Stack } from '../../layout/Stack/Stack';
import { Text } from '../../ui/Text/Text';
import { PortionRow } from '../PortionRow/PortionRow';
import { PortionSheet, type OnFavouriteChange } from '../PortionSheet/PortionSheet';

interface FoodSuggestionsProps {
    library: FoodLibrary;
    addedPortions: readonly Portion[];
    onAdd: (portions: Portion[]) => void;
    onFavouriteChange?: OnFavouriteChange;
}

const SECTIONS = ['favourite', 'recent', 'common'] as const;

/** A row's button adds the food. Pressing the row opens the amount editor first. */
export const FoodSuggestions = ({
    library,
    addedPortions,
    onAdd,
    onFavouriteChange,
}: FoodSuggestionsProps) => {
    const { t } = useTranslation();
    const [editedPortion, setEditedPortion] = useState<Portion | null>(null);
    const addedKeys = addedPortions.map(foodKeyOf);

    const renderRow = (portion: Portion) => {
        const key = foodKeyOf(portion);
        const addedCount = addedKeys.filter((addedKey) => addedKey === key).length;
        return (
            <PortionRow
                key={key}
                portion={portion}
                {...(addedCount > 0 && {
                    icon: 'checkmark-circle',
                    color: 'success',
                    status: t('nutrition.add.addedCount', { count: addedCount }),
                })}
                onPress={() => setEditedPortion(portion)}
                actions={[
                    {
                        icon: 'add-circle',
                        color: 'accentText',
                        label: t('nutrition.addNamed', { name: portion.name }),
                        onPress: () => onAdd([portion]),
                    },
                ]}
            />
        );
    };

    return (
        <>
            {SECTIONS.filter((section) => library.suggestions[section].length > 0).map(
                (section) => (
                    <Stack key={section} gap="tight">
                        <Text variant="label" color="muted" role="heading">
                            {t(`nutrition.add.suggestions.${section}`)}
                        </Text>
                        {library.suggestions[section].map(renderRow)}
                    </Stack>
                ),
            )}
            {editedPortion && (
                <PortionSheet
                    initialPortion={editedPortion}
                    library={library}
                    confirmLabel={t('common.add')}
                    onConfirm={(portion) => onAdd([portion])}
                    onClose={() => setEditedPortion(null)}
                    onFavouriteChange={onFavouriteChange}
                />
            )}
        </>
    );
};
