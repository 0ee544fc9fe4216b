import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AiFailureNotice } from '@src/components/ai/AiFailureNotice/AiFailureNotice';
import { Page } from '@src/components/layout/Page/Page';
import { Button } from '@src/components/ui/Button/Button';
import type { BackendFailure } from '@src/core/backend/result';
import { useStyles } from './PhotoFrame.styles';

interface UploadPageProps {
    photoBase64: string;
    isPending: boolean;
    failure: BackendFailure | null;
    onRetry: () => void;
    onDiscard: () => void;
    children: ReactNode;
}

export const UploadPage = ({
    photoBase64,
    isPending,
    failure,
    onRetry,
    onDiscard,
    children,
}: UploadPageProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <Page
            title={t('ai.photo.title')}
            footer={
                <>
                    {!isPending && (
                        <Button
                            grows
                            variant="secondary"
                            label={t('ai.photo.retake')}
                            onPress={onDiscard}
                        />
                    )}
                    <Button
                        grows
                        label={t(isPending ? 'ai.photo.estimating' : 'common.retry')}
                        isBusy={isPending}
                        onPress={onRetry}
                    />
                </>
            }
        >
            {failure && <AiFailureNotice feature="photo" failure={failure} />}
            <View style={styles.frame}>
                {/* The default cache policy would write the photo to disk. */}
                <Image
                    cachePolicy="none"
                    accessibilityLabel={t('ai.photo.preview')}
                    source={`data:image/jpeg;base64,${photoBase64}`}
                    style={styles.media}
                />
            </View>
            {children}
        </Page>
    );
};
