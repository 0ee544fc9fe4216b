import { themed } from '@src/theme/theme';

export const useStyles = themed(() => ({
    centre: { position: 'absolute', inset: '12%', alignItems: 'center', justifyContent: 'center' },
}));
