import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { useDiscardGuard } from '@src/components/modals/Confirm/useDiscardGuard';
import { useMenu } from '@src/components/modals/Menu/useMenu';
import {
    FoodLineButton,
    FoodLineField,
} from '@src/components/nutrition/FoodPicker/FoodLineControls';
import { FoodLineResults } from '@src/components/nutrition/FoodPicker/FoodLineResults';
import { FoodSuggestions } from '@src/components/nutrition/FoodPicker/FoodSuggestions';
import { useFoodLine } from '@src/components/nutrition/FoodPicker/useFoodLine';
import { MOMENT_ICONS } from '@src/components/nutrition/momentIcons';
import { MomentPicker } from '@src/components/nutrition/MomentPicker/MomentPicker';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { Button } from '@src/components/ui/Button/Button';
import { Text } from '@src/components/ui/Text/Text';
import { sumMacros } from '@src/core/nutrition/macros';
import { MOMENTS, type Moment, type Portion } from '@src/core/nutrition/records';
import { shiftDate } from '@src/core/time/localDate';
import { useToday } from '@src/data/device';
import { useLogPortions, useNutritionDay } from '@src/data/nutrition/foodLog';
import { useFoodLibrary, useSetFavouriteFood } from '@src/data/nutrition/foods';
import { useNavigator, type ScreenProps } from '@src/navigation/params';
import { space } from '@src/theme/metrics';
import { EntryMethods } from './components/EntryMethods';
import { ManualEntryButton } from './components/ManualEntryButton';
import { RepeatMeal } from './components/RepeatMeal';

export const AddFoodScreen = ({ route: { params } }: ScreenProps<'AddFood'>) => {
    const { t } = useTranslation();
    const { formatDay, formatKcal, formatMoment } = useFoodFormat();
    const navigator = useNavigator();
    const today = useToday();
    const [slot, setSlot] = useState(params);
    // Queried before the library, so that the repeat row does not shift the suggestions later.
    const previousDay = useNutritionDay(shiftDate(slot.date, -1)).data;
    const libraryQuery = useFoodLibrary(slot.moment);
    const line = useFoodLine(libraryQuery.data);
    const day = useNutritionDay(slot.date).data;
    const logPortions = useLogPortions();
    const setFavourite = useSetFavouriteFood();
    const { createAddedToastCallback } = useUndoToast();
    const [menu, openMenu] = useMenu();
    // A single item is a search query and is discarded without a prompt.
    const [discardDialog, markSaved] = useDiscardGuard(line.items.length > 1);
    const loggedEntries = day?.entries.filter(({ moment }) => moment === slot.moment) ?? [];
    const momentName = formatMoment(slot.moment);
    const hasItems = line.items.length > 0;

    const setMoment = (moment: Moment) => setSlot({ ...slot, moment });
    const openMomentMenu = () =>
        openMenu({
            title: t('nutrition.meal'),
            items: MOMENTS.map((moment) => ({
                label: formatMoment(moment),
                icon: MOMENT_ICONS[moment],
                onPress: () => setMoment(moment),
            })),
        });

    const addPortions = (portions: Portion[], next?: () => void) =>
        logPortions({ ...slot, portions }, createAddedToastCallback(portions, slot.moment, next));

    const submitLine = () =>
        addPortions(line.portions, () => {
            if (line.unresolvedText) return line.changeText(line.unresolvedText);
            markSaved();
            navigator.goBack();
        });

    const doneButton = loggedEntries.length > 0 && (
        <Button
            grows
            label={`${t('common.done')} · ${formatKcal(sumMacros(loggedEntries).kcal)}`}
            onPress={() => navigator.goBack()}
        />
    );

    return (
        <Page
            title={
                slot.date === today ? momentName : `${momentName}\n${formatDay(slot.date, today)}`
            }
            actions={[
                {
                    icon: 'chevron-down',
                    label: t('nutrition.add.changeMoment'),
                    onPress: openMomentMenu,
                },
            ]}
            unpinsHeader
            header={<FoodLineField line={line} onSubmit={submitLine} />}
            footer={hasItems ? <FoodLineButton line={line} onSubmit={submitLine} /> : doneButton}
        >
            {!hasItems && (
                // The negative margin keeps the hint beside the field, without pinning it.
                <Stack style={{ marginTop: -space.row }}>
                    <Text variant="caption" color="muted">
                        {t('nutrition.add.hint')}
                    </Text>
                    <MomentPicker value={slot.moment} onChange={setMoment} />
                    <EntryMethods slot={slot} />
                </Stack>
            )}
            <Loaded query={libraryQuery}>
                {(library) =>
                    hasItems ? (
                        <>
                            <FoodLineResults
                                line={line}
                                library={library}
                                onFavouriteChange={setFavourite}
                            />
                            <ManualEntryButton line={line} slot={slot} />
                        </>
                    ) : (
                        <>
                            <RepeatMeal
                                slot={slot}
                                previousDayEntries={previousDay?.entries ?? []}
                            />
                            <FoodSuggestions
                                library={library}
                                addedPortions={loggedEntries}
                                onAdd={addPortions}
                                onFavouriteChange={setFavourite}
                            />
                        </>
                    )
                }
            </Loaded>
            {menu}
            {discardDialog}
        </Page>
    );
};
