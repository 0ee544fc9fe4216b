import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Space } from '@src/theme/metrics';
import { Row, Stack } from '../../layout/Stack/Stack';
import { IconButton, type IconButtonProps } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './Card.styles';

interface CardProps {
    /** The accent tab in the top-left corner. */
    label?: string;
    /** Tucked into the top-right corner. */
    actions?: IconButtonProps[];
    /** Makes the body one button, so it should hold no other. */
    onPress?: () => void;
    gap?: Space;
    testID?: string;
    children: ReactNode;
}

export const Card = ({ label, actions, onPress, gap, testID, children }: CardProps) => {
    const styles = useStyles();
    const body = (
        <Stack gap={gap} style={[styles.body, actions && styles.underActions]}>
            {children}
        </Stack>
    );
    return (
        <View style={styles.card} testID={testID}>
            {(label !== undefined || actions) && (
                <Row align="flex-start">
                    {label !== undefined && (
                        <View style={[styles.tab, actions && styles.tabBesideActions]}>
                            <Text variant="label" color="onAccent">
                                {label}
                            </Text>
                        </View>
                    )}
                    {actions && (
                        <Row gap="none" style={styles.actions}>
                            {actions.map((action) => (
                                <IconButton key={action.icon} {...action} />
                            ))}
                        </Row>
                    )}
                </Row>
            )}
            {onPress ? <Touchable onPress={onPress}>{body}</Touchable> : body}
        </View>
    );
};
