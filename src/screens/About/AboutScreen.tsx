import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { HealthDisclaimer } from '@src/components/profile/HealthDisclaimer/HealthDisclaimer';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Logo } from '@src/components/ui/Logo/Logo';
import { Text } from '@src/components/ui/Text/Text';
import { useDevice } from '@src/data/device';

const SOURCES = [
    { key: 'usda', name: 'USDA ARS: FNDDS 2021–2023, SR28', url: 'https://fdc.nal.usda.gov' },
    { key: 'taco', name: 'NEPA-UNICAMP: TACO', url: 'https://nepa.unicamp.br' },
    { key: 'openFoodFacts', name: 'Open Food Facts', url: 'https://world.openfoodfacts.org' },
] as const;

export const AboutScreen = () => {
    const { t } = useTranslation();
    const { appVersion } = useDevice();
    return (
        <Page title={t('settings.about.title')}>
            <Stack align="center" gap="tight">
                <Logo size={56} color="accentText" hasName />
                <Text variant="small" color="muted">
                    {t('settings.about.version', { version: appVersion })}
                </Text>
            </Stack>
            <HealthDisclaimer />
            <Card label={t('settings.about.privacy')}>
                <Text variant="small">{t('settings.about.privacyText')}</Text>
            </Card>
            <Card label={t('settings.about.credits')}>
                {SOURCES.map(({ key, name, url }) => (
                    <ListRow
                        key={key}
                        role="link"
                        title={name}
                        detail={t(`settings.about.${key}`)}
                        onPress={() => void Linking.openURL(url)}
                    />
                ))}
                <Text variant="small" color="muted">
                    {t('settings.about.modelWritten')}
                </Text>
            </Card>
        </Page>
    );
};
