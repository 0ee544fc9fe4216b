import { useState, type ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ColorName } from '@src/theme/colors';
import { useTheme } from '@src/theme/theme';
import { Row, Stack } from '../../layout/Stack/Stack';
import { Text } from '../Text/Text';

/** A thumbnail, the widest `detailLeading`, and its gap. */
const LEADING_WIDTH = 60;

interface ListRowTextProps {
    title: string;
    detail: string | undefined;
    color: ColorName | undefined;
    /** Rendered under the title, before the detail. Omitted when there is no detail. */
    detailLeading: ReactNode;
}

export const ListRowText = ({ title, detail, color, detailLeading }: ListRowTextProps) => {
    const { isLargeText, cardLineWidth } = useTheme();
    const [lineWidth, setLineWidth] = useState(cardLineWidth);
    const updateLineWidth = ({ nativeEvent }: LayoutChangeEvent) =>
        setLineWidth(nativeEvent.layout.width);
    const detailText = !!detail && (
        <Text
            variant="small"
            color="muted"
            lineWidth={lineWidth - (detailLeading ? LEADING_WIDTH : 0)}
        >
            {detail}
        </Text>
    );
    return (
        <Stack gap="none" grows onLayout={isLargeText ? updateLineWidth : undefined}>
            <Text variant="strong" color={color} lineWidth={lineWidth}>
                {title}
            </Text>
            {detailLeading && detailText ? (
                <Row>
                    {detailLeading}
                    {detailText}
                </Row>
            ) : (
                detailText
            )}
        </Stack>
    );
};
