import { useTranslation } from 'react-i18next';
import { NUTRIENTS } from '@src/core/nutrition/macros';
import type { Macros } from '@src/core/nutrition/records';
import { useFormat } from '@src/i18n/format';
import { Figures } from '../../ui/Figures/Figures';
import { NUTRIENT_COLORS } from '../nutrientColors';

export const MacroFigures = ({ macros }: { macros: Macros }) => {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <Figures
            figures={[
                { caption: 'kcal', value: format.number(macros.kcal) },
                ...NUTRIENTS.map((key) => ({
                    caption: t(`nutrition.macros.${key}`),
                    value: format.amount(macros[key], 'g', macros[key] < 100 ? 1 : 0),
                    color: NUTRIENT_COLORS[key],
                })),
            ]}
        />
    );
};
