import { TARGET_SIZE } from '@src/theme/metrics';
import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius, hasShortLines }) => ({
    badge: {
        flexGrow: 1,
        // Short lines wrap the badges into two columns.
        flexBasis: hasShortLines ? '40%' : 0,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.tight,
        minHeight: TARGET_SIZE,
        borderRadius: radius.round,
        backgroundColor: colors.page,
    },
    earned: { backgroundColor: colors.accent },
}));
