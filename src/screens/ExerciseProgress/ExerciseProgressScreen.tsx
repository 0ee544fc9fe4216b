import { useTranslation } from 'react-i18next';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { Row } from '@src/components/layout/Stack/Stack';
import { Card } from '@src/components/ui/Card/Card';
import { Figures } from '@src/components/ui/Figures/Figures';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Text } from '@src/components/ui/Text/Text';
import { ExerciseThumbnail } from '@src/components/videos/ExerciseThumbnail/ExerciseThumbnail';
import { listProgressMetrics } from '@src/core/sessions/records';
import type { Session } from '@src/core/sessions/session';
import { useExerciseLibrary } from '@src/data/exercises';
import { useExerciseProgress } from '@src/data/history';
import { useFormat } from '@src/i18n/format';
import { useTrainingText } from '@src/i18n/trainingText';
import { useNavigator, type ScreenProps } from '@src/navigation/params';
import { useTheme } from '@src/theme/theme';
import { MetricChartCard } from './components/MetricChartCard';

export const ExerciseProgressScreen = ({ route }: ScreenProps<'ExerciseProgress'>) => {
    const { exerciseId } = route.params;
    const { t } = useTranslation();
    const format = useFormat();
    const { describeLoggedSet, formatMetric, findExerciseName } = useTrainingText();
    const navigator = useNavigator();
    const progressQuery = useExerciseProgress(exerciseId);
    const libraryQuery = useExerciseLibrary();
    const { hasShortLines } = useTheme();
    const title = t('history.progress.title');

    if (!progressQuery.data || !libraryQuery.data) {
        return (
            <Page title={title}>
                <Pending queries={[progressQuery, libraryQuery]} />
            </Page>
        );
    }

    const { bests, recentSessions } = progressQuery.data;
    const metrics = listProgressMetrics(exerciseId, bests);
    const describeSets = ({ exercises }: Session) =>
        exercises
            .filter((exercise) => exercise.exerciseId === exerciseId)
            .flatMap(({ sets }) => sets.map((set) => describeLoggedSet(set)))
            .join(hasShortLines ? '\n' : '\u00a0· ');

    return (
        <Page title={title}>
            <Row gap="row">
                {!hasShortLines && <ExerciseThumbnail exerciseId={exerciseId} />}
                <Text variant="heading" role="heading" grows>
                    {findExerciseName(libraryQuery.data, exerciseId)}
                </Text>
            </Row>
            {metrics[0] && (
                <>
                    <MetricChartCard
                        exerciseId={exerciseId}
                        metrics={metrics}
                        initialMetric={metrics[0]}
                    />
                    <Card label={t('history.progress.records')}>
                        <Figures
                            figures={metrics.map((metric) => ({
                                caption: t(`history.metric.${metric}`),
                                value: formatMetric(metric, bests[metric]),
                            }))}
                        />
                    </Card>
                </>
            )}
            {recentSessions.length === 0 ? (
                <EmptyState
                    icon="trending-up"
                    title={t('history.progress.emptyTitle')}
                    message={t('history.progress.emptyHint')}
                />
            ) : (
                <Card label={t('history.progress.recent')} gap="small">
                    {recentSessions.map((session) => (
                        <ListRow
                            key={session.id}
                            title={format.date(session.date)}
                            detail={describeSets(session)}
                            onPress={() => navigator.push('Workout', { sessionId: session.id })}
                        />
                    ))}
                </Card>
            )}
        </Page>
    );
};
