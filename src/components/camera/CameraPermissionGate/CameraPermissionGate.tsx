import { useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { EmptyState } from '../../layout/EmptyState/EmptyState';
import { Pending } from '../../layout/Loaded/Loaded';
import { Stack } from '../../layout/Stack/Stack';
import { Button } from '../../ui/Button/Button';
import { Notice } from '../../ui/Notice/Notice';

interface CameraPermissionGateProps {
    /** Explains why the camera is needed. Displayed if the permission is denied. */
    deniedMessage: string;
    /** Turns the denied notice into a full page, for a screen that has nothing else to offer. */
    deniedTitle?: string;
    openSettings?: () => Promise<void>;
    children: ReactNode;
}

/** Requests the camera permission on mount, and renders `children` once it is granted. */
export const CameraPermissionGate = ({
    deniedMessage,
    deniedTitle,
    openSettings,
    children,
}: CameraPermissionGateProps) => {
    const { t } = useTranslation();
    const [permission, requestPermission, refreshPermission] = useCameraPermissions({
        request: true,
    });

    // The permission can be granted in the system settings while the app is in the background.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') void refreshPermission();
        });
        return () => subscription.remove();
    }, [refreshPermission]);

    if (!permission) return <Pending />;
    if (permission.granted) return children;

    const action = permission.canAskAgain
        ? { label: t('common.allowCamera'), onPress: () => void requestPermission() }
        : openSettings && { label: t('common.openSettings'), onPress: () => void openSettings() };
    if (deniedTitle === undefined)
        return <Notice icon="camera" message={deniedMessage} action={action} />;
    return (
        <Stack grows justify="center">
            <EmptyState icon="videocam-off-outline" title={deniedTitle} message={deniedMessage}>
                {action && <Button {...action} />}
            </EmptyState>
        </Stack>
    );
};
