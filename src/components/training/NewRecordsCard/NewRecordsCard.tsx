import { useTranslation } from 'react-i18next';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import type { NewRecord } from '@src/core/sessions/records';
import { useTrainingText } from '@src/i18n/trainingText';
import { useTheme } from '@src/theme/theme';
import { Card } from '../../ui/Card/Card';
import { Icon } from '../../ui/Icon/Icon';
import { ListRow } from '../../ui/ListRow/ListRow';
import { ExerciseThumbnail } from '../../videos/ExerciseThumbnail/ExerciseThumbnail';

export const NewRecordsCard = ({
    records,
    library,
}: {
    records: NewRecord[];
    library: ExerciseLibrary;
}) => {
    const { t } = useTranslation();
    const { formatMetric, findExerciseName } = useTrainingText();
    const { hasShortLines } = useTheme();
    if (records.length === 0) return null;
    return (
        <Card label={t('history.newRecords', { count: records.length })}>
            {records.map(({ exerciseId, metric, value, previousValue }) => (
                <ListRow
                    key={exerciseId}
                    leading={<ExerciseThumbnail exerciseId={exerciseId} />}
                    trailing={!hasShortLines && <Icon name="trophy" color="accentText" />}
                    title={findExerciseName(library, exerciseId)}
                    detail={t('history.recordDetail', {
                        metric: t(`history.metric.${metric}`),
                        value: formatMetric(metric, value),
                        previousValue: formatMetric(metric, previousValue),
                    })}
                />
            ))}
        </Card>
    );
};
