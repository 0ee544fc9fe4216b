import { compact, uniq } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@src/components/fields/SearchField/SearchField';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Text } from '@src/components/ui/Text/Text';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import { exerciseFinder } from '@src/core/imports/names/find';
import type { ResolvedName } from '@src/core/imports/names/resolve';
import { Paged } from './Paged';

interface NameSheetProps {
    name: ResolvedName;
    chosenId: string;
    library: ExerciseLibrary;
    onChoose: (exerciseId: string) => void;
    onClose: () => void;
}

export const NameSheet = ({
    name: { custom, suggestedId },
    chosenId,
    library,
    onChoose,
    onClose,
}: NameSheetProps) => {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const find = useMemo(() => exerciseFinder(library.all), [library]);
    const offered = query.trim()
        ? find(query)
        : compact(uniq([chosenId, suggestedId ?? '']).map((id) => library.byId.get(id)));

    const option = ({ id, name }: { id: string; name: string }) => (
        <ListRow
            key={id}
            role="radio"
            title={name}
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
            {query.trim() !== '' && offered.length === 0 && (
                <Text color="muted">{t('transfer.names.noResults')}</Text>
            )}
            <Stack gap="tight" role="radiogroup" aria-label={custom.name}>
                {option({ id: custom.id, name: t('transfer.names.keep') })}
                <Paged items={offered.filter(({ id }) => id !== custom.id)}>{option}</Paged>
            </Stack>
        </Sheet>
    );
};
