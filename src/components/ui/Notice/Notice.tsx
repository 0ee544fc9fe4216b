import type { ColorName } from '@src/theme/colors';
import { useTheme } from '@src/theme/theme';
import { Row, Stack } from '../../layout/Stack/Stack';
import { Button, type ButtonProps } from '../Button/Button';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';

const TONES = {
    info: { icon: 'information-circle', ink: 'accentText', fill: 'accentSoft' },
    offline: { icon: 'cloud-offline', ink: 'accentText', fill: 'accentSoft' },
    success: { icon: 'checkmark-circle', ink: 'success', fill: 'successSoft' },
    error: { icon: 'alert-circle', ink: 'danger', fill: 'dangerSoft' },
} satisfies Record<string, { icon: IconName; ink: ColorName; fill: ColorName }>;

interface NoticeProps {
    message: string;
    tone?: keyof typeof TONES;
    icon?: IconName;
    action?: ButtonProps;
}

export const Notice = ({
    message,
    tone = 'info',
    icon = TONES[tone].icon,
    action,
}: NoticeProps) => {
    const { colors, radius, space } = useTheme();
    const { ink, fill } = TONES[tone];
    return (
        <Stack
            gap="small"
            style={{ padding: space.row, borderRadius: radius.card, backgroundColor: colors[fill] }}
        >
            <Row align="flex-start">
                <Icon scalesWithText name={icon} size={18} color={ink} />
                <Text variant="small" grows role={tone === 'error' ? 'alert' : undefined}>
                    {message}
                </Text>
            </Row>
            {action && <Button {...action} />}
        </Stack>
    );
};
