import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { BodyFields, type Body } from '@src/components/profile/BodyFields/BodyFields';
import { LocaleFields } from '@src/components/profile/LocaleFields/LocaleFields';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { useLatestWeight, useProfile, useUpdateProfile } from '@src/data/profile';

export const GeneralSection = () => {
    const { t } = useTranslation();
    const profile = useProfile();
    const weightKg = useLatestWeight().data?.kg ?? null;
    const update = useUpdateProfile();
    const [body, setBody] = useState<Body | null>(null);
    const { sex, birthYear, heightCm } = profile;

    // An untouched weight is an old one, and no weigh-in for today.
    const save = (edited: Body) =>
        update.mutate(
            { ...edited, weightKg: edited.weightKg === weightKg ? null : edited.weightKg },
            { onSuccess: () => setBody(null) },
        );

    return (
        <Card label={t('settings.general')}>
            <LocaleFields profile={profile} onChange={update.mutate} />
            <ListRow
                icon="person-outline"
                title={t('settings.profile.title')}
                detail={t('settings.profile.hint')}
                onPress={() => setBody({ sex, birthYear, heightCm, weightKg })}
            />
            {body && (
                <Sheet
                    title={t('settings.profile.title')}
                    onClose={() => setBody(null)}
                    footer={
                        <Button grows submits label={t('common.save')} onPress={() => save(body)} />
                    }
                >
                    <BodyFields body={body} onChange={setBody} />
                </Sheet>
            )}
        </Card>
    );
};
