import type { ComponentProps } from 'react';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Meter } from '@src/components/ui/Meter/Meter';
import { Text } from '@src/components/ui/Text/Text';
import { Change } from './Change';

interface MeterRowProps extends ComponentProps<typeof Meter> {
    valueText: string;
    change: ComponentProps<typeof Change>;
}

export const MeterRow = ({ valueText, change, ...meter }: MeterRowProps) => (
    <Stack gap="tight" testID="meter-row">
        <Row wraps justify="space-between" style={{ rowGap: 0 }}>
            <Row>
                <Text variant="label">{meter.label}</Text>
                <Change {...change} />
            </Row>
            <Text variant="label">{valueText}</Text>
        </Row>
        <Meter {...meter} />
    </Stack>
);
