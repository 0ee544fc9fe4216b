import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { MOMENT_ICONS } from '@src/components/nutrition/momentIcons';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { Icon } from '@src/components/ui/Icon/Icon';
import { Text } from '@src/components/ui/Text/Text';
import { sumMacros } from '@src/core/nutrition/macros';
import { MOMENTS, type FoodEntry, type Moment } from '@src/core/nutrition/records';
import { useStyles } from './MomentStrip.styles';

/** The calories logged at each of the eight moments. */
export const MomentStrip = ({
    entries,
    currentMoment,
}: {
    entries: FoodEntry[];
    currentMoment: Moment;
}) => {
    const { formatKcal, formatMoment } = useFoodFormat();
    const styles = useStyles();
    return (
        <Row gap="none">
            {MOMENTS.map((moment) => {
                const momentEntries = entries.filter((entry) => entry.moment === moment);
                const { kcal } = sumMacros(momentEntries);
                const isLogged = momentEntries.length > 0;
                return (
                    <Stack
                        key={moment}
                        grows
                        accessible
                        role="img"
                        aria-label={`${formatMoment(moment)}, ${formatKcal(kcal)}`}
                        gap="hair"
                        align="center"
                        style={[styles.moment, moment === currentMoment && styles.current]}
                    >
                        <Icon
                            name={MOMENT_ICONS[moment]}
                            size={18}
                            color={isLogged ? 'accentText' : 'muted'}
                        />
                        <Text
                            variant="micro"
                            color={isLogged ? 'text' : 'muted'}
                            numberOfLines={1}
                            maxScale={1.1}
                        >
                            {isLogged ? Math.round(kcal) : '–'}
                        </Text>
                    </Stack>
                );
            })}
        </Row>
    );
};
