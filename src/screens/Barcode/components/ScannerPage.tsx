import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraPermissionGate } from '@src/components/camera/CameraPermissionGate/CameraPermissionGate';
import { TextField } from '@src/components/fields/TextField/TextField';
import { Page } from '@src/components/layout/Page/Page';
import { Button } from '@src/components/ui/Button/Button';
import { readBarcode } from '@src/core/nutrition/barcode';
import { useDevice } from '@src/data/device';
import { Viewfinder } from './Viewfinder';

export const ScannerPage = ({
    onBarcode,
}: {
    onBarcode: (codes: [string, ...string[]]) => void;
}) => {
    const { t } = useTranslation();
    const { openSettings } = useDevice();
    const [digits, setDigits] = useState('');
    const barcode = readBarcode(digits);

    const submitDigits = () => {
        if (barcode.kind === 'valid') onBarcode(barcode.codes);
    };

    return (
        <Page
            title={t('nutrition.barcode.title')}
            footer={
                <Button
                    grows
                    submits
                    label={t('nutrition.barcode.lookUp')}
                    isDisabled={digits === ''}
                    onPress={submitDigits}
                />
            }
        >
            <CameraPermissionGate
                deniedMessage={t('nutrition.barcode.denied')}
                openSettings={openSettings}
            >
                <Viewfinder onBarcode={onBarcode} />
            </CameraPermissionGate>
            <TextField
                label={t('nutrition.barcode.digits')}
                inputMode="numeric"
                enterKeyHint="search"
                value={digits}
                onChange={setDigits}
                onSubmitEditing={submitDigits}
                problem={
                    barcode.kind === 'invalid' ? t(`nutrition.barcode.${barcode.reason}`) : null
                }
            />
        </Page>
    );
};
