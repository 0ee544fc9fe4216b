import type { ReactNode } from 'react';
import { Row, Stack } from '../../layout/Stack/Stack';
import { Icon } from '../../ui/Icon/Icon';
import { Text } from '../../ui/Text/Text';
import { Touchable } from '../../ui/Touchable/Touchable';
import { useStyles } from './OptionTile.styles';

interface OptionTileProps {
    title: string;
    detail: string;
    tag?: ReactNode;
    isSelected: boolean;
    onPress: () => void;
}

/** A radio button with a description. Render it inside a `radiogroup`. */
export const OptionTile = ({ title, detail, tag, isSelected, onPress }: OptionTileProps) => {
    const styles = useStyles();
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.tile, isSelected && styles.selected]}
        >
            <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                color={isSelected ? 'accentText' : 'outline'}
            />
            <Row wraps grows justify="space-between">
                <Stack gap="none" style={styles.text}>
                    <Text variant="strong">{title}</Text>
                    <Text variant="small" color="muted">
                        {detail}
                    </Text>
                </Stack>
                {tag}
            </Row>
        </Touchable>
    );
};
