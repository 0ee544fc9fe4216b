import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_MAX_WIDTH, TARGET_SIZE } from '@src/theme/metrics';
import { useTheme } from '@src/theme/theme';

const MIN_DIAMETER = 176;
/** The height that the bars, panels and controls around the dial need at the default text size. */
const RESERVED_HEIGHT = 400;
/** The share of the unused height that goes above the dial. */
const TOP_MARGIN_RATIO = 0.3;

/** Depends only on the window, so that the dial does not move when the panel below it changes. */
export const useDialLayout = () => {
    const { width, height } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    const { space, isLargeText } = useTheme();
    const maxWidth = Math.min(width, CONTENT_MAX_WIDTH) - 2 * (space.page + TARGET_SIZE);
    const maxHeight = (height - RESERVED_HEIGHT) * (isLargeText ? 0.45 : 0.8);
    const diameter = Math.max(MIN_DIAMETER, Math.min(maxWidth, maxHeight));
    const unusedHeight = height - top - bottom - RESERVED_HEIGHT - diameter;
    // On a short screen the margin is negative, which reclaims part of the page's padding.
    const marginTop = isLargeText ? 0 : Math.max(0, unusedHeight) * TOP_MARGIN_RATIO - space.row;
    return { diameter, marginTop };
};
