import { themed } from '@src/theme/theme';

export const useStyles = themed(() => ({
    video: { position: 'absolute', width: '100%', height: '100%' },
}));
