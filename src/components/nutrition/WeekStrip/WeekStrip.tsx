import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@src/i18n/format';
import { Row } from '../../layout/Stack/Stack';
import { Ring } from '../../ui/Ring/Ring';
import { Text } from '../../ui/Text/Text';
import { Touchable } from '../../ui/Touchable/Touchable';
import { useStyles } from './WeekStrip.styles';

const RING_SIZE = 38;

interface WeekStripDay {
    /** The accessible name. */
    name: string;
    /** Displayed above the ring. */
    caption?: string;
    /** Displayed inside the ring. */
    marker: string;
    kcal: number;
    kcalTarget: number;
    isSelected: boolean;
    onPress: () => void;
}

/** Seven selectable days, each with a ring of its calories against its target. */
export const WeekStrip = ({ days }: { days: WeekStripDay[] }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    return (
        <Row
            gap="none"
            role="radiogroup"
            aria-label={t('nutrition.plan.weekday')}
            style={styles.strip}
        >
            {days.map(({ name, caption, marker, kcal, kcalTarget, isSelected, onPress }, index) => (
                <Touchable
                    key={index}
                    role="radio"
                    aria-checked={isSelected}
                    aria-label={`${name}, ${format.amount(kcal, 'kcal')}`}
                    onPress={onPress}
                    style={styles.day}
                >
                    {caption !== undefined && (
                        <Text variant="micro" color={isSelected ? 'text' : 'muted'} maxScale={1.3}>
                            {caption}
                        </Text>
                    )}
                    <Ring size={RING_SIZE} share={kcal / kcalTarget} label={name}>
                        <View style={[styles.marker, isSelected && styles.selectedMarker]}>
                            <Text
                                variant="label"
                                align="center"
                                color={isSelected ? 'page' : 'text'}
                                maxScale={1.1}
                            >
                                {marker}
                            </Text>
                        </View>
                    </Ring>
                </Touchable>
            ))}
        </Row>
    );
};
