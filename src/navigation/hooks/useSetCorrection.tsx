import { useState, type ReactNode } from 'react';
import { LoggedSetSheet } from '@src/components/training/LoggedSetSheet/LoggedSetSheet';
import type { LiveSession } from '@src/core/timer/liveSession';
import { useWorkoutControls } from '@src/data/workout';
import { useTrainingText } from '@src/i18n/trainingText';

/** Returns a sheet to render, and a function that opens it on the log entry with the given key. */
export const useSetCorrection = ({
    cursor,
    names,
}: LiveSession): [ReactNode, (entryKey: string) => void] => {
    const { getExerciseName } = useTrainingText();
    const { correctSet } = useWorkoutControls();
    const [entryKey, setEntryKey] = useState<string | null>(null);
    const entry = cursor.log.find(({ key }) => key === entryKey);

    const sheet = entry && (
        <LoggedSetSheet
            title={getExerciseName(entry.exerciseId, names[entry.exerciseId])}
            set={entry.set}
            onChange={(set) => correctSet(entry.key, set)}
            onClose={() => setEntryKey(null)}
        />
    );
    return [sheet, setEntryKey];
};
