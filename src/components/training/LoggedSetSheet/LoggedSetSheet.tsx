import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadStep } from '@src/core/lifting/progression';
import { SET_KINDS } from '@src/core/routines/routine';
import { LOG_LIMITS, type LoggedSet } from '@src/core/sessions/session';
import { useFormat } from '@src/i18n/format';
import { Choice } from '../../fields/Choice/Choice';
import { NumberField } from '../../fields/NumberField/NumberField';
import { TextField } from '../../fields/TextField/TextField';
import { WeightField } from '../../fields/WeightField/WeightField';
import { Columns } from '../../layout/Columns/Columns';
import { Sheet } from '../../modals/Sheet/Sheet';
import { Button } from '../../ui/Button/Button';

interface LoggedSetSheetProps {
    title: string;
    set: LoggedSet;
    /** Called on every valid keystroke, so a correction survives the workout ending meanwhile. */
    onChange: (set: LoggedSet) => void;
    onRemove?: () => void;
    onClose: () => void;
}

export const LoggedSetSheet = ({
    title,
    set,
    onChange,
    onRemove,
    onClose,
}: LoggedSetSheetProps) => {
    const { t } = useTranslation();
    const { unit } = useFormat();
    const [hasDistance] = useState(set.distanceM !== null);
    const [hasDuration] = useState(set.reps === null);

    const getFieldProps = (key: Exclude<keyof LoggedSet, 'kind' | 'note'>) => ({
        value: set[key],
        range: LOG_LIMITS[key],
        onChange: (value: number) => onChange({ ...set, [key]: value }),
        onClear: () => onChange({ ...set, [key]: null }),
    });

    return (
        <Sheet
            title={title}
            onClose={onClose}
            footer={
                <>
                    {onRemove && (
                        <Button
                            grows
                            variant="danger"
                            label={t('common.remove')}
                            onPress={onRemove}
                        />
                    )}
                    <Button grows submits label={t('common.done')} onPress={onClose} />
                </>
            }
        >
            <Columns>
                <WeightField
                    label={t('routines.fields.weight')}
                    step={loadStep(unit)}
                    {...getFieldProps('weightKg')}
                />
                {hasDistance ? (
                    <NumberField
                        label={t('routines.fields.distance')}
                        decimals={1}
                        {...getFieldProps('distanceM')}
                    />
                ) : (
                    <NumberField
                        label={t('routines.fields.reps')}
                        step={1}
                        {...getFieldProps('reps')}
                    />
                )}
                {hasDuration && (
                    <NumberField
                        label={t('routines.fields.duration')}
                        step={5}
                        {...getFieldProps('durationS')}
                    />
                )}
                <NumberField
                    label={t('routines.fields.effort')}
                    decimals={1}
                    {...getFieldProps('effort')}
                />
            </Columns>
            <Choice
                label={t('routines.fields.setKind')}
                options={SET_KINDS}
                labelOf={(kind) => t(`routines.setKind.${kind}`)}
                value={set.kind}
                onChange={(kind) => onChange({ ...set, kind })}
            />
            <TextField
                multiline
                label={t('routines.fields.note')}
                value={set.note}
                onChange={(note) => onChange({ ...set, note })}
            />
        </Sheet>
    );
};
