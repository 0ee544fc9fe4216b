import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    tile: { padding: space.page, borderRadius: radius.tile, backgroundColor: colors.card },
    primary: { backgroundColor: colors.accent },
    captionBesideEdit: { marginRight: space.wide },
    // Out of the flow, which leaves the full width to the routine's name.
    editButton: { position: 'absolute', top: space.tight, right: space.tight },
}));
