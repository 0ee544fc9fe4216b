import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@src/theme/colors';
import { useTheme } from '@src/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

export const Icon = ({ name, size = 22, color = 'text' }: IconProps) => (
    <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />
);
