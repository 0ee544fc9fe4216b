import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, radius, space }) => ({
    stage: { backgroundColor: colors.media, overflow: 'hidden' },
    rounded: { borderRadius: radius.tile },
    pane: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    message: { padding: space.row },
    controls: { paddingLeft: space.card, paddingRight: space.tight, paddingVertical: space.hair },
    speed: { alignItems: 'center', justifyContent: 'center' },
}));
