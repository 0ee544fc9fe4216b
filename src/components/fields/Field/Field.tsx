import type { ReactNode } from 'react';
import { Stack } from '../../layout/Stack/Stack';
import { Text } from '../../ui/Text/Text';

export interface FieldProps {
    label: string;
    /** Screen readers still get the label. */
    isLabelHidden?: boolean;
    hint?: string;
    error?: string | null;
}

/** A control with its label above, and its hint or error below. */
export const Field = ({
    label,
    isLabelHidden,
    hint,
    error,
    children,
}: FieldProps & { children: ReactNode }) => (
    <Stack gap="tight">
        {!isLabelHidden && (
            <Text variant="label" color="muted" aria-hidden>
                {label}
            </Text>
        )}
        {children}
        {error ? (
            <Text variant="caption" color="danger" role="alert">
                {error}
            </Text>
        ) : (
            hint !== undefined && (
                <Text variant="caption" color="muted">
                    {hint}
                </Text>
            )
        )}
    </Stack>
);
