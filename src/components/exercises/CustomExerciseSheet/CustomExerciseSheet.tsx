import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '@src/components/fields/Choice/Choice';
import { Segments } from '@src/components/fields/Segments/Segments';
import { TextField } from '@src/components/fields/TextField/TextField';
import { Toggle } from '@src/components/fields/Toggle/Toggle';
import { useConfirmedClose } from '@src/components/modals/Confirm/useConfirmedClose';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { Button } from '@src/components/ui/Button/Button';
import type { CustomExerciseDraft } from '@src/core/exercises/customExercise';
import { findExerciseByName, type ExerciseLibrary } from '@src/core/exercises/library';
import { MEASURES, MUSCLE_GROUPS } from '@src/core/exercises/taxonomy';
import { EquipmentField } from './EquipmentField';

interface CustomExerciseSheetProps {
    title: string;
    library: ExerciseLibrary;
    initialDraft: CustomExerciseDraft;
    isSaving: boolean;
    onSave: (draft: CustomExerciseDraft) => void;
    onClose: () => void;
}

export const CustomExerciseSheet = ({
    title,
    library,
    initialDraft,
    isSaving,
    onSave,
    onClose,
}: CustomExerciseSheetProps) => {
    const { t } = useTranslation();
    const [draft, setDraft] = useState(initialDraft);
    const [dialog, requestClose] = useConfirmedClose(!isEqual(draft, initialDraft), onClose);
    const updateDraft = (changes: Partial<CustomExerciseDraft>) =>
        setDraft({ ...draft, ...changes });

    // An imported exercise may already share a name, which must not block its other edits.
    const isRenamed = draft.name.trim().toLowerCase() !== initialDraft.name.toLowerCase();
    const isDuplicate = isRenamed && findExerciseByName(library, draft.name) !== undefined;

    return (
        <Sheet
            title={title}
            onClose={requestClose}
            footer={
                <Button
                    grows
                    submits
                    label={t('common.save')}
                    isBusy={isSaving}
                    onPress={() => onSave({ ...draft, name: draft.name.trim() })}
                />
            }
        >
            <TextField
                label={t('common.name')}
                isRequired
                autoFocus={initialDraft.name === ''}
                value={draft.name}
                problem={isDuplicate ? t('exercises.custom.duplicateName') : null}
                onChange={(name) => updateDraft({ name })}
            />
            <Segments
                label={t('exercises.custom.measure')}
                options={MEASURES}
                labelOf={(measure) => t(`exercises.measure.${measure}`)}
                value={draft.measure}
                onChange={(measure) => updateDraft({ measure })}
            />
            <Choice
                label={t('exercises.filter.muscleGroup')}
                options={MUSCLE_GROUPS}
                labelOf={(muscleGroup) => t(`exercises.muscleGroup.${muscleGroup}`)}
                value={draft.muscleGroup}
                onChange={(muscleGroup) => updateDraft({ muscleGroup })}
            />
            <EquipmentField
                value={draft.equipment}
                onChange={(equipment) => updateDraft({ equipment })}
            />
            <Toggle
                label={t('exercises.detail.oneSided')}
                isOn={draft.oneSided}
                onChange={(oneSided) => updateDraft({ oneSided })}
            />
            <TextField
                multiline
                label={t('exercises.custom.instructions')}
                hint={t('exercises.custom.instructionsHint')}
                value={draft.instructions}
                onChange={(instructions) => updateDraft({ instructions })}
            />
            {dialog}
        </Sheet>
    );
};
