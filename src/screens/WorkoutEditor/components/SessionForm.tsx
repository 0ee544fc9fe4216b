import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@src/components/fields/DateField/DateField';
import { NumberField } from '@src/components/fields/NumberField/NumberField';
import { TextField } from '@src/components/fields/TextField/TextField';
import { Columns } from '@src/components/layout/Columns/Columns';
import { Page } from '@src/components/layout/Page/Page';
import { Section } from '@src/components/layout/Section/Section';
import { Stack } from '@src/components/layout/Stack/Stack';
import { useDiscardGuard } from '@src/components/modals/Confirm/useDiscardGuard';
import { Button } from '@src/components/ui/Button/Button';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import { LOG_LIMITS, type LoggedSet, type Session } from '@src/core/sessions/session';
import {
    createLoggedExercise,
    getStartTime,
    moveSessionStart,
    setSessionDuration,
} from '@src/core/sessions/sessionDraft';
import { useToday } from '@src/data/device';
import { useSaveSession } from '@src/data/history';
import { useTrainingText } from '@src/i18n/trainingText';
import { useNavigator } from '@src/navigation/params';
import { useExercisePicker } from '@src/navigation/hooks/useExercisePicker';
import { ExerciseSetsCard } from './ExerciseSetsCard';

const DURATION_RANGE_MINUTES = { min: 0, max: LOG_LIMITS.durationS.max / 60 };

interface SessionFormProps {
    title: string;
    library: ExerciseLibrary;
    createDraft: () => Session;
}

export const SessionForm = ({ title, library, createDraft }: SessionFormProps) => {
    const { t } = useTranslation();
    const { findExerciseName } = useTrainingText();
    const navigator = useNavigator();
    const today = useToday();
    const { pickSeveral } = useExercisePicker();
    const { mutate: saveSession, isPending } = useSaveSession();
    const [initialDraft] = useState(createDraft);
    const [draft, setDraft] = useState(initialDraft);
    const [discardDialog, markSaved] = useDiscardGuard(!isEqual(draft, initialDraft));

    const addExercises = () =>
        pickSeveral((exercises) =>
            setDraft((session) => ({
                ...session,
                exercises: [...session.exercises, ...exercises.map(createLoggedExercise)],
            })),
        );

    /** An exercise that is left with no sets is removed. */
    const replaceSets = (exerciseIndex: number, sets: LoggedSet[]) => {
        const exercises = draft.exercises.map((exercise, index) =>
            index === exerciseIndex ? { ...exercise, sets } : exercise,
        );
        setDraft({ ...draft, exercises: exercises.filter((exercise) => exercise.sets.length > 0) });
    };

    const saveDraft = () =>
        saveSession(draft, {
            onSuccess: () => {
                markSaved();
                navigator.goBack();
            },
        });

    return (
        <Page
            title={title}
            footer={
                <Button
                    grows
                    submits
                    label={t('common.save')}
                    isDisabled={draft.exercises.length === 0}
                    isBusy={isPending}
                    onPress={saveDraft}
                />
            }
        >
            <Stack>
                <TextField
                    isRequired
                    label={t('common.name')}
                    value={draft.name}
                    onChange={(name) => setDraft({ ...draft, name })}
                />
                <Columns minWidth={150}>
                    <DateField
                        mode="date"
                        label={t('common.date')}
                        max={today}
                        value={draft.date}
                        onChange={(date) =>
                            setDraft(moveSessionStart(draft, date, getStartTime(draft)))
                        }
                    />
                    <DateField
                        mode="time"
                        label={t('history.editor.startTime')}
                        value={getStartTime(draft)}
                        onChange={(time) => setDraft(moveSessionStart(draft, draft.date, time))}
                    />
                    <NumberField
                        label={t('routines.fields.cap')}
                        range={DURATION_RANGE_MINUTES}
                        step={5}
                        value={draft.durationS / 60}
                        onChange={(minutes) => setDraft(setSessionDuration(draft, minutes * 60))}
                    />
                </Columns>
            </Stack>
            <Section title={t('routines.editor.exercises')}>
                {draft.exercises.map(({ exerciseId, sets }, index) => (
                    <ExerciseSetsCard
                        key={index}
                        exerciseId={exerciseId}
                        name={findExerciseName(library, exerciseId)}
                        sets={sets}
                        onChange={(changedSets) => replaceSets(index, changedSets)}
                    />
                ))}
                <Button
                    variant="secondary"
                    icon="add"
                    label={t('routines.editor.addExercises')}
                    onPress={addExercises}
                />
            </Section>
            <TextField
                multiline
                label={t('routines.fields.note')}
                value={draft.note}
                onChange={(note) => setDraft({ ...draft, note })}
            />
            {discardDialog}
        </Page>
    );
};
