import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { IconButton } from '@src/components/ui/IconButton/IconButton';
import { Text } from '@src/components/ui/Text/Text';
import { PORTION_FACTOR } from '@src/core/ai/photo';
import { useFormat } from '@src/i18n/format';
import { TARGET_SIZE } from '@src/theme/metrics';
import { useTheme } from '@src/theme/theme';

export const PortionSlider = ({
    factor,
    onChange,
}: {
    factor: number;
    onChange: (factor: number) => void;
}) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { colors } = useTheme();
    const { min, max, step } = PORTION_FACTOR;
    const label = t('ai.photo.portion');
    const factorText = `${format.number(factor, 2)}×`;

    return (
        <Stack gap="tight">
            <Row>
                <Text variant="label" color="muted" grows>
                    {label}
                </Text>
                <Text variant="subheading">{factorText}</Text>
            </Row>
            <Row>
                <IconButton
                    repeats
                    icon="remove"
                    fill="border"
                    label={t('common.field.decrease', { label })}
                    isDisabled={factor <= min}
                    onPress={() => onChange(factor - step)}
                />
                {/* The accessibility values are percentages because native views accept only integers. */}
                <Slider
                    tapToSeek
                    aria-label={label}
                    aria-valuemin={min * 100}
                    aria-valuemax={max * 100}
                    aria-valuenow={factor * 100}
                    aria-valuetext={factorText}
                    minimumValue={min}
                    maximumValue={max}
                    step={step}
                    value={factor}
                    onValueChange={onChange}
                    minimumTrackTintColor={colors.accent}
                    maximumTrackTintColor={colors.outline}
                    thumbTintColor={colors.accentText}
                    style={{ flex: 1, height: TARGET_SIZE }}
                />
                <IconButton
                    repeats
                    icon="add"
                    fill="border"
                    label={t('common.field.increase', { label })}
                    isDisabled={factor >= max}
                    onPress={() => onChange(factor + step)}
                />
            </Row>
        </Stack>
    );
};
