import { useTranslation } from 'react-i18next';
import { NUTRIENTS } from '@src/core/nutrition/macros';
import type { Macros } from '@src/core/nutrition/records';
import { useFormat } from '@src/i18n/format';
import { useTheme } from '@src/theme/theme';
import { Row, Stack } from '../../layout/Stack/Stack';
import { Meter } from '../../ui/Meter/Meter';
import { Text } from '../../ui/Text/Text';
import { NUTRIENT_COLORS } from '../nutrientColors';

export const MacroBars = ({ total, target }: { total: Macros; target: Macros }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { isLargeText } = useTheme();
    return (
        <Stack gap="small">
            {NUTRIENTS.map((key) => (
                <Stack key={key} gap="hair">
                    <Row wraps gap={isLargeText ? 'small' : 'none'} style={{ rowGap: 0 }}>
                        <Text variant="label">{t(`nutrition.macros.${key}`)}</Text>
                        <Text variant="caption" color="muted" style={{ marginLeft: 'auto' }}>
                            {format.number(total[key])}/{format.amount(target[key], 'g')}
                        </Text>
                    </Row>
                    <Meter
                        label={t(`nutrition.macros.${key}`)}
                        share={total[key] / Math.max(1, target[key])}
                        color={NUTRIENT_COLORS[key]}
                    />
                </Stack>
            ))}
        </Stack>
    );
};
