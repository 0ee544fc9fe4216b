import { useTranslation } from 'react-i18next';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Page } from '@src/components/layout/Page/Page';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Chip } from '@src/components/ui/Chip/Chip';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { ExerciseThumbnail } from '@src/components/videos/ExerciseThumbnail/ExerciseThumbnail';
import type { RoutineItem } from '@src/core/routines/routine';
import { listGroupStatuses, type GroupStatus } from '@src/core/timer/groupStatus';
import type { Workout } from '@src/core/timer/liveSession';
import type { Phase } from '@src/core/timer/plan';
import { phaseOf } from '@src/core/timer/run';
import { useWorkoutState } from '@src/data/workout';
import { useTrainingText } from '@src/i18n/trainingText';
import { useAddToLiveWorkout } from '@src/navigation/hooks/useAddToLiveWorkout';
import { useSetCorrection } from '@src/navigation/hooks/useSetCorrection';
import { useNavigator } from '@src/navigation/params';
import { useLiveItemMenu } from './hooks/useLiveItemMenu';

const PlanPage = ({ workout, phase }: { workout: Workout; phase: Phase }) => {
    const { t } = useTranslation();
    const { describeItem, describeBlock, describeLoggedSet, getExerciseName } = useTrainingText();
    const navigator = useNavigator();
    const { session } = workout;
    const groups = listGroupStatuses(workout, phase);
    const addExercises = useAddToLiveWorkout(session.programme);
    const [itemMenu, openItemMenu] = useLiveItemMenu(groups);
    const [correctionSheet, openCorrection] = useSetCorrection(session);

    const renderItem = (item: RoutineItem, group: GroupStatus) => {
        const name = getExerciseName(item.exerciseId, session.names[item.exerciseId]);
        const entries = session.cursor.log.filter(({ itemId }) => itemId === item.id);
        return (
            <Stack key={item.id} gap="tight">
                <ListRow
                    title={name}
                    leading={<ExerciseThumbnail exerciseId={item.exerciseId} />}
                    detail={describeItem(item, group.block)}
                    actions={[
                        {
                            icon: 'ellipsis-horizontal',
                            label: t('common.optionsFor', { name }),
                            onPress: () => openItemMenu(name, item, group),
                        },
                    ]}
                />
                {entries.length > 0 && (
                    <Row wraps>
                        {entries.map(({ key, set }) => (
                            <Chip
                                key={key}
                                icon="checkmark"
                                label={describeLoggedSet(set, group.block?.kind)}
                                onPress={() => openCorrection(key)}
                            />
                        ))}
                    </Row>
                )}
            </Stack>
        );
    };

    const addButton = (
        <Button
            variant="secondary"
            icon="add"
            label={t('routines.editor.addExercises')}
            onPress={addExercises}
        />
    );

    return (
        <Page
            title={t('timer.plan.title')}
            footer={
                <Button
                    grows
                    label={t('timer.plan.backToTimer')}
                    onPress={() => navigator.goBack()}
                />
            }
        >
            {groups.length === 0 ? (
                <EmptyState
                    icon="barbell-outline"
                    title={t('routines.editor.emptyTitle')}
                    message={t('routines.editor.emptyHint')}
                >
                    {addButton}
                </EmptyState>
            ) : (
                <Stack>
                    {groups.map((group) => (
                        <Card
                            key={group.items[0]?.id}
                            label={group.block ? describeBlock(group.block) : undefined}
                        >
                            {group.items.map((item) => renderItem(item, group))}
                        </Card>
                    ))}
                    {addButton}
                </Stack>
            )}
            {itemMenu}
            {correctionSheet}
        </Page>
    );
};

export const WorkoutPlanScreen = () => {
    const workout = useWorkoutState((state) => state.workout);
    const phase = workout && phaseOf(workout.plan, workout.session.cursor);
    // Once the workout ends, the timer screen below replaces this one with the summary.
    return workout && phase ? <PlanPage workout={workout} phase={phase} /> : null;
};
