import type { ComponentProps } from 'react';
import { Text } from '../../ui/Text/Text';
import { usePosterScale } from './posterScale';

/** Text of a fixed `size` at the poster's design width. It ignores the system font scale. */
export const PosterText = ({ size, ...props }: ComponentProps<typeof Text> & { size: number }) => {
    const fontSize = size * usePosterScale();
    return (
        <Text
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.3 }}
            {...props}
        />
    );
};
