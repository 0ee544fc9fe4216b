import { clamp } from 'es-toolkit';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '@src/components/ui/Icon/Icon';
import { Text } from '@src/components/ui/Text/Text';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import type { ColorName } from '@src/theme/colors';
import { TARGET_SIZE } from '@src/theme/metrics';
import { MAX_TEXT_SCALE } from '@src/theme/textScale';
import { useTheme } from '@src/theme/theme';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { useStyles } from './RoundControl.styles';

const DIAMETERS = { regular: { main: 76, side: 52 }, short: { main: 56, side: TARGET_SIZE } };
/** The window width that the five longest captions fill at the default text size. */
const CAPTION_ROW_WIDTH = 320;

export interface Control {
    icon: IconName;
    label: string;
    onPress: () => void;
    isDisabled?: boolean;
}

interface RoundControlProps extends Control {
    /** Makes this the large main control, filled with this colour. */
    mainColor?: ColorName;
}

export const RoundControl = ({
    icon,
    label,
    onPress,
    isDisabled,
    mainColor,
}: RoundControlProps) => {
    const { colors } = useTheme();
    const styles = useStyles();
    const { width } = useWindowDimensions();
    const maxCaptionScale = clamp(width / CAPTION_ROW_WIDTH, 1, MAX_TEXT_SCALE);
    const diameters = useIsShortScreen() ? DIAMETERS.short : DIAMETERS.regular;
    const diameter = mainColor ? diameters.main : diameters.side;
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.control, { flex: diameter }]}
        >
            <View
                style={[
                    styles.circle,
                    {
                        width: diameter,
                        height: diameter,
                        backgroundColor: colors[mainColor ?? 'border'],
                    },
                ]}
            >
                <Icon name={icon} size={diameter * 0.42} color={mainColor ? 'onAccent' : 'text'} />
            </View>
            <Text variant="micro" color="muted" numberOfLines={1} maxScale={maxCaptionScale}>
                {label}
            </Text>
        </Touchable>
    );
};
