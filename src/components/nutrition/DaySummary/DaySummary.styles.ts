import { themed } from '@src/theme/theme';

export const useStyles = themed(({ fontScale }) => ({
    bars: { flexGrow: 1, flexShrink: 1, flexBasis: 140 * fontScale },
}));
