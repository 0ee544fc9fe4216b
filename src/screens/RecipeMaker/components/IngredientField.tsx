import { without } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { TextField } from '@src/components/fields/TextField/TextField';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Chip } from '@src/components/ui/Chip/Chip';
import { IconButton } from '@src/components/ui/IconButton/IconButton';
import { appendIngredients, RECIPE_LIMITS } from '@src/core/ai/recipe';
import { getStapleLabel, type StapleKey } from '@src/core/coach/staples';
import { NOTE_MAX_LENGTH } from '@src/core/fields';
import { foldText } from '@src/core/text/foldText';
import { useFormat } from '@src/i18n/format';

export interface IngredientInput {
    ingredients: string[];
    /** Text that is not a chip yet. It is submitted with the chips. */
    typedText: string;
}

interface IngredientFieldProps extends IngredientInput {
    onChange: (changes: Partial<IngredientInput>) => void;
}

const SUGGESTED_FOODS: StapleKey[] = ['chicken', 'eggs', 'rice', 'tomato', 'pasta', 'tuna'];

export const IngredientField = ({ ingredients, typedText, onChange }: IngredientFieldProps) => {
    const { t } = useTranslation();
    const { language } = useFormat();
    const { maxIngredientCount, maxIngredientLength } = RECIPE_LIMITS;
    const allIngredients = appendIngredients(ingredients, typedText);
    const suggestions = SUGGESTED_FOODS.map((key) => getStapleLabel(key, language)).filter(
        (name) => !ingredients.map(foldText).includes(foldText(name)),
    );

    const findLimitProblem = () => {
        if (allIngredients.length > maxIngredientCount)
            return t('ai.recipe.tooMany', { max: maxIngredientCount });
        return allIngredients.some((name) => name.length > maxIngredientLength)
            ? t('ai.recipe.tooLong')
            : null;
    };
    const limitProblem = findLimitProblem();
    const addTypedText = () => {
        if (!limitProblem) onChange({ ingredients: allIngredients, typedText: '' });
    };

    return (
        <Stack gap="small">
            <TextField
                label={t('ai.recipe.ingredients')}
                placeholder={t('ai.recipe.ingredientExample')}
                autoCapitalize="none"
                submitBehavior="submit"
                maxLength={NOTE_MAX_LENGTH}
                value={typedText}
                onChange={(text) => onChange({ typedText: text })}
                onSubmitEditing={addTypedText}
                error={limitProblem}
                problem={allIngredients.length === 0 ? t('ai.recipe.noIngredients') : limitProblem}
                after={
                    <IconButton
                        icon="add"
                        label={t('common.add')}
                        isDisabled={typedText.trim() === ''}
                        onPress={addTypedText}
                    />
                }
            />
            <Row wraps>
                {ingredients.map((name) => (
                    <Chip
                        key={name}
                        isSelected
                        icon="close"
                        label={name}
                        spokenLabel={`${t('common.remove')} ${name}`}
                        onPress={() => onChange({ ingredients: without(ingredients, name) })}
                    />
                ))}
                {suggestions.map((name) => (
                    <Chip
                        key={name}
                        icon="add"
                        label={name}
                        spokenLabel={`${t('common.add')} ${name}`}
                        onPress={() => onChange({ ingredients: [...ingredients, name] })}
                    />
                ))}
            </Row>
        </Stack>
    );
};
