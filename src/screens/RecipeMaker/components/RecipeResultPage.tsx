import { useTranslation } from 'react-i18next';
import { SampleNotice } from '@src/components/ai/SampleNotice/SampleNotice';
import { Page } from '@src/components/layout/Page/Page';
import { useConfirmedClose } from '@src/components/modals/Confirm/useConfirmedClose';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import { MacroFigures } from '@src/components/nutrition/MacroFigures/MacroFigures';
import { PortionRow } from '@src/components/nutrition/PortionRow/PortionRow';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { StepsCard } from '@src/components/ui/StepsCard/StepsCard';
import { Text } from '@src/components/ui/Text/Text';
import { servingOfRecipe } from '@src/core/nutrition/recipes';
import type { Recipe } from '@src/core/nutrition/records';
import type { LocalDate } from '@src/core/time/localDate';
import { useLogPortions } from '@src/data/nutrition/foodLog';
import { useSaveRecipe } from '@src/data/nutrition/foods';

interface RecipeResultPageProps {
    recipe: Recipe;
    isSample: boolean;
    isSaved: boolean;
    date: LocalDate;
    onLogged: () => void;
    onStartOver: () => void;
}

export const RecipeResultPage = ({
    recipe,
    isSample,
    isSaved,
    date,
    onLogged,
    onStartOver,
}: RecipeResultPageProps) => {
    const { t } = useTranslation();
    const { formatMoment } = useFoodFormat();
    const { createAddedToastCallback } = useUndoToast();
    const logPortions = useLogPortions();
    const saveMutation = useSaveRecipe();
    const [discardDialog, requestStartOver] = useConfirmedClose(!isSaved, onStartOver);

    const saveRecipe = () =>
        saveMutation.mutate(recipe, { onSuccess: () => showToast(t('ai.recipe.savedToast')) });
    const logRecipe = () => {
        const portions = [servingOfRecipe(recipe)];
        logPortions(
            { date, moment: recipe.mealType, portions, source: 'recipe' },
            createAddedToastCallback(portions, recipe.mealType, onLogged),
        );
    };

    return (
        <Page
            title={t('ai.recipe.title')}
            actions={[
                { icon: 'refresh', label: t('ai.recipe.another'), onPress: requestStartOver },
            ]}
            footer={
                <>
                    <Button
                        grows
                        variant="secondary"
                        icon={isSaved ? 'checkmark' : 'bookmark-outline'}
                        label={t(isSaved ? 'ai.recipe.saved' : 'common.save')}
                        isDisabled={isSaved}
                        onPress={saveRecipe}
                    />
                    <Button grows label={t('ai.recipe.log')} onPress={logRecipe} />
                </>
            }
        >
            {isSample && <SampleNotice />}
            <Card label={formatMoment(recipe.mealType)} testID="recipe-summary">
                <Text variant="title" role="heading">
                    {recipe.title}
                </Text>
                <MacroFigures macros={recipe} />
            </Card>
            <Card label={t('ai.recipe.forOneServing')} gap="tight">
                {recipe.portions.map((portion, index) => (
                    <PortionRow key={index} portion={portion} />
                ))}
            </Card>
            <StepsCard label={t('ai.recipe.steps')} steps={recipe.steps} />
            <Text variant="caption" color="muted">
                {t('ai.recipe.estimated')}
            </Text>
            {discardDialog}
        </Page>
    );
};
