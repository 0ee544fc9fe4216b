import { useTranslation } from 'react-i18next';
import { NUTRIENTS } from '@src/core/nutrition/macros';
import type { Macros } from '@src/core/nutrition/records';
import { useFormat } from '@src/i18n/format';
import { Row } from '../../layout/Stack/Stack';
import { Text } from '../../ui/Text/Text';
import { NUTRIENT_COLORS } from '../nutrientColors';

/** Protein, carbs and fat in one line, for example "P 13 C 1 F 10". */
export const NutrientInitials = ({ macros }: { macros: Macros }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const accessibleLabel = NUTRIENTS.map(
        (key) => `${t(`nutrition.macros.${key}`)} ${format.amount(macros[key], 'g')}`,
    ).join(', ');
    return (
        <Row gap="row" accessible role="img" aria-label={accessibleLabel}>
            {NUTRIENTS.map((key) => (
                <Text
                    key={key}
                    variant="label"
                    color={NUTRIENT_COLORS[key]}
                >{`${t(`nutrition.initials.${key}`)} ${format.number(macros[key])}`}</Text>
            ))}
        </Row>
    );
};
