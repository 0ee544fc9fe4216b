import { themed } from '@src/theme/theme';

export const useStyles = themed(({ space, hasShortLines }) => ({
    page: { flex: 1 },
    header: { paddingLeft: space.tight, paddingRight: space.page, paddingVertical: space.tight },
    titleGroup: {
        flex: 1,
        flexDirection: hasShortLines ? 'column' : 'row',
        alignItems: hasShortLines ? 'flex-start' : 'center',
        justifyContent: 'space-between',
        gap: space.tight,
    },
}));
