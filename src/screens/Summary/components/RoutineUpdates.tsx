import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@src/components/layout/Stack/Stack';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import { ProposalsCard } from '@src/components/training/ProposalsCard/ProposalsCard';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Text } from '@src/components/ui/Text/Text';
import { groupsOf } from '@src/core/routines/groups';
import { mergeProgramme, type ProgrammeChange } from '@src/core/routines/merge';
import type { Routine } from '@src/core/routines/routine';
import { useUpdateRoutine } from '@src/data/routines';
import { useProposals } from '@src/data/training';
import { useFormat } from '@src/i18n/format';

interface RoutineUpdatesProps {
    routine: Routine;
    programmeChange: ProgrammeChange | null;
}

/** Offers the changes made during the workout, then weight proposals. Each applies only on a tap. */
export const RoutineUpdates = ({ routine, programmeChange }: RoutineUpdatesProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const keepMutation = useUpdateRoutine();
    const { mutate: updateRoutine } = useUpdateRoutine();
    const [isDeclined, setIsDeclined] = useState(false);
    const proposals = useProposals(routine);

    const hasChanges =
        programmeChange &&
        !isEqual(groupsOf(mergeProgramme(programmeChange, routine)), groupsOf(routine));

    // Proposals depend on the answer, and keeping the changes would overwrite an accepted one.
    if (hasChanges && !isDeclined && !keepMutation.isSuccess) {
        return (
            <Card label={t('timer.summary.keepTitle')}>
                <Text>{t('timer.summary.keepHint', { name: routine.name })}</Text>
                <Row wraps>
                    <Button
                        grows
                        variant="secondary"
                        label={t('timer.summary.decline')}
                        onPress={() => setIsDeclined(true)}
                    />
                    <Button
                        grows
                        label={t('timer.summary.keep')}
                        isBusy={keepMutation.isPending}
                        onPress={() =>
                            keepMutation.mutate({
                                routine,
                                edit: (stored) => mergeProgramme(programmeChange, stored),
                            })
                        }
                    />
                </Row>
            </Card>
        );
    }
    return (
        <>
            {keepMutation.isSuccess && <Notice tone="success" message={t('timer.summary.kept')} />}
            <ProposalsCard
                proposals={proposals}
                onAccept={(edit, { name, toKg }) => {
                    const message = t('timer.proposal.accepted', {
                        name,
                        weight: format.load(toKg),
                    });
                    updateRoutine({ routine, edit }, { onSuccess: () => showToast(message) });
                }}
            />
        </>
    );
};
