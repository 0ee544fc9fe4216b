import { themed } from '@src/theme/theme';

export const useStyles = themed(({ space, radius }) => ({
    control: { alignItems: 'center', gap: space.tight },
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
}));
