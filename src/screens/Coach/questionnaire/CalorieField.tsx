import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@src/components/fields/NumberField/NumberField';
import { Stack } from '@src/components/layout/Stack/Stack';
import { BodySheet } from '@src/components/profile/BodySheet/BodySheet';
import { Button } from '@src/components/ui/Button/Button';
import { Notice } from '@src/components/ui/Notice/Notice';
import { COACH_LIMITS } from '@src/core/coach/questionnaire';
import type { BodyFacts } from '@src/core/nutrition/maintenance';
import { isBelowSafeFloor } from '@src/core/nutrition/targets';
import { useCoachDraft, useSuggestedIntake } from '@src/data/ai/coach';
import { useUpdateProfile } from '@src/data/profile';
import { useFormat } from '@src/i18n/format';

export const CalorieField = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const { answers, customKcal, updateDraft } = useCoachDraft();
    const { kcalTarget, bodyFacts, isBodyKnown } = useSuggestedIntake(answers.goal);
    const profileMutation = useUpdateProfile();
    const [isEditingBody, setIsEditingBody] = useState(false);
    const kcal = customKcal ?? kcalTarget;

    const saveBody = (changes: BodyFacts) =>
        profileMutation.mutate(changes, {
            onSuccess: () => {
                updateDraft({ customKcal: null });
                setIsEditingBody(false);
            },
        });

    return (
        <Stack gap="small">
            <NumberField
                label={t('ai.coach.kcal')}
                hint={
                    isBodyKnown
                        ? t('ai.coach.kcalSuggested', { kcal: format.amount(kcalTarget, 'kcal') })
                        : undefined
                }
                range={COACH_LIMITS.kcalTarget}
                step={50}
                value={kcal}
                onChange={(value) => updateDraft({ customKcal: value })}
            />
            {isBelowSafeFloor(kcal, bodyFacts.sex) && (
                <Notice tone="error" message={t('nutrition.targets.low')} />
            )}
            {!isBodyKnown && (
                <Button
                    variant="secondary"
                    icon="calculator-outline"
                    label={t('ai.coach.calculateKcal')}
                    onPress={() => setIsEditingBody(true)}
                />
            )}
            {isEditingBody && (
                <BodySheet
                    initialBody={bodyFacts}
                    onSave={saveBody}
                    onClose={() => setIsEditingBody(false)}
                />
            )}
        </Stack>
    );
};
