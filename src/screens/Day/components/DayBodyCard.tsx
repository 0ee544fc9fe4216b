import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { SECOND_MS } from '@src/core/time/localDate';
import { useLatestWeight } from '@src/data/profile';
import type { DayDetails } from '@src/data/progress/stats';
import { useFormat } from '@src/i18n/format';
import { joinDetails } from '@src/i18n/trainingText';
import { useWeighInEditor } from '@src/navigation/hooks/useWeighInEditor';

/** The day's water, fasts and weigh-in. */
export const DayBodyCard = ({ day, isFuture }: { day: DayDetails; isFuture: boolean }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const latestKg = useLatestWeight().data?.kg ?? null;
    const [weighInSheet, editWeighIn] = useWeighInEditor();
    const { date, weighIn } = day;

    const waterText = t('nutrition.day.of', {
        value: format.number(sumBy(day.waterLogs, ({ ml }) => ml)),
        target: format.amount(day.targets.waterMl, 'ml'),
    });
    const fastTexts = day.fasts.map(({ startedAt, endedAt, goalH }) =>
        t('nutrition.day.of', {
            value: format.duration((endedAt - startedAt) / SECOND_MS),
            target: format.amount(goalH, 'h'),
        }),
    );
    const notLogged = t('progress.day.notLogged');

    return (
        <Card gap="none" testID="day-body">
            <ListRow
                icon="water-outline"
                title={t('nutrition.water.title')}
                detail={day.waterLogs.length > 0 ? waterText : notLogged}
            />
            <ListRow
                icon="hourglass-outline"
                title={t('common.drawer.Fasting')}
                detail={joinDetails(fastTexts) || notLogged}
            />
            <ListRow
                icon="scale-outline"
                title={t('common.drawer.Weight')}
                detail={weighIn ? format.bodyWeight(weighIn.kg) : notLogged}
                onPress={
                    isFuture ? undefined : () => editWeighIn(weighIn ?? { date, kg: latestKg })
                }
            />
            {weighInSheet}
        </Card>
    );
};
