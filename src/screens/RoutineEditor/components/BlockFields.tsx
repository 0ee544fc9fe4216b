import { useTranslation } from 'react-i18next';
import { Choice } from '@src/components/fields/Choice/Choice';
import { Columns } from '@src/components/layout/Columns/Columns';
import { RoundsField } from '@src/components/training/BlockFields/RoundsField';
import { TimeCapField } from '@src/components/training/BlockFields/TimeCapField';
import { RestField } from '@src/components/training/RestField/RestField';
import { SecondsField } from '@src/components/training/SecondsField/SecondsField';
import { replaceBlock, replaceItem, setBlockKind, type Edit } from '@src/core/routines/edits';
import { BLOCK_KINDS, type Block, type RoutineItem } from '@src/core/routines/routine';

interface BlockFieldsProps {
    block: Block;
    stations: RoutineItem[];
    onEdit: (edit: Edit) => void;
}

export const BlockFields = ({ block, stations, onEdit }: BlockFieldsProps) => {
    const { t } = useTranslation();
    const lastStation = stations.at(-1);
    if (!lastStation) return null;

    const { kind } = block;
    const updateBlock = (changes: Partial<Block>) => onEdit(replaceBlock({ ...block, ...changes }));

    return (
        <>
            <Choice
                isLabelHidden
                label={t('routines.fields.blockKind')}
                options={BLOCK_KINDS}
                labelOf={(option) => t(`routines.blockKind.${option}`)}
                value={kind}
                onChange={(option) =>
                    option !== kind && onEdit(setBlockKind(lastStation.id, option, block.id))
                }
            />
            <Columns>
                {kind === 'amrap' ? (
                    <TimeCapField value={block.capS} onChange={(capS) => updateBlock({ capS })} />
                ) : (
                    <RoundsField
                        value={block.rounds}
                        onChange={(rounds) => updateBlock({ rounds })}
                    />
                )}
                {kind === 'emom' && (
                    <SecondsField
                        label={t('routines.fields.interval')}
                        value={block.intervalS}
                        onChange={(intervalS) => updateBlock({ intervalS })}
                    />
                )}
            </Columns>
            {kind !== 'amrap' && kind !== 'emom' && (
                <RestField
                    label={t('routines.fields.roundRest')}
                    value={block.roundRestS}
                    onChange={(roundRestS) => updateBlock({ roundRestS })}
                />
            )}
            <RestField
                label={t('routines.fields.blockRest')}
                value={lastStation.longRestS}
                onChange={(longRestS) => onEdit(replaceItem({ ...lastStation, longRestS }))}
            />
        </>
    );
};
