import { themed } from '@src/theme/theme';

const BADGE_SIZE = 60;

export const useStyles = themed(({ colors, space, radius, fontScale }) => ({
    frame: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.block },
    badge: {
        width: BADGE_SIZE,
        height: BADGE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: colors.accentSoft,
    },
    words: { width: '100%', maxWidth: 340 * fontScale },
}));
