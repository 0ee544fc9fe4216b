import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@src/theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '@src/theme/metrics';
import { fitScaleToLine, getMaxScale, MAX_TEXT_SCALE } from '@src/theme/textScale';
import { useTheme } from '@src/theme/theme';
import { useStyles } from './Text.styles';

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: 'left' | 'center' | 'right';
    /** Takes the free width of its row. */
    grows?: boolean;
    /** Caps enlarged text inside a shape that cannot grow. */
    maxScale?: number;
    /** The width that the longest word of enlarged text must fit in. Defaults to a card's line. */
    lineWidth?: number;
}

const LINE_HEIGHT = 1.3;

export const Text = ({
    variant = 'body',
    color = 'text',
    align,
    grows,
    maxScale,
    lineWidth,
    style,
    ...props
}: TextProps) => {
    const { colors, textScale, fontScale, isLargeText, cardLineWidth } = useTheme();
    const styles = useStyles();
    const { fontWeight, fontSize: baseSize } = TEXT_VARIANTS[variant];
    const defaultMaxScale =
        isLargeText && typeof props.children === 'string'
            ? fitScaleToLine(props.children, variant, lineWidth ?? cardLineWidth)
            : getMaxScale(variant);
    const scaleLimit = maxScale ?? defaultMaxScale;
    // Android does not apply `maxFontSizeMultiplier` to `lineHeight`, so a lower limit is applied here.
    const isCapped = fontScale > scaleLimit;
    const fontSize = baseSize * (isCapped ? scaleLimit : textScale);
    return (
        <NativeText
            allowFontScaling={!isCapped}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={[
                styles.text,
                {
                    fontSize,
                    fontWeight,
                    lineHeight: Math.round(fontSize * LINE_HEIGHT),
                    color: colors[color],
                    textAlign: align,
                },
                grows && styles.grows,
                style,
            ]}
            {...props}
        />
    );
};
