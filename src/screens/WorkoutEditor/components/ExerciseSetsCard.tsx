import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { LoggedSetLine } from '@src/components/training/LoggedSetLine/LoggedSetLine';
import { LoggedSetSheet } from '@src/components/training/LoggedSetSheet/LoggedSetSheet';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Icon } from '@src/components/ui/Icon/Icon';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import { ExerciseThumbnail } from '@src/components/videos/ExerciseThumbnail/ExerciseThumbnail';
import type { LoggedSet } from '@src/core/sessions/session';
import { space, TARGET_SIZE } from '@src/theme/metrics';

interface ExerciseSetsCardProps {
    exerciseId: string;
    name: string;
    sets: LoggedSet[];
    onChange: (sets: LoggedSet[]) => void;
}

export const ExerciseSetsCard = ({ exerciseId, name, sets, onChange }: ExerciseSetsCardProps) => {
    const { t } = useTranslation();
    const [editedIndex, setEditedIndex] = useState<number | null>(null);
    const editedSet = editedIndex === null ? undefined : sets[editedIndex];
    const closeSheet = () => setEditedIndex(null);

    const duplicateLastSet = () =>
        onChange([...sets, ...sets.slice(-1).map((set) => ({ ...set, effort: null, note: '' }))]);

    const removeEditedSet = () => {
        closeSheet();
        onChange(sets.filter((_, index) => index !== editedIndex));
    };

    return (
        <Card gap="none">
            <ListRow
                leading={<ExerciseThumbnail exerciseId={exerciseId} />}
                title={name}
                actions={[
                    {
                        icon: 'trash-outline',
                        label: t('history.editor.removeNamed', { name }),
                        onPress: () => onChange([]),
                    },
                ]}
            />
            {sets.map((_, index) => (
                <Touchable key={index} onPress={() => setEditedIndex(index)}>
                    <Row style={{ minHeight: TARGET_SIZE, paddingRight: space.row }}>
                        <Stack grows>
                            <LoggedSetLine sets={sets} index={index} />
                        </Stack>
                        <Icon name="create-outline" size={18} color="muted" />
                    </Row>
                </Touchable>
            ))}
            <Button
                repeats
                variant="quiet"
                icon="add"
                label={t('timer.plan.addSet')}
                spokenLabel={t('history.editor.addSetTo', { name })}
                onPress={duplicateLastSet}
            />
            {editedSet && (
                <LoggedSetSheet
                    title={name}
                    set={editedSet}
                    onChange={(changedSet) =>
                        onChange(
                            sets.map((set, index) => (index === editedIndex ? changedSet : set)),
                        )
                    }
                    onRemove={removeEditedSet}
                    onClose={closeSheet}
                />
            )}
        </Card>
    );
};
