import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '@src/core/time/localDate';
import { DateField } from '../../fields/DateField/DateField';
import { Sheet } from '../../modals/Sheet/Sheet';
import { Button } from '../../ui/Button/Button';

interface DateSheetProps {
    initialDate: LocalDate;
    maxDate?: LocalDate;
    onConfirm: (date: LocalDate) => void;
    onClose: () => void;
}

export const DateSheet = ({ initialDate, maxDate, onConfirm, onClose }: DateSheetProps) => {
    const { t } = useTranslation();
    const [date, setDate] = useState(initialDate);
    const confirmDate = () => {
        onClose();
        onConfirm(date);
    };
    return (
        <Sheet
            title={t('progress.period.chooseDay')}
            onClose={onClose}
            footer={<Button grows label={t('common.done')} onPress={confirmDate} />}
        >
            <DateField
                mode="date"
                label={t('common.date')}
                max={maxDate}
                value={date}
                onChange={setDate}
            />
        </Sheet>
    );
};
