import { TARGET_SIZE } from '@src/theme/metrics';
import { themed } from '@src/theme/theme';

export const useStyles = themed(({ space, hasShortLines }) => ({
    row: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.row,
        minHeight: TARGET_SIZE,
        paddingVertical: hasShortLines ? space.small : space.tight,
    },
    value: { maxWidth: '40%' },
    actions: { flexDirection: hasShortLines ? 'column' : 'row' },
}));
