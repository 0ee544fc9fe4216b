import { useTranslation } from 'react-i18next';
import { MOMENTS, type Moment } from '@src/core/nutrition/records';
import { MOMENT_ICONS } from '../momentIcons';
import { ScrollingChoice } from '../ScrollingChoice/ScrollingChoice';

interface MomentPickerProps {
    value: Moment;
    onChange: (moment: Moment) => void;
}

export const MomentPicker = ({ value, onChange }: MomentPickerProps) => {
    const { t } = useTranslation();
    return (
        <ScrollingChoice
            label={t('nutrition.meal')}
            chips={MOMENTS.map((moment) => ({
                icon: MOMENT_ICONS[moment],
                label: t(`nutrition.moments.${moment}`),
                isSelected: moment === value,
                onPress: () => onChange(moment),
            }))}
        />
    );
};
