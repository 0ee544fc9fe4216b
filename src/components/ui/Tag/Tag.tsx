import type { ColorName } from '@src/theme/colors';
import { useTheme } from '@src/theme/theme';
import { Row } from '../../layout/Stack/Stack';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './Tag.styles';

interface TagProps {
    label: string;
    icon?: IconName;
    color?: ColorName;
    fill?: ColorName;
    maxScale?: number;
}

/** A small label that cannot be tapped. */
export const Tag = ({
    label,
    icon,
    color = 'accentText',
    fill = 'accentSoft',
    maxScale,
}: TagProps) => (
    <Row gap="tight" style={[useStyles().tag, { backgroundColor: useTheme().colors[fill] }]}>
        {icon && <Icon name={icon} size={14} color={color} scalesWithText={!maxScale} />}
        <Text variant="label" color={color} maxScale={maxScale}>
            {label}
        </Text>
    </Row>
);
