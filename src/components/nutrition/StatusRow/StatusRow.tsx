import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '../../layout/Stack/Stack';
import { useStyles } from './StatusRow.styles';

/** `button` is beside `children`, and wraps below them if the row is too narrow. */
export const StatusRow = ({ button, children }: { button: ReactNode; children: ReactNode }) => {
    const styles = useStyles();
    return (
        <Row wraps gap="row">
            <Stack gap="tight" style={styles.status}>
                {children}
            </Stack>
            <View style={styles.button}>{button}</View>
        </Row>
    );
};
