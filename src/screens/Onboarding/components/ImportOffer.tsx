import { useTranslation } from 'react-i18next';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Text } from '@src/components/ui/Text/Text';
import { useArrival } from '@src/data/transfer/receiving';

export const ImportOffer = ({ finishOnboarding }: { finishOnboarding: () => void }) => {
    const { t } = useTranslation();
    const { source, arrive } = useArrival();
    const finishAndImport = () => {
        arrive(source);
        finishOnboarding();
    };
    return (
        <Card label={t('transfer.start.offer')}>
            <Text variant="small" color="muted">
                {t('transfer.start.offerHint')}
            </Text>
            <Button
                submits
                variant="secondary"
                icon="download-outline"
                label={t('transfer.start.offerAction')}
                onPress={finishAndImport}
            />
        </Card>
    );
};
