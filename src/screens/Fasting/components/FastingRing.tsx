import { useIsFocused } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { Stack } from '@src/components/layout/Stack/Stack';
import { useFastingText } from '@src/components/nutrition/useFastingText';
import { Icon } from '@src/components/ui/Icon/Icon';
import { Ring } from '@src/components/ui/Ring/Ring';
import { Text } from '@src/components/ui/Text/Text';
import { clamp } from '@src/core/fields';
import { getFastingStatus } from '@src/core/nutrition/fasting';
import type { FastingPlan } from '@src/core/nutrition/records';
import { MINUTE_MS, SECOND_MS } from '@src/core/time/localDate';
import { useFastingWindow } from '@src/data/nutrition/fasting';
import { useFormat } from '@src/i18n/format';

const RING_SIZE_RANGE = { min: 208, max: 256 };
const RING_TO_SCREEN_HEIGHT_RATIO = 0.3;
/** The smallest ring that holds the unscaled digits of "23:00:00". */
const UNSCALED_DIGITS_RING_SIZE = 200;
const STATUS_ICONS = {
    idle: 'hourglass-outline',
    fasting: 'hourglass',
    reached: 'checkmark-circle',
    eating: 'restaurant',
} as const;

export const FastingRing = ({ plan }: { plan: FastingPlan }) => {
    const format = useFormat();
    const { height } = useWindowDimensions();
    // Drawer screens stay mounted, so the clock slows down while this one is hidden.
    const window = useFastingWindow(plan, useIsFocused() ? SECOND_MS : MINUTE_MS);
    const { statusText, detailText } = useFastingText(plan, window);
    const status = getFastingStatus(window);
    const ringSize = clamp(height * RING_TO_SCREEN_HEIGHT_RATIO, RING_SIZE_RANGE);
    const isFastOver = status === 'reached' || status === 'eating';

    return (
        <Stack align="center">
            <Ring
                size={ringSize}
                share={window?.progress ?? 0}
                color={isFastOver ? 'success' : 'accent'}
                label={statusText}
            >
                <Icon name={STATUS_ICONS[status]} color={isFastOver ? 'success' : 'accentText'} />
                <Text
                    variant="display"
                    maxScale={ringSize / UNSCALED_DIGITS_RING_SIZE}
                    style={{ fontVariant: ['tabular-nums'] }}
                >
                    {window
                        ? format.clock(window.elapsedMs / SECOND_MS)
                        : `${plan.fastH}:${plan.eatH}`}
                </Text>
                <Text variant="label" color="muted" align="center" maxScale={1.3}>
                    {statusText}
                </Text>
            </Ring>
            <Text variant="strong" align="center">
                {detailText}
            </Text>
        </Stack>
    );
};
