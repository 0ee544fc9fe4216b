import type { ReactNode } from 'react';
import { useDiscardDialog } from './useDiscardDialog';

/** Render the element inside a sheet, and pass the function as the sheet's `onClose`. */
export const useConfirmedClose = (
    hasChanges: boolean,
    onClose: () => void,
): [ReactNode, () => void] => {
    const [dialog, confirmDiscard] = useDiscardDialog();
    return [dialog, hasChanges ? () => confirmDiscard(onClose) : onClose];
};
