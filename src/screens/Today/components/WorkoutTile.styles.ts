import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    tile: { padding: space.page, borderRadius: radius.tile, backgroundColor: colors.card },
    primary: { backgroundColor: colors.accent },
}));
