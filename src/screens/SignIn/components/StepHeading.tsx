import { Stack } from '@src/components/layout/Stack/Stack';
import { Text } from '@src/components/ui/Text/Text';

export const StepHeading = ({ title, message }: { title: string; message: string }) => (
    <Stack gap="tight">
        <Text variant="title" role="heading">
            {title}
        </Text>
        <Text color="muted">{message}</Text>
    </Stack>
);
