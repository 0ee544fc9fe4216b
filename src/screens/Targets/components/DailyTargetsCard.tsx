import { useTranslation } from 'react-i18next';
import { NumberField } from '@src/components/fields/NumberField/NumberField';
import { MacroFields } from '@src/components/nutrition/MacroFields/MacroFields';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { Card } from '@src/components/ui/Card/Card';
import { Notice } from '@src/components/ui/Notice/Notice';
import { kcalOfNutrients } from '@src/core/nutrition/macros';
import { FOOD_LIMITS, type Macros } from '@src/core/nutrition/records';
import {
    fitMacrosToKcal,
    isBelowSafeFloor,
    targetMacros,
    type TargetValues,
} from '@src/core/nutrition/targets';
import type { Profile } from '@src/core/profile/profile';

/** The relative difference between the macros' energy and the calorie target that is reported. */
const KCAL_MISMATCH_THRESHOLD = 0.05;

interface DailyTargetsCardProps {
    targets: TargetValues;
    sex: Profile['sex'];
    onMacrosChange: (macros: Macros) => void;
    onWaterChange: (waterMl: number) => void;
}

export const DailyTargetsCard = ({
    targets,
    sex,
    onMacrosChange,
    onWaterChange,
}: DailyTargetsCardProps) => {
    const { t } = useTranslation();
    const { formatKcal } = useFoodFormat();
    const macros = targetMacros(targets);
    const impliedKcal = kcalOfNutrients(macros);
    const hasMismatch = Math.abs(impliedKcal / macros.kcal - 1) > KCAL_MISMATCH_THRESHOLD;

    return (
        <Card label={t('nutrition.targets.daily')}>
            <MacroFields
                getFieldProps={(key) => ({
                    value: macros[key],
                    onChange: (value) => onMacrosChange({ ...macros, [key]: value }),
                    range: key === 'kcal' ? FOOD_LIMITS.kcalTarget : FOOD_LIMITS.macroG,
                    decimals: 0,
                })}
            />
            {isBelowSafeFloor(macros.kcal, sex) && (
                <Notice tone="error" message={t('nutrition.targets.low')} />
            )}
            {hasMismatch && (
                <Notice
                    message={t('nutrition.targets.mismatch', { kcal: formatKcal(impliedKcal) })}
                    action={{
                        variant: 'quiet',
                        label: t('nutrition.targets.fit'),
                        onPress: () => onMacrosChange(fitMacrosToKcal(macros)),
                    }}
                />
            )}
            <NumberField
                label={`${t('nutrition.water.title')} (ml)`}
                value={targets.waterMl}
                onChange={onWaterChange}
                range={FOOD_LIMITS.waterMl}
                step={250}
            />
        </Card>
    );
};
