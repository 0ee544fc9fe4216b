import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@src/theme/colors';
import { useTheme } from '@src/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const MAX_ICON_SCALE = 1.4;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
    /** Grows with enlarged text. Not for an icon inside a shape of fixed size. */
    scalesWithText?: boolean;
}

export const Icon = ({ name, size = 22, color = 'text', scalesWithText }: IconProps) => {
    const { colors, fontScale } = useTheme();
    const scale = scalesWithText ? Math.min(fontScale, MAX_ICON_SCALE) : 1;
    return <Ionicons name={name} size={size * scale} color={colors[color]} aria-hidden />;
};
