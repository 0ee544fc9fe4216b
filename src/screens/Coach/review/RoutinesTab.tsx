import { useState } from 'react';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import type { CoachPlan, CoachSession } from '@src/core/coach/plan';
import type { RoutineItem } from '@src/core/routines/routine';
import { useExerciseLibrary } from '@src/data/exercises';
import { ExerciseSwapSheet } from './ExerciseSwapSheet';
import { SessionCard } from './SessionCard';
import { TrainingSummary } from './TrainingSummary';

interface RoutinesTabProps {
    plan: CoachPlan;
    /** Omitted when the plan is read-only. */
    onSwap?: (plan: CoachPlan) => void;
}

export const RoutinesTab = ({ plan, onSwap }: RoutinesTabProps) => {
    const libraryQuery = useExerciseLibrary();
    const [selection, setSelection] = useState<{ session: CoachSession; item: RoutineItem } | null>(
        null,
    );

    return (
        <Loaded query={libraryQuery}>
            {(library) => (
                <>
                    <TrainingSummary plan={plan} isAdopted={!onSwap} />
                    {plan.sessions.map((session) => (
                        <SessionCard
                            key={session.id}
                            session={session}
                            library={library}
                            onSwapItem={onSwap && ((item) => setSelection({ session, item }))}
                        />
                    ))}
                    {selection && onSwap && (
                        <ExerciseSwapSheet
                            {...selection}
                            plan={plan}
                            library={library}
                            onSwap={onSwap}
                            onClose={() => setSelection(null)}
                        />
                    )}
                </>
            )}
        </Loaded>
    );
};
