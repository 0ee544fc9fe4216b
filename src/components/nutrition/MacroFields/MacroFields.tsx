import { useTranslation } from 'react-i18next';
import { NUTRIENTS } from '@src/core/nutrition/macros';
import { FOOD_LIMITS, type Macros } from '@src/core/nutrition/records';
import { NumberField, type NumberFieldProps } from '../../fields/NumberField/NumberField';
import { Columns } from '../../layout/Columns/Columns';

interface MacroFieldsProps {
    getFieldProps: (
        key: keyof Macros,
    ) => Pick<NumberFieldProps, 'value' | 'onChange'> & Partial<NumberFieldProps>;
}

/** Number fields for calories, protein, carbs and fat. */
export const MacroFields = ({ getFieldProps }: MacroFieldsProps) => {
    const { t } = useTranslation();
    return (
        <Columns minWidth={120}>
            {(['kcal', ...NUTRIENTS] as const).map((key) => (
                <NumberField
                    key={key}
                    label={`${t(`nutrition.macros.${key}`)} (${key === 'kcal' ? 'kcal' : 'g'})`}
                    range={FOOD_LIMITS[key === 'kcal' ? 'kcal' : 'macroG']}
                    decimals={1}
                    {...getFieldProps(key)}
                />
            ))}
        </Columns>
    );
};
