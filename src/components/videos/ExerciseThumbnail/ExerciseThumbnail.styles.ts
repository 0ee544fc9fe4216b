import { THUMBNAIL_SIZE } from '@src/theme/metrics';
import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, radius, space, isDark }) => ({
    thumbnail: {
        width: THUMBNAIL_SIZE,
        height: THUMBNAIL_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radius.small,
        // A poster's background is as dark as a card of the dark theme.
        borderWidth: isDark ? 1 : 0,
        borderColor: colors.border,
        backgroundColor: colors.border,
    },
    badge: {
        position: 'absolute',
        right: 0,
        bottom: 0,
        paddingHorizontal: space.tight,
        paddingVertical: space.hair,
        borderTopLeftRadius: radius.small,
        backgroundColor: colors.accent,
    },
}));
