import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import { RoutineRow } from '@src/components/transfer/RoutineRow/RoutineRow';
import { Button } from '@src/components/ui/Button/Button';
import { Icon } from '@src/components/ui/Icon/Icon';
import type { Exercise } from '@src/core/exercises/exercise';
import { itemFor } from '@src/core/routines/defaults';
import { PLAN_LIMITS, type Routine } from '@src/core/routines/routine';
import { useNewId } from '@src/data/device';
import { useRoutines, useUpdateRoutine } from '@src/data/routines';
import { useNavigator } from '@src/navigation/params';

const isFull = ({ items }: Routine) => items.length >= PLAN_LIMITS.items.max;

export const AddToRoutine = ({ exercise }: { exercise: Exercise }) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const newId = useNewId();
    const routines = useRoutines();
    const updateRoutine = useUpdateRoutine();
    const [isOpen, setIsOpen] = useState(false);
    const title = t('exercises.addToRoutine.title');

    const createRoutine = () => {
        setIsOpen(false);
        navigator.navigate('RoutineEditor', { exerciseId: exercise.id });
    };
    const appendToRoutine = (routine: Routine) => {
        setIsOpen(false);
        const action = {
            label: t('common.edit'),
            // The toast outlives this screen, and `navigate` would reuse another routine's editor.
            onPress: () => navigator.push('RoutineEditor', { routineId: routine.id }),
        };
        updateRoutine.mutate(
            { routine, edit: ({ items }) => ({ items: [...items, itemFor(exercise, newId())] }) },
            {
                onSuccess: () =>
                    showToast(t('exercises.addToRoutine.added', { name: routine.name }), {
                        action,
                    }),
            },
        );
    };
    const getRoutineDetail = (routine: Routine) => {
        if (isFull(routine))
            return t('exercises.addToRoutine.full', { max: PLAN_LIMITS.items.max });
        const hasExercise = routine.items.some(({ exerciseId }) => exerciseId === exercise.id);
        return hasExercise ? t('exercises.addToRoutine.alreadyIncluded') : undefined;
    };

    return (
        <>
            <Button
                grows
                icon="add"
                label={title}
                onPress={routines.data?.length === 0 ? createRoutine : () => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet
                    title={title}
                    onClose={() => setIsOpen(false)}
                    footer={
                        <Button
                            grows
                            variant="secondary"
                            label={t('exercises.addToRoutine.newRoutine')}
                            onPress={createRoutine}
                        />
                    }
                >
                    <Loaded query={routines}>
                        {(list) =>
                            list.map((routine) => (
                                <RoutineRow
                                    key={routine.id}
                                    routine={routine}
                                    detail={getRoutineDetail(routine)}
                                    isDisabled={isFull(routine)}
                                    trailing={<Icon name="add-circle-outline" color="accentText" />}
                                    onPress={() => appendToRoutine(routine)}
                                />
                            ))
                        }
                    </Loaded>
                </Sheet>
            )}
        </>
    );
};
