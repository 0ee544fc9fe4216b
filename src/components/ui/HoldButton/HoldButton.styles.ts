import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    button: {
        minHeight: 52,
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: colors.accent,
        overflow: 'hidden',
    },
    wash: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.wash },
    label: { padding: space.card },
}));
