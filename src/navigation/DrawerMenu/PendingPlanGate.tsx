import type { PropsWithChildren } from 'react';
import { useHasPendingPlan } from '@src/data/ai/coach';

/** A component rather than a hook call, so that the coach's state loads only where it is mounted. */
export const PendingPlanGate = ({ children }: PropsWithChildren) =>
    useHasPendingPlan() ? children : null;
