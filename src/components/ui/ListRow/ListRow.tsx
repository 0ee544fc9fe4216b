import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@src/theme/colors';
import { useTheme } from '@src/theme/theme';
import { Row, Stack } from '../../layout/Stack/Stack';
import { Icon, type IconName } from '../Icon/Icon';
import { IconButton, type IconButtonProps } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './ListRow.styles';

/** Beside a thumbnail or a button, larger text would break long words. */
const NARROW_TEXT_MAX_SCALE = 1.6;

interface ListRowProps {
    title: string;
    detail?: string;
    /** A figure or current choice, at the right. */
    value?: string;
    icon?: IconName;
    color?: ColorName;
    leading?: ReactNode;
    /** Replaces the chevron or tick; `null` shows nothing. */
    trailing?: ReactNode;
    /** Buttons of their own, beside the row. */
    actions?: IconButtonProps[];
    onPress?: () => void;
    role?: 'button' | 'switch' | 'checkbox' | 'radio' | 'link';
    isChecked?: boolean;
    isDisabled?: boolean;
}

export const ListRow = ({
    title,
    detail,
    value,
    icon,
    color,
    leading,
    trailing,
    actions,
    onPress,
    role,
    isChecked,
    isDisabled,
}: ListRowProps) => {
    const styles = useStyles();
    // With large text, a value column would leave too little width for the title.
    const { isLargeText } = useTheme();
    const detailText = isLargeText ? compact([detail, value]).join(' · ') : detail;
    const maxScale = leading || actions ? NARROW_TEXT_MAX_SCALE : undefined;
    const mark =
        isChecked === undefined ? (
            onPress && !actions && <Icon name="chevron-forward" size={18} color="muted" />
        ) : (
            <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                color={isChecked ? 'accentText' : 'outline'}
            />
        );
    const content = (
        <>
            {icon ? <Icon name={icon} color={color ?? 'muted'} /> : leading}
            <Stack gap="none" grows>
                <Text variant="strong" color={color} maxScale={maxScale}>
                    {title}
                </Text>
                {!!detailText && (
                    <Text variant="small" color="muted" maxScale={maxScale}>
                        {detailText}
                    </Text>
                )}
            </Stack>
            {!!value && !isLargeText && (
                <Text variant="small" color="muted" align="right" style={styles.value}>
                    {value}
                </Text>
            )}
            {trailing === undefined ? mark : trailing}
        </>
    );
    return (
        <Row gap="none">
            {onPress ? (
                <Touchable
                    role={role}
                    aria-checked={isChecked}
                    disabled={isDisabled}
                    onPress={onPress}
                    style={styles.row}
                >
                    {content}
                </Touchable>
            ) : (
                <View style={styles.row}>{content}</View>
            )}
            {actions?.map((action) => (
                <IconButton key={action.icon} {...action} />
            ))}
        </Row>
    );
};
