import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, radius }) => ({
    grade: {
        width: 28,
        height: 28,
        justifyContent: 'center',
        borderRadius: radius.small,
        backgroundColor: colors.border,
    },
    selectedGrade: { width: 40, height: 40, borderRadius: radius.card },
}));
