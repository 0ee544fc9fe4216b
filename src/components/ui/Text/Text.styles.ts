import { themed } from '@src/theme/theme';

export const useStyles = themed(() => ({
    // Yoga can shrink a text below its longest word. `minWidth` makes a browser do the same.
    text: { flexShrink: 1, minWidth: 0 },
    grows: { flex: 1 },
}));
