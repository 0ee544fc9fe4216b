import { useTranslation } from 'react-i18next';
import { AiFailureNotice } from '@src/components/ai/AiFailureNotice/AiFailureNotice';
import { QuotaLine } from '@src/components/ai/QuotaLine/QuotaLine';
import { Choice } from '@src/components/fields/Choice/Choice';
import { Field } from '@src/components/fields/Field/Field';
import { NumberField } from '@src/components/fields/NumberField/NumberField';
import { Page } from '@src/components/layout/Page/Page';
import { MomentPicker } from '@src/components/nutrition/MomentPicker/MomentPicker';
import { Button } from '@src/components/ui/Button/Button';
import { Notice } from '@src/components/ui/Notice/Notice';
import type { AiQuota } from '@src/core/ai/quota';
import {
    getDefaultKcalLimit,
    RECIPE_GOALS,
    RECIPE_LIMITS,
    type RecipeInput,
} from '@src/core/ai/recipe';
import type { BackendFailure } from '@src/core/backend/result';
import { IngredientField, type IngredientInput } from './IngredientField';

export type RecipeForm = Omit<RecipeInput, 'language'> & IngredientInput;

interface RecipeFormPageProps {
    form: RecipeForm;
    quota: AiQuota | null;
    isPending: boolean;
    failure: BackendFailure | null;
    hasFoundNoFood: boolean;
    onChange: (changes: Partial<RecipeForm>) => void;
    onSubmit: () => void;
}

export const RecipeFormPage = ({
    form,
    quota,
    isPending,
    failure,
    hasFoundNoFood,
    onChange,
    onSubmit,
}: RecipeFormPageProps) => {
    const { t } = useTranslation();
    const selectMealType = (mealType: RecipeForm['mealType']) => {
        const hasCustomLimit = form.kcalLimit !== getDefaultKcalLimit(form.mealType);
        onChange(
            hasCustomLimit ? { mealType } : { mealType, kcalLimit: getDefaultKcalLimit(mealType) },
        );
    };

    return (
        <Page
            title={t('ai.recipe.title')}
            notice={
                failure ? (
                    <AiFailureNotice feature="recipe" failure={failure} />
                ) : (
                    hasFoundNoFood && <Notice message={t('ai.recipe.noFood')} />
                )
            }
            footnote={quota && <QuotaLine quota={quota} />}
            footer={
                <Button
                    grows
                    submits
                    icon="sparkles"
                    label={t(isPending ? 'ai.recipe.generating' : 'ai.recipe.generate')}
                    isBusy={isPending}
                    onPress={onSubmit}
                />
            }
        >
            <IngredientField
                ingredients={form.ingredients}
                typedText={form.typedText}
                onChange={onChange}
            />
            <NumberField
                label={t('ai.recipe.kcalLimit')}
                range={RECIPE_LIMITS.kcal}
                step={50}
                value={form.kcalLimit}
                onChange={(kcalLimit) => onChange({ kcalLimit })}
            />
            <Choice
                label={t('ai.goal')}
                options={RECIPE_GOALS}
                labelOf={(goal) => t(`ai.goals.${goal}`)}
                value={form.goal}
                onChange={(goal) => onChange({ goal })}
            />
            <Field label={t('nutrition.meal')}>
                <MomentPicker value={form.mealType} onChange={selectMealType} />
            </Field>
        </Page>
    );
};
