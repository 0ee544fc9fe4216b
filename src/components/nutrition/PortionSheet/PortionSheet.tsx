import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoodLibrary } from '@src/core/nutrition/foodLibrary';
import type { Portion } from '@src/core/nutrition/records';
import { TextField } from '../../fields/TextField/TextField';
import { Stack } from '../../layout/Stack/Stack';
import { useConfirmedClose } from '../../modals/Confirm/useConfirmedClose';
import { Sheet } from '../../modals/Sheet/Sheet';
import { Button } from '../../ui/Button/Button';
import { ListRow } from '../../ui/ListRow/ListRow';
import { MacroFields } from '../MacroFields/MacroFields';
import { MacroFigures } from '../MacroFigures/MacroFigures';
import { PortionFields } from '../PortionFields/PortionFields';

export type OnFavouriteChange = (change: { id: string; isFavourite: boolean }) => void;

interface PortionSheetProps {
    initialPortion: Portion;
    /** Supplies the food's servings and favourite state. */
    library?: FoodLibrary;
    confirmLabel?: string;
    onConfirm: (portion: Portion) => void;
    /** Also called before `onConfirm` and `onDelete`. */
    onClose: () => void;
    onDelete?: () => void;
    onFavouriteChange?: OnFavouriteChange;
    /** Additional fields. */
    children?: ReactNode;
}

/** Edits a portion's amount, or its name and macros. */
export const PortionSheet = ({
    initialPortion,
    library,
    confirmLabel,
    onConfirm,
    onClose,
    onDelete,
    onFavouriteChange,
    children,
}: PortionSheetProps) => {
    const { t } = useTranslation();
    const [portion, setPortion] = useState(initialPortion);
    const hasAmount = initialPortion.grams !== null || initialPortion.serving !== null;
    const [isEditingMacros, setIsEditingMacros] = useState(!hasAmount);
    const [discardDialog, requestClose] = useConfirmedClose(
        isEditingMacros && !isEqual(portion, initialPortion),
        onClose,
    );
    const food = initialPortion.foodId === null ? undefined : library?.byId(initialPortion.foodId);
    const isFavourite = !!food && !!library?.favouriteIds.includes(food.id);

    // With a different name or macros, the portion no longer describes the referenced food.
    const overrideFields = (fields: Partial<Portion>) =>
        setPortion({ ...portion, ...fields, foodId: null });

    const confirmPortion = () => {
        onClose();
        onConfirm(portion);
    };
    const deletePortion = () => {
        onClose();
        onDelete?.();
    };

    return (
        <Sheet
            title={initialPortion.name}
            onClose={requestClose}
            footer={
                <>
                    {onDelete && (
                        <Button
                            grows
                            variant="danger"
                            label={t('common.delete')}
                            onPress={deletePortion}
                        />
                    )}
                    <Button
                        grows
                        submits
                        label={confirmLabel ?? t('common.save')}
                        onPress={confirmPortion}
                    />
                </>
            }
        >
            {!isEditingMacros && <MacroFigures macros={portion} />}
            {hasAmount && <PortionFields portion={portion} food={food} onChange={setPortion} />}
            {isEditingMacros && (
                <>
                    <TextField
                        isRequired
                        label={t('common.name')}
                        value={portion.name}
                        onChange={(name) => overrideFields({ name })}
                    />
                    <MacroFields
                        getFieldProps={(key) => ({
                            value: portion[key],
                            onChange: (value) => overrideFields({ [key]: value }),
                        })}
                    />
                </>
            )}
            {children}
            {!isEditingMacros && (
                <Stack gap="none">
                    {food && onFavouriteChange && (
                        <ListRow
                            role="checkbox"
                            icon={isFavourite ? 'star' : 'star-outline'}
                            title={t('nutrition.portion.favourite')}
                            isChecked={isFavourite}
                            onPress={() =>
                                onFavouriteChange({ id: food.id, isFavourite: !isFavourite })
                            }
                        />
                    )}
                    <ListRow
                        icon="create-outline"
                        title={t('nutrition.portion.editMacros')}
                        onPress={() => setIsEditingMacros(true)}
                    />
                </Stack>
            )}
            {discardDialog}
        </Sheet>
    );
};
