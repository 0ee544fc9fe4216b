import { themed } from '@src/theme/theme';

export const useStyles = themed(({ space, isLargeText }) => ({
    portions: { gap: isLargeText ? space.row : space.hair },
    portion: isLargeText ? {} : { flexDirection: 'row', gap: space.small },
    name: isLargeText ? {} : { flex: 1 },
    amount: isLargeText ? {} : { maxWidth: '55%', textAlign: 'right' },
}));
