import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, radius }) => ({
    adjustButton: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: colors.card,
    },
}));
