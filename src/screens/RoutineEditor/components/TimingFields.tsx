import { useTranslation } from 'react-i18next';
import { Segments } from '@src/components/fields/Segments/Segments';
import { Toggle } from '@src/components/fields/Toggle/Toggle';
import { Columns } from '@src/components/layout/Columns/Columns';
import { RestField } from '@src/components/training/RestField/RestField';
import { SecondsField } from '@src/components/training/SecondsField/SecondsField';
import type { Group } from '@src/core/routines/groups';
import { PACES, type RoutineItem } from '@src/core/routines/routine';
import { usesItemTiming } from '@src/core/routines/setAmount';

const DEFAULT_DISTANCE_M = 400;

interface TimingFieldsProps {
    item: RoutineItem;
    group: Group;
    onChange: (changes: Partial<RoutineItem>) => void;
}

export const TimingFields = ({ item, group: { block, items }, onChange }: TimingFieldsProps) => {
    const { t } = useTranslation();
    const hasItemTiming = usesItemTiming(block);
    const hasWorkTime = item.pace === 'timed' && (hasItemTiming || item.reps === null);
    const leftSideS = item.perSideS ?? item.workS;

    const changePace = (pace: RoutineItem['pace']) =>
        onChange(
            pace === 'distance'
                ? { pace, reps: null, distanceM: item.distanceM ?? DEFAULT_DISTANCE_M }
                : { pace, distanceM: null },
        );

    return (
        <>
            <Segments
                label={t('routines.fields.pace')}
                hint={t(`routines.paceHint.${item.pace}`)}
                options={PACES}
                labelOf={(pace) => t(`routines.pace.${pace}`)}
                value={item.pace}
                onChange={changePace}
            />
            {hasWorkTime && !item.oneSided && (
                <SecondsField
                    label={t('routines.fields.work')}
                    value={item.workS}
                    onChange={(workS) => onChange({ workS })}
                />
            )}
            {hasWorkTime && item.oneSided && (
                <Columns minWidth={124}>
                    <SecondsField
                        label={t('routines.fields.left')}
                        value={leftSideS}
                        onChange={(perSideS) => onChange({ perSideS })}
                    />
                    <SecondsField
                        label={t('routines.fields.right')}
                        value={item.rightSideS ?? leftSideS}
                        onChange={(rightSideS) => onChange({ rightSideS })}
                    />
                </Columns>
            )}
            <Toggle
                label={t('routines.fields.oneSided')}
                isOn={item.oneSided}
                onChange={(oneSided) => onChange({ oneSided })}
            />
            {hasItemTiming && (!block || item !== items.at(-1)) && (
                <RestField
                    label={t(block ? 'routines.fields.stationRest' : 'routines.fields.shortRest')}
                    value={item.shortRestS}
                    onChange={(shortRestS) => onChange({ shortRestS })}
                />
            )}
            {!block && (
                <RestField
                    label={t('routines.fields.longRest')}
                    value={item.longRestS}
                    onChange={(longRestS) => onChange({ longRestS })}
                />
            )}
        </>
    );
};
