import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuotaLine } from '@src/components/ai/QuotaLine/QuotaLine';
import { CameraPermissionGate } from '@src/components/camera/CameraPermissionGate/CameraPermissionGate';
import { Page } from '@src/components/layout/Page/Page';
import { Button } from '@src/components/ui/Button/Button';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Text } from '@src/components/ui/Text/Text';
import type { AiQuota } from '@src/core/ai/quota';
import { useMealPhotos } from '@src/data/ai/mealPhotos';
import { useDevice } from '@src/data/device';
import { useNavigator } from '@src/navigation/params';
import { useStyles } from './PhotoFrame.styles';

interface CapturePageProps {
    quota: AiQuota | null;
    hasFoundNoFood: boolean;
    onPhoto: (jpegBase64: string) => void;
    children: ReactNode;
}

export const CapturePage = ({ quota, hasFoundNoFood, onPhoto, children }: CapturePageProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigator = useNavigator();
    const { openSettings } = useDevice();
    const { capturePhoto, pickPhoto } = useMealPhotos();
    const camera = useRef<CameraView>(null);
    const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
    const [photoState, setPhotoState] = useState<'idle' | 'loading' | 'failed'>('idle');

    const submitPhoto = async (pendingPhoto: Promise<string | null>) => {
        setPhotoState('loading');
        try {
            const jpegBase64 = await pendingPhoto;
            setPhotoState('idle');
            // A user who left during compression must not be charged.
            if (jpegBase64 && navigator.isFocused()) onPhoto(jpegBase64);
        } catch {
            setPhotoState('failed');
        }
    };
    const takePhoto = () => {
        if (camera.current) void submitPhoto(capturePhoto(camera.current));
    };

    return (
        <Page
            title={t('ai.photo.title')}
            footnote={quota && <QuotaLine quota={quota} />}
            footer={
                <>
                    <Button
                        grows
                        variant="secondary"
                        icon="images-outline"
                        label={t('ai.photo.pick')}
                        isDisabled={photoState === 'loading'}
                        onPress={() => void submitPhoto(pickPhoto())}
                    />
                    <Button
                        grows
                        icon="camera"
                        label={t('ai.photo.capture')}
                        isBusy={photoState === 'loading'}
                        isDisabled={cameraState !== 'ready'}
                        onPress={takePhoto}
                    />
                </>
            }
        >
            {hasFoundNoFood && <Notice message={t('ai.photo.noFood')} />}
            {photoState === 'failed' && <Notice tone="error" message={t('ai.photo.unreadable')} />}
            {cameraState === 'failed' ? (
                <Notice icon="camera" message={t('ai.photo.cameraFailed')} />
            ) : (
                <CameraPermissionGate
                    deniedMessage={t('ai.photo.cameraDenied')}
                    openSettings={openSettings}
                >
                    <View style={styles.frame}>
                        <CameraView
                            ref={camera}
                            facing="back"
                            onCameraReady={() => setCameraState('ready')}
                            onMountError={() => setCameraState('failed')}
                            style={styles.media}
                        />
                        <View style={styles.caption}>
                            <Text variant="label" color="onMedia" align="center">
                                {t('ai.photo.aim')}
                            </Text>
                        </View>
                    </View>
                </CameraPermissionGate>
            )}
            {children}
        </Page>
    );
};
