import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BodySheet } from '@src/components/profile/BodySheet/BodySheet';
import { Notice } from '@src/components/ui/Notice/Notice';
import type { BodyFacts } from '@src/core/nutrition/maintenance';
import { useUpdateProfile } from '@src/data/profile';

const PROFILE_FACTS = ['sex', 'birthYear', 'heightCm'] as const;

export const MissingProfileNotice = ({ bodyFacts }: { bodyFacts: BodyFacts }) => {
    const { t } = useTranslation();
    const { mutate: updateProfile } = useUpdateProfile();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const closeSheet = () => setIsSheetOpen(false);
    const missingNames = PROFILE_FACTS.filter((fact) => bodyFacts[fact] === null).map((fact) =>
        t(`progress.energy.fact.${fact}`),
    );

    return (
        <>
            <Notice
                message={t('progress.energy.missingFacts', { facts: missingNames.join(', ') })}
                action={{
                    label: t('progress.energy.completeProfile'),
                    onPress: () => setIsSheetOpen(true),
                }}
            />
            {isSheetOpen && (
                <BodySheet
                    initialBody={bodyFacts}
                    onSave={(changes) => updateProfile(changes, { onSuccess: closeSheet })}
                    onClose={closeSheet}
                />
            )}
        </>
    );
};
