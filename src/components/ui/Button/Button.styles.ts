import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, space, radius }) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.small,
        minHeight: 48,
        maxWidth: '100%',
        paddingVertical: space.small,
        paddingHorizontal: space.page,
        borderRadius: radius.control,
    },
    primary: { backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.border },
    quiet: { paddingHorizontal: space.small },
    danger: { backgroundColor: colors.dangerSoft },
    ink: { backgroundColor: colors.onAccent },
    grows: { flexGrow: 1, flexShrink: 1 },
}));
