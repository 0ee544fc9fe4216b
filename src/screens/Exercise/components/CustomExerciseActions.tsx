import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomExerciseSheet } from '@src/components/exercises/CustomExerciseSheet/CustomExerciseSheet';
import { Row } from '@src/components/layout/Stack/Stack';
import { useConfirm } from '@src/components/modals/Confirm/useConfirm';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import { Button } from '@src/components/ui/Button/Button';
import { Notice } from '@src/components/ui/Notice/Notice';
import type { CustomExercise } from '@src/core/exercises/customExercise';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import { useUpdateCustomExercise } from '@src/data/exercises';
import { useNavigator } from '@src/navigation/params';

interface CustomExerciseActionsProps {
    exercise: CustomExercise;
    library: ExerciseLibrary;
}

export const CustomExerciseActions = ({ exercise, library }: CustomExerciseActionsProps) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const updateExercise = useUpdateCustomExercise();
    const [dialog, confirm] = useConfirm();
    const [isEditing, setIsEditing] = useState(false);
    const saveChanges = (changes: Partial<CustomExercise>, onSuccess?: () => void) =>
        updateExercise.mutate({ exercise, changes }, { onSuccess });

    if (exercise.isArchived) {
        return (
            <Notice
                message={t('exercises.custom.archived')}
                action={{
                    label: t('exercises.custom.restore'),
                    onPress: () => saveChanges({ isArchived: false }),
                }}
            />
        );
    }

    const confirmDelete = () =>
        confirm({
            title: t('exercises.custom.deleteTitle', { name: exercise.name }),
            message: t('exercises.custom.deleteMessage'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
            onConfirm: () =>
                saveChanges({ isArchived: true }, () => {
                    navigator.goBack();
                    showToast(t('exercises.custom.deleted'));
                }),
        });

    return (
        <Row wraps>
            <Button
                grows
                variant="secondary"
                icon="create-outline"
                label={t('common.edit')}
                spokenLabel={t('exercises.custom.edit')}
                onPress={() => setIsEditing(true)}
            />
            <Button
                grows
                variant="danger"
                icon="trash-outline"
                label={t('common.delete')}
                spokenLabel={t('exercises.custom.delete')}
                onPress={confirmDelete}
            />
            {isEditing && (
                <CustomExerciseSheet
                    title={t('exercises.custom.edit')}
                    library={library}
                    initialDraft={exercise}
                    isSaving={updateExercise.isPending}
                    onSave={(draft) => saveChanges(draft, () => setIsEditing(false))}
                    onClose={() => setIsEditing(false)}
                />
            )}
            {dialog}
        </Row>
    );
};
