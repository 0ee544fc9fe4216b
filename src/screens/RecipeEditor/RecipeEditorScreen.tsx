import { compact, isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@src/components/fields/Field/Field';
import { NumberField } from '@src/components/fields/NumberField/NumberField';
import { TextField } from '@src/components/fields/TextField/TextField';
import { Page } from '@src/components/layout/Page/Page';
import { useDiscardGuard } from '@src/components/modals/Confirm/useDiscardGuard';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import { MacroFigures } from '@src/components/nutrition/MacroFigures/MacroFigures';
import { MomentPicker } from '@src/components/nutrition/MomentPicker/MomentPicker';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Notice } from '@src/components/ui/Notice/Notice';
import { createRecipeDraft, reviseRecipe } from '@src/core/nutrition/recipes';
import { DISH_PARTS_MAX, FOOD_LIMITS, macrosSchema } from '@src/core/nutrition/records';
import { useNewId } from '@src/data/device';
import { useDeleteRecipe, useSaveRecipe } from '@src/data/nutrition/foods';
import { useNavigator, type ScreenProps } from '@src/navigation/params';
import { Ingredients } from './components/Ingredients';

export const RecipeEditorScreen = ({ route: { params } }: ScreenProps<'RecipeEditor'>) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const createId = useNewId();
    const saveMutation = useSaveRecipe();
    const deleteRecipe = useDeleteRecipe();
    const { createDeletedToastCallback } = useUndoToast();
    const [initialRecipe] = useState(() => createRecipeDraft(params, createId));
    const [recipe, setRecipe] = useState(initialRecipe);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const [discardDialog, markSaved] = useDiscardGuard(!isEqual(recipe, initialRecipe));
    const hasIngredients = recipe.portions.length + recipe.ingredients.length > 0;
    const steps = compact(recipe.steps.map((step) => step.trim()));

    const closeScreen = () => {
        markSaved();
        navigator.goBack();
    };

    const saveRecipe = () => {
        setHasSubmitted(true);
        if (!hasIngredients) return;
        saveMutation.mutate(
            { ...recipe, steps },
            {
                onSuccess: () => {
                    showToast(t('nutrition.saved', { name: recipe.title }));
                    closeScreen();
                },
            },
        );
    };

    return (
        <Page
            title={t('nutrition.recipe.title')}
            footer={
                <>
                    {params.id !== undefined && (
                        <Button
                            grows
                            variant="danger"
                            label={t('common.delete')}
                            onPress={() =>
                                deleteRecipe(
                                    recipe.id,
                                    createDeletedToastCallback(initialRecipe.title, closeScreen),
                                )
                            }
                        />
                    )}
                    <Button
                        grows
                        submits
                        label={t('common.save')}
                        isBusy={saveMutation.isPending}
                        onPress={saveRecipe}
                    />
                </>
            }
        >
            {recipe.locked && <Notice icon="lock-closed" message={t('nutrition.locked')} />}
            <TextField
                isRequired
                label={t('common.name')}
                value={recipe.title}
                onChange={(title) => setRecipe({ ...recipe, title })}
            />
            <Ingredients
                recipe={recipe}
                error={
                    hasSubmitted && !hasIngredients ? t('nutrition.recipe.needsIngredient') : null
                }
                onChange={setRecipe}
            />
            <NumberField
                label={t('nutrition.recipe.servings')}
                value={recipe.servings}
                onChange={(servings) => setRecipe(reviseRecipe(recipe, recipe.portions, servings))}
                range={FOOD_LIMITS.servings}
                step={1}
                problem={
                    macrosSchema.safeParse(recipe).success ? null : t('nutrition.recipe.tooLarge')
                }
            />
            <Card label={t('nutrition.form.basis.serving')} testID="recipe-serving">
                <MacroFigures macros={recipe} />
            </Card>
            <TextField
                multiline
                label={t('nutrition.recipe.steps')}
                value={recipe.steps.join('\n')}
                onChange={(text) => setRecipe({ ...recipe, steps: text.split('\n') })}
                problem={
                    steps.length > DISH_PARTS_MAX
                        ? t('nutrition.recipe.tooManySteps', { max: DISH_PARTS_MAX })
                        : null
                }
            />
            <Field label={t('nutrition.meal')}>
                <MomentPicker
                    value={recipe.mealType}
                    onChange={(mealType) => setRecipe({ ...recipe, mealType })}
                />
            </Field>
            {discardDialog}
        </Page>
    );
};
