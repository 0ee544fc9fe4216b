import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import type { NewRecord } from '@src/core/sessions/records';
import type { Session } from '@src/core/sessions/session';
import { useFormat } from '@src/i18n/format';
import { joinDetails } from '@src/i18n/trainingText';
import { EmptyState } from '../../layout/EmptyState/EmptyState';
import { Stack } from '../../layout/Stack/Stack';
import { Appear } from '../../ui/Appear/Appear';
import { Text } from '../../ui/Text/Text';
import { NewRecordsCard } from '../NewRecordsCard/NewRecordsCard';
import { SessionExercises } from '../SessionExercises/SessionExercises';
import { SessionFigures } from '../SessionFigures/SessionFigures';
import { useStyles } from './SessionReport.styles';

interface SessionReportProps {
    /** `null` if the session was deleted. */
    details: { session: Session; newRecords: NewRecord[] } | null;
    library: ExerciseLibrary;
    /** Replaces the date above the session's name. */
    caption?: string;
    onOpenExercise: (exerciseId: string) => void;
    /** Rendered between the records and the exercises. */
    children?: ReactNode;
}

export const SessionReport = ({
    details,
    library,
    caption,
    onOpenExercise,
    children,
}: SessionReportProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    if (!details) return <EmptyState icon="time-outline" title={t('history.workout.missing')} />;

    const { session, newRecords } = details;
    const dateCaption = joinDetails([
        format.date(session.date),
        format.time(session.startedAt),
        session.state === 'abandoned' && t('history.abandoned'),
    ]);
    return (
        <>
            <Appear style={styles.tile}>
                <Stack gap="hair">
                    <Text variant="label" color="onAccent">
                        {caption ?? dateCaption}
                    </Text>
                    <Text variant="title" color="onAccent" role="heading">
                        {session.name}
                    </Text>
                </Stack>
                <SessionFigures session={session} isOnAccent />
            </Appear>
            {session.note !== '' && <Text>{session.note}</Text>}
            <NewRecordsCard records={newRecords} library={library} />
            {children}
            <SessionExercises session={session} library={library} onOpenExercise={onOpenExercise} />
        </>
    );
};
