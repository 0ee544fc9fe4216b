import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@src/components/layout/Stack/Stack';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { Button } from '@src/components/ui/Button/Button';
import { IconButton } from '@src/components/ui/IconButton/IconButton';
import { shiftDate, type LocalDate } from '@src/core/time/localDate';
import { DestinationSheet } from './DestinationSheet';

interface DayStepperProps {
    date: LocalDate;
    today: LocalDate;
    onChange: (date: LocalDate) => void;
}

export const DayStepper = ({ date, today, onChange }: DayStepperProps) => {
    const { t } = useTranslation();
    const dayName = useFoodFormat().formatDay(date, today);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <Row>
            <IconButton
                repeats
                icon="chevron-back"
                label={t('nutrition.day.previous')}
                onPress={() => onChange(shiftDate(date, -1))}
            />
            <Button
                grows
                variant="secondary"
                icon="calendar-outline"
                label={dayName}
                spokenLabel={`${dayName}. ${t('nutrition.day.choose')}`}
                onPress={() => setIsSheetOpen(true)}
            />
            {date !== today && (
                <IconButton
                    icon="today-outline"
                    color="accentText"
                    label={t('nutrition.day.backToToday')}
                    onPress={() => onChange(today)}
                />
            )}
            <IconButton
                repeats
                icon="chevron-forward"
                label={t('nutrition.day.next')}
                onPress={() => onChange(shiftDate(date, 1))}
            />
            {isSheetOpen && (
                <DestinationSheet
                    title={t('nutrition.day.choose')}
                    confirmLabel={t('common.done')}
                    initialDestination={{ date }}
                    onConfirm={(destination) => onChange(destination.date)}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </Row>
    );
};
