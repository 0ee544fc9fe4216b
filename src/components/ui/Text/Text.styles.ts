import { themed } from '@src/theme/theme';

export const useStyles = themed(() => ({ text: { flexShrink: 1 }, grows: { flex: 1 } }));
