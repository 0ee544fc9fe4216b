import { useIsFocused } from '@react-navigation/native';
import { Activity, memo, useDeferredValue, type ReactNode } from 'react';

/** Keeps its previous children while `isFrozen`. */
const Freezable = memo(
    (props: { isFrozen: boolean; children: ReactNode }) => props.children,
    (_, { isFrozen }) => isFrozen,
);

/**
 * Suspends a FlashList's effects while its screen has `display: none`. Otherwise it measures each
 * row as 0 high and renders all of them. A suspended list reads past the end of shorter `data`, so
 * new props reach it only in the render after its effects resume.
 */
export const ListBoundary = ({ children }: { children: ReactNode }) => {
    const isFocused = useIsFocused();
    const wasFocused = useDeferredValue(isFocused);
    return (
        <Activity mode={isFocused ? 'visible' : 'hidden'}>
            <Freezable isFrozen={!isFocused || !wasFocused}>{children}</Freezable>
        </Activity>
    );
};
