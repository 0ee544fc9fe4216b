import { TARGET_SIZE } from '@src/theme/metrics';
import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    badge: {
        flex: 1,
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
