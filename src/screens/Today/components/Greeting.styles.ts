import { themed } from '@src/theme/theme';

export const useStyles = themed(() => ({
    heading: { flexShrink: 1 },
    streak: { justifyContent: 'center' },
}));
