import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './Chip.styles';

interface ChipProps {
    label: string;
    onPress: () => void;
    role?: 'button' | 'radio' | 'checkbox';
    isSelected?: boolean;
    icon?: IconName;
    spokenLabel?: string;
    /** Counts every tap of a chip that cycles through values. */
    repeats?: boolean;
}

export const Chip = ({
    label,
    onPress,
    role = 'button',
    isSelected = false,
    icon,
    spokenLabel,
    repeats,
}: ChipProps) => {
    const styles = useStyles();
    const ink = isSelected ? 'onAccent' : 'text';
    return (
        <Touchable
            role={role}
            aria-checked={role === 'button' ? undefined : isSelected}
            aria-label={spokenLabel ?? label}
            repeats={repeats}
            onPress={onPress}
            style={[styles.chip, isSelected && styles.selected]}
        >
            {icon && <Icon scalesWithText name={icon} size={16} color={ink} />}
            <Text variant="button" color={ink} align="center">
                {label}
            </Text>
        </Touchable>
    );
};
