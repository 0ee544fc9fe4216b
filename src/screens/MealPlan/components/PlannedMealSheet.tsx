import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@src/components/fields/Field/Field';
import { MomentPicker } from '@src/components/nutrition/MomentPicker/MomentPicker';
import { PortionRow } from '@src/components/nutrition/PortionRow/PortionRow';
import { PortionSheet } from '@src/components/nutrition/PortionSheet/PortionSheet';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { portionOfMeal, resizeMeal } from '@src/core/nutrition/mealPlan';
import type { PlannedMeal, Recipe } from '@src/core/nutrition/records';
import { useFoodLibrary, useUserFoods } from '@src/data/nutrition/foods';
import { useNavigator } from '@src/navigation/params';

interface PlannedMealSheetProps {
    meal: PlannedMeal;
    onSave: (meal: PlannedMeal) => void;
    onDelete: () => void;
    onClose: () => void;
}

export const PlannedMealSheet = ({ meal, onSave, onDelete, onClose }: PlannedMealSheetProps) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const library = useFoodLibrary(meal.moment).data;
    const linkedRecipe = useUserFoods().data?.recipes.find(({ id }) => id === meal.recipeId);
    const [moment, setMoment] = useState(meal.moment);

    const openRecipe = (recipe: Recipe) => {
        onClose();
        navigator.navigate('RecipeEditor', recipe);
    };

    return (
        <PortionSheet
            initialPortion={portionOfMeal(meal)}
            library={library}
            onConfirm={(portion) =>
                onSave({ ...resizeMeal(meal, portion), text: portion.name, moment })
            }
            onDelete={onDelete}
            onClose={onClose}
        >
            {linkedRecipe && (
                <ListRow
                    icon="book-outline"
                    title={t('nutrition.plan.openRecipe')}
                    onPress={() => openRecipe(linkedRecipe)}
                />
            )}
            {meal.portions.length > 1 && (
                <Field label={t('nutrition.recipe.ingredients')}>
                    {meal.portions.map((portion, index) => (
                        <PortionRow key={index} portion={portion} />
                    ))}
                </Field>
            )}
            <Field label={t('nutrition.meal')}>
                <MomentPicker value={moment} onChange={setMoment} />
            </Field>
        </PortionSheet>
    );
};
