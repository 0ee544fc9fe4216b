import { useTranslation } from 'react-i18next';
import { loadBar } from '@src/core/lifting/plates';
import { useFormat } from '@src/i18n/format';
import { joinDetails } from '@src/i18n/trainingText';

/** `weight` and `barWeight` are in the user's unit. The total is stated when it differs from `weight`. */
export const usePlatesText = () => {
    const { t } = useTranslation();
    const format = useFormat();
    return (weight: number, barWeight: number) => {
        const { perSide, loaded } = loadBar(weight, barWeight, format.unit);
        const plates = perSide.map((plate) => format.number(plate, 2)).join(' + ');
        return joinDetails([
            plates ? t('timer.plates.perSide', { plates }) : t('timer.plates.emptyBar'),
            loaded !== weight &&
                t('timer.plates.total', { weight: format.amount(loaded, format.unit, 2) }),
        ]);
    };
};
