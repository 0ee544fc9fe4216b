import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    // It shrinks to `minHeight` when the keyboard opens, which keeps the digits field visible.
    viewfinder: {
        flexGrow: 1,
        minHeight: 120,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.tile,
        overflow: 'hidden',
        backgroundColor: colors.media,
    },
    camera: { position: 'absolute', inset: 0 },
    reticle: {
        width: '78%',
        height: '45%',
        maxHeight: 170,
        borderWidth: 3,
        borderRadius: radius.tile,
        borderColor: colors.accent,
    },
    hint: {
        position: 'absolute',
        bottom: space.row,
        maxWidth: '92%',
        paddingHorizontal: space.row,
        paddingVertical: space.tight,
        borderRadius: radius.card,
        backgroundColor: colors.media,
    },
    torch: { position: 'absolute', top: space.small, right: space.small },
}));
