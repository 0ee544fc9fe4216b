import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    tile: {
        gap: space.row,
        padding: space.page,
        borderRadius: radius.tile,
        backgroundColor: colors.accent,
    },
}));
