import { useTranslation } from 'react-i18next';
import { Columns } from '@src/components/layout/Columns/Columns';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Button } from '@src/components/ui/Button/Button';
import { Text } from '@src/components/ui/Text/Text';
import { clamp } from '@src/core/fields';
import { loadStep } from '@src/core/lifting/progression';
import { INTERVAL_EXERCISE_ID } from '@src/core/routines/quickTimer';
import { PLAN_LIMITS } from '@src/core/routines/routine';
import { LOG_LIMITS, type LoggedSet } from '@src/core/sessions/session';
import { updateLog } from '@src/core/timer/clock';
import {
    applyWeightToLaterSets,
    backfillWeight,
    findUpcomingSet,
    listUnweightedEntries,
} from '@src/core/timer/corrections';
import type { Workout } from '@src/core/timer/liveSession';
import type { PlannedSet } from '@src/core/timer/plan';
import { stepToMultiple, toDisplayLoad, toKg } from '@src/core/units';
import { useExerciseLibrary } from '@src/data/exercises';
import { useWorkoutControls } from '@src/data/workout';
import { useFormat } from '@src/i18n/format';
import { useTrainingText } from '@src/i18n/trainingText';
import { Stepper } from './Stepper';

interface LoggedSetPanelProps {
    /** The set that this rest follows. */
    set: PlannedSet;
    workout: Workout;
    onCorrect: () => void;
}

export const LoggedSetPanel = ({ set, workout, onCorrect }: LoggedSetPanelProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { describeLoggedSet } = useTrainingText();
    const { send, edit, correctSet } = useWorkoutControls();
    const library = useExerciseLibrary().data;

    const { cursor } = workout.session;
    const entry = cursor.log.find(({ key }) => key === set.key);
    if (!entry)
        return (
            <Text color="muted" align="center">
                {t('timer.skipped')}
            </Text>
        );
    if (entry.exerciseId === INTERVAL_EXERCISE_ID) return null;

    const { reps, weightKg } = entry.set;
    const equipment = library?.byId.get(entry.exerciseId)?.equipment[0];
    const updateSet = (changes: Partial<LoggedSet>) =>
        correctSet(entry.key, { ...entry.set, ...changes });
    const stepWeight = (direction: number) => {
        const weight = stepToMultiple(
            toDisplayLoad(weightKg ?? 0, format.unit),
            direction * loadStep(format.unit, equipment),
        );
        updateSet({ weightKg: clamp(toKg(weight, format.unit), PLAN_LIMITS.weightKg) });
    };
    const upcomingSet = findUpcomingSet(workout, entry);
    const canApplyWeight =
        weightKg !== null &&
        weightKg !== set.target.weightKg &&
        upcomingSet?.target.weightKg === set.target.weightKg;
    const canBackfillWeight = !!weightKg && listUnweightedEntries(cursor.log, entry).length > 0;

    return (
        <Stack gap="tight" testID="logged-set">
            <Button
                variant="quiet"
                icon="create-outline"
                label={t('timer.logged', { set: describeLoggedSet(entry.set, set.block?.kind) })}
                onPress={onCorrect}
            />
            {reps !== null && (
                <Columns>
                    <Stepper
                        label={t('routines.fields.weight')}
                        valueText={
                            weightKg === null ? t('routines.fields.weight') : format.load(weightKg)
                        }
                        onEdit={onCorrect}
                        onStep={stepWeight}
                    />
                    <Stepper
                        label={t('routines.fields.reps')}
                        valueText={t('routines.repCount', { count: reps })}
                        onEdit={onCorrect}
                        onStep={(direction) =>
                            updateSet({ reps: clamp(reps + direction, LOG_LIMITS.reps) })
                        }
                    />
                </Columns>
            )}
            {canApplyWeight && (
                <Button
                    variant="quiet"
                    icon="arrow-forward"
                    label={t('timer.applyWeight', { weight: format.load(weightKg) })}
                    onPress={() => edit(applyWeightToLaterSets(upcomingSet, weightKg))}
                />
            )}
            {canBackfillWeight && (
                <Button
                    variant="quiet"
                    icon="arrow-back"
                    label={t('timer.backfillWeight', { weight: format.load(weightKg) })}
                    onPress={() => send(updateLog((log) => backfillWeight(log, entry)))}
                />
            )}
        </Stack>
    );
};
