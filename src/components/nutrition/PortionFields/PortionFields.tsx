import { upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clamp } from '@src/core/fields';
import type { Edible } from '@src/core/foods/food';
import {
    amountOf,
    getCountRange,
    GRAM,
    listHouseholdMeasures,
    withAmount,
    type Measure,
    type MeasureUnit,
} from '@src/core/nutrition/portions';
import type { Portion } from '@src/core/nutrition/records';
import { useFormat } from '@src/i18n/format';
import { NumberField } from '../../fields/NumberField/NumberField';
import { Columns } from '../../layout/Columns/Columns';
import { ScrollingChoice } from '../ScrollingChoice/ScrollingChoice';
import { useFoodFormat } from '../useFoodFormat';

interface PortionFieldsProps {
    portion: Portion;
    /** Supplies additional household measures. */
    food?: Edible;
    onChange: (portion: Portion) => void;
}

const EXACT_UNIT_STEPS: Partial<Record<MeasureUnit, number>> = { g: 10, ml: 50, oz: 1 };

/** Two linked fields, a household measure and grams. Editing either one updates the other. */
export const PortionFields = ({ portion, food, onChange }: PortionFieldsProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { formatUnit } = useFoodFormat();
    const [initialPortion] = useState(portion);
    const [selectedUnit, setSelectedUnit] = useState<MeasureUnit>();
    const measures = listHouseholdMeasures(initialPortion, food, format.unit);
    const selectedMeasure = measures.find(({ unit }) => unit === selectedUnit) ?? measures[0];

    const getCount = (measure: Measure) => {
        const current = amountOf(portion);
        return clamp(
            (current.count * current.measure.grams) / measure.grams,
            getCountRange(portion, measure),
        );
    };

    // An exact unit converts the current amount. A household unit resets it to one.
    const selectMeasure = (measure: Measure) => {
        const count = measure.unit in EXACT_UNIT_STEPS ? getCount(measure) : 1;
        setSelectedUnit(measure.unit);
        onChange(withAmount(portion, clamp(count, getCountRange(portion, measure)), measure));
    };

    const renderField = (measure: Measure, label: string) => (
        <NumberField
            label={label}
            value={getCount(measure)}
            onChange={(count) => onChange(withAmount(portion, count, measure))}
            range={getCountRange(portion, measure)}
            decimals={measure.unit === 'g' ? 1 : 2}
            step={EXACT_UNIT_STEPS[measure.unit] ?? (getCount(measure) < 2 ? 0.5 : 1)}
        />
    );

    const formatFieldLabel = ({ unit }: Measure) =>
        unit in EXACT_UNIT_STEPS ? unit : upperFirst(formatUnit(unit, 2));
    const formatChipLabel = ({ unit, grams }: Measure) =>
        unit in EXACT_UNIT_STEPS ? unit : `${formatUnit(unit)} (${format.amount(grams, 'g')})`;

    return (
        <>
            <Columns>
                {selectedMeasure && renderField(selectedMeasure, formatFieldLabel(selectedMeasure))}
                {portion.grams !== null && renderField(GRAM, t('nutrition.portion.grams'))}
            </Columns>
            {measures.length > 1 && (
                <ScrollingChoice
                    label={t('nutrition.portion.measure')}
                    chips={measures.map((measure) => ({
                        label: formatChipLabel(measure),
                        isSelected: measure === selectedMeasure,
                        onPress: () => selectMeasure(measure),
                    }))}
                />
            )}
        </>
    );
};
