import { useTranslation } from 'react-i18next';
import type { Moment, Portion } from '@src/core/nutrition/records';
import { showToast } from '../modals/Toasts/Toasts';
import { useFoodFormat } from './useFoodFormat';

export type OnSaved = (undo: () => void) => void;

/** Each function returns an `onSaved` callback that shows a toast with Undo, then calls `next`. */
export const useUndoToast = () => {
    const { t } = useTranslation();
    const { formatFoods, formatMoment } = useFoodFormat();

    const createUndoToastCallback =
        (message: string, next?: () => void): OnSaved =>
        (undo) => {
            showToast(message, { action: { label: t('common.undo'), onPress: undo } });
            next?.();
        };

    return {
        createUndoToastCallback,
        createAddedToastCallback: (
            portions: readonly Portion[],
            moment: Moment,
            next?: () => void,
        ) =>
            createUndoToastCallback(
                t('nutrition.added', { meal: formatMoment(moment), name: formatFoods(portions) }),
                next,
            ),
        createDeletedToastCallback: (name: string, next?: () => void) =>
            createUndoToastCallback(t('nutrition.deleted', { name }), next),
    };
};
