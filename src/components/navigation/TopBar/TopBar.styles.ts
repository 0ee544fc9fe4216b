import { TARGET_SIZE } from '@src/theme/metrics';
import { themed } from '@src/theme/theme';

export const TAB_HEIGHT = 50;
export const TAB_MAX_WIDTH = 420;
export const SHOULDER_WIDTH = 52;

export const useStyles = themed(({ colors, space }) => ({
    band: { backgroundColor: colors.accent },
    bar: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        height: TAB_HEIGHT,
        paddingHorizontal: space.tight,
    },
    side: { flexDirection: 'row', alignItems: 'center', minWidth: TARGET_SIZE },
    // The thin ends of the shoulders pass over the icons' corners.
    tab: {
        flex: 1,
        flexDirection: 'row',
        maxWidth: TAB_MAX_WIDTH,
        marginHorizontal: -space.small,
        pointerEvents: 'none',
    },
    // The overlap hides seams between the three pieces.
    plate: {
        flex: 1,
        zIndex: 1,
        justifyContent: 'center',
        marginHorizontal: -1,
        backgroundColor: colors.accent,
    },
    // Extends over the shoulders, to leave more width for a long title.
    titleBox: { marginHorizontal: -space.page },
    title: { fontWeight: '700' },
}));
