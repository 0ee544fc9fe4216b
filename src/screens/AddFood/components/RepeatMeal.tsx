import { useTranslation } from 'react-i18next';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { sumMacros } from '@src/core/nutrition/macros';
import type { MealSlot } from '@src/core/nutrition/moments';
import { shiftDate } from '@src/core/time/localDate';
import { useCopyEntries, useNutritionDay } from '@src/data/nutrition/foodLog';
import { useNavigator } from '@src/navigation/params';

const MAX_NAME_COUNT = 4;

/** Copies the previous day's entries at the same moment into `slot`. */
export const RepeatMeal = ({ slot }: { slot: MealSlot }) => {
    const { t } = useTranslation();
    const { formatKcal } = useFoodFormat();
    const navigator = useNavigator();
    const copyEntries = useCopyEntries();
    const { withAddedToast } = useUndoToast();
    const previousDay = useNutritionDay(shiftDate(slot.date, -1)).data;
    const entries = previousDay?.entries.filter(({ moment }) => moment === slot.moment) ?? [];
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
                    withAddedToast(entries, slot.moment, () => navigator.goBack()),
                )
            }
        />
    );
};
