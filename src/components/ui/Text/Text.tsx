import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@src/theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '@src/theme/metrics';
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
}

const LINE_HEIGHT = 1.3;
/** As in the system's own text styles, large headings grow less than body text. */
const DEFAULT_MAX_SCALES: Partial<Record<TextVariant, number>> = { display: 1.5, title: 1.7 };

export const Text = ({
    variant = 'body',
    color = 'text',
    align,
    grows,
    maxScale = DEFAULT_MAX_SCALES[variant],
    style,
    ...props
}: TextProps) => {
    const { colors, textScale } = useTheme();
    const styles = useStyles();
    const { fontWeight, fontSize: baseSize } = TEXT_VARIANTS[variant];
    const fontSize = baseSize * Math.min(textScale, maxScale ?? Infinity);
    return (
        <NativeText
            maxFontSizeMultiplier={maxScale}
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
