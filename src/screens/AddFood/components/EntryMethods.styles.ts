import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    tile: {
        flexGrow: 1,
        flexShrink: 1,
        alignItems: 'center',
        gap: space.hair,
        padding: space.small,
        borderRadius: radius.card,
        backgroundColor: colors.card,
    },
}));
