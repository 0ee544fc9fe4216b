import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AiBlockerPage } from '@src/components/ai/AiBlockerPage/AiBlockerPage';
import { TextField } from '@src/components/fields/TextField/TextField';
import { aiApi } from '@src/core/ai/endpoints';
import { HINT_MAX_LENGTH } from '@src/core/ai/photo';
import type { ReplyOf } from '@src/core/backend/endpoint';
import { useAiAccess } from '@src/data/ai/access';
import { useAiRequest } from '@src/data/ai/request';
import { useProfile } from '@src/data/profile';
import type { ScreenProps } from '@src/navigation/params';
import { CapturePage } from './components/CapturePage';
import { PlateReviewPage } from './components/PlateReviewPage';
import { UploadPage } from './components/UploadPage';

export const PhotoEstimateScreen = ({ route: { params: slot } }: ScreenProps<'PhotoEstimate'>) => {
    const { t } = useTranslation();
    const { language } = useProfile();
    const access = useAiAccess('photo');
    const request = useAiRequest(aiApi.estimatePhoto);
    const [hint, setHint] = useState('');
    // Held only until the server answers, so that a failed request can be retried.
    const [photoBase64, setPhotoBase64] = useState<string | null>(null);
    const [estimate, setEstimate] = useState<ReplyOf<typeof aiApi.estimatePhoto> | null>(null);

    const estimatePhoto = async (jpegBase64: string) => {
        setPhotoBase64(jpegBase64);
        const reply = await request.sendRequest({ language, hint, jpegBase64 });
        setEstimate(reply);
        if (reply) setPhotoBase64(null);
    };
    const discardPhoto = () => {
        setPhotoBase64(null);
        request.clearFailure();
    };

    if (estimate && estimate.items.length > 0)
        return (
            <PlateReviewPage
                initialItems={estimate.items}
                isSample={estimate.isSample}
                slot={slot}
            />
        );

    // After a failure the retry stays available: it is free even if the lost reply spent the last use.
    if (access.blocker && !request.isPending && !request.failure)
        return <AiBlockerPage title={t('ai.photo.title')} access={access} />;

    const hintField = (
        <TextField
            label={t('ai.photo.hint')}
            placeholder={t('ai.photo.hintExample')}
            maxLength={HINT_MAX_LENGTH}
            enterKeyHint="done"
            readOnly={request.isPending}
            value={hint}
            onChange={setHint}
        />
    );

    return photoBase64 ? (
        <UploadPage
            photoBase64={photoBase64}
            isPending={request.isPending}
            failure={request.failure}
            onRetry={() => void estimatePhoto(photoBase64)}
            onDiscard={discardPhoto}
        >
            {hintField}
        </UploadPage>
    ) : (
        <CapturePage
            quota={access.quota}
            hasFoundNoFood={estimate !== null}
            onPhoto={(jpegBase64) => void estimatePhoto(jpegBase64)}
        >
            {hintField}
        </CapturePage>
    );
};
