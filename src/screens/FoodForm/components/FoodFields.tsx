import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Choice } from '@src/components/fields/Choice/Choice';
import { NumberField } from '@src/components/fields/NumberField/NumberField';
import { TextField } from '@src/components/fields/TextField/TextField';
import { Stack } from '@src/components/layout/Stack/Stack';
import { MacroFields } from '@src/components/nutrition/MacroFields/MacroFields';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { Notice } from '@src/components/ui/Notice/Notice';
import { findDraftError, findKcalMismatch, type FoodDraft } from '@src/core/nutrition/foodDraft';
import { FOOD_LIMITS, type Macros } from '@src/core/nutrition/records';

interface FoodFieldsProps {
    draft: FoodDraft;
    /** Adds "as prepared" to the options if the food started with it. */
    initialBasis: FoodDraft['basis'];
    /** If false, only calories are required, and a blank macro is saved as 0. */
    requiresAllMacros: boolean;
    onChange: (draft: FoodDraft) => void;
}

/** The field that displays each validation error. */
const ERROR_FIELDS = { kcalExceedsWeight: 'kcal', macrosExceedWeight: 'fatG' };

export const FoodFields = ({
    draft,
    initialBasis,
    requiresAllMacros,
    onChange,
}: FoodFieldsProps) => {
    const { t } = useTranslation();
    const { formatKcal } = useFoodFormat();
    const error = findDraftError(draft);
    const impliedKcal = findKcalMismatch(draft);
    const updateDraft = (changes: Partial<FoodDraft>) => onChange({ ...draft, ...changes });

    const getMacroFieldProps = (key: keyof Macros) => ({
        value: draft[key],
        onChange: (value: number) => updateDraft({ [key]: value }),
        problem: error && ERROR_FIELDS[error] === key ? t(`nutrition.form.${error}`) : null,
        ...(key !== 'kcal' &&
            !requiresAllMacros && {
                placeholder: '0',
                onClear: () => updateDraft({ [key]: null }),
            }),
    });

    return (
        <Stack gap="page">
            <TextField
                isRequired
                label={t('common.name')}
                value={draft.name}
                onChange={(name) => updateDraft({ name })}
            />
            <Choice<FoodDraft['basis']>
                label={t('nutrition.form.basisLabel')}
                options={uniq(['serving', '100g', initialBasis] as const)}
                labelOf={(basis) => t(`nutrition.form.basis.${basis}`)}
                value={draft.basis}
                onChange={(basis) => updateDraft({ basis })}
            />
            <MacroFields getFieldProps={getMacroFieldProps} />
            {impliedKcal !== null && (
                <Notice
                    message={t('nutrition.form.kcalMismatch', { kcal: formatKcal(impliedKcal) })}
                />
            )}
            <NumberField
                label={t('nutrition.form.servingWeight')}
                value={draft.servingG}
                onChange={(servingG) => updateDraft({ servingG })}
                onClear={() => updateDraft({ servingG: null })}
                range={FOOD_LIMITS.grams}
                decimals={1}
            />
        </Stack>
    );
};
