import { useTranslation } from 'react-i18next';
import { Row } from '@src/components/layout/Stack/Stack';
import { Icon } from '@src/components/ui/Icon/Icon';
import { Text } from '@src/components/ui/Text/Text';
import type { PeriodUnit } from '@src/core/progress/periods';

export interface Comparison {
    /** Undefined for an average over no days. */
    value: number | undefined;
    previousValue?: number;
    formatValue: (value: number) => string;
}

/** The difference from the previous period. It is neutral in colour, because more is not always better. */
export const Change = ({
    value,
    previousValue,
    formatValue,
    unit,
}: Comparison & { unit: PeriodUnit }) => {
    const { t } = useTranslation();
    if (value === undefined || previousValue === undefined) return null;

    const amount = formatValue(Math.abs(value - previousValue));
    const isSame = amount === formatValue(0);
    const direction = value > previousValue ? 'up' : 'down';
    const label = t(`progress.stats.change.${isSame ? 'same' : direction}`, {
        amount,
        period: t(`progress.stats.previousPeriod.${unit}`),
    });

    return (
        <Row accessible role="img" aria-label={label} gap="hair">
            <Icon
                scalesWithText
                name={isSame ? 'reorder-two' : `arrow-${direction}`}
                size={13}
                color="muted"
            />
            <Text variant="caption" color="muted">
                {isSame ? t('progress.stats.same') : amount}
            </Text>
        </Row>
    );
};
