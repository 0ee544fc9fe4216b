import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@src/theme/colors';
import { useTheme } from '@src/theme/theme';
import { Row } from '../../layout/Stack/Stack';
import { Icon, type IconName } from '../Icon/Icon';
import { IconButton, type IconButtonProps } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './ListRow.styles';
import { ListRowText } from './ListRowText';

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
    isExpanded?: boolean;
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
    isExpanded,
    isDisabled,
}: ListRowProps) => {
    const styles = useStyles();
    const { isLargeText, hasShortLines } = useTheme();
    // With large text, a value column would leave too little width for the title.
    const detailText = isLargeText ? compact([detail, value]).join('\u00a0· ') : detail;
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
            {!hasShortLines && (icon ? <Icon name={icon} color={color ?? 'muted'} /> : leading)}
            <ListRowText
                title={title}
                detail={detailText}
                color={color}
                detailLeading={hasShortLines && leading}
            />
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
                    aria-expanded={isExpanded}
                    disabled={isDisabled}
                    onPress={onPress}
                    style={styles.row}
                >
                    {content}
                </Touchable>
            ) : (
                <View style={styles.row}>{content}</View>
            )}
            {actions && (
                <View style={styles.actions}>
                    {actions.map((action) => (
                        <IconButton key={action.icon} {...action} />
                    ))}
                </View>
            )}
        </Row>
    );
};
