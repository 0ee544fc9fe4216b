import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { sumMacros } from '@src/core/nutrition/macros';
import type { Macros } from '@src/core/nutrition/records';
import { targetMacros, type TargetValues } from '@src/core/nutrition/targets';
import { useFormat } from '@src/i18n/format';
import { useTheme } from '@src/theme/theme';
import { Row, Stack } from '../../layout/Stack/Stack';
import { Ring } from '../../ui/Ring/Ring';
import { Text } from '../../ui/Text/Text';
import { MacroBars } from '../MacroBars/MacroBars';
import { useStyles } from './DaySummary.styles';

const NARROW_SCREEN_WIDTH = 360;
const RING_SIZES = { narrow: 100, regular: 124, largeText: 156 };

/** A day's calories in a ring, beside its macros. */
export const DaySummary = ({
    items,
    targets,
}: {
    items: readonly Macros[];
    targets: TargetValues;
}) => {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const { isLargeText } = useTheme();
    const layout = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 'narrow' : 'regular';
    const ringLayout = isLargeText ? 'largeText' : layout;
    const total = sumMacros(items);
    const remainingKcal = targets.kcalTarget - Math.round(total.kcal);
    const remainingText = format.number(Math.abs(remainingKcal));
    const caption = t(remainingKcal < 0 ? 'nutrition.day.over' : 'nutrition.day.left');

    return (
        <Row wraps gap="card" justify="center">
            <Ring
                size={RING_SIZES[ringLayout]}
                share={total.kcal / targets.kcalTarget}
                label={`${remainingText} ${caption}`}
            >
                <Text variant={ringLayout === 'narrow' ? 'heading' : 'title'} maxScale={1.5}>
                    {remainingText}
                </Text>
                <Text variant="micro" color="muted" align="center" maxScale={1.5}>
                    {caption}
                </Text>
            </Ring>
            <Stack gap="small" style={styles.bars}>
                <Text variant={layout === 'narrow' ? 'button' : 'strong'}>
                    {t('nutrition.day.of', {
                        value: format.number(total.kcal),
                        target: format.amount(targets.kcalTarget, 'kcal'),
                    })}
                </Text>
                <MacroBars total={total} target={targetMacros(targets)} />
            </Stack>
        </Row>
    );
};
