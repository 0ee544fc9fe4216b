import { union, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@src/components/fields/Field/Field';
import { Row } from '@src/components/layout/Stack/Stack';
import { Chip } from '@src/components/ui/Chip/Chip';
import { EQUIPMENT, type Equipment } from '@src/core/exercises/taxonomy';

const COMMON_EQUIPMENT: Equipment[] = [
    'bodyweight',
    'barbell',
    'dumbbell',
    'kettlebell',
    'cable',
    'machine',
    'band',
];

interface EquipmentFieldProps {
    value: Equipment[];
    onChange: (value: Equipment[]) => void;
}

export const EquipmentField = ({ value, onChange }: EquipmentFieldProps) => {
    const { t } = useTranslation();
    const [options, setOptions] = useState(union(COMMON_EQUIPMENT, value));
    const label = t('exercises.filter.equipment');
    return (
        <Field label={label}>
            <Row wraps role="group" aria-label={label}>
                {options.map((option) => (
                    <Chip
                        key={option}
                        role="checkbox"
                        label={t(`exercises.equipment.${option}`)}
                        isSelected={value.includes(option)}
                        onPress={() => onChange(xor(value, [option]))}
                    />
                ))}
                {options.length < EQUIPMENT.length && (
                    <Chip
                        icon="chevron-down"
                        label={t('exercises.custom.moreEquipment')}
                        onPress={() => setOptions(union(options, EQUIPMENT))}
                    />
                )}
            </Row>
        </Field>
    );
};
