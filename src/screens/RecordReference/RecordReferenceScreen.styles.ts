import { CONTENT_MAX_WIDTH } from '@src/theme/metrics';
import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, radius, space }) => ({
    content: {
        flexGrow: 1,
        gap: space.row,
        width: '100%',
        maxWidth: CONTENT_MAX_WIDTH,
        alignSelf: 'center',
        paddingHorizontal: space.page,
        paddingBottom: space.row,
    },
    viewfinder: {
        flex: 1,
        minHeight: 240,
        overflow: 'hidden',
        borderRadius: radius.tile,
        backgroundColor: colors.media,
    },
    overlay: { position: 'absolute', inset: 0, alignItems: 'center', padding: space.row },
    countdownOverlay: { justifyContent: 'center', backgroundColor: colors.scrim },
    countdownDigits: { fontSize: 140, lineHeight: 160 },
}));
