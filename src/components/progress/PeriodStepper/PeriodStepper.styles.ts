import { themed } from '@src/theme/theme';

export const useStyles = themed(({ space, hasShortLines }) => ({
    // A long title wraps under the buttons, so that they do not move between presses.
    stepper: { flexWrap: hasShortLines ? 'wrap-reverse' : 'nowrap', justifyContent: 'flex-end' },
    title: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.tight,
    },
}));
