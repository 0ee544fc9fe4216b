import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/**
 * Asks before a screen with unsaved changes is left by any route, Android's back button included.
 * Render the element, and call the function once the changes are saved.
 */
export const useDiscardGuard = (hasChanges: boolean): [ReactNode, () => void] => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [dialog, confirm] = useConfirm();
    const isSaved = useRef(false);

    usePreventRemove(hasChanges, ({ data }) => {
        const leave = () => navigation.dispatch(data.action);
        if (isSaved.current) return leave();
        confirm({
            title: t('common.discard.title'),
            message: t('common.discard.message'),
            confirmLabel: t('common.discard.confirm'),
            cancelLabel: t('common.discard.cancel'),
            isDestructive: true,
            onConfirm: leave,
        });
    });

    const markSaved = () => {
        isSaved.current = true;
    };
    return [dialog, markSaved];
};
