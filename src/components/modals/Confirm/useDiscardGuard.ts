import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useDiscardDialog } from './useDiscardDialog';

/**
 * Asks before a screen with unsaved changes is left by any route, Android's back button included.
 * Render the element, and call the function once the changes are saved.
 */
export const useDiscardGuard = (hasChanges: boolean): [ReactNode, () => void] => {
    const navigation = useNavigation();
    const [dialog, confirmDiscard] = useDiscardDialog();
    const isSaved = useRef(false);

    usePreventRemove(hasChanges, ({ data }) => {
        const leaveScreen = () => navigation.dispatch(data.action);
        if (isSaved.current) leaveScreen();
        else confirmDiscard(leaveScreen);
    });

    const markSaved = () => {
        isSaved.current = true;
    };
    return [dialog, markSaved];
};
