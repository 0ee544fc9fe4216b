import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, radius }) => ({
    stepper: { borderRadius: radius.round, backgroundColor: colors.card },
    value: { flex: 1, justifyContent: 'center' },
}));
