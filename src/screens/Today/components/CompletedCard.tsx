import { useTranslation } from 'react-i18next';
import { Card } from '@src/components/ui/Card/Card';
import { Icon } from '@src/components/ui/Icon/Icon';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import type { Session } from '@src/core/sessions/session';
import { useFormat } from '@src/i18n/format';
import { joinDetails } from '@src/i18n/trainingText';
import { useNavigator } from '@src/navigation/params';

interface CompletedCardProps {
    sessions: Pick<Session, 'id' | 'name' | 'durationS' | 'volumeKg'>[];
}

export const CompletedCard = ({ sessions }: CompletedCardProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const navigator = useNavigator();
    return (
        <Card label={t('today.completed')} gap="tight">
            {sessions.map(({ id, name, durationS, volumeKg }) => (
                <ListRow
                    key={id}
                    leading={<Icon name="checkmark-circle" size={28} color="success" />}
                    title={name}
                    detail={joinDetails([
                        format.duration(durationS),
                        volumeKg > 0 && format.weight(volumeKg, 0),
                    ])}
                    onPress={() => navigator.navigate('Workout', { sessionId: id })}
                />
            ))}
        </Card>
    );
};
