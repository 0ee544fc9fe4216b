import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    drawing: { height: 96, paddingLeft: space.wide },
    sleeve: {
        position: 'absolute',
        left: 0,
        right: 0,
        height: 10,
        borderRadius: radius.round,
        backgroundColor: colors.outline,
    },
    collar: { width: 10, height: 28, borderRadius: space.hair, backgroundColor: colors.outline },
    plate: {
        width: 32,
        flexShrink: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.small,
        backgroundColor: colors.accent,
    },
}));
