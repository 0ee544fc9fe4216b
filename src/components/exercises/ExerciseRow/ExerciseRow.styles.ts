import { StyleSheet } from 'react-native';
import { themed } from '@src/theme/theme';

export const useStyles = themed(({ colors, radius }) => ({
    checkmark: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.small,
        backgroundColor: colors.accent,
    },
}));
