import { compact, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Row } from '@src/components/layout/Stack/Stack';
import { Card } from '@src/components/ui/Card/Card';
import { Figures } from '@src/components/ui/Figures/Figures';
import { Text } from '@src/components/ui/Text/Text';
import type { SourceApp } from '@src/core/imports/layouts';
import type { ImportSummary } from '@src/core/imports/plan';
import { useFormat } from '@src/i18n/format';

export const useSummaryFigures = () => {
    const { t } = useTranslation();
    const { number, weight, amount } = useFormat();
    return ({ workouts, sets, volumeKg, foodDays, kcal, weighIns }: ImportSummary) =>
        compact([
            workouts && { caption: t('transfer.kind.session'), value: number(workouts) },
            sets && { caption: t('transfer.log.sets'), value: number(sets) },
            volumeKg && { caption: t('transfer.log.volume'), value: weight(volumeKg, 0) },
            foodDays && { caption: t('transfer.log.foodDays'), value: number(foodDays) },
            foodDays && {
                caption: t('transfer.log.dailyKcal'),
                value: amount(kcal / foodDays, 'kcal'),
            },
            weighIns && { caption: t('transfer.kind.weightLog'), value: number(weighIns) },
        ]);
};

export const SummaryCard = ({ app, summary }: { app: SourceApp; summary: ImportSummary }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const figures = useSummaryFigures()(summary);
    const [firstDate, lastDate] = uniq(compact([summary.firstDate, summary.lastDate])).map((date) =>
        format.date(date),
    );
    return (
        <Card label={t(`transfer.app.${app}`)}>
            {/* Separate texts make a long range wrap between its dates. */}
            <Row wraps gap="tight">
                <Text variant="strong">{lastDate ? `${firstDate} –` : firstDate}</Text>
                {!!lastDate && <Text variant="strong">{lastDate}</Text>}
            </Row>
            <Figures figures={figures} />
        </Card>
    );
};
