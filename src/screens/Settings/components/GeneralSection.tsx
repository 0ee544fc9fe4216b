import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BodySheet } from '@src/components/profile/BodySheet/BodySheet';
import { LocaleFields } from '@src/components/profile/LocaleFields/LocaleFields';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { useLatestWeight, useProfile, useUpdateProfile } from '@src/data/profile';

export const GeneralSection = () => {
    const { t } = useTranslation();
    const profile = useProfile();
    const weightKg = useLatestWeight().data?.kg ?? null;
    const profileMutation = useUpdateProfile();
    const [isEditingBody, setIsEditingBody] = useState(false);
    const { sex, birthYear, heightCm } = profile;
    const closeSheet = () => setIsEditingBody(false);

    return (
        <Card label={t('settings.general')}>
            <LocaleFields profile={profile} onChange={profileMutation.mutate} />
            <ListRow
                icon="person-outline"
                title={t('settings.profile.title')}
                detail={t('settings.profile.hint')}
                onPress={() => setIsEditingBody(true)}
            />
            {isEditingBody && (
                <BodySheet
                    initialBody={{ sex, birthYear, heightCm, weightKg }}
                    onSave={(changes) => profileMutation.mutate(changes, { onSuccess: closeSheet })}
                    onClose={closeSheet}
                />
            )}
        </Card>
    );
};
