import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    tile: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.row,
        padding: space.row,
        borderRadius: radius.card,
        borderWidth: 2,
        borderColor: colors.border,
    },
    selected: { borderColor: colors.accent },
    text: { flexShrink: 1, maxWidth: '100%' },
}));
