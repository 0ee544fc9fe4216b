import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@src/components/modals/Confirm/useConfirm';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import { useArrival, useUndoImport } from '@src/data/transfer/receiving';

/** Render the element, and call the function with an import's id. */
export const useUndoQuestion = (): [ReactNode, (id: string) => void] => {
    const { t } = useTranslation();
    const [dialog, confirm] = useConfirm();
    const { dismiss } = useArrival();
    const undo = useUndoImport();
    const onSuccess = () => {
        showToast(t('transfer.log.undone'));
        dismiss();
    };
    const ask = (id: string) =>
        confirm({
            title: t('transfer.log.undoTitle'),
            message: t('transfer.log.undoHint'),
            confirmLabel: t('common.undo'),
            isDestructive: true,
            onConfirm: () => undo.mutate(id, { onSuccess }),
        });
    return [dialog, ask];
};
