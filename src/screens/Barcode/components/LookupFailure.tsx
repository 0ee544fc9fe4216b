import { useTranslation } from 'react-i18next';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Button } from '@src/components/ui/Button/Button';
import { useIsOnline } from '@src/data/device';

interface LookupFailureProps {
    onRetry: () => void;
    onEnterManually: () => void;
    onScanAgain: () => void;
}

export const LookupFailure = ({ onRetry, onEnterManually, onScanAgain }: LookupFailureProps) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    return (
        <EmptyState
            icon="cloud-offline-outline"
            title={t('common.needsConnection')}
            message={t(isOnline ? 'nutrition.barcode.unavailable' : 'nutrition.barcode.offline')}
        >
            <Stack gap="small" grows>
                <Button label={t('common.retry')} onPress={onRetry} />
                <Button
                    variant="secondary"
                    label={t('nutrition.barcode.enterManually')}
                    onPress={onEnterManually}
                />
                <Button
                    variant="quiet"
                    label={t('nutrition.barcode.scanAnother')}
                    onPress={onScanAgain}
                />
            </Stack>
        </EmptyState>
    );
};
