import { compact, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@src/components/fields/SearchField/SearchField';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Text } from '@src/components/ui/Text/Text';
import { ExerciseThumbnail } from '@src/components/videos/ExerciseThumbnail/ExerciseThumbnail';
import type { ExerciseSearch } from '@src/core/exercises/search/exerciseSearch';
import type { ResolvedName } from '@src/core/imports/names/resolve';
import { useExerciseSearch } from '@src/data/exercises';
import { Paged } from './Paged';

const SUGGESTION_COUNT = 5;

interface NameSheetProps {
    name: ResolvedName;
    chosenId: string;
    onChoose: (exerciseId: string) => void;
    onClose: () => void;
}

export const NameSheet = ({
    name: { custom, suggestedId },
    chosenId,
    onChoose,
    onClose,
}: NameSheetProps) => {
    const { t } = useTranslation();
    const searchQuery = useExerciseSearch();
    const [query, setQuery] = useState('');

    /** A blank `query` suggests the closest matches of the imported name. */
    const listCandidates = ({ library, search }: ExerciseSearch) => {
        const results = search(query.trim() || custom.name).flatMap(({ exercises }) => exercises);
        if (query.trim()) return results;
        const currentExercises = compact([chosenId, suggestedId]).map((id) => library.byId.get(id));
        return uniqBy([...compact(currentExercises), ...results], ({ id }) => id).slice(
            0,
            SUGGESTION_COUNT,
        );
    };

    const renderOption = ({ id, name }: { id: string; name: string }) => (
        <ListRow
            key={id}
            role="radio"
            title={name}
            leading={<ExerciseThumbnail exerciseId={id} />}
            isChecked={id === chosenId}
            onPress={() => {
                onChoose(id);
                onClose();
            }}
        />
    );

    return (
        <Sheet title={custom.name} onClose={onClose}>
            <SearchField label={t('transfer.names.search')} value={query} onChange={setQuery} />
            <Loaded query={searchQuery}>
                {(exerciseSearch) => {
                    const candidates = listCandidates(exerciseSearch).filter(
                        ({ id }) => id !== custom.id,
                    );
                    return (
                        <>
                            <Stack gap="tight" role="radiogroup" aria-label={custom.name}>
                                {renderOption({ id: custom.id, name: t('transfer.names.keep') })}
                                <Paged items={candidates}>{renderOption}</Paged>
                            </Stack>
                            {candidates.length === 0 && (
                                <Text color="muted">{t('transfer.names.noResults')}</Text>
                            )}
                        </>
                    );
                }}
            </Loaded>
        </Sheet>
    );
};
