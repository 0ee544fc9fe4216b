import { CONTENT_MAX_WIDTH } from '@src/theme/metrics';
import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius, hasShortLines }) => ({
    // Taps pass through to the page, except on the action.
    toast: {
        width: '92%',
        maxWidth: CONTENT_MAX_WIDTH,
        paddingLeft: space.page,
        borderRadius: radius.dialog,
        backgroundColor: colors.text,
        pointerEvents: 'box-none',
    },
    message: {
        minWidth: hasShortLines ? '100%' : 0,
        paddingVertical: space.card,
        paddingRight: space.small,
        pointerEvents: 'none',
    },
    action: {
        marginTop: hasShortLines ? -space.block : 0,
        justifyContent: 'center',
        paddingHorizontal: space.page,
    },
    actionLabel: { textDecorationLine: 'underline' },
}));
