import type { ReactNode } from 'react';
import { useTheme } from '@src/theme/theme';
import { Row, Stack } from '../../layout/Stack/Stack';
import { useStyles } from './StatusRow.styles';

/** `button` is beside `children`, and wraps below them if the row is too narrow. */
export const StatusRow = ({ button, children }: { button: ReactNode; children: ReactNode }) => {
    const styles = useStyles();
    if (useTheme().hasShortLines) {
        return (
            <Stack>
                <Stack gap="tight">{children}</Stack>
                {button}
            </Stack>
        );
    }
    return (
        <Row wraps gap="row">
            <Stack gap="tight" style={styles.status}>
                {children}
            </Stack>
            {button}
        </Row>
    );
};
