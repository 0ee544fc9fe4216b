import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { TextField } from '@src/components/fields/TextField/TextField';
import { WeekdayPicker } from '@src/components/fields/WeekdayPicker/WeekdayPicker';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { useDiscardGuard } from '@src/components/modals/Confirm/useDiscardGuard';
import { ProposalsCard } from '@src/components/training/ProposalsCard/ProposalsCard';
import { Button } from '@src/components/ui/Button/Button';
import { Text } from '@src/components/ui/Text/Text';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import { mergeProgramme, pickChangedFields } from '@src/core/routines/merge';
import type { Routine } from '@src/core/routines/routine';
import { SECOND_MS } from '@src/core/time/localDate';
import { planOf } from '@src/core/timer/plan';
import { useAddRoutines, useUpdateRoutine } from '@src/data/routines';
import { useProposals } from '@src/data/training';
import { useFormat } from '@src/i18n/format';
import { useNavigator } from '@src/navigation/params';
import { createRoutineDraftStore, type RoutineDraft } from '@src/state/routineDraft';
import { useTheme } from '@src/theme/theme';
import { ProgrammeEditor } from './ProgrammeEditor';

interface RoutineFormProps {
    title: string;
    /** Undefined for a new routine. */
    routine: Routine | undefined;
    /** Saved when the name field is left empty. */
    defaultName: string;
    library: ExerciseLibrary;
    createDraft: () => RoutineDraft;
}

export const RoutineForm = ({
    title,
    routine,
    defaultName,
    library,
    createDraft,
}: RoutineFormProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { hasShortLines } = useTheme();
    const navigator = useNavigator();
    // Sync can change or delete `routine` while the form is open.
    const [initialRoutine] = useState(routine);
    const [store] = useState(() => createRoutineDraftStore(createDraft()));
    const { draft, setName, toggleWeekday, applyEdit } = useStore(store);
    const [discardDialog, markSaved] = useDiscardGuard(
        !isEqual(draft, store.getInitialState().draft),
    );
    const addMutation = useAddRoutines();
    const updateMutation = useUpdateRoutine();
    const proposals = useProposals(draft);
    const plan = planOf(draft);

    const saveRoutine = () => {
        const namedDraft = { ...draft, name: draft.name.trim() || defaultName };
        const onSuccess = () => {
            markSaved();
            navigator.goBack();
        };
        if (!initialRoutine) return addMutation.mutate([namedDraft], { onSuccess });

        const mergeDraft = (stored: Routine) => ({
            ...pickChangedFields<RoutineDraft>(initialRoutine, namedDraft),
            ...mergeProgramme({ base: initialRoutine, edited: namedDraft }, stored),
        });
        updateMutation.mutate({ routine: initialRoutine, edit: mergeDraft }, { onSuccess });
    };

    const hasItems = draft.items.length > 0;
    const totals = hasItems && (
        <Stack gap="none" grows>
            <Text variant="strong">
                {t('routines.editor.totalDuration', {
                    duration: format.duration(plan.totalMs / SECOND_MS),
                })}
            </Text>
            <Text variant="caption" color="muted">
                {t('routines.setCount', { count: plan.sets.length })}
            </Text>
        </Stack>
    );
    const footer = hasItems && (
        <>
            {!hasShortLines && totals}
            <Stack grows>
                <Button
                    submits
                    label={t('common.save')}
                    isBusy={addMutation.isPending || updateMutation.isPending}
                    onPress={saveRoutine}
                />
            </Stack>
        </>
    );

    return (
        <Page title={title} footer={footer} footnote={hasShortLines && totals}>
            <TextField
                label={t('common.name')}
                placeholder={defaultName}
                value={draft.name}
                onChange={setName}
            />
            <WeekdayPicker
                label={t('routines.editor.weekdays')}
                weekdays={draft.weekdays}
                onToggle={toggleWeekday}
            />
            <ProgrammeEditor programme={draft} library={library} onEdit={applyEdit} />
            <ProposalsCard proposals={proposals} onAccept={applyEdit} />
            {discardDialog}
        </Page>
    );
};
