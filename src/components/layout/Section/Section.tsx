import type { ReactNode } from 'react';
import { Text } from '../../ui/Text/Text';
import { Row, Stack } from '../Stack/Stack';

interface SectionProps {
    title: string;
    action?: ReactNode;
    children: ReactNode;
}

export const Section = ({ title, action, children }: SectionProps) => (
    <Stack gap="small">
        <Row>
            <Text variant="subheading" role="heading" grows>
                {title}
            </Text>
            {action}
        </Row>
        <Stack>{children}</Stack>
    </Stack>
);
