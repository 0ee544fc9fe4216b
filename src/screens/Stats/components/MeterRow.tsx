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
        <Row wraps style={{ rowGap: 0 }}>
            <Text variant="label">{meter.label}</Text>
            <Change {...change} />
            <Text variant="label" style={{ marginLeft: 'auto' }}>
                {valueText}
            </Text>
        </Row>
        <Meter {...meter} />
    </Stack>
);
