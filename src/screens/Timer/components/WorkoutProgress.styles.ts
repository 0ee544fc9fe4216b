import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, radius }) => ({
    segment: { flex: 1, height: 5, borderRadius: radius.round, backgroundColor: colors.border },
    current: { backgroundColor: colors.work },
    passed: { backgroundColor: colors.accent },
    time: { fontVariant: ['tabular-nums'] },
}));
