import { themed } from '@src/theme/theme';

export const useStyles = themed(({ space }) => ({
    page: { flex: 1 },
    header: { paddingLeft: space.tight, paddingRight: space.page, paddingVertical: space.tight },
}));
