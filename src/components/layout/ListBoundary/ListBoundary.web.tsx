import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

/**
 * Suspends a FlashList's effects while its screen has `display: none`. Otherwise it measures each
 * row as 0 high and renders all of them.
 */
export const ListBoundary = ({ children }: { children: ReactNode }) => (
    <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>
);
