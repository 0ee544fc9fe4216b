import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** The "Discard your changes?" dialog. Render the element, and call the function to open it. */
export const useDiscardDialog = (): [ReactNode, (onDiscard: () => void) => void] => {
    const { t } = useTranslation();
    const [dialog, confirm] = useConfirm();
    const confirmDiscard = (onDiscard: () => void) =>
        confirm({
            title: t('common.discard.title'),
            message: t('common.discard.message'),
            confirmLabel: t('common.discard.confirm'),
            cancelLabel: t('common.discard.cancel'),
            isDestructive: true,
            onConfirm: onDiscard,
        });
    return [dialog, confirmDiscard];
};
