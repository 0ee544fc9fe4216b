import { themed } from '@src/theme/theme';

export const useStyles = themed(({ isLargeText }) => ({
    // Large text wraps the figures, so a minimum width aligns them in two columns.
    figure: isLargeText ? { minWidth: '47%', maxWidth: '100%' } : { flexGrow: 1, flexShrink: 1 },
}));
