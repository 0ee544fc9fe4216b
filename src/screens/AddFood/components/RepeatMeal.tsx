import { useTranslation } from 'react-i18next';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { sumMacros } from '@src/core/nutrition/macros';
import type { MealSlot } from '@src/core/nutrition/moments';
import type { FoodEntry } from '@src/core/nutrition/records';
import { useCopyEntries } from '@src/data/nutrition/foodLog';
import { useNavigator } from '@src/navigation/params';

const MAX_NAME_COUNT = 4;

interface RepeatMealProps {
    slot: MealSlot;
    previousDayEntries: FoodEntry[];
}

/** Copies the previous day's entries at the same moment into `slot`. */
export const RepeatMeal = ({ slot, previousDayEntries }: RepeatMealProps) => {
    const { t } = useTranslation();
    const { formatKcal } = useFoodFormat();
    const navigator = useNavigator();
    const copyEntries = useCopyEntries();
    const { createAddedToastCallback } = useUndoToast();
    const entries = previousDayEntries.filter(({ moment }) => moment === slot.moment);
    if (entries.length < 2) return null;

    const names = entries.slice(0, MAX_NAME_COUNT).map(({ name }) => name);
    return (
        <ListRow
            icon="repeat"
            color="accentText"
            title={t('nutrition.add.repeatMeal')}
            detail={names.join(', ') + (entries.length > MAX_NAME_COUNT ? '…' : '')}
            value={formatKcal(sumMacros(entries).kcal)}
            trailing={null}
            onPress={() =>
                copyEntries(
                    { entries, destination: slot },
                    createAddedToastCallback(entries, slot.moment, () => navigator.goBack()),
                )
            }
        />
    );
};
