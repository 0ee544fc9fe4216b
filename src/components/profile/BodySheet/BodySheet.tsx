import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmedClose } from '../../modals/Confirm/useConfirmedClose';
import { Sheet } from '../../modals/Sheet/Sheet';
import { Button } from '../../ui/Button/Button';
import { BodyFields, type Body } from '../BodyFields/BodyFields';

interface BodySheetProps {
    initialBody: Body;
    /** `weightKg` is `null` when unchanged, so that an old weight is not logged as today's. */
    onSave: (changes: Body) => void;
    onClose: () => void;
}

export const BodySheet = ({ initialBody, onSave, onClose }: BodySheetProps) => {
    const { t } = useTranslation();
    const [body, setBody] = useState(initialBody);
    const [discardDialog, requestClose] = useConfirmedClose(!isEqual(body, initialBody), onClose);
    const weightKg = body.weightKg === initialBody.weightKg ? null : body.weightKg;

    return (
        <Sheet
            title={t('settings.profile.title')}
            onClose={requestClose}
            footer={
                <Button
                    grows
                    submits
                    label={t('common.save')}
                    onPress={() => onSave({ ...body, weightKg })}
                />
            }
        >
            <BodyFields body={body} onChange={setBody} />
            {discardDialog}
        </Sheet>
    );
};
