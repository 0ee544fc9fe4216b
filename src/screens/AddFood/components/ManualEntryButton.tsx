import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { FoodLine } from '@src/components/nutrition/FoodPicker/useFoodLine';
import { Button } from '@src/components/ui/Button/Button';
import { NAME_MAX_LENGTH } from '@src/core/fields';
import type { MealSlot } from '@src/core/nutrition/moments';
import { truncateText } from '@src/core/text/truncateText';
import { useNavigator } from '@src/navigation/params';

/** Moves the line's active item into the manual form. The other items stay in the field. */
export const ManualEntryButton = ({ line, slot }: { line: FoodLine; slot: MealSlot }) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const item = line.activeItem;
    if (!item || item.kind === 'quickAdd' || !item.typedName) return null;

    const name = truncateText(item.typedName, NAME_MAX_LENGTH);
    const { count, measure } = item.quantity;
    const servingG = count && measure?.kind === 'g' ? count * measure.factor : null;
    const openForm = () => {
        line.removeItem(item);
        navigator.navigate('FoodForm', { slot, draft: { name: upperFirst(name), servingG } });
    };
    return (
        <Button
            variant="secondary"
            icon="create-outline"
            label={t('nutrition.add.enterManually', { name })}
            onPress={openForm}
        />
    );
};
