import { themed } from '@src/theme/theme';

// The status takes nearly all the free width of a shared line. A wrapped button fills its own line.
export const useStyles = themed(({ fontScale }) => ({
    status: { flexGrow: 100, flexShrink: 1, flexBasis: 120 * fontScale },
    button: { flexGrow: 1, maxWidth: '100%' },
}));
