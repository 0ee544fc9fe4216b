import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Section } from '@src/components/layout/Section/Section';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { ThumbnailButton } from '@src/components/videos/ThumbnailButton/ThumbnailButton';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import { replaceItem, type Edit } from '@src/core/routines/edits';
import { groupsOf, type Group } from '@src/core/routines/groups';
import type { Programme, RoutineItem } from '@src/core/routines/routine';
import { useTrainingText } from '@src/i18n/trainingText';
import { useNavigator } from '@src/navigation/params';
import { useProgrammeActions } from '../hooks/useProgrammeActions';
import { BlockFields } from './BlockFields';
import { ExpandableRow } from './ExpandableRow';
import { ItemFields } from './ItemFields';

interface ProgrammeEditorProps {
    programme: Programme;
    library: ExerciseLibrary;
    onEdit: (edit: Edit) => void;
}

export const ProgrammeEditor = ({ programme, library, onEdit }: ProgrammeEditorProps) => {
    const { t } = useTranslation();
    const { describeItem, describeBlock, getExerciseName } = useTrainingText();
    const navigator = useNavigator();
    const { handleSubmit } = useFormContext();
    const [expandedId, setExpandedId] = useState<string | null>(null);
    const { menu, addExercises, openItemMenu, openBlockMenu } = useProgrammeActions(
        programme,
        onEdit,
        setExpandedId,
    );

    // Validates first, because collapsing unmounts the fields and would drop invalid input silently.
    const toggleExpanded = (id: string) =>
        void handleSubmit(() => setExpandedId(id === expandedId ? null : id))();

    const renderItem = (item: RoutineItem, group: Group) => {
        const exercise = library.byId.get(item.exerciseId);
        const name = getExerciseName(item.exerciseId, exercise?.name);
        return (
            <ExpandableRow
                key={item.id}
                title={name}
                thumbnail={
                    exercise && (
                        <ThumbnailButton
                            exerciseId={exercise.id}
                            label={t('videos.watch', { name })}
                            onPress={() =>
                                navigator.navigate('ExerciseVideo', { exerciseId: exercise.id })
                            }
                        />
                    )
                }
                detail={describeItem(item, group.block)}
                isExpanded={expandedId === item.id}
                onToggle={() => toggleExpanded(item.id)}
                onOpenMenu={() => openItemMenu(name, item, group)}
            >
                <ItemFields
                    item={item}
                    group={group}
                    equipment={exercise?.equipment[0]}
                    onChange={(changedItem) => onEdit(replaceItem(changedItem))}
                />
            </ExpandableRow>
        );
    };

    const renderGroup = (group: Group) => {
        const { block, items } = group;
        return (
            <Card key={block?.id ?? items[0]?.id} gap="small">
                {block && (
                    <ExpandableRow
                        color="accentText"
                        title={describeBlock(block)}
                        detail={t(`routines.blockHint.${block.kind}`)}
                        isExpanded={expandedId === block.id}
                        onToggle={() => toggleExpanded(block.id)}
                        onOpenMenu={() => openBlockMenu(describeBlock(block), group)}
                    >
                        <BlockFields block={block} stations={items} onEdit={onEdit} />
                    </ExpandableRow>
                )}
                {items.map((item) => renderItem(item, group))}
            </Card>
        );
    };

    if (programme.items.length === 0) {
        return (
            <EmptyState
                icon="barbell-outline"
                title={t('routines.editor.emptyTitle')}
                message={t('routines.editor.emptyHint')}
            >
                <Button
                    icon="add"
                    label={t('routines.editor.addExercises')}
                    onPress={addExercises}
                />
            </EmptyState>
        );
    }
    return (
        <Section title={t('routines.editor.exercises')}>
            {groupsOf(programme).map(renderGroup)}
            <Button
                variant="secondary"
                icon="add"
                label={t('routines.editor.addExercises')}
                onPress={addExercises}
            />
            {menu}
        </Section>
    );
};
