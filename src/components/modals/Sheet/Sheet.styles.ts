import { CONTENT_MAX_WIDTH } from '@src/theme/metrics';
import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    frame: { flex: 1, backgroundColor: colors.scrim },
    outside: { flexGrow: 1, minHeight: space.block, outlineWidth: 0, outlineStyle: 'solid' },
    sheet: {
        flexShrink: 1,
        width: '100%',
        maxWidth: CONTENT_MAX_WIDTH,
        alignSelf: 'center',
        borderTopLeftRadius: radius.tile,
        borderTopRightRadius: radius.tile,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: colors.border,
        backgroundColor: colors.sheet,
    },
    header: { paddingLeft: space.page, paddingRight: space.tight, paddingVertical: space.small },
    scroller: { flexGrow: 0 },
    content: { gap: space.row, padding: space.page, paddingTop: space.hair },
    footer: { paddingHorizontal: space.page, paddingTop: space.small, paddingBottom: space.page },
}));
