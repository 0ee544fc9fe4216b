import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WeightField } from '@src/components/fields/WeightField/WeightField';
import { useConfirmedClose } from '@src/components/modals/Confirm/useConfirmedClose';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { Button } from '@src/components/ui/Button/Button';
import { BODY_LIMITS } from '@src/core/profile/profile';
import { selectGoalStart } from '@src/core/progress/goalForecast';
import { useProfile, useUpdateProfile } from '@src/data/profile';

export const GoalSheet = ({ latestKg, onClose }: { latestKg: number; onClose: () => void }) => {
    const { t } = useTranslation();
    const profile = useProfile();
    const { mutate: updateProfile } = useUpdateProfile();
    const [goalKg, setGoalKg] = useState(profile.goalWeightKg);
    const [discardDialog, requestClose] = useConfirmedClose(
        goalKg !== profile.goalWeightKg,
        onClose,
    );

    const saveGoal = () => {
        if (goalKg === null) return;
        const goalStartKg = selectGoalStart(goalKg, latestKg, profile.goalStartKg);
        updateProfile({ goalWeightKg: goalKg, goalStartKg }, { onSuccess: onClose });
    };
    const removeGoal = () =>
        updateProfile({ goalWeightKg: null, goalStartKg: null }, { onSuccess: onClose });

    return (
        <Sheet
            title={t('progress.goal.weight')}
            onClose={requestClose}
            footer={
                <>
                    {profile.goalWeightKg !== null && (
                        <Button
                            grows
                            variant="danger"
                            label={t('common.remove')}
                            onPress={removeGoal}
                        />
                    )}
                    <Button grows submits label={t('common.save')} onPress={saveGoal} />
                </>
            }
        >
            <WeightField
                isBodyWeight
                autoFocus
                label={t('progress.goal.weight')}
                value={goalKg}
                onChange={setGoalKg}
                range={BODY_LIMITS.weightKg}
            />
            {discardDialog}
        </Sheet>
    );
};
