import { useRef, type ComponentProps } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { CONTENT_MAX_WIDTH } from '@src/theme/metrics';
import { Row } from '../../layout/Stack/Stack';
import { Chip } from '../../ui/Chip/Chip';
import { useStyles } from './ScrollingChoice.styles';

/** The initial distance from the left edge to the selected chip. */
const SELECTED_CHIP_OFFSET = 88;

interface ScrollingChoiceProps {
    label: string;
    chips: ComponentProps<typeof Chip>[];
}

/** A radio group of chips in one horizontally scrolling row. On a tablet, the chips wrap. */
export const ScrollingChoice = ({ label, chips }: ScrollingChoiceProps) => {
    const styles = useStyles();
    const scrollRef = useRef<ScrollView>(null);
    const { width: windowWidth } = useWindowDimensions();
    const scrollToChip = ({ nativeEvent }: LayoutChangeEvent) =>
        scrollRef.current?.scrollTo({
            x: Math.max(0, nativeEvent.layout.x - SELECTED_CHIP_OFFSET),
            animated: false,
        });

    // A scrolling row would be clipped at the edges of the content column, which are invisible.
    if (windowWidth > CONTENT_MAX_WIDTH) {
        return (
            <Row wraps role="radiogroup" aria-label={label}>
                {chips.map((chip) => (
                    <Chip key={chip.label} role="radio" {...chip} />
                ))}
            </Row>
        );
    }

    return (
        <ScrollView
            ref={scrollRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="always"
            style={styles.scroller}
        >
            <Row role="radiogroup" aria-label={label} style={styles.chips}>
                {chips.map((chip) => (
                    <View key={chip.label} onLayout={chip.isSelected ? scrollToChip : undefined}>
                        <Chip role="radio" {...chip} />
                    </View>
                ))}
            </Row>
        </ScrollView>
    );
};
