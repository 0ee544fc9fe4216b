import { useTranslation } from 'react-i18next';
import type { BlockKind } from '@src/core/routines/routine';
import { getSetNumber } from '@src/core/routines/setAmount';
import type { LoggedSet } from '@src/core/sessions/session';
import { useFormat } from '@src/i18n/format';
import { joinDetails, useTrainingText } from '@src/i18n/trainingText';
import { useTheme } from '@src/theme/theme';
import { Row } from '../../layout/Stack/Stack';
import { Text } from '../../ui/Text/Text';

interface LoggedSetLineProps {
    /** All of the exercise's sets: warm-ups are left out of the numbering. */
    sets: readonly LoggedSet[];
    index: number;
    blockKind?: BlockKind;
}

export const LoggedSetLine = ({ sets, index, blockKind }: LoggedSetLineProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { fontScale, space } = useTheme();
    const { describeLoggedSet } = useTrainingText();
    const set = sets[index];
    if (!set) return null;

    const setNumber = getSetNumber(sets, index);
    const annotations = joinDetails([
        set.kind !== 'work' && t(`routines.setKind.${set.kind}`),
        set.effort !== null && t('history.effort', { effort: format.number(set.effort, 1) }),
        set.note,
    ]);
    return (
        <Row gap="tight" align="baseline">
            <Text variant="label" color="muted" style={{ minWidth: 20 * fontScale }}>
                {set.kind === 'warmup' ? t('routines.setKindInitial.warmup') : setNumber}
            </Text>
            <Row grows wraps gap="none" align="baseline" style={{ columnGap: space.row }}>
                <Text>{describeLoggedSet(set, blockKind)}</Text>
                {annotations !== '' && (
                    <Text variant="small" color="muted">
                        {annotations}
                    </Text>
                )}
            </Row>
        </Row>
    );
};
