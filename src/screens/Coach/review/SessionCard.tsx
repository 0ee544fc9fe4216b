import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Text } from '@src/components/ui/Text/Text';
import { ExerciseThumbnail } from '@src/components/videos/ExerciseThumbnail/ExerciseThumbnail';
import { calculateDurationS, type CoachSession } from '@src/core/coach/plan';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import { groupsOf } from '@src/core/routines/groups';
import type { Block, RoutineItem } from '@src/core/routines/routine';
import { useFormat } from '@src/i18n/format';
import { useTrainingText } from '@src/i18n/trainingText';
import { useNavigator } from '@src/navigation/params';
import { useStyles } from './SessionCard.styles';
import { usePrescriptionText } from './usePrescriptionText';

interface SessionCardProps {
    session: CoachSession;
    library: ExerciseLibrary;
    onSwapItem?: (item: RoutineItem) => void;
}

export const SessionCard = ({ session, library, onSwapItem }: SessionCardProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const navigator = useNavigator();
    const { describeBlock, findExerciseName } = useTrainingText();
    const describePrescription = usePrescriptionText();

    const groups = groupsOf(session);
    const warmup = session.hasWarmup ? groups.shift() : undefined;

    const renderItem = (item: RoutineItem, block: Block | null) => (
        <ListRow
            key={item.id}
            title={findExerciseName(library, item.exerciseId)}
            detail={describePrescription(item, block)}
            leading={<ExerciseThumbnail exerciseId={item.exerciseId} />}
            onPress={() => navigator.navigate('Exercise', { exerciseId: item.exerciseId })}
            actions={
                onSwapItem && [
                    {
                        icon: 'swap-horizontal',
                        color: 'accentText',
                        label: t('ai.review.swap', {
                            name: findExerciseName(library, item.exerciseId),
                        }),
                        onPress: () => onSwapItem(item),
                    },
                ]
            }
        />
    );

    return (
        <Card
            label={upperFirst(format.weekday(session.weekday, 'long'))}
            testID={`session-${session.weekday}`}
        >
            <Stack gap="tight">
                <Row wraps justify="space-between" style={{ rowGap: 0 }}>
                    <Text variant="subheading" role="heading">
                        {session.name}
                    </Text>
                    <Text variant="label" color="muted">
                        {format.duration(calculateDurationS(session))}
                    </Text>
                </Row>
                <Text variant="small">{session.tip}</Text>
                {warmup && (
                    <Text variant="small" color="muted">
                        {t('ai.review.warmup', {
                            names: warmup.items
                                .map(({ exerciseId }) => findExerciseName(library, exerciseId))
                                .join(', '),
                        })}
                    </Text>
                )}
            </Stack>
            {groups.flatMap(({ block, items }) => {
                const rows = items.map((item) => renderItem(item, block));
                if (!block) return rows;
                return (
                    <Stack key={block.id} style={styles.block}>
                        <Text variant="label" color="accentText">
                            {describeBlock(block)}
                        </Text>
                        {rows}
                    </Stack>
                );
            })}
        </Card>
    );
};
