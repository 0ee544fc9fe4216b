import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    track: {
        width: 50,
        padding: space.tight,
        borderRadius: radius.round,
        backgroundColor: colors.border,
    },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.outline },
    thumbOn: { backgroundColor: colors.onAccent },
}));
