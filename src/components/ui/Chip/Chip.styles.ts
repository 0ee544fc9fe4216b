import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.tight + space.hair,
        maxWidth: '100%',
        paddingHorizontal: space.card,
        paddingVertical: space.tight,
        borderRadius: radius.control,
        backgroundColor: colors.border,
    },
    selected: { backgroundColor: colors.accent },
}));
