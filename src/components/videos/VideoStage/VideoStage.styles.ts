import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, radius, space, hasShortLines }) => ({
    stage: { backgroundColor: colors.media, overflow: 'hidden' },
    rounded: { borderRadius: radius.tile },
    pane: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    message: { padding: space.row },
    controls: { paddingLeft: space.card, paddingRight: space.tight, paddingVertical: space.hair },
    caption: { flexGrow: 1, flexBasis: hasShortLines ? '100%' : 0 },
    speed: { alignItems: 'center', justifyContent: 'center' },
}));
