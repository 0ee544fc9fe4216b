import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AiBlockerPage } from '@src/components/ai/AiBlockerPage/AiBlockerPage';
import { useDiscardGuard } from '@src/components/modals/Confirm/useDiscardGuard';
import { aiApi } from '@src/core/ai/endpoints';
import { appendIngredients, getDefaultKcalLimit } from '@src/core/ai/recipe';
import type { ReplyOf } from '@src/core/backend/endpoint';
import { useAiAccess } from '@src/data/ai/access';
import { useAiRequest } from '@src/data/ai/request';
import { useUserFoods } from '@src/data/nutrition/foods';
import { useProfile } from '@src/data/profile';
import { useCloseMealEntry } from '@src/navigation/hooks/useCloseMealEntry';
import type { ScreenProps } from '@src/navigation/params';
import { RecipeFormPage, type RecipeForm } from './components/RecipeFormPage';
import { RecipeResultPage } from './components/RecipeResultPage';

export const RecipeMakerScreen = ({ route: { params: slot } }: ScreenProps<'RecipeMaker'>) => {
    const { t } = useTranslation();
    const closeMealEntry = useCloseMealEntry();
    const { language } = useProfile();
    const access = useAiAccess('recipe');
    const request = useAiRequest(aiApi.generateRecipe);
    const savedRecipes = useUserFoods().data?.recipes ?? [];
    const [reply, setReply] = useState<ReplyOf<typeof aiApi.generateRecipe> | null>(null);
    const [form, setForm] = useState<RecipeForm>({
        ingredients: [],
        typedText: '',
        goal: 'balanced',
        mealType: slot.moment,
        kcalLimit: getDefaultKcalLimit(slot.moment),
    });

    const isSaved = savedRecipes.some(({ id }) => id === reply?.recipe?.id);
    const ingredients = appendIngredients(form.ingredients, form.typedText);
    const [discardDialog, markSaved] = useDiscardGuard(ingredients.length > 0 && !isSaved);

    const generateRecipe = async () => {
        const { goal, mealType, kcalLimit } = form;
        setForm({ ...form, ingredients, typedText: '' });
        setReply(null);
        setReply(await request.sendRequest({ language, ingredients, goal, mealType, kcalLimit }));
    };
    const closeScreen = () => {
        markSaved();
        closeMealEntry();
    };

    const renderPage = () => {
        if (reply?.recipe) {
            return (
                <RecipeResultPage
                    recipe={reply.recipe}
                    isSample={reply.isSample}
                    isSaved={isSaved}
                    date={slot.date}
                    onLogged={closeScreen}
                    onStartOver={() => setReply(null)}
                />
            );
        }
        if (access.blocker && !request.isPending && !request.failure)
            return <AiBlockerPage title={t('ai.recipe.title')} access={access} />;
        return (
            <RecipeFormPage
                form={form}
                quota={access.quota}
                isPending={request.isPending}
                failure={request.failure}
                hasFoundNoFood={reply !== null}
                onChange={(changes) => setForm({ ...form, ...changes })}
                onSubmit={() => void generateRecipe()}
            />
        );
    };

    return (
        <>
            {renderPage()}
            {discardDialog}
        </>
    );
};
