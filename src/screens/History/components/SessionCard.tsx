import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Stack } from '@src/components/layout/Stack/Stack';
import { ExerciseNames } from '@src/components/training/ExerciseNames/ExerciseNames';
import { SessionFigures } from '@src/components/training/SessionFigures/SessionFigures';
import { Card } from '@src/components/ui/Card/Card';
import { Text } from '@src/components/ui/Text/Text';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import type { Session } from '@src/core/sessions/session';
import { weekdayOf } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';
import { joinDetails } from '@src/i18n/trainingText';

interface SessionCardProps {
    session: Session;
    /** Undefined while the catalogue loads; the card does not wait for it. */
    library: ExerciseLibrary | undefined;
    onPress: () => void;
}

export const SessionCard = ({ session, library, onPress }: SessionCardProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const label = joinDetails([
        `${format.weekday(weekdayOf(session.date))} ${format.date(session.date)}`,
        session.state === 'abandoned' && t('history.abandoned'),
    ]);
    return (
        <Card label={upperFirst(label)} gap="small" onPress={onPress} testID="session-card">
            <Stack gap="hair">
                <Text variant="subheading">{session.name}</Text>
                <ExerciseNames exercises={session.exercises} library={library} />
            </Stack>
            <SessionFigures session={session} />
        </Card>
    );
};
