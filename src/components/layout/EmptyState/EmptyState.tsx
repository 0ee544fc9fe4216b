import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon/Icon';
import { Text } from '../../ui/Text/Text';
import { Row, Stack } from '../Stack/Stack';
import { useStyles } from './EmptyState.styles';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    message?: string;
    /** Buttons that say what to do next. */
    children?: ReactNode;
}

/** Centred in the free height of its parent. */
export const EmptyState = ({ icon, title, message, children }: EmptyStateProps) => {
    const styles = useStyles();
    return (
        <Stack gap="page" align="center" style={styles.frame}>
            <View style={styles.badge}>
                <Icon name={icon} size={28} color="accentText" />
            </View>
            <Stack gap="tight" style={styles.words}>
                <Text variant="subheading" align="center" role="heading">
                    {title}
                </Text>
                {message !== undefined && (
                    <Text variant="small" color="muted" align="center">
                        {message}
                    </Text>
                )}
            </Stack>
            {!!children && (
                <Row wraps justify="center" style={styles.words}>
                    {children}
                </Row>
            )}
        </Stack>
    );
};
