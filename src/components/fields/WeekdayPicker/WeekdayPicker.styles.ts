import { TARGET_SIZE } from '@src/theme/metrics';
import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius, isLargeText }) => ({
    // Seven 44-point targets need 308 points, which is more than the content width at 320.
    row: isLargeText
        ? { flexWrap: 'wrap' }
        : { width: '100%', minWidth: 7 * TARGET_SIZE, alignSelf: 'center' },
    target: {
        width: `${100 / (isLargeText ? 4 : 7)}%` as const,
        paddingHorizontal: space.hair,
        paddingVertical: isLargeText ? space.hair : space.none,
    },
    circle: {
        height: TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: colors.border,
    },
    selected: { backgroundColor: colors.accent },
}));
