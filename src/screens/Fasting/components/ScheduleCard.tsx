import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@src/components/fields/NumberField/NumberField';
import { Segments } from '@src/components/fields/Segments/Segments';
import { Card } from '@src/components/ui/Card/Card';
import { FASTING_SCHEDULES } from '@src/core/nutrition/fasting';
import { FOOD_LIMITS } from '@src/core/nutrition/records';
import { useSetFastingSchedule } from '@src/data/nutrition/fasting';

type ScheduleOption = number | 'custom';
const OPTIONS: ScheduleOption[] = [...FASTING_SCHEDULES, 'custom'];

export const ScheduleCard = ({ fastH }: { fastH: number }) => {
    const { t } = useTranslation();
    const setSchedule = useSetFastingSchedule();
    const [isCustomSelected, setIsCustomSelected] = useState(false);
    const isCustom = isCustomSelected || !FASTING_SCHEDULES.includes(fastH);

    const selectOption = (option: ScheduleOption) => {
        setIsCustomSelected(option === 'custom');
        if (option !== 'custom') setSchedule(option);
    };

    // The field stays visible when its value passes through a preset.
    const setCustomHours = (hours: number) => {
        setIsCustomSelected(true);
        setSchedule(hours);
    };

    return (
        <Card label={t('nutrition.fasting.schedule')}>
            <Segments
                isLabelHidden
                label={t('nutrition.fasting.schedule')}
                options={OPTIONS}
                labelOf={(option) =>
                    option === 'custom' ? t('nutrition.fasting.custom') : `${option}:${24 - option}`
                }
                value={isCustom ? 'custom' : fastH}
                onChange={selectOption}
            />
            {isCustom && (
                <NumberField
                    label={t('nutrition.fasting.hours')}
                    value={fastH}
                    onChange={setCustomHours}
                    range={FOOD_LIMITS.fastH}
                    step={1}
                />
            )}
        </Card>
    );
};
