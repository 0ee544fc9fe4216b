import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { PosterLayout } from '@src/components/progress/Poster/PosterLayout';
import { usePosterScale } from '@src/components/progress/Poster/posterScale';
import { PosterText } from '@src/components/progress/Poster/PosterText';
import { useSessionFigures } from '@src/components/training/SessionFigures/SessionFigures';
import { Icon } from '@src/components/ui/Icon/Icon';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import { listPosterExercises } from '@src/core/progress/posterExercises';
import type { Session } from '@src/core/sessions/session';
import { useFormat } from '@src/i18n/format';
import { joinDetails, useTrainingText } from '@src/i18n/trainingText';
import { useTheme } from '@src/theme/theme';

const MAX_ROW_COUNT = 5;

interface WorkoutPosterProps {
    session: Session;
    recordCount: number;
    library: ExerciseLibrary;
}

export const WorkoutPoster = ({ session, recordCount, library }: WorkoutPosterProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { colors, radius } = useTheme();
    const { findExerciseName } = useTrainingText();
    const scale = usePosterScale();
    const figures = useSessionFigures(session);
    const rows = listPosterExercises(session);

    return (
        <PosterLayout
            background="onAccent"
            brandColor="accent"
            dateText={format.date(session.date)}
        >
            <Stack gap="none">
                <PosterText size={36} variant="display" color="onMedia" numberOfLines={2}>
                    {session.name}
                </PosterText>
                {recordCount > 0 && (
                    <Row gap="tight">
                        <Icon name="trophy" size={16 * scale} color="accent" />
                        <PosterText size={16} variant="strong" color="accent">
                            {t('history.newRecords', { count: recordCount })}
                        </PosterText>
                    </Row>
                )}
            </Stack>
            <Row
                justify="space-around"
                style={{
                    padding: 14 * scale,
                    borderRadius: radius.tile * scale,
                    backgroundColor: colors.accent,
                }}
            >
                {figures.map(({ caption, value }) => (
                    <Stack key={caption} gap="none" align="center">
                        <PosterText size={19} variant="display" color="onAccent">
                            {value}
                        </PosterText>
                        <PosterText size={13} color="onAccent">
                            {caption}
                        </PosterText>
                    </Stack>
                ))}
            </Row>
            <Stack style={{ gap: 10 * scale }}>
                {rows.slice(0, MAX_ROW_COUNT).map(({ exerciseId, setCount, topWeightKg }) => (
                    <Stack key={exerciseId} gap="none">
                        <PosterText size={16} variant="strong" color="onMedia" numberOfLines={1}>
                            {findExerciseName(library, exerciseId)}
                        </PosterText>
                        <PosterText size={14} color="accent">
                            {joinDetails([
                                t('routines.setCount', { count: setCount }),
                                topWeightKg > 0 && format.load(topWeightKg),
                            ])}
                        </PosterText>
                    </Stack>
                ))}
                {rows.length > MAX_ROW_COUNT && (
                    <PosterText size={14} color="onMedia">
                        + {t('routines.exerciseCount', { count: rows.length - MAX_ROW_COUNT })}
                    </PosterText>
                )}
            </Stack>
        </PosterLayout>
    );
};
