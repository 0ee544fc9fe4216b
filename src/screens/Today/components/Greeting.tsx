import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Tag } from '@src/components/ui/Tag/Tag';
import { Text } from '@src/components/ui/Text/Text';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import { MINUTE_MS } from '@src/core/time/localDate';
import { useClockValue, useToday } from '@src/data/device';
import { useCurrentStreak } from '@src/data/training';
import { useFormat } from '@src/i18n/format';
import { useNavigator } from '@src/navigation/params';
import { useStyles } from './Greeting.styles';

const getPartOfDay = (now: number) => {
    const hour = new Date(now).getHours();
    if (hour < 5 || hour >= 19) return 'evening';
    return hour < 12 ? 'morning' : 'afternoon';
};

export const Greeting = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const navigator = useNavigator();
    const today = useToday();
    const partOfDay = useClockValue(getPartOfDay, MINUTE_MS);
    const streakDays = useCurrentStreak(today).data;
    const streakText = t('today.streak', { count: streakDays ?? 0 });

    return (
        <Row wraps justify="space-between">
            <Stack gap="none" style={styles.heading}>
                <Text variant="title">{t(`today.greeting.${partOfDay}`)}</Text>
                <Text variant="small" color="muted">
                    {upperFirst(format.date(today, 'long'))}
                </Text>
            </Stack>
            {streakDays !== undefined && (
                <Touchable
                    aria-label={t('today.streakLabel', { days: streakText })}
                    onPress={() => navigator.popTo('Home', { screen: 'Calendar' })}
                    style={styles.streak}
                >
                    <Tag icon={streakDays > 0 ? 'flame' : 'flame-outline'} label={streakText} />
                </Touchable>
            )}
        </Row>
    );
};
