import type { ReactNode } from 'react';
import type { ColorName } from '@src/theme/colors';
import { Row, Stack } from '../../layout/Stack/Stack';
import { Text } from '../Text/Text';
import { useStyles } from './Figures.styles';

interface FiguresProps {
    figures: { caption: string; value: string; color?: ColorName; footer?: ReactNode }[];
    /** For figures on an accent tile. */
    isOnAccent?: boolean;
}

/** Figures in captioned columns. */
export const Figures = ({ figures, isOnAccent }: FiguresProps) => {
    const styles = useStyles();
    return (
        <Row wraps gap="row" align="flex-start">
            {figures.map(({ caption, value, color, footer }) => (
                <Stack key={caption} gap="none" accessible style={styles.figure}>
                    <Text
                        variant="subheading"

                        color={isOnAccent ? 'onAccent' : color}
                    >
                        {value}
                    </Text>
                    <Text
                        variant="caption"

                        color={isOnAccent ? 'onAccent' : 'muted'}
                    >
                        {caption}
                    </Text>
                    {footer}
                </Stack>
            ))}
        </Row>
    );
};
