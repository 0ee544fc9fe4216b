import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NumberField } from '@src/components/fields/NumberField/NumberField';
import { WeightField } from '@src/components/fields/WeightField/WeightField';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Text } from '@src/components/ui/Text/Text';
import { PLAN_LIMITS, type SetTarget } from '@src/core/routines/routine';
import { getSetNumber } from '@src/core/routines/setAmount';
import { useFormat } from '@src/i18n/format';
import { TARGET_SIZE } from '@src/theme/metrics';
import { SetKindButton } from './SetKindButton';
import { useStyles } from './SetTargetTable.styles';

interface SetTargetTableProps {
    targets: SetTarget[];
    onChange: (targets: SetTarget[]) => void;
}

export const SetTargetTable = ({ targets, onChange }: SetTargetTableProps) => {
    const { t } = useTranslation();
    const { unit } = useFormat();
    const styles = useStyles();
    const weightLabel = t('routines.fields.weight');
    const repsLabel = t('routines.fields.reps');

    const renderRow = (target: SetTarget, index: number) => {
        const number = index + 1;
        const updateTarget = (changes: Partial<SetTarget>) =>
            onChange(
                targets.map((other, otherIndex) =>
                    otherIndex === index ? { ...target, ...changes } : other,
                ),
            );
        return (
            <Row key={index} align="flex-start">
                <SetKindButton
                    rowNumber={number}
                    setNumber={getSetNumber(targets, index)}
                    kind={target.kind}
                    onChange={(kind) => updateTarget({ kind })}
                />
                <Stack grows>
                    <WeightField
                        isLabelHidden
                        style={styles.input}
                        label={t('routines.fields.inSet', { label: weightLabel, number })}
                        range={PLAN_LIMITS.weightKg}
                        value={target.weightKg}
                        onChange={(weightKg) => updateTarget({ weightKg })}
                        onClear={() => updateTarget({ weightKg: null })}
                    />
                </Stack>
                <Stack grows>
                    <NumberField
                        isLabelHidden
                        style={styles.input}
                        label={t('routines.fields.inSet', { label: repsLabel, number })}
                        range={PLAN_LIMITS.reps}
                        value={target.reps}
                        onChange={(reps) => updateTarget({ reps })}
                        onClear={() => updateTarget({ reps: null })}
                    />
                </Stack>
            </Row>
        );
    };

    return (
        <Stack gap="small">
            <Row aria-hidden>
                <View style={{ width: TARGET_SIZE }} />
                <Text
                    variant="label"
                    color="muted"
                    align="center"
                    grows
                >{`${weightLabel} (${unit})`}</Text>
                <Text variant="label" color="muted" align="center" grows>
                    {t('exercises.measure.reps')}
                </Text>
            </Row>
            {targets.map(renderRow)}
            <Text variant="caption" color="muted">
                {t('routines.fields.setKindHint')}
            </Text>
        </Stack>
    );
};
