import type { ReactNode } from 'react';

/** Wraps a FlashList. A covered native screen keeps its layout, so only the web version acts. */
export const ListBoundary = ({ children }: { children: ReactNode }) => children;
