import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, radius }) => ({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: colors.border,
    },
    highlighted: { backgroundColor: colors.accent },
}));
