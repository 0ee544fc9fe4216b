import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { BodyFields, type Body } from '@src/components/profile/BodyFields/BodyFields';
import { HealthDisclaimer } from '@src/components/profile/HealthDisclaimer/HealthDisclaimer';
import { LocaleFields } from '@src/components/profile/LocaleFields/LocaleFields';
import { Button } from '@src/components/ui/Button/Button';
import { Logo } from '@src/components/ui/Logo/Logo';
import { Meter } from '@src/components/ui/Meter/Meter';
import { Text } from '@src/components/ui/Text/Text';
import { useProfile, useUpdateProfile } from '@src/data/profile';
import { useAndroidBack } from '@src/hooks/useAndroidBack';
import { ImportOffer } from './components/ImportOffer';
import { SignInOffer } from './components/SignInOffer';

const STEPS = ['welcome', 'health', 'aboutYou'] as const;
const FORWARD = {
    welcome: 'common.continue',
    health: 'onboarding.accept',
    aboutYou: 'onboarding.finish',
} as const;

export const OnboardingScreen = () => {
    const { t } = useTranslation();
    const profile = useProfile();
    const update = useUpdateProfile();
    const [position, setPosition] = useState(0);
    const [body, setBody] = useState<Body>({
        sex: null,
        birthYear: null,
        heightCm: null,
        weightKg: null,
    });
    const step = STEPS[position] ?? 'welcome';

    const goBack = position > 0 ? () => setPosition(position - 1) : null;
    useAndroidBack(goBack);
    const finish = () => update.mutate({ ...body, disclaimerAccepted: true });

    return (
        <Page
            title={t(`onboarding.${step}`)}
            leading={goBack && { icon: 'chevron-back', label: t('common.back'), onPress: goBack }}
            header={
                <Meter
                    share={(position + 1) / STEPS.length}
                    label={t('onboarding.step', { step: position + 1, steps: STEPS.length })}
                />
            }
            footer={
                <Button
                    key={step}
                    grows
                    submits
                    label={t(FORWARD[step])}
                    onPress={step === 'aboutYou' ? finish : () => setPosition(position + 1)}
                />
            }
        >
            {step === 'welcome' && (
                <>
                    <Stack align="center" justify="center" style={{ flexGrow: 1 }}>
                        <Logo size={64} color="accentText" hasName />
                        <Text color="muted" align="center">
                            {t('onboarding.tagline')}
                        </Text>
                    </Stack>
                    <Stack>
                        <LocaleFields profile={profile} onChange={update.mutate} />
                        <SignInOffer />
                    </Stack>
                </>
            )}
            {step === 'health' && (
                <>
                    <Text variant="title" role="heading">
                        {t('onboarding.disclaimerTitle')}
                    </Text>
                    <HealthDisclaimer />
                </>
            )}
            {step === 'aboutYou' && (
                <>
                    <Text color="muted">{t('onboarding.optional')}</Text>
                    <BodyFields body={body} onChange={setBody} />
                    <ImportOffer finishOnboarding={finish} />
                </>
            )}
        </Page>
    );
};
