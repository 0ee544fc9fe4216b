import { useTranslation } from 'react-i18next';
import { Choice } from '@src/components/fields/Choice/Choice';
import { MultiChoice } from '@src/components/fields/MultiChoice/MultiChoice';
import { ALLERGENS, DIETS } from '@src/core/foods/food';
import { CalorieField } from './CalorieField';
import { ExcludedFoods } from './ExcludedFoods';
import { useAnswers } from './useAnswers';

const DIETS_WIDEST_FIRST = [...DIETS].reverse();

export const FoodStep = () => {
    const { t } = useTranslation();
    const [answers, updateAnswers] = useAnswers();
    return (
        <>
            <CalorieField />
            <Choice
                label={t('ai.coach.diet')}
                options={DIETS_WIDEST_FIRST}
                labelOf={(diet) => t(`ai.coach.diets.${diet}`)}
                value={answers.diet}
                onChange={(diet) => updateAnswers({ diet })}
            />
            <MultiChoice
                label={t('ai.coach.allergies')}
                options={ALLERGENS}
                getLabel={(allergen) => t(`ai.coach.allergens.${allergen}`)}
                values={answers.allergens}
                onChange={(allergens) => updateAnswers({ allergens })}
            />
            <ExcludedFoods />
        </>
    );
};
