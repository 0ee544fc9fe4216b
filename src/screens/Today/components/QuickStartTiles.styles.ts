import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    tile: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.small,
        padding: space.card,
        borderRadius: radius.tile,
        backgroundColor: colors.card,
    },
}));
