import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import type { WeightLog } from '@src/core/progress/records';
import type { LocalDate } from '@src/core/time/localDate';
import { useLatestWeighIns } from '@src/data/progress/weight';
import { useFormat } from '@src/i18n/format';

const INITIAL_ROW_COUNT = 7;
const PAGE_ROW_COUNT = 30;

interface WeighInsCardProps {
    today: LocalDate;
    onEdit: (weighIn: WeightLog) => void;
}

export const WeighInsCard = ({ today, onEdit }: WeighInsCardProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { formatDay } = useFoodFormat();
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
    // The extra row indicates whether there are more.
    const weighInsQuery = useLatestWeighIns(rowCount + 1);

    return (
        <Card label={t('progress.weight.weighIns')} gap="none" testID="weigh-ins">
            <Loaded query={weighInsQuery}>
                {(weighIns) => (
                    <>
                        {weighIns.slice(0, rowCount).map((weighIn) => (
                            <ListRow
                                key={weighIn.id}
                                title={formatDay(weighIn.date, today)}
                                value={format.bodyWeight(weighIn.kg)}
                                onPress={() => onEdit(weighIn)}
                            />
                        ))}
                        {weighIns.length > rowCount && (
                            <Button
                                variant="quiet"
                                label={t('nutrition.more')}
                                onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
                            />
                        )}
                    </>
                )}
            </Loaded>
        </Card>
    );
};
