import { CONTENT_MAX_WIDTH } from '@src/theme/metrics';
import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space }) => ({
    page: { flex: 1, backgroundColor: colors.page },
    fill: { flex: 1 },
    column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
    header: {
        gap: space.small,
        paddingHorizontal: space.page,
        paddingTop: space.row,
        paddingBottom: space.tight,
    },
    content: { flexGrow: 1, gap: space.block, padding: space.page },
    footer: { paddingHorizontal: space.page, paddingVertical: space.row },
}));
