import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@src/components/fields/DateField/DateField';
import { Page } from '@src/components/layout/Page/Page';
import { useDiscardGuard } from '@src/components/modals/Confirm/useDiscardGuard';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { BodyFields } from '@src/components/profile/BodyFields/BodyFields';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Text } from '@src/components/ui/Text/Text';
import type { Targets } from '@src/core/nutrition/records';
import { targetMacros } from '@src/core/nutrition/targets';
import { useToday } from '@src/data/device';
import { useSaveTargets } from '@src/data/nutrition/foodLog';
import { useUpdateProfile } from '@src/data/profile';
import { useNavigator } from '@src/navigation/params';
import { useTargetsDraft } from '../hooks/useTargetsDraft';
import { DailyTargetsCard } from './DailyTargetsCard';
import { GoalCard } from './GoalCard';

interface TargetsFormProps {
    savedTargets: Targets | undefined;
    latestWeightKg: number | null;
}

export const TargetsForm = ({ savedTargets, latestWeightKg }: TargetsFormProps) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const today = useToday();
    const saveTargets = useSaveTargets();
    const updateProfile = useUpdateProfile();
    const { createUndoToastCallback } = useUndoToast();
    const { draft, proposal, targets, hasChanges, hasBodyChanges, updateDraft } = useTargetsDraft(
        savedTargets,
        latestWeightKg,
    );
    const [wasProfileComplete] = useState(proposal !== null);
    const [discardDialog, markSaved] = useDiscardGuard(hasChanges);

    const submitForm = () => {
        const { weightKg, ...profileFields } = draft.body;
        // An unchanged weight is omitted, because it would be logged as today's weigh-in.
        if (hasBodyChanges)
            updateProfile.mutate(weightKg === latestWeightKg ? profileFields : draft.body);
        saveTargets(
            targets,
            createUndoToastCallback(t('nutrition.targets.saved'), () => {
                markSaved();
                navigator.goBack();
            }),
        );
    };

    const bodyCard = (
        <Card label={t('nutrition.targets.aboutYou')}>
            {!wasProfileComplete && (
                <Text variant="small" color="muted">
                    {t('nutrition.targets.needsBody')}
                </Text>
            )}
            <BodyFields body={draft.body} onChange={(body) => updateDraft({ body })} />
        </Card>
    );

    return (
        <Page
            title={t('nutrition.targets.title')}
            footer={<Button grows submits label={t('common.save')} onPress={submitForm} />}
        >
            {!wasProfileComplete && bodyCard}
            {proposal && (
                <GoalCard
                    proposal={proposal}
                    isProposalApplied={isEqual(
                        targetMacros(proposal.targets),
                        targetMacros(targets),
                    )}
                    onPaceChange={(paceKgPerWeek) =>
                        updateDraft({ paceKgPerWeek, customMacros: null })
                    }
                    onApplyProposal={() => updateDraft({ customMacros: null })}
                />
            )}
            <DailyTargetsCard
                targets={targets}
                sex={draft.body.sex}
                onMacrosChange={(customMacros) => updateDraft({ customMacros })}
                onWaterChange={(customWaterMl) => updateDraft({ customWaterMl })}
            />
            <DateField
                mode="date"
                label={t('nutrition.targets.from')}
                hint={t('nutrition.targets.fromHint')}
                max={today}
                value={draft.effectiveDate}
                onChange={(effectiveDate) => updateDraft({ effectiveDate })}
            />
            {wasProfileComplete && bodyCard}
            {discardDialog}
        </Page>
    );
};
