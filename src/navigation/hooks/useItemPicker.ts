import { useTranslation } from 'react-i18next';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import type { Exercise } from '@src/core/exercises/exercise';
import { itemFor } from '@src/core/routines/defaults';
import { PLAN_LIMITS, type Programme, type RoutineItem } from '@src/core/routines/routine';
import { useNewId } from '@src/data/device';
import { useExercisePicker } from './useExercisePicker';

/** Opens the exercise picker, and converts the selection to as many items as `programme` has room for. */
export const useItemPicker = (programme: Programme) => {
    const { t } = useTranslation();
    const newId = useNewId();
    const { pickSeveral } = useExercisePicker();
    const { max } = PLAN_LIMITS.items;

    return (onPick: (items: RoutineItem[], exercises: Exercise[]) => void) =>
        pickSeveral((selection) => {
            const exercises = selection.slice(0, max - programme.items.length);
            if (exercises.length < selection.length)
                showToast(t('routines.editor.tooManyExercises', { max }), { isError: true });
            onPick(
                exercises.map((exercise) => itemFor(exercise, newId())),
                exercises,
            );
        });
};
