import { themed } from '@src/theme/theme';

export const useStyles = themed(({ radius }) => ({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
}));
