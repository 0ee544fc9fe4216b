import { useRef, useState } from 'react';
import { Platform } from 'react-native';

/** The state of a sheet whose buttons close it and then run an action. */
export const useActionSheet = <Content extends object>() => {
    const [content, setContent] = useState<Content>();
    const [isOpen, setIsOpen] = useState(false);
    const pendingAction = useRef<() => void>(null);

    const openSheet = (nextContent: Content) => {
        setContent(nextContent);
        setIsOpen(true);
    };
    const closeSheet = () => setIsOpen(false);
    const runPendingAction = () => {
        const action = pendingAction.current;
        pendingAction.current = null;
        action?.();
    };
    const closeAndRun = (action: () => void) => {
        closeSheet();
        // While a modal is being dismissed, iOS can neither present another nor dismiss its parent.
        if (Platform.OS === 'ios') pendingAction.current = action;
        else action();
    };

    const sheetProps = { isOpen, onClose: closeSheet, onDismiss: runPendingAction };
    return { content, sheetProps, openSheet, closeAndRun };
};
