import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    total: { paddingBottom: space.small, borderBottomWidth: 1, borderColor: colors.border },
    empty: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.small,
        paddingVertical: space.tight,
        paddingLeft: space.card,
        paddingRight: space.small + space.hair,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: colors.border,
    },
}));
