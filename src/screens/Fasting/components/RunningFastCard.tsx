import { useTranslation } from 'react-i18next';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { Card } from '@src/components/ui/Card/Card';
import { Icon } from '@src/components/ui/Icon/Icon';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { HOUR_MS, localDateOf } from '@src/core/time/localDate';
import { useToday } from '@src/data/device';
import { useFormat } from '@src/i18n/format';

interface RunningFastCardProps {
    startedAt: number;
    fastH: number;
    onEditStart: () => void;
}

export const RunningFastCard = ({ startedAt, fastH, onEditStart }: RunningFastCardProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { formatDay } = useFoodFormat();
    const today = useToday();
    const formatInstant = (instant: number) =>
        `${formatDay(localDateOf(instant), today)}, ${format.time(instant)}`;
    return (
        <Card gap="tight">
            <ListRow
                icon="play-outline"
                title={t('nutrition.fasting.started')}
                detail={formatInstant(startedAt)}
                trailing={<Icon name="create-outline" color="accentText" />}
                onPress={onEditStart}
            />
            <ListRow
                icon="flag-outline"
                title={t('nutrition.fasting.goal')}
                detail={formatInstant(startedAt + fastH * HOUR_MS)}
            />
        </Card>
    );
};
