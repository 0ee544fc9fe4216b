import { useFormContext } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@src/theme/colors';
import { useTheme } from '@src/theme/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './Button.styles';

/** With `hasShortLines`, an icon would make a longer label wrap. */
const MAX_LABEL_LENGTH_WITH_ICON = 12;

const INKS = {
    primary: 'onAccent',
    secondary: 'text',
    quiet: 'accentText',
    danger: 'danger',
    /** For use on an accent tile. */
    ink: 'accent',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof INKS;
    icon?: IconName;
    /** A fuller name for screen readers, which should contain the label. */
    spokenLabel?: string;
    /** Checks the fields of its page or sheet first, and goes to the first wrong one. */
    submits?: boolean;
    /** Shares its row with its neighbours. */
    grows?: boolean;
    repeats?: boolean;
    isBusy?: boolean;
    isDisabled?: boolean;
}

export const Button = ({
    label,
    onPress,
    variant = 'primary',
    icon,
    spokenLabel,
    submits,
    grows,
    repeats,
    isBusy,
    isDisabled,
}: ButtonProps) => {
    const styles = useStyles();
    const { colors, hasShortLines } = useTheme();
    const form = useFormContext();
    const ink = INKS[variant];
    const isIconHidden = hasShortLines && label.length > MAX_LABEL_LENGTH_WITH_ICON;
    return (
        <Touchable
            aria-label={spokenLabel ?? label}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            repeats={repeats}
            onPress={submits ? () => void form.handleSubmit(() => onPress())() : onPress}
            style={[styles.button, styles[variant], grows && styles.grows]}
        >
            {isBusy ? (
                <ActivityIndicator color={colors[ink]} aria-hidden />
            ) : (
                icon && !isIconHidden && <Icon scalesWithText name={icon} size={18} color={ink} />
            )}
            <Text variant="button" color={ink} align="center">
                {label}
            </Text>
        </Touchable>
    );
};
