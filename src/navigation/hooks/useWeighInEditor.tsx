import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import {
    WeighInSheet,
    type WeighInDraft,
} from '@src/components/progress/WeighInSheet/WeighInSheet';
import { useToday } from '@src/data/device';
import { useDeleteWeighIn, useSaveWeighIn } from '@src/data/progress/weight';

/** Render the element, and call the function to log or edit a weigh-in. */
export const useWeighInEditor = (): [ReactNode, (draft: WeighInDraft) => void] => {
    const { t } = useTranslation();
    const today = useToday();
    const saveWeighIn = useSaveWeighIn();
    const deleteWeighIn = useDeleteWeighIn();
    const { createUndoToastCallback } = useUndoToast();
    const [draft, setDraft] = useState<WeighInDraft | null>(null);
    const closeSheet = () => setDraft(null);

    const sheet = draft && (
        <WeighInSheet
            draft={draft}
            today={today}
            onSave={(weighIn) =>
                saveWeighIn(
                    weighIn,
                    createUndoToastCallback(t('progress.weight.saved'), closeSheet),
                )
            }
            onDelete={(id) =>
                deleteWeighIn(id, createUndoToastCallback(t('progress.weight.deleted'), closeSheet))
            }
            onClose={closeSheet}
        />
    );
    return [sheet, setDraft];
};
