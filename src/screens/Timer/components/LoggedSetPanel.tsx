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
import { applyWeightToLaterSets } from '@src/core/timer/changes';
import { updateLog } from '@src/core/timer/clock';
import type { LiveSession } from '@src/core/timer/liveSession';
import { correctEntry } from '@src/core/timer/log';
import type { PlannedSet } from '@src/core/timer/plan';
import { fromKg, toKg } from '@src/core/units';
import { useExerciseLibrary } from '@src/data/exercises';
import { useWorkoutControls } from '@src/data/workout';
import { useFormat } from '@src/i18n/format';
import { useTrainingText } from '@src/i18n/trainingText';
import { Stepper } from './Stepper';

interface LoggedSetPanelProps {
    /** The set that this rest follows. */
    set: PlannedSet;
    nextSet: PlannedSet | undefined;
    session: LiveSession;
    onCorrect: () => void;
}

export const LoggedSetPanel = ({ set, nextSet, session, onCorrect }: LoggedSetPanelProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { describeLoggedSet } = useTrainingText();
    const { send, edit } = useWorkoutControls();
    const library = useExerciseLibrary().data;

    const entry = session.cursor.log.find(({ key }) => key === set.key);
    if (!entry)
        return (
            <Text color="muted" align="center">
                {t('timer.skipped')}
            </Text>
        );
    if (entry.exerciseId === INTERVAL_EXERCISE_ID) return null;

    const { reps, weightKg } = entry.set;
    const equipment = library?.byId.get(entry.exerciseId)?.equipment[0];
    const correctSet = (changes: Partial<LoggedSet>) =>
        send(updateLog((log) => correctEntry(log, entry.key, { ...entry.set, ...changes })));
    const stepWeight = (direction: number) => {
        const weight =
            fromKg(weightKg ?? 0, format.unit) + direction * loadStep(format.unit, equipment);
        correctSet({ weightKg: clamp(toKg(weight, format.unit), PLAN_LIMITS.weightKg) });
    };
    const canApplyWeight =
        weightKg !== null &&
        weightKg !== set.target.weightKg &&
        nextSet?.item.id === entry.itemId &&
        nextSet.item.exerciseId === entry.exerciseId &&
        nextSet.target.weightKg === set.target.weightKg;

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
                        valueText={format.weight(weightKg ?? 0)}
                        onStep={stepWeight}
                    />
                    <Stepper
                        label={t('routines.fields.reps')}
                        valueText={t('routines.repCount', { count: reps })}
                        onStep={(direction) =>
                            correctSet({ reps: clamp(reps + direction, LOG_LIMITS.reps) })
                        }
                    />
                </Columns>
            )}
            {canApplyWeight && (
                <Button
                    variant="quiet"
                    icon="arrow-forward"
                    label={t('timer.applyWeight', { weight: format.weight(weightKg) })}
                    onPress={() => edit(applyWeightToLaterSets(nextSet, weightKg))}
                />
            )}
        </Stack>
    );
};
