import { themed } from '@src/theme/theme';

const STEP_NUMBER_SIZE = 22;

export const useStyles = themed(({ colors, radius, fontScale }) => ({
    stepNumber: {
        minWidth: STEP_NUMBER_SIZE * fontScale,
        height: STEP_NUMBER_SIZE * fontScale,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: colors.border,
    },
}));
