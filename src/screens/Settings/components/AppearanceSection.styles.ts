import { themed } from '@src/theme/theme';

export const useStyles = themed(({ radius }) => ({
    swatch: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
}));
