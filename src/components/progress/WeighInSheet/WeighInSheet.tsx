import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BODY_LIMITS } from '@src/core/profile/profile';
import type { LocalDate } from '@src/core/time/localDate';
import { DateField } from '../../fields/DateField/DateField';
import { WeightField } from '../../fields/WeightField/WeightField';
import { useConfirmedClose } from '../../modals/Confirm/useConfirmedClose';
import { Sheet } from '../../modals/Sheet/Sheet';
import { Button } from '../../ui/Button/Button';

export interface WeighInDraft {
    /** Present when a saved weigh-in is edited. */
    id?: string;
    date: LocalDate;
    kg: number | null;
}

interface WeighInSheetProps {
    draft: WeighInDraft;
    today: LocalDate;
    onSave: (weighIn: WeighInDraft & { kg: number }) => void;
    onDelete: (id: string) => void;
    onClose: () => void;
}

export const WeighInSheet = ({ draft, today, onSave, onDelete, onClose }: WeighInSheetProps) => {
    const { t } = useTranslation();
    const { id } = draft;
    const [date, setDate] = useState(draft.date);
    const [kg, setKg] = useState(draft.kg);
    const [discardDialog, requestClose] = useConfirmedClose(
        date !== draft.date || kg !== draft.kg,
        onClose,
    );

    return (
        <Sheet
            title={t(id === undefined ? 'progress.weight.log' : 'progress.weight.edit')}
            onClose={requestClose}
            footer={
                <>
                    {id !== undefined && (
                        <Button
                            grows
                            variant="danger"
                            label={t('common.delete')}
                            onPress={() => onDelete(id)}
                        />
                    )}
                    <Button
                        grows
                        submits
                        label={t('common.save')}
                        onPress={() => {
                            if (kg !== null) onSave({ id, date, kg });
                        }}
                    />
                </>
            }
        >
            <WeightField
                isBodyWeight
                autoFocus={draft.kg === null}
                label={t('common.drawer.Weight')}
                value={kg}
                onChange={setKg}
                range={BODY_LIMITS.weightKg}
                step={0.1}
            />
            <DateField
                mode="date"
                label={t('common.date')}
                hint={t('progress.weight.onePerDay')}
                max={today}
                value={date}
                onChange={setDate}
            />
            {discardDialog}
        </Sheet>
    );
};
