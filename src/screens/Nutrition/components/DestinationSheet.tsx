import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@src/components/fields/DateField/DateField';
import { Segments } from '@src/components/fields/Segments/Segments';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { MomentPicker } from '@src/components/nutrition/MomentPicker/MomentPicker';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { Button } from '@src/components/ui/Button/Button';
import type { Moment } from '@src/core/nutrition/records';
import { shiftDate, type LocalDate } from '@src/core/time/localDate';
import { useToday } from '@src/data/device';

interface Destination {
    date: LocalDate;
    /** The moment picker is displayed only if this is set. */
    moment?: Moment;
}

export interface DestinationPrompt {
    title: string;
    confirmLabel: string;
    initialDestination: Destination;
    onConfirm: (destination: Destination) => void;
}

export const DestinationSheet = ({
    title,
    confirmLabel,
    initialDestination,
    onConfirm,
    onClose,
}: DestinationPrompt & { onClose: () => void }) => {
    const { t } = useTranslation();
    const { formatDay } = useFoodFormat();
    const today = useToday();
    const [destination, setDestination] = useState(initialDestination);
    const setDate = (date: LocalDate) => setDestination({ ...destination, date });
    const confirmDestination = () => {
        onClose();
        onConfirm(destination);
    };
    return (
        <Sheet
            title={title}
            onClose={onClose}
            footer={<Button grows label={confirmLabel} onPress={confirmDestination} />}
        >
            {destination.moment && (
                <MomentPicker
                    value={destination.moment}
                    onChange={(moment) => setDestination({ ...destination, moment })}
                />
            )}
            <Segments
                isLabelHidden
                label={t('progress.period.chooseDay')}
                options={[-1, 0, 1].map((offset) => shiftDate(today, offset))}
                labelOf={(date) => formatDay(date, today)}
                value={destination.date}
                onChange={setDate}
            />
            <DateField
                mode="date"
                label={t('common.date')}
                value={destination.date}
                onChange={setDate}
            />
        </Sheet>
    );
};
