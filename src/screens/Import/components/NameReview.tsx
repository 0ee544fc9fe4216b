import { partition, sumBy } from 'es-toolkit';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Card } from '@src/components/ui/Card/Card';
import { Icon } from '@src/components/ui/Icon/Icon';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Meter } from '@src/components/ui/Meter/Meter';
import { Text } from '@src/components/ui/Text/Text';
import {
    chosenFor,
    countMatchedSets,
    type Choices,
    type ResolvedName,
} from '@src/core/imports/names/resolve';
import { useExerciseLibrary } from '@src/data/exercises';
import { useFormat } from '@src/i18n/format';
import { NameSheet } from './NameSheet';
import { Paged } from './Paged';

interface NameReviewProps {
    names: readonly ResolvedName[];
    choices: Choices;
    onChange: (choices: Choices) => void;
}

export const NameReview = ({ names, choices, onChange }: NameReviewProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const library = useExerciseLibrary();
    const [unfolded, setUnfolded] = useState<'matched' | 'own' | null>(null);
    const [edited, setEdited] = useState<ResolvedName | null>(null);
    if (!library.data) return <Pending queries={[library]} />;

    const [unmatched, matched] = partition(names, (name) => name.exerciseId === name.custom.id);
    const [doubtful, own] = partition(unmatched, ({ suggestedId }) => suggestedId !== null);
    const folds = { matched, own };
    const matchedSets = countMatchedSets(names, choices);
    const allSets = sumBy(names, ({ sets }) => sets);
    const tally = t('transfer.names.matchedSets', {
        matched: format.number(matchedSets),
        total: format.number(allSets),
    });

    const choose = ({ key }: ResolvedName, id: string) => onChange({ ...choices, [key]: id });
    const isKept = (name: ResolvedName) => chosenFor(name, choices) === name.custom.id;
    const nameOf = (id: string | null) => library.data.byId.get(id ?? '')?.name;

    const doubtfulRow = (name: ResolvedName) => (
        <ListRow
            key={name.key}
            role="checkbox"
            title={name.custom.name}
            detail={nameOf(isKept(name) ? name.suggestedId : chosenFor(name, choices))}
            isChecked={!isKept(name)}
            onPress={() => choose(name, (isKept(name) ? name.suggestedId : null) ?? name.custom.id)}
            actions={[
                {
                    icon: 'search',
                    color: 'muted',
                    label: t('transfer.names.change', { name: name.custom.name }),
                    onPress: () => setEdited(name),
                },
            ]}
        />
    );
    const settledRow = (name: ResolvedName) => (
        <ListRow
            key={name.key}
            icon={isKept(name) ? 'person-outline' : 'link-outline'}
            title={name.custom.name}
            detail={isKept(name) ? t('transfer.names.kept') : nameOf(chosenFor(name, choices))}
            onPress={() => setEdited(name)}
        />
    );

    return (
        <>
            {doubtful.length > 0 && (
                <Card label={t('transfer.names.review')} gap="small">
                    <Text variant="small" color="muted">
                        {t('transfer.names.reviewHint')}
                    </Text>
                    <Paged items={doubtful}>{doubtfulRow}</Paged>
                </Card>
            )}
            <Card label={t('transfer.names.title')} gap="small">
                <Text variant="small" color="muted">
                    {tally}
                </Text>
                <Meter share={matchedSets / allSets} label={tally} />
                {(['matched', 'own'] as const)
                    .filter((fold) => folds[fold].length > 0)
                    .map((fold) => (
                        <Fragment key={fold}>
                            <ListRow
                                title={t(`transfer.names.${fold}`)}
                                value={format.number(folds[fold].length)}
                                trailing={
                                    <Icon
                                        name={fold === unfolded ? 'chevron-up' : 'chevron-down'}
                                        size={18}
                                        color="muted"
                                    />
                                }
                                onPress={() => setUnfolded(fold === unfolded ? null : fold)}
                            />
                            {fold === unfolded && <Paged items={folds[fold]}>{settledRow}</Paged>}
                        </Fragment>
                    ))}
            </Card>
            {edited && (
                <NameSheet
                    name={edited}
                    chosenId={chosenFor(edited, choices)}
                    onChoose={(id) => choose(edited, id)}
                    onClose={() => setEdited(null)}
                />
            )}
        </>
    );
};
