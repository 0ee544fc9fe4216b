import { compact } from 'es-toolkit';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Text } from '@src/components/ui/Text/Text';
import type { LiveSession } from '@src/core/timer/liveSession';
import type { PlannedSet } from '@src/core/timer/plan';
import { useTrainingText } from '@src/i18n/trainingText';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { useLastTimeText } from '../hooks/useLastTimeText';
import { useMaxTextScale } from '../hooks/useMaxTextScale';

export const CurrentSetPanel = ({ set, session }: { set: PlannedSet; session: LiveSession }) => {
    const { getSetTitle, describePlannedSet } = useTrainingText();
    const isShortScreen = useIsShortScreen();
    const maxScale = useMaxTextScale();
    const lastTimeText = useLastTimeText(session.programme, set);
    return (
        <Stack gap="hair" testID="current-set">
            <Text
                variant={isShortScreen ? 'subheading' : 'title'}
                align="center"
                maxScale={maxScale}
            >
                {getSetTitle(set, session.names)}
            </Text>
            <Text
                variant={isShortScreen ? 'strong' : 'subheading'}
                color="accentText"
                align="center"
                maxScale={maxScale}
            >
                {describePlannedSet(set)}
            </Text>
            {compact([lastTimeText, set.item.note]).map((line) => (
                <Text
                    key={line}
                    variant="small"
                    color="muted"
                    align="center"
                    numberOfLines={3}
                    maxScale={maxScale}
                >
                    {line}
                </Text>
            ))}
        </Stack>
    );
};
