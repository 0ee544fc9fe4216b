import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '@src/core/time/localDate';
import { DateField } from '../../fields/DateField/DateField';
import { Sheet } from '../../modals/Sheet/Sheet';
import { Button } from '../../ui/Button/Button';

interface DateSheetProps {
    initialDate: LocalDate;
    today: LocalDate;
    allowsFuture: boolean;
    onConfirm: (date: LocalDate) => void;
    onClose: () => void;
}

export const DateSheet = ({
    initialDate,
    today,
    allowsFuture,
    onConfirm,
    onClose,
}: DateSheetProps) => {
    const { t } = useTranslation();
    const [date, setDate] = useState(initialDate);
    const confirmDate = (confirmedDate: LocalDate) => {
        onClose();
        onConfirm(confirmedDate);
    };
    return (
        <Sheet
            title={t('progress.period.chooseDay')}
            onClose={onClose}
            footer={
                <>
                    <Button
                        grows
                        variant="secondary"
                        label={t('common.today')}
                        onPress={() => confirmDate(today)}
                    />
                    <Button grows label={t('common.done')} onPress={() => confirmDate(date)} />
                </>
            }
        >
            <DateField
                mode="date"
                label={t('common.date')}
                max={allowsFuture ? undefined : today}
                value={date}
                onChange={setDate}
            />
        </Sheet>
    );
};
