import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Text } from '@src/components/ui/Text/Text';
import { isInSet } from '@src/core/timer/plan';
import { nextSetOf } from '@src/core/timer/run';
import { joinDetails, useTrainingText } from '@src/i18n/trainingText';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { useLastTimeText } from '../hooks/useLastTimeText';
import { useStyles } from './NextSetCard.styles';
import type { PhaseProps } from './phaseProps';

/** The card is pinned with the controls, so larger text would cover the dial. */
const MAX_TEXT_SCALES = { regular: 1.7, short: 1.3 };

export const NextSetCard = ({ workout: { plan, session }, phase }: PhaseProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { getSetTitle, describePlannedSet } = useTrainingText();
    const maxScale = useIsShortScreen() ? MAX_TEXT_SCALES.short : MAX_TEXT_SCALES.regular;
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
                <Text variant="strong" numberOfLines={3} maxScale={maxScale}>
                    <Text
                        variant="strong"
                        color="accentText"
                        maxScale={maxScale}
                    >{`${t('timer.next')}: `}</Text>
                    {nextSet ? getSetTitle(nextSet, session.names) : endText}
                </Text>
                {detail !== '' && (
                    <Text variant="small" color="muted" maxScale={maxScale}>
                        {detail}
                    </Text>
                )}
            </Stack>
        </Row>
    );
};
