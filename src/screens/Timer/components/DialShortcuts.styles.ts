import { themed } from '@src/theme/theme';

export const useStyles = themed(() => ({
    topLeft: { position: 'absolute', top: 0, left: 0 },
    topRight: { position: 'absolute', top: 0, right: 0 },
}));
