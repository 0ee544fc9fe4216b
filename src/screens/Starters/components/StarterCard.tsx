import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Card } from '@src/components/ui/Card/Card';
import { Icon } from '@src/components/ui/Icon/Icon';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Text } from '@src/components/ui/Text/Text';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import { ExerciseThumbnail } from '@src/components/videos/ExerciseThumbnail/ExerciseThumbnail';
import type { ExerciseLibrary } from '@src/core/exercises/library';
import type { Programme } from '@src/core/routines/routine';
import { joinDetails, useTrainingText } from '@src/i18n/trainingText';
import { ThumbnailStrip } from './ThumbnailStrip';

interface StarterCardProps {
    name: string;
    /** Has at most one block, which then contains all of its items. */
    programme: Programme;
    library: ExerciseLibrary;
    isAdding: boolean;
    onAdd: () => void;
}

export const StarterCard = ({ name, programme, library, isAdding, onAdd }: StarterCardProps) => {
    const { t } = useTranslation();
    const { describeBlock, describeItem, describeProgramme, findExerciseName } = useTrainingText();
    const [isExpanded, setIsExpanded] = useState(false);
    const toggleExpanded = () => setIsExpanded(!isExpanded);
    const block = programme.blocks[0] ?? null;
    const exerciseIds = uniq(programme.items.map(({ exerciseId }) => exerciseId));

    const collapsedContent = (
        <Stack gap="small">
            <ThumbnailStrip exerciseIds={exerciseIds} />
            <Row>
                <Text variant="small" color="muted" numberOfLines={2} grows>
                    {joinDetails(exerciseIds.map((id) => findExerciseName(library, id)))}
                </Text>
                <Icon name="chevron-down" size={18} color="muted" />
            </Row>
        </Stack>
    );

    const expandedContent = (
        <Stack gap="tight">
            {block && (
                <Text variant="strong" color="accentText">
                    {describeBlock(block)}
                </Text>
            )}
            {programme.items.map((item) => (
                <ListRow
                    key={item.id}
                    leading={<ExerciseThumbnail exerciseId={item.exerciseId} />}
                    title={findExerciseName(library, item.exerciseId)}
                    detail={describeItem(item, block)}
                />
            ))}
            <Row justify="flex-end">
                <Icon name="chevron-up" size={18} color="muted" />
            </Row>
        </Stack>
    );

    return (
        <Card gap="tight">
            <ListRow
                title={name}
                detail={describeProgramme(programme)}
                isExpanded={isExpanded}
                onPress={toggleExpanded}
                actions={[
                    {
                        icon: 'add',
                        fill: 'accent',
                        label: t('starters.addNamed', { name }),
                        isDisabled: isAdding,
                        onPress: onAdd,
                    },
                ]}
            />
            {/* Extends the target of the row above. A screen reader reads its content as text. */}
            <Touchable role="none" accessible={false} tabIndex={-1} onPress={toggleExpanded}>
                {isExpanded ? expandedContent : collapsedContent}
            </Touchable>
        </Card>
    );
};
