import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@src/components/fields/NumberField/NumberField';
import { Toggle } from '@src/components/fields/Toggle/Toggle';
import { Page } from '@src/components/layout/Page/Page';
import { useDiscardGuard } from '@src/components/modals/Confirm/useDiscardGuard';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { Button } from '@src/components/ui/Button/Button';
import { Notice } from '@src/components/ui/Notice/Notice';
import { convertDraftToFood, createFoodDraft } from '@src/core/nutrition/foodDraft';
import { getDefaultPortion } from '@src/core/nutrition/foodLibrary';
import type { MealSlot } from '@src/core/nutrition/moments';
import { GRAM, withAmount } from '@src/core/nutrition/portions';
import { FOOD_LIMITS } from '@src/core/nutrition/records';
import { useNewId } from '@src/data/device';
import { useLogPortions } from '@src/data/nutrition/foodLog';
import { useEditOwnFoods } from '@src/data/nutrition/foods';
import { useNavigator, type ScreenProps } from '@src/navigation/params';
import { FoodFields } from './components/FoodFields';

export const FoodFormScreen = ({ route: { params } }: ScreenProps<'FoodForm'>) => {
    const { t } = useTranslation();
    const { formatMoment } = useFoodFormat();
    const navigator = useNavigator();
    const createId = useNewId();
    const logPortions = useLogPortions();
    const editOwnFoods = useEditOwnFoods();
    const { createUndoToastCallback, createAddedToastCallback, createDeletedToastCallback } =
        useUndoToast();
    const initialDraft = createFoodDraft(params.draft);
    const [draft, setDraft] = useState(initialDraft);
    const [enteredGrams, setEnteredGrams] = useState<number | null>(null);
    const [shouldSaveFood, setShouldSaveFood] = useState(true);
    const [discardDialog, markSaved] = useDiscardGuard(!isEqual(draft, initialDraft));
    const { slot, reason } = params;
    const savedFoodId = draft.id;
    const eatenGrams = enteredGrams ?? draft.servingG ?? 100;

    const closeScreen = () => {
        markSaved();
        navigator.goBack();
    };

    const saveFood = () =>
        editOwnFoods(
            { save: [convertDraftToFood(draft, createId)] },
            createUndoToastCallback(t('nutrition.saved', { name: draft.name }), closeScreen),
        );

    const logFood = ({ date, moment }: MealSlot) => {
        const food = convertDraftToFood(draft, createId);
        const serving = { ...getDefaultPortion(food), foodId: shouldSaveFood ? food.id : null };
        const portions = [
            draft.basis === 'serving' ? serving : withAmount(serving, eatenGrams, GRAM),
        ];
        logPortions(
            { date, moment, portions, ownFood: shouldSaveFood ? food : undefined },
            createAddedToastCallback(portions, moment, closeScreen),
        );
    };

    return (
        <Page
            title={t(slot ? 'nutrition.form.title' : 'nutrition.form.food')}
            footer={
                <>
                    {savedFoodId !== undefined && (
                        <Button
                            grows
                            variant="danger"
                            label={t('common.delete')}
                            onPress={() =>
                                editOwnFoods(
                                    { remove: [savedFoodId] },
                                    createDeletedToastCallback(initialDraft.name, closeScreen),
                                )
                            }
                        />
                    )}
                    {slot ? (
                        <Button
                            grows
                            submits
                            label={t('nutrition.addTo', { name: formatMoment(slot.moment) })}
                            onPress={() => logFood(slot)}
                        />
                    ) : (
                        <Button grows submits label={t('common.save')} onPress={saveFood} />
                    )}
                </>
            }
        >
            {reason && <Notice icon="barcode-outline" message={t(`nutrition.form.${reason}`)} />}
            <FoodFields
                draft={draft}
                initialBasis={initialDraft.basis}
                requiresAllMacros={reason === 'incomplete'}
                onChange={setDraft}
            />
            {slot && draft.basis !== 'serving' && (
                <NumberField
                    label={t('nutrition.form.eatenWeight')}
                    value={eatenGrams}
                    onChange={setEnteredGrams}
                    range={FOOD_LIMITS.grams}
                    decimals={1}
                    step={10}
                />
            )}
            {slot && draft.barcode === null && (
                <Toggle
                    label={t('nutrition.form.saveFood')}
                    isOn={shouldSaveFood}
                    onChange={setShouldSaveFood}
                />
            )}
            {discardDialog}
        </Page>
    );
};
