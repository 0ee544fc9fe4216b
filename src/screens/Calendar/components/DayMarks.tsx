import { View } from 'react-native';
import { Row } from '@src/components/layout/Stack/Stack';
import { Icon } from '@src/components/ui/Icon/Icon';
import { getAdherence, type DayTotals } from '@src/core/progress/dayTotals';
import { useTheme } from '@src/theme/theme';
import { DAY_MARKS } from '../dayMarks';
import { useStyles } from './Calendar.styles';

export const Mark = ({ name }: { name: keyof typeof DAY_MARKS }) => {
    const styles = useStyles();
    const { colors } = useTheme();
    const { icon, color, fill } = DAY_MARKS[name];
    return (
        <View style={[styles.mark, { backgroundColor: colors[fill] }]}>
            <Icon name={icon} size={name === 'trained' ? 13 : 17} color={color} />
        </View>
    );
};

export const DayMarks = ({ day }: { day: DayTotals }) => {
    const styles = useStyles();
    const adherence = getAdherence(day);
    return (
        <Row gap="none" style={styles.marks}>
            {day.isTrained && <Mark name="trained" />}
            {adherence && <Mark name={adherence} />}
        </Row>
    );
};
