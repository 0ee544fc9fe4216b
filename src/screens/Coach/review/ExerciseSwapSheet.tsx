import { useTranslation } from 'react-i18next';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Text } from '@src/components/ui/Text/Text';
import { ExerciseThumbnail } from '@src/components/videos/ExerciseThumbnail/ExerciseThumbnail';
import type { CoachPlan, CoachSession } from '@src/core/coach/plan';
import { listExerciseSwaps } from '@src/core/coach/swaps';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import type { RoutineItem } from '@src/core/routines/routine';
import { useTrainingText } from '@src/i18n/trainingText';
import { usePrescriptionText } from './usePrescriptionText';

interface ExerciseSwapSheetProps {
    plan: CoachPlan;
    session: CoachSession;
    item: RoutineItem;
    library: ExerciseLibrary;
    onSwap: (plan: CoachPlan) => void;
    onClose: () => void;
}

export const ExerciseSwapSheet = ({
    plan,
    session,
    item,
    library,
    onSwap,
    onClose,
}: ExerciseSwapSheetProps) => {
    const { t } = useTranslation();
    const { findExerciseName } = useTrainingText();
    const describePrescription = usePrescriptionText();
    const swaps = listExerciseSwaps(plan, session, item);
    const block = session.blocks.find(({ id }) => id === item.blockId) ?? null;

    return (
        <Sheet
            title={t('ai.review.swap', { name: findExerciseName(library, item.exerciseId) })}
            onClose={onClose}
        >
            <Text variant="small" color="muted">
                {t(swaps.length > 0 ? 'ai.review.exerciseSwapHint' : 'ai.review.noExerciseSwaps')}
            </Text>
            {swaps.map(({ replacement, plan: swappedPlan }) => (
                <ListRow
                    key={replacement.exerciseId}
                    title={findExerciseName(library, replacement.exerciseId)}
                    detail={describePrescription(replacement, block)}
                    leading={<ExerciseThumbnail exerciseId={replacement.exerciseId} />}
                    trailing={null}
                    onPress={() => {
                        onSwap(swappedPlan);
                        onClose();
                    }}
                />
            ))}
        </Sheet>
    );
};
