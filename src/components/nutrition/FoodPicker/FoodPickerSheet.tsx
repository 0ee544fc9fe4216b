import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { FoodLibrary } from '@src/core/nutrition/foodLibrary';
import type { Portion } from '@src/core/nutrition/records';
import { Loaded } from '../../layout/Loaded/Loaded';
import { Stack } from '../../layout/Stack/Stack';
import { useConfirmedClose } from '../../modals/Confirm/useConfirmedClose';
import { Sheet } from '../../modals/Sheet/Sheet';
import { Button } from '../../ui/Button/Button';
import { Notice } from '../../ui/Notice/Notice';
import { FoodLineButton, FoodLineField } from './FoodLineControls';
import { FoodLineResults } from './FoodLineResults';
import { FoodSuggestions } from './FoodSuggestions';
import { useFoodLine } from './useFoodLine';

interface FoodPickerSheetProps {
    title: string;
    libraryQuery: ComponentProps<typeof Loaded<FoodLibrary>>['query'];
    addedPortions: readonly Portion[];
    /** The number of portions that can still be added. */
    remainingCapacity: number;
    onAdd: (portions: Portion[]) => void;
    onClose: () => void;
    /** Displayed above the field. */
    children?: ReactNode;
}

/** The food field in a sheet, for adding foods to a recipe or a meal plan. */
export const FoodPickerSheet = ({
    title,
    libraryQuery,
    addedPortions,
    remainingCapacity,
    onAdd,
    onClose,
    children,
}: FoodPickerSheetProps) => {
    const { t } = useTranslation();
    const line = useFoodLine(libraryQuery.data);
    const [discardDialog, requestClose] = useConfirmedClose(line.items.length > 1, onClose);
    // A sheet fits its content, so without a minimum height the field would move on each keystroke.
    const { height: minHeight } = useWindowDimensions();
    const hasItems = line.items.length > 0;
    const exceedsCapacity = Math.max(1, line.portions.length) > remainingCapacity;

    const submitLine = () => {
        if (exceedsCapacity) return;
        onAdd(line.portions);
        if (line.unresolvedText) line.changeText(line.unresolvedText);
        else onClose();
    };

    return (
        <Sheet
            title={title}
            onClose={requestClose}
            footer={
                hasItems ? (
                    <FoodLineButton line={line} onSubmit={submitLine} />
                ) : (
                    <Button grows label={t('common.done')} onPress={onClose} />
                )
            }
        >
            <Stack style={{ minHeight }}>
                {children}
                <FoodLineField
                    line={line}
                    hint={hasItems ? undefined : t('nutrition.add.hint')}
                    onSubmit={submitLine}
                />
                {exceedsCapacity && (
                    <Notice
                        tone="error"
                        message={t('nutrition.add.overCapacity', { remaining: remainingCapacity })}
                    />
                )}
                <Loaded query={libraryQuery}>
                    {(library) =>
                        hasItems ? (
                            <FoodLineResults line={line} library={library} />
                        ) : (
                            !exceedsCapacity && (
                                <FoodSuggestions
                                    library={library}
                                    addedPortions={addedPortions}
                                    onAdd={onAdd}
                                />
                            )
                        )
                    }
                </Loaded>
            </Stack>
            {discardDialog}
        </Sheet>
    );
};
