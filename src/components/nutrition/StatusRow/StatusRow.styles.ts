import { themed } from '@src/theme/theme';

export const useStyles = themed(({ fontScale }) => ({
    status: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * fontScale },
}));
