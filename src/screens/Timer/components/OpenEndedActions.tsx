import { useTranslation } from 'react-i18next';
import { Row } from '@src/components/layout/Stack/Stack';
import { Button } from '@src/components/ui/Button/Button';
import { addSet } from '@src/core/routines/edits';
import type { Programme } from '@src/core/routines/routine';
import type { PlannedSet } from '@src/core/timer/plan';
import { useWorkoutControls } from '@src/data/workout';
import { useAddToLiveWorkout } from '@src/navigation/hooks/useAddToLiveWorkout';
import { space } from '@src/theme/metrics';

interface OpenEndedActionsProps {
    lastSet: PlannedSet | undefined;
    programme: Programme;
}

export const OpenEndedActions = ({ lastSet, programme }: OpenEndedActionsProps) => {
    const { t } = useTranslation();
    const { edit } = useWorkoutControls();
    const addExercises = useAddToLiveWorkout(programme);
    return (
        <Row wraps style={{ marginTop: space.row }}>
            {lastSet && (
                <Button
                    grows
                    variant="secondary"
                    label={t('timer.plan.addSet')}
                    onPress={() => edit(addSet(lastSet.item.id))}
                />
            )}
            <Button
                grows
                icon="add"
                label={t('routines.editor.addExercises')}
                onPress={addExercises}
            />
        </Row>
    );
};
