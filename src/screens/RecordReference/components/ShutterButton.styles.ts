import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, radius }) => ({
    ring: {
        width: 72,
        height: 72,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        borderWidth: 4,
        borderColor: colors.onMedia,
    },
    start: { width: 56, height: 56, borderRadius: radius.round, backgroundColor: colors.recording },
    stop: { width: 30, height: 30, borderRadius: radius.small, backgroundColor: colors.recording },
}));
