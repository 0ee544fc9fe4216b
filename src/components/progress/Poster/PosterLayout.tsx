import type { ReactNode } from 'react';
import type { ColorName } from '@src/theme/colors';
import { useTheme } from '@src/theme/theme';
import { Row, Stack } from '../../layout/Stack/Stack';
import { Logo } from '../../ui/Logo/Logo';
import { usePosterScale } from './posterScale';
import { PosterText } from './PosterText';

interface PosterLayoutProps {
    background: ColorName;
    /** The colour of the logo and the date. */
    brandColor: ColorName;
    dateText?: string;
    children: ReactNode;
}

export const PosterLayout = ({ background, brandColor, dateText, children }: PosterLayoutProps) => {
    const scale = usePosterScale();
    const { colors } = useTheme();
    return (
        <Stack
            grows
            gap="none"
            style={{
                backgroundColor: colors[background],
                paddingHorizontal: 24 * scale,
                paddingVertical: 32 * scale,
            }}
        >
            <Row justify="space-between">
                <Logo hasName size={34 * scale} color={brandColor} />
                <PosterText size={14} variant="strong" color={brandColor}>
                    {dateText}
                </PosterText>
            </Row>
            <Stack grows justify="center" style={{ gap: 24 * scale }}>
                {children}
            </Stack>
        </Stack>
    );
};
