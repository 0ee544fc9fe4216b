import { upperFirst } from 'es-toolkit';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomExerciseSheet } from '@src/components/exercises/CustomExerciseSheet/CustomExerciseSheet';
import { SearchField } from '@src/components/fields/SearchField/SearchField';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Page } from '@src/components/layout/Page/Page';
import { Button } from '@src/components/ui/Button/Button';
import type { CustomExerciseDraft } from '@src/core/exercises/customExercise';
import type { Exercise } from '@src/core/exercises/exercise';
import { EMPTY_FILTER, type ExerciseFilter } from '@src/core/exercises/filter';
import { findExerciseByName } from '@src/core/exercises/library';
import type { ExerciseSearch } from '@src/core/exercises/search/exerciseSearch';
import { listSections } from '@src/core/exercises/search/sections';
import { ExerciseList, type ExerciseListRef } from './ExerciseList';
import { FilterBar } from './FilterBar';

interface ExerciseBrowserProps {
    title: string;
    exerciseSearch: ExerciseSearch | undefined;
    /** Rendered instead of the list while `exerciseSearch` is undefined. */
    fallback: ReactNode;
    /** The id of an exercise whose alternatives are listed first. */
    replacingId?: string;
    renderExercise: (exercise: Exercise) => ReactElement;
    isCreating: boolean;
    onCreate: (draft: CustomExerciseDraft, closeSheet: () => void) => void;
    footer?: ReactNode;
}

/** A page that searches and filters exercises, and creates a missing one from the query. */
export const ExerciseBrowser = ({
    title,
    exerciseSearch,
    fallback,
    replacingId,
    renderExercise,
    isCreating,
    onCreate,
    footer,
}: ExerciseBrowserProps) => {
    const { t } = useTranslation();
    const listRef = useRef<ExerciseListRef>(null);
    const [query, setQuery] = useState('');
    const [filter, setFilter] = useState(EMPTY_FILTER);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const sections = useMemo(
        () => (exerciseSearch ? listSections(exerciseSearch, { query, filter, replacingId }) : []),
        [exerciseSearch, query, filter, replacingId],
    );

    const updateCriteria = (nextQuery: string, nextFilter: ExerciseFilter) => {
        setQuery(nextQuery);
        setFilter(nextFilter);
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    };

    const isFiltered = filter.muscleGroup !== null || filter.equipment !== null;
    const newName =
        exerciseSearch && !findExerciseByName(exerciseSearch.library, query)
            ? upperFirst(query.trim())
            : '';
    const hasClosestMatches = sections[0]?.kind === 'closestMatches';
    const createButton =
        newName === '' ? null : (
            <Button
                variant={sections.length === 0 ? 'primary' : 'quiet'}
                icon="add"
                label={t('exercises.custom.createNamed', { name: newName })}
                onPress={() => setIsSheetOpen(true)}
            />
        );
    const emptyState = (
        <EmptyState
            icon="search"
            title={t('exercises.empty.title')}
            message={t(isFiltered ? 'exercises.empty.filterHint' : 'exercises.empty.hint')}
        >
            {isFiltered && (
                <Button
                    variant="secondary"
                    label={t('exercises.filter.clear')}
                    onPress={() => updateCriteria(query, EMPTY_FILTER)}
                />
            )}
            {createButton}
        </EmptyState>
    );
    const resultsFooter = hasClosestMatches ? null : createButton;

    return (
        <Page
            title={title}
            scrolls={false}
            actions={[
                {
                    icon: 'add',
                    label: t('exercises.custom.create'),
                    onPress: () => setIsSheetOpen(true),
                },
            ]}
            footer={footer}
            header={
                <>
                    <SearchField
                        label={t('exercises.search')}

                        value={query}
                        onChange={(text) => updateCriteria(text, filter)}
                    />
                    <FilterBar
                        filter={filter}
                        onChange={(nextFilter) => updateCriteria(query, nextFilter)}
                    />
                </>
            }
        >
            {exerciseSearch ? (
                <ExerciseList
                    ref={listRef}
                    sections={sections}
                    renderExercise={renderExercise}
                    header={hasClosestMatches ? createButton : null}
                    footer={sections.length === 0 ? emptyState : resultsFooter}
                />
            ) : (
                fallback
            )}
            {exerciseSearch && isSheetOpen && (
                <CustomExerciseSheet
                    title={t('exercises.custom.create')}
                    library={exerciseSearch.library}
                    initialDraft={{
                        name: newName,
                        muscleGroup:
                            filter.muscleGroup ??
                            (newName ? sections[0]?.exercises[0]?.muscleGroup : null) ??
                            'fullBody',
                        equipment: filter.equipment ? [filter.equipment] : [],
                        measure: 'reps',
                        oneSided: false,
                        instructions: '',
                    }}
                    isSaving={isCreating}
                    onSave={(draft) => onCreate(draft, () => setIsSheetOpen(false))}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </Page>
    );
};
