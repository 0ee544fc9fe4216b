import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Text } from '@src/components/ui/Text/Text';
import { isInSet } from '@src/core/timer/plan';
import { nextSetOf } from '@src/core/timer/run';
import { joinDetails, useTrainingText } from '@src/i18n/trainingText';
import { useLastTimeText } from '../hooks/useLastTimeText';
import { useStyles } from './NextSetCard.styles';
import type { PhaseProps } from './phaseProps';

const MAX_TEXT_SCALE = 1.3;

export const NextSetCard = ({ workout: { plan, session }, phase }: PhaseProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { getSetTitle, describePlannedSet } = useTrainingText();
    const nextSet = nextSetOf(plan, phase);
    const lastTimeText = useLastTimeText(session.programme, nextSet);
    const endText = t(session.options.isOpenEnded ? 'timer.openEndedNext' : 'timer.nothingNext');
    const detail = joinDetails([
        nextSet && describePlannedSet(nextSet),
        !isInSet(phase) && lastTimeText,
    ]);

    return (
        <Row accessible gap="row" testID="next-set" style={styles.card}>
            <Stack gap="none" grows>
                <Text variant="strong" numberOfLines={1} maxScale={MAX_TEXT_SCALE}>
                    <Text
                        variant="strong"
                        color="accentText"
                        maxScale={MAX_TEXT_SCALE}
                    >{`${t('timer.next')}: `}</Text>
                    {nextSet ? getSetTitle(nextSet, session.names) : endText}
                </Text>
                {detail !== '' && (
                    <Text variant="small" color="muted" numberOfLines={2} maxScale={MAX_TEXT_SCALE}>
                        {detail}
                    </Text>
                )}
            </Stack>
        </Row>
    );
};
