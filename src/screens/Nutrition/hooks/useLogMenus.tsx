import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenu, type MenuItem } from '@src/components/modals/Menu/useMenu';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import type { MealSlot } from '@src/core/nutrition/moments';
import { toPortion } from '@src/core/nutrition/portions';
import type { FoodEntry } from '@src/core/nutrition/records';
import { shiftDate, type LocalDate } from '@src/core/time/localDate';
import { useToday } from '@src/data/device';
import { useCopyEntries, useEditEntries, useNutritionDay } from '@src/data/nutrition/foodLog';
import { useNavigator } from '@src/navigation/params';
import { DestinationSheet, type DestinationPrompt } from '../components/DestinationSheet';

/** The action menus of a meal and of the day at `date`. The caller renders `sheets`. */
export const useLogMenus = (date: LocalDate) => {
    const { t } = useTranslation();
    const { formatDay, formatFoods, formatMoment } = useFoodFormat();
    const navigator = useNavigator();
    const today = useToday();
    const [menu, openMenu] = useMenu();
    const [prompt, setPrompt] = useState<DestinationPrompt | null>(null);
    const previousDayEntries = useNutritionDay(shiftDate(date, -1)).data?.entries ?? [];
    const copyEntries = useCopyEntries();
    const editEntries = useEditEntries();
    const { createUndoToastCallback, createDeletedToastCallback } = useUndoToast();

    const copyEntriesTo = (entries: FoodEntry[], destination: Partial<MealSlot>) =>
        copyEntries(
            { entries, destination },
            createUndoToastCallback(t('nutrition.day.copied', { name: formatFoods(entries) })),
        );

    const moveEntriesTo = (entries: FoodEntry[], destination: Partial<MealSlot>) =>
        editEntries(
            { save: entries.map((entry) => ({ ...entry, ...destination })) },
            createUndoToastCallback(t('nutrition.day.moved', { name: formatFoods(entries) })),
        );

    const createCopyItem = (label: string, entries: FoodEntry[], slot?: MealSlot): MenuItem => ({
        label,
        icon: 'copy-outline',
        onPress: () =>
            setPrompt({
                title: label,
                confirmLabel: t('nutrition.day.copy'),
                initialDestination: { ...slot, date: date === today ? shiftDate(today, 1) : today },
                onConfirm: (destination) => copyEntriesTo(entries, destination),
            }),
    });

    const openMealMenu = (slot: MealSlot, entries: FoodEntry[]) =>
        openMenu({
            title: formatMoment(slot.moment),
            items: [
                createCopyItem(t('nutrition.day.copyTo'), entries, slot),
                {
                    label: t('nutrition.day.moveTo'),
                    icon: 'arrow-redo-outline',
                    onPress: () =>
                        setPrompt({
                            title: t('nutrition.day.moveTo'),
                            confirmLabel: t('nutrition.day.move'),
                            initialDestination: slot,
                            onConfirm: (destination) => moveEntriesTo(entries, destination),
                        }),
                },
                {
                    label: t('nutrition.day.saveAsRecipe'),
                    icon: 'book-outline',
                    onPress: () =>
                        navigator.navigate('RecipeEditor', {
                            mealType: slot.moment,
                            portions: entries.map(toPortion),
                        }),
                },
                {
                    label: t('common.delete'),
                    icon: 'trash-outline',
                    isDestructive: true,
                    onPress: () =>
                        editEntries(
                            { remove: entries.map(({ id }) => id) },
                            createDeletedToastCallback(formatFoods(entries)),
                        ),
                },
            ],
        });

    const openDayMenu = (entries: FoodEntry[]) =>
        openMenu({
            title: formatDay(date, today),
            items: [
                entries.length > 0 && createCopyItem(t('nutrition.day.copyDay'), entries),
                previousDayEntries.length > 0 && {
                    label: t('nutrition.day.repeatDay'),
                    detail: formatFoods(previousDayEntries),
                    icon: 'repeat',
                    onPress: () => copyEntriesTo(previousDayEntries, { date }),
                },
                {
                    label: t('nutrition.targets.title'),
                    icon: 'flag-outline',
                    onPress: () => navigator.navigate('Targets'),
                },
                {
                    label: t('nutrition.myFoods.title'),
                    icon: 'book-outline',
                    onPress: () => navigator.navigate('MyFoods', {}),
                },
                {
                    label: t('nutrition.reminders.title'),
                    icon: 'notifications-outline',
                    onPress: () => navigator.navigate('Reminders'),
                },
            ],
        });

    const sheets = (
        <>
            {menu}
            {prompt && <DestinationSheet {...prompt} onClose={() => setPrompt(null)} />}
        </>
    );
    return { sheets, openMealMenu, openDayMenu };
};
