import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, radius }) => ({
    track: {
        height: 6,
        borderRadius: radius.round,
        backgroundColor: colors.border,
        overflow: 'hidden',
    },
    fill: { height: '100%', borderRadius: radius.round },
}));
