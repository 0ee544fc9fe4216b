import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '@src/theme/metrics';

interface StackProps extends ViewProps {
    gap?: Space;
    align?: ViewStyle['alignItems'];
    justify?: ViewStyle['justifyContent'];
    /** Takes the free space of its parent. */
    grows?: boolean;
}

export const Stack = ({ gap = 'row', align, justify, grows, style, ...props }: StackProps) => (
    <View
        style={[
            { gap: space[gap], alignItems: align, justifyContent: justify },
            grows && { flex: 1 },
            style,
        ]}
        {...props}
    />
);

export const Row = ({ wraps, style, ...props }: StackProps & { wraps?: boolean }) => (
    <Stack
        gap="small"
        align="center"
        style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
        {...props}
    />
);
