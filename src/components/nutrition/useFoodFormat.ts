import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { unitLabels } from '@src/core/foods/servingUnits';
import type { MeasureUnit } from '@src/core/nutrition/portions';
import type { Moment, Portion } from '@src/core/nutrition/records';
import { daysBetween, type LocalDate } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';

const RELATIVE_DAY_KEYS = new Map([
    [-1, 'yesterday'],
    [0, 'today'],
    [1, 'tomorrow'],
] as [number, 'yesterday' | 'today' | 'tomorrow'][]);

/** Localised formatters for foods, amounts and days. */
export const useFoodFormat = () => {
    const { t } = useTranslation();
    const format = useFormat();

    const formatUnit = (unit: MeasureUnit, count = 1) => {
        if (unit === 'g' || unit === 'ml' || unit === 'oz') return unit;
        return unitLabels(unit, format.language)[count > 1 ? 'plural' : 'singular'];
    };

    return {
        formatUnit,
        formatMoment: (moment: Moment) => t(`nutrition.moments.${moment}`),
        formatKcal: (kcal: number) => format.amount(kcal, 'kcal'),

        /** The name of a single food, or the count of several. */
        formatFoods: ([first, ...others]: readonly { name: string }[]) =>
            first && others.length === 0
                ? first.name
                : t('nutrition.foods', { count: others.length + 1 }),

        /** For example "2 eggs (100 g)". */
        formatAmount: ({ grams, serving }: Pick<Portion, 'grams' | 'serving'>) => {
            const weight =
                grams === null ? '' : format.amount(grams, 'g', grams < 10 || !serving ? 1 : 0);
            if (!serving) return weight;
            const measure = format.amount(
                serving.count,
                formatUnit(serving.unit, serving.count),
                2,
            );
            return weight && serving.unit !== 'ml' ? `${measure} (${weight})` : measure;
        },

        formatDay: (date: LocalDate, today: LocalDate) => {
            const relativeKey = RELATIVE_DAY_KEYS.get(daysBetween(today, date));
            if (relativeKey) return t(`common.${relativeKey}`);
            const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
            return upperFirst(format.date(date, isCurrentYear ? 'weekday' : 'medium'));
        },
    };
};
