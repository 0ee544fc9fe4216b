import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ListBoundary } from '@src/components/layout/ListBoundary/ListBoundary';
import { Row } from '@src/components/layout/Stack/Stack';
import { Text } from '@src/components/ui/Text/Text';
import type { Exercise } from '@src/core/exercises/exercise';
import type { ExerciseSection } from '@src/core/exercises/search/exerciseSearch';
import { useFormat } from '@src/i18n/format';
import { useStyles } from './ExerciseList.styles';

type ListItem = ExerciseSection | Exercise;

export type ExerciseListRef = FlashListRef<ListItem>;

interface ExerciseListProps {
    sections: ExerciseSection[];
    renderExercise: (exercise: Exercise) => ReactElement;
    header: ReactElement | null;
    footer: ReactElement | null;
    ref: Ref<ExerciseListRef>;
}

/** By default FlashList keeps the first visible row in view, which would hide better matches. */
const SCROLL_ANCHORING = { disabled: true };

const isSection = (item: ListItem) => 'kind' in item;

export const ExerciseList = ({
    sections,
    renderExercise,
    header,
    footer,
    ref,
}: ExerciseListProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    return (
        <ListBoundary>
            <FlashList
                ref={ref}
                data={sections.flatMap((section) => [section, ...section.exercises])}
                // Index keys update rows in place, so the screen reader order follows a new ranking.
                keyExtractor={(_, index) => String(index)}
                getItemType={(item) => (isSection(item) ? 'section' : 'exercise')}
                renderItem={({ item }) =>
                    isSection(item) ? (
                        <Row style={styles.heading}>
                            <Text variant="label" color="muted" role="heading" grows>
                                {t(`exercises.section.${item.kind}`)}
                            </Text>
                            <Text variant="caption" color="muted">
                                {format.number(item.exercises.length)}
                            </Text>
                        </Row>
                    ) : (
                        <View style={styles.card} testID="exercise-row">
                            {renderExercise(item)}
                        </View>
                    )
                }
                ListHeaderComponent={header}
                ListFooterComponent={footer}
                contentContainerStyle={styles.content}
                maintainVisibleContentPosition={SCROLL_ANCHORING}
                keyboardShouldPersistTaps="handled"
                onScrollBeginDrag={() => Keyboard.dismiss()}
            />
        </ListBoundary>
    );
};
