import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    card: {
        minHeight: 56,
        paddingHorizontal: space.card,
        paddingVertical: space.small,
        borderRadius: radius.card,
        backgroundColor: colors.card,
    },
}));
