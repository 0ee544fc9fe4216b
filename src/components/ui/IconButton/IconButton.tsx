import type { ColorName } from '@src/theme/colors';
import { useTheme } from '@src/theme/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './IconButton.styles';

export interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    color?: ColorName;
    fill?: ColorName;
    repeats?: boolean;
    isDisabled?: boolean;
}

export const IconButton = ({
    icon,
    label,
    onPress,
    color,
    fill,
    repeats,
    isDisabled,
}: IconButtonProps) => {
    const styles = useStyles();
    const { colors } = useTheme();
    return (
        <Touchable
            aria-label={label}
            onPress={onPress}
            repeats={repeats}
            disabled={isDisabled}
            style={[styles.button, fill && { backgroundColor: colors[fill] }]}
        >
            <Icon
                scalesWithText
                name={icon}
                color={color ?? (fill === 'accent' ? 'onAccent' : 'text')}
            />
        </Touchable>
    );
};
