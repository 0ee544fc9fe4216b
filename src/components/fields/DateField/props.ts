import type { FieldProps } from '../Field/Field';

export interface DateFieldProps extends FieldProps {
    /** A date is YYYY-MM-DD and a time is HH:mm. */
    mode: 'date' | 'time';
    value: string;
    onChange: (value: string) => void;
    /** The latest date allowed. */
    max?: string;
}
