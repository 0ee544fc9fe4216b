import { themed } from '@src/theme/theme';

export const useStyles = themed(({ space }) => ({
    title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.tight },
}));
