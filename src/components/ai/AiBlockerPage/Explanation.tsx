import type { ComponentProps } from 'react';
import { EmptyState } from '../../layout/EmptyState/EmptyState';
import { Row, Stack } from '../../layout/Stack/Stack';
import { Card } from '../../ui/Card/Card';
import { Icon, type IconName } from '../../ui/Icon/Icon';
import { Text } from '../../ui/Text/Text';

interface ExplanationProps extends ComponentProps<typeof EmptyState> {
    points: [icon: IconName, text: string][];
}

export const Explanation = ({ points, ...heading }: ExplanationProps) => (
    <Stack gap="none" style={{ marginVertical: 'auto' }}>
        <EmptyState {...heading} />
        <Card gap="page">
            {points.map(([icon, text]) => (
                <Row key={icon} gap="row" align="flex-start">
                    <Icon scalesWithText name={icon} color="accentText" />
                    <Text grows>{text}</Text>
                </Row>
            ))}
        </Card>
    </Stack>
);
