import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius, fontScale }) => ({
    // Shrinks to `minHeight` when the keyboard opens, which keeps the hint field visible.
    frame: {
        flexGrow: 1,
        minHeight: 120 * fontScale,
        alignItems: 'center',
        justifyContent: 'flex-end',
        padding: space.row,
        borderRadius: radius.tile,
        overflow: 'hidden',
        backgroundColor: colors.media,
    },
    media: { position: 'absolute', inset: 0 },
    caption: {
        paddingHorizontal: space.row,
        paddingVertical: space.tight,
        borderRadius: radius.card,
        backgroundColor: colors.media,
    },
}));
