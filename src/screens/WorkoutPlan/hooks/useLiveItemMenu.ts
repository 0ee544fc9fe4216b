import { useTranslation } from 'react-i18next';
import { useMenu } from '@src/components/modals/Menu/useMenu';
import { useMoveMenuItems } from '@src/components/modals/Menu/useMoveMenuItems';
import { addSet, moveGroup, removeItem, swapExercise } from '@src/core/routines/edits';
import { INTERVAL_EXERCISE_ID } from '@src/core/routines/quickTimer';
import type { RoutineItem } from '@src/core/routines/routine';
import type { GroupStatus } from '@src/core/timer/groupStatus';
import { useInsertExercises, useWorkoutControls } from '@src/data/workout';
import { useNavigator } from '@src/navigation/params';
import { useExercisePicker } from '@src/navigation/hooks/useExercisePicker';

export const useLiveItemMenu = (groups: GroupStatus[]) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const { edit } = useWorkoutControls();
    const insertExercises = useInsertExercises();
    const { pickInsteadOf } = useExercisePicker();
    const createMoveItems = useMoveMenuItems();
    const [menu, openMenu] = useMenu();

    const openItemMenu = (title: string, { id, exerciseId }: RoutineItem, group: GroupStatus) => {
        const groupIndex = groups.indexOf(group);
        const swapItem = () =>
            pickInsteadOf(exerciseId, (exercise) =>
                insertExercises({ edit: swapExercise(id, exercise), exercises: [exercise] }),
            );
        openMenu({
            title,
            items: [
                exerciseId !== INTERVAL_EXERCISE_ID && {
                    icon: 'videocam-outline',
                    label: t('timer.showExercise'),
                    onPress: () => navigator.navigate('ExerciseVideo', { exerciseId }),
                },
                group.canAddSet && {
                    icon: 'add',
                    label: t(group.block ? 'timer.plan.addRound' : 'timer.plan.addSet'),
                    onPress: () => edit(addSet(id)),
                },
                group.hasSetsLeft && {
                    icon: 'swap-horizontal',
                    label: t('routines.editor.swap'),
                    onPress: swapItem,
                },
                ...createMoveItems({
                    canMoveUp: groups[groupIndex - 1]?.isUpcoming ?? false,
                    canMoveDown: group.isUpcoming && groupIndex < groups.length - 1,
                    onMove: (offset) => edit(moveGroup(id, offset)),
                }),
                group.isUpcoming && {
                    icon: 'trash-outline',
                    label: t('common.remove'),
                    isDestructive: true,
                    onPress: () => edit(removeItem(id)),
                },
            ],
        });
    };

    return [menu, openItemMenu] as const;
};
