import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../fields/Field/Field';
import { Columns } from '../../layout/Columns/Columns';
import { Chip } from '../../ui/Chip/Chip';
import { SecondsField } from '../SecondsField/SecondsField';

const DEFAULT_REST_S = 30;

interface RestFieldProps {
    label: string;
    /** Seconds, or `null` for the explicit choice of no rest. */
    value: number | null;
    onChange: (seconds: number | null) => void;
}

export const RestField = ({ label, value, onChange }: RestFieldProps) => {
    const { t } = useTranslation();
    const [restoredValue, setRestoredValue] = useState(DEFAULT_REST_S);

    const toggleRest = () => {
        if (value !== null) setRestoredValue(value);
        onChange(value === null ? restoredValue : null);
    };

    return (
        <Field label={label}>
            <Columns minWidth={120}>
                {value !== null && (
                    <SecondsField isLabelHidden label={label} value={value} onChange={onChange} />
                )}
                <Chip
                    role="checkbox"
                    label={t('routines.fields.noRest')}
                    spokenLabel={`${label}: ${t('routines.fields.noRest')}`}
                    icon={value === null ? 'checkmark' : undefined}
                    isSelected={value === null}
                    onPress={toggleRest}
                />
            </Columns>
        </Field>
    );
};
