import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FoodPickerSheet } from '@src/components/nutrition/FoodPicker/FoodPickerSheet';
import { PortionRow } from '@src/components/nutrition/PortionRow/PortionRow';
import { PortionSheet } from '@src/components/nutrition/PortionSheet/PortionSheet';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Text } from '@src/components/ui/Text/Text';
import { reviseRecipe } from '@src/core/nutrition/recipes';
import { DISH_PARTS_MAX, type Portion, type Recipe } from '@src/core/nutrition/records';
import { useFoodLibrary } from '@src/data/nutrition/foods';

interface IngredientsProps {
    recipe: Recipe;
    error: string | null;
    onChange: (recipe: Recipe) => void;
}

/** Text-only ingredients are read-only, because their share of the macros is unknown. */
export const Ingredients = ({ recipe, error, onChange }: IngredientsProps) => {
    const { t } = useTranslation();
    const libraryQuery = useFoodLibrary(recipe.mealType);
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const [editedIndex, setEditedIndex] = useState<number | null>(null);
    const { portions, ingredients } = recipe;
    const editedPortion = editedIndex === null ? undefined : portions[editedIndex];
    const setPortions = (nextPortions: Portion[]) =>
        onChange(reviseRecipe(recipe, nextPortions, recipe.servings));

    return (
        <Card label={t('nutrition.recipe.ingredients')} gap="small">
            <Text variant="small" color="muted">
                {t('nutrition.recipe.wholeRecipe')}
            </Text>
            {portions.map((portion, index) => (
                <PortionRow key={index} portion={portion} onPress={() => setEditedIndex(index)} />
            ))}
            {ingredients.map((text, index) => (
                <ListRow key={index} title={text} />
            ))}
            {error !== null && <Notice tone="error" message={error} />}
            <Button
                variant="secondary"
                icon="add"
                label={t('nutrition.recipe.addIngredients')}
                onPress={() => setIsPickerOpen(true)}
            />
            {isPickerOpen && (
                <FoodPickerSheet
                    title={t('nutrition.recipe.addIngredients')}
                    libraryQuery={libraryQuery}
                    addedPortions={portions}
                    remainingCapacity={DISH_PARTS_MAX - portions.length}
                    onAdd={(addedPortions) => setPortions([...portions, ...addedPortions])}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
            {editedPortion && (
                <PortionSheet
                    initialPortion={editedPortion}
                    library={libraryQuery.data}
                    onConfirm={(updatedPortion) =>
                        setPortions(
                            portions.map((portion, index) =>
                                index === editedIndex ? updatedPortion : portion,
                            ),
                        )
                    }
                    onDelete={() =>
                        setPortions(portions.filter((_, index) => index !== editedIndex))
                    }
                    onClose={() => setEditedIndex(null)}
                />
            )}
        </Card>
    );
};
