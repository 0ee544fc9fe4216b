import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius, fontScale }) => ({
    frame: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.block },
    badge: { padding: space.page, borderRadius: radius.round, backgroundColor: colors.accentSoft },
    words: { width: '100%', maxWidth: 340 * fontScale },
}));
