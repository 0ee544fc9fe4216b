import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@src/components/fields/DateField/DateField';
import { Field } from '@src/components/fields/Field/Field';
import { MomentPicker } from '@src/components/nutrition/MomentPicker/MomentPicker';
import { PortionSheet } from '@src/components/nutrition/PortionSheet/PortionSheet';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import type { FoodEntry, Portion } from '@src/core/nutrition/records';
import { useEditEntries } from '@src/data/nutrition/foodLog';
import { useFoodLibrary, useSetFavouriteFood } from '@src/data/nutrition/foods';

export const EntrySheet = ({ entry, onClose }: { entry: FoodEntry; onClose: () => void }) => {
    const { t } = useTranslation();
    const [moment, setMoment] = useState(entry.moment);
    const [date, setDate] = useState(entry.date);
    const library = useFoodLibrary(entry.moment).data;
    const setFavourite = useSetFavouriteFood();
    const editEntries = useEditEntries();
    const { createUndoToastCallback, createDeletedToastCallback } = useUndoToast();

    const saveEntry = (portion: Portion) =>
        editEntries(
            { save: [{ ...entry, ...portion, moment, date }] },
            createUndoToastCallback(t('nutrition.saved', { name: portion.name })),
        );

    return (
        <PortionSheet
            initialPortion={entry}
            library={library}
            onFavouriteChange={setFavourite}
            onConfirm={saveEntry}
            onDelete={() =>
                editEntries({ remove: [entry.id] }, createDeletedToastCallback(entry.name))
            }
            onClose={onClose}
        >
            <Field label={t('nutrition.portion.move')}>
                <MomentPicker value={moment} onChange={setMoment} />
            </Field>
            <DateField
                isLabelHidden
                mode="date"
                label={t('common.date')}
                value={date}
                onChange={setDate}
            />
        </PortionSheet>
    );
};
