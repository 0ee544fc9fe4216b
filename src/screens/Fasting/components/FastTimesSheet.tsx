import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { Button } from '@src/components/ui/Button/Button';
import { Notice } from '@src/components/ui/Notice/Notice';
import { findFastTimesError } from '@src/core/nutrition/fasting';
import { useServiceContext } from '@src/data/context';
import { InstantFields } from './InstantFields';

interface FastTimesSheetProps {
    title: string;
    /** `null` defaults to the current time. */
    initialStartedAt: number | null;
    /** Omit it for a fast that has not ended. */
    initialEndedAt?: number;
    onSave: (startedAt: number, endedAt?: number) => void;
    onDelete?: () => void;
    onClose: () => void;
}

export const FastTimesSheet = ({
    title,
    initialStartedAt,
    initialEndedAt,
    onSave,
    onDelete,
    onClose,
}: FastTimesSheetProps) => {
    const { t } = useTranslation();
    const { now } = useServiceContext();
    const [startedAt, setStartedAt] = useState(() => initialStartedAt ?? now());
    const [endedAt, setEndedAt] = useState(initialEndedAt);
    const error = findFastTimesError(startedAt, endedAt, now());

    const saveTimes = () => {
        onClose();
        onSave(startedAt, endedAt);
    };
    const deleteFast = () => {
        onClose();
        onDelete?.();
    };

    return (
        <Sheet
            title={title}
            onClose={onClose}
            footer={
                <>
                    {onDelete && (
                        <Button
                            grows
                            variant="danger"
                            label={t('common.delete')}
                            onPress={deleteFast}
                        />
                    )}
                    <Button
                        grows
                        label={t('common.save')}
                        isDisabled={error !== null}
                        onPress={saveTimes}
                    />
                </>
            }
        >
            <InstantFields
                dateLabel={t('nutrition.fasting.startDate')}
                timeLabel={t('nutrition.fasting.startTime')}
                value={startedAt}
                onChange={setStartedAt}
            />
            {endedAt !== undefined && (
                <InstantFields
                    dateLabel={t('nutrition.fasting.endDate')}
                    timeLabel={t('nutrition.fasting.endTime')}
                    value={endedAt}
                    onChange={setEndedAt}
                />
            )}
            {error && <Notice tone="error" message={t(`nutrition.fasting.${error}`)} />}
        </Sheet>
    );
};
