import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Choice } from '@src/components/fields/Choice/Choice';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { Chip } from '@src/components/ui/Chip/Chip';
import type { IconName } from '@src/components/ui/Icon/Icon';

interface FilterChipProps<Value> {
    label: string;
    icon: IconName;
    options: readonly Value[];
    getLabel: (option: Value) => string;
    value: Value | null;
    onChange: (value: Value | null) => void;
}

/** Shows the value of one filter, and opens a sheet to change it. */
export const FilterChip = <Value extends string>({
    label,
    icon,
    options,
    getLabel,
    value,
    onChange,
}: FilterChipProps<Value>) => {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Chip
                icon={icon}
                label={value === null ? label : getLabel(value)}
                spokenLabel={value === null ? label : `${label}: ${getLabel(value)}`}
                isSelected={value !== null}
                onPress={() => {
                    Keyboard.dismiss();
                    setIsOpen(true);
                }}
            />
            {isOpen && (
                <Sheet title={label} onClose={() => setIsOpen(false)}>
                    <Choice<Value | 'all'>
                        label={label}
                        isLabelHidden
                        options={['all', ...options]}
                        labelOf={(option) =>
                            option === 'all' ? t('exercises.filter.all') : getLabel(option)
                        }
                        value={value ?? 'all'}
                        onChange={(option) => {
                            onChange(option === 'all' ? null : option);
                            setIsOpen(false);
                        }}
                    />
                </Sheet>
            )}
        </>
    );
};
