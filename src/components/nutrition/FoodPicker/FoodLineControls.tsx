import { useTranslation } from 'react-i18next';
import { sumMacros } from '@src/core/nutrition/macros';
import { useTheme } from '@src/theme/theme';
import { SearchField } from '../../fields/SearchField/SearchField';
import { Button } from '../../ui/Button/Button';
import { useFoodFormat } from '../useFoodFormat';
import type { FoodLine } from './useFoodLine';

interface FoodLineControlProps {
    line: FoodLine;
    /** Called only if `line.portions` is not empty. */
    onSubmit: () => void;
}

export const FoodLineField = ({
    line,
    hint,
    onSubmit,
}: FoodLineControlProps & { hint?: string }) => {
    const { t } = useTranslation();
    const { hasShortLines } = useTheme();
    // The return key also dismisses the keyboard, so it must not submit an unreviewed assumption.
    const isUnambiguous =
        line.items.length > 0 &&
        line.items.every((item) => item.portion && item.assumptions.length === 0);
    return (
        <SearchField
            autoFocus
            label={t('nutrition.add.field')}
            placeholder={t(hasShortLines ? 'nutrition.add.shortExample' : 'nutrition.add.example')}
            hint={hint}
            value={line.text}
            onChange={line.changeText}
            // The parser reports an overlong line, whereas `maxLength` would truncate it silently.
            maxLength={undefined}
            enterKeyHint="done"
            onSubmitEditing={isUnambiguous ? onSubmit : undefined}
        />
    );
};

export const FoodLineButton = ({ line: { portions }, onSubmit }: FoodLineControlProps) => {
    const { t } = useTranslation();
    const { formatKcal } = useFoodFormat();
    const { hasShortLines } = useTheme();
    const count = portions.length;
    const kcalText = formatKcal(sumMacros(portions).kcal);
    const summary =
        count > 1 && !hasShortLines ? `${t('nutrition.foods', { count })} · ${kcalText}` : kcalText;
    return (
        <Button
            grows
            label={count > 0 ? t('nutrition.add.confirm', { summary }) : t('common.add')}
            isDisabled={count === 0}
            onPress={onSubmit}
        />
    );
};
