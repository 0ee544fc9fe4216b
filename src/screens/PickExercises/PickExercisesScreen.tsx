import { xorBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseBrowser } from '@src/components/exercises/ExerciseBrowser/ExerciseBrowser';
import { ExerciseRow } from '@src/components/exercises/ExerciseRow/ExerciseRow';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Stack } from '@src/components/layout/Stack/Stack';
import { useDiscardGuard } from '@src/components/modals/Confirm/useDiscardGuard';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { Button } from '@src/components/ui/Button/Button';
import { IconButton } from '@src/components/ui/IconButton/IconButton';
import { exerciseFromCustom } from '@src/core/exercises/customExercise';
import type { Exercise } from '@src/core/exercises/exercise';
import { usePickHandler } from '@src/data/exercisePick';
import { useCreateCustomExercise, useExerciseSearch } from '@src/data/exercises';
import { useNavigator, type ScreenProps } from '@src/navigation/params';

export const PickExercisesScreen = ({ route: { params } }: ScreenProps<'PickExercises'>) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const onPick = usePickHandler();
    const exerciseSearch = useExerciseSearch();
    const createExercise = useCreateCustomExercise();
    const [selection, setSelection] = useState<Exercise[]>([]);
    // A snapshot, so that a row deselected in the review sheet stays there to be selected again.
    const [reviewedExercises, setReviewedExercises] = useState<Exercise[] | null>(null);
    const [discardDialog, markSaved] = useDiscardGuard(selection.length > 0);
    const isMultiSelect = params.replacing === undefined;

    const submitSelection = (exercises: Exercise[]) => {
        markSaved();
        navigator.goBack();
        onPick?.(exercises);
    };
    const selectExercise = (exercise: Exercise) => {
        if (isMultiSelect) setSelection((current) => xorBy(current, [exercise], ({ id }) => id));
        else submitSelection([exercise]);
    };
    const getSelectionProps = (exercise: Exercise) => ({
        exercise,
        onPress: () => selectExercise(exercise),
        ...(isMultiSelect && {
            role: 'checkbox' as const,
            isChecked: selection.some(({ id }) => id === exercise.id),
        }),
    });

    return (
        <>
            <ExerciseBrowser
                title={t(
                    isMultiSelect ? 'exercises.picker.addTitle' : 'exercises.picker.replaceTitle',
                )}
                exerciseSearch={exerciseSearch.data}
                fallback={<Pending queries={[exerciseSearch]} />}
                replacingId={params.replacing}
                renderExercise={(exercise) => (
                    <ExerciseRow
                        {...getSelectionProps(exercise)}
                        actions={[
                            {
                                icon: 'information-circle-outline',
                                color: 'muted',
                                label: t('exercises.picker.details', { name: exercise.name }),
                                onPress: () =>
                                    navigator.push('Exercise', { exerciseId: exercise.id }),
                            },
                        ]}
                    />
                )}
                isCreating={createExercise.isPending}
                onCreate={(draft, closeSheet) =>
                    createExercise.mutate(draft, {
                        onSuccess: (custom) => {
                            closeSheet();
                            selectExercise(exerciseFromCustom(custom));
                        },
                    })
                }
                footer={
                    selection.length > 0 && (
                        <>
                            <IconButton
                                icon="list"
                                fill="border"
                                label={t('exercises.picker.selection')}
                                onPress={() => setReviewedExercises(selection)}
                            />
                            <Stack grows>
                                <Button
                                    label={t('exercises.picker.add', { count: selection.length })}
                                    onPress={() => submitSelection(selection)}
                                />
                            </Stack>
                        </>
                    )
                }
            />
            {reviewedExercises && (
                <Sheet
                    title={t('exercises.picker.selection')}
                    onClose={() => setReviewedExercises(null)}
                >
                    {reviewedExercises.map((exercise) => (
                        <ExerciseRow key={exercise.id} {...getSelectionProps(exercise)} />
                    ))}
                </Sheet>
            )}
            {discardDialog}
        </>
    );
};
