import { useTranslation } from 'react-i18next';
import { NumberField } from '@src/components/fields/NumberField/NumberField';
import { TextField } from '@src/components/fields/TextField/TextField';
import { Toggle } from '@src/components/fields/Toggle/Toggle';
import { WeightField } from '@src/components/fields/WeightField/WeightField';
import { Columns } from '@src/components/layout/Columns/Columns';
import type { Equipment } from '@src/core/exercises/taxonomy';
import { loadStep } from '@src/core/lifting/progression';
import { withSetCount, withTargets } from '@src/core/routines/edits';
import { targetsOf, type Group } from '@src/core/routines/groups';
import { PLAN_LIMITS, type RoutineItem, type SetTarget } from '@src/core/routines/routine';
import { useFormat } from '@src/i18n/format';
import { SetTargetTable } from './SetTargetTable';
import { TimingFields } from './TimingFields';

interface ItemFieldsProps {
    item: RoutineItem;
    group: Group;
    equipment: Equipment | undefined;
    onChange: (item: RoutineItem) => void;
}

export const ItemFields = ({ item, group, equipment, onChange }: ItemFieldsProps) => {
    const { t } = useTranslation();
    const { unit } = useFormat();
    const { block } = group;
    const isPlannedPerSet = item.setTargets !== null;
    const targets = targetsOf(item, block).slice(0, PLAN_LIMITS.sets.max);

    const updateItem = (changes: Partial<RoutineItem>) => onChange({ ...item, ...changes });
    const updateTargets = (setTargets: SetTarget[]) =>
        onChange({ ...withTargets(item, setTargets), setTargets });

    return (
        <>
            <Columns minWidth={124}>
                {!block && (
                    <NumberField
                        label={t('routines.fields.sets')}
                        range={PLAN_LIMITS.sets}
                        step={1}
                        value={item.sets}
                        onChange={(sets) => onChange(withSetCount(item, sets))}
                    />
                )}
                {item.pace === 'distance' && (
                    <NumberField
                        label={t('routines.fields.distance')}
                        range={PLAN_LIMITS.distanceM}
                        value={item.distanceM}
                        onChange={(distanceM) => updateItem({ distanceM })}
                    />
                )}
                {!isPlannedPerSet && item.pace !== 'distance' && (
                    <NumberField
                        label={t('routines.fields.reps')}
                        range={PLAN_LIMITS.reps}
                        step={1}
                        value={item.reps}
                        onChange={(reps) => updateItem({ reps })}
                        onClear={() => updateItem({ reps: null })}
                    />
                )}
                {!isPlannedPerSet && (
                    <WeightField
                        label={t('routines.fields.weight')}
                        range={PLAN_LIMITS.weightKg}
                        step={loadStep(unit, equipment)}
                        value={item.weightKg}
                        onChange={(weightKg) => updateItem({ weightKg })}
                        onClear={() => updateItem({ weightKg: null })}
                    />
                )}
            </Columns>
            {isPlannedPerSet && <SetTargetTable targets={targets} onChange={updateTargets} />}
            <TimingFields item={item} group={group} onChange={updateItem} />
            {block?.kind !== 'amrap' && (
                <Toggle
                    label={t('routines.fields.perSet')}
                    hint={t('routines.fields.perSetHint')}
                    isOn={isPlannedPerSet}
                    onChange={(isOn) =>
                        isOn ? updateTargets(targets) : updateItem({ setTargets: null })
                    }
                />
            )}
            <TextField
                multiline
                label={t('routines.fields.note')}
                value={item.note}
                onChange={(note) => updateItem({ note })}
            />
        </>
    );
};
