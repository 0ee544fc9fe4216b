import { TARGET_SIZE } from '@src/theme/metrics';
import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space }) => ({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        borderRadius: TARGET_SIZE / 2,
        backgroundColor: colors.border,
    },
    segment: {
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: 'center',
        paddingHorizontal: space.small,
        borderRadius: TARGET_SIZE / 2,
    },
    selected: { backgroundColor: colors.accent },
}));
