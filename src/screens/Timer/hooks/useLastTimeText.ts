import { useTranslation } from 'react-i18next';
import { findPreviousSet } from '@src/core/lifting/lastTime';
import { INTERVAL_EXERCISE_ID } from '@src/core/routines/quickTimer';
import type { Programme } from '@src/core/routines/routine';
import type { PlannedSet } from '@src/core/timer/plan';
import { useRecentSets } from '@src/data/training';
import { useTrainingText } from '@src/i18n/trainingText';

/** "Last time: 60 kg × 8" for the counterpart of `set` in the latest workout, if there is one. */
export const useLastTimeText = (
    programme: Programme,
    set: PlannedSet | undefined,
): string | null => {
    const { t } = useTranslation();
    const { describeLoggedSet } = useTrainingText();
    const recentSetsByItemId = useRecentSets(programme).data;
    if (!set || set.item.exerciseId === INTERVAL_EXERCISE_ID) return null;
    const previousSet = findPreviousSet(set, recentSetsByItemId?.[set.item.id]?.[0] ?? []);
    return previousSet
        ? t('timer.lastTime', { set: describeLoggedSet(previousSet, set.block?.kind) })
        : null;
};
