import { themed } from '@src/theme/theme';

export const useStyles = themed(() => ({
    content: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
    digits: { fontWeight: '800', fontVariant: ['tabular-nums'] },
}));
