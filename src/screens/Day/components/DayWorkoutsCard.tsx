import { useTranslation } from 'react-i18next';
import { Card } from '@src/components/ui/Card/Card';
import type { IconButtonProps } from '@src/components/ui/IconButton/IconButton';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Text } from '@src/components/ui/Text/Text';
import type { DayDetails } from '@src/data/progress/stats';
import { useFormat } from '@src/i18n/format';
import { joinDetails } from '@src/i18n/trainingText';
import { useNavigator } from '@src/navigation/params';

export const DayWorkoutsCard = ({ day, isFuture }: { day: DayDetails; isFuture: boolean }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const navigator = useNavigator();
    const addAction: IconButtonProps = {
        icon: 'add',
        color: 'accentText',
        label: t('history.addPast'),
        isDisabled: isFuture,
        onPress: () => navigator.navigate('WorkoutEditor', { date: day.date }),
    };

    return (
        <Card label={t('progress.stats.training')} actions={[addAction]} gap="none">
            {day.sessions.length === 0 && <Text color="muted">{t('progress.day.noWorkouts')}</Text>}
            {day.sessions.map(({ id, name, state, durationS, volumeKg }) => (
                <ListRow
                    key={id}
                    icon="barbell-outline"
                    title={name}
                    detail={joinDetails([
                        state === 'abandoned' && t('history.abandoned'),
                        format.duration(durationS),
                        volumeKg > 0 && format.weight(volumeKg, 0),
                    ])}
                    onPress={() => navigator.navigate('Workout', { sessionId: id })}
                />
            ))}
        </Card>
    );
};
