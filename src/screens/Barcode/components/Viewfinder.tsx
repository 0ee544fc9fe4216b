import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@src/components/ui/IconButton/IconButton';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Text } from '@src/components/ui/Text/Text';
import { BARCODE_TYPES, readBarcode } from '@src/core/nutrition/barcode';
import { usePrepareBarcodeDecoder } from '@src/data/nutrition/barcodes';
import { useTheme } from '@src/theme/theme';
import { useStyles } from './Viewfinder.styles';

const SCANNER_SETTINGS = { barcodeTypes: [...BARCODE_TYPES] };

/** Calls `onBarcode` once, with the first code that has a valid check digit. */
export const Viewfinder = ({
    onBarcode,
}: {
    onBarcode: (codes: [string, ...string[]]) => void;
}) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { isLargeText } = useTheme();
    const [isTorchOn, setIsTorchOn] = useState(false);
    const [hasMountError, setHasMountError] = useState(false);
    const hasScanned = useRef(false);
    usePrepareBarcodeDecoder();

    const handleScan = ({ data, type }: BarcodeScanningResult) => {
        const barcode = readBarcode(data, type);
        if (barcode.kind === 'invalid' || hasScanned.current) return;
        hasScanned.current = true;
        onBarcode(barcode.codes);
    };

    if (hasMountError)
        return <Notice icon="camera" message={t('nutrition.barcode.cameraFailed')} />;

    // A large hint would cover the reticle, so it moves below the viewfinder.
    return (
        <>
            <View style={styles.viewfinder}>
                <CameraView
                    facing="back"
                    enableTorch={isTorchOn}
                    barcodeScannerSettings={SCANNER_SETTINGS}
                    onBarcodeScanned={handleScan}
                    onMountError={() => setHasMountError(true)}
                    style={styles.camera}
                />
                <View style={styles.reticle} />
                {!isLargeText && (
                    <View style={styles.hint}>
                        <Text variant="label" color="onMedia" align="center">
                            {t('nutrition.barcode.aim')}
                        </Text>
                    </View>
                )}
                <View style={styles.torch}>
                    <IconButton
                        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
                        label={t(
                            isTorchOn ? 'nutrition.barcode.torchOff' : 'nutrition.barcode.torchOn',
                        )}
                        fill={isTorchOn ? 'accent' : 'media'}
                        color={isTorchOn ? 'onAccent' : 'onMedia'}
                        onPress={() => setIsTorchOn(!isTorchOn)}
                    />
                </View>
            </View>
            {isLargeText && (
                <Text variant="caption" color="muted" align="center">
                    {t('nutrition.barcode.aim')}
                </Text>
            )}
        </>
    );
};
