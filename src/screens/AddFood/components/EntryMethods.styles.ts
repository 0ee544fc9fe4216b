import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    scroller: { flexGrow: 0, marginHorizontal: -space.page },
    tiles: { flexGrow: 1, gap: space.tight + space.hair, paddingHorizontal: space.page },
    tile: {
        flexGrow: 1,
        minWidth: 52,
        alignItems: 'center',
        gap: space.hair,
        padding: space.small,
        borderRadius: radius.card,
        backgroundColor: colors.card,
    },
}));
