import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import { INTERVAL_EXERCISE_ID } from '@src/core/routines/quickTimer';
import type { BlockKind } from '@src/core/routines/routine';
import type { LoggedExercise, Session } from '@src/core/sessions/session';
import { joinDetails, useTrainingText } from '@src/i18n/trainingText';
import { Stack } from '../../layout/Stack/Stack';
import { Card } from '../../ui/Card/Card';
import { ListRow } from '../../ui/ListRow/ListRow';
import { ExerciseThumbnail } from '../../videos/ExerciseThumbnail/ExerciseThumbnail';
import { LoggedSetLine } from '../LoggedSetLine/LoggedSetLine';

interface SessionExercisesProps {
    session: Session;
    library: ExerciseLibrary;
    onOpenExercise: (exerciseId: string) => void;
}

/** Consecutive exercises with the same `blockId` form one group, including those without a block. */
const groupByBlock = ({ exercises, blocks }: Session) => {
    const groups: { blockKind: BlockKind | undefined; exercises: LoggedExercise[] }[] = [];
    exercises.forEach((exercise, index) => {
        if (exercises[index - 1]?.blockId !== exercise.blockId) {
            groups.push({
                blockKind: blocks.find(({ id }) => id === exercise.blockId)?.kind,
                exercises: [],
            });
        }
        groups.at(-1)?.exercises.push(exercise);
    });
    return groups;
};

export const SessionExercises = ({ session, library, onOpenExercise }: SessionExercisesProps) => {
    const { t } = useTranslation();
    const { describeLoggedSet, findExerciseName } = useTrainingText();

    const renderExercise = (
        { exerciseId, sets }: LoggedExercise,
        key: number,
        blockKind?: BlockKind,
    ) => {
        const descriptions = uniq(sets.map((set) => describeLoggedSet(set, blockKind)));
        const hasAnnotations = sets.some(
            ({ kind, effort, note }) => kind !== 'work' || effort !== null || note !== '',
        );
        // Identical rounds of a block collapse into one line.
        const isCollapsed = blockKind !== undefined && descriptions.length === 1 && !hasAnnotations;
        return (
            <Stack key={key} gap="tight" testID="logged-exercise">
                <ListRow
                    leading={<ExerciseThumbnail exerciseId={exerciseId} />}
                    title={findExerciseName(library, exerciseId)}
                    detail={
                        isCollapsed
                            ? joinDetails([
                                  sets.length > 1 &&
                                      t('routines.roundCount', { count: sets.length }),
                                  descriptions[0],
                              ])
                            : undefined
                    }
                    onPress={
                        exerciseId === INTERVAL_EXERCISE_ID
                            ? undefined
                            : () => onOpenExercise(exerciseId)
                    }
                />
                {!isCollapsed &&
                    sets.map((_, index) => (
                        <LoggedSetLine
                            key={index}
                            sets={sets}
                            index={index}
                            blockKind={blockKind}
                        />
                    ))}
            </Stack>
        );
    };

    return (
        <Stack>
            {groupByBlock(session).map(({ blockKind, exercises }, groupIndex) => (
                <Card
                    key={groupIndex}
                    label={t(
                        blockKind ? `routines.blockKind.${blockKind}` : 'routines.editor.exercises',
                    )}
                >
                    {exercises.map((exercise, index) => renderExercise(exercise, index, blockKind))}
                </Card>
            ))}
        </Stack>
    );
};
