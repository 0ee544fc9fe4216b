import { themed } from '@src/theme/theme';

export const useStyles = themed(({ space }) => ({
    content: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
    phase: { alignItems: 'center', marginTop: -space.page },
    digits: { fontWeight: '800', fontVariant: ['tabular-nums'] },
}));
