import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@src/components/ui/Icon/Icon';
import { Text } from '@src/components/ui/Text/Text';
import type { ColorName } from '@src/theme/colors';
import { useStyles } from './PlanComparison.styles';

/** Whether a plan includes a feature, or its quota. */
type Allowance = boolean | { count: number; period: 'day' | 'week' | 'month' };

const AllowanceValue = ({ allowance, color }: { allowance: Allowance; color: ColorName }) => {
    const { t } = useTranslation();
    if (typeof allowance === 'boolean')
        return (
            <Icon scalesWithText name={allowance ? 'checkmark-circle' : 'remove'} color={color} />
        );
    return (
        <>
            <Text variant="strong" color={color}>
                {allowance.count}
            </Text>
            <Text variant="micro" color={color} align="center">
                {t(`account.paywall.per.${allowance.period}`)}
            </Text>
        </>
    );
};

interface ComparisonRowProps {
    feature: string;
    free: Allowance;
    pro: Allowance;
}

/** Screen readers get the row as one sentence, because a phone has no table navigation. */
export const ComparisonRow = ({ feature, free, pro }: ComparisonRowProps) => {
    const { t } = useTranslation();
    const styles = useStyles();

    const describeAllowance = (allowance: Allowance) => {
        if (typeof allowance === 'boolean')
            return t(allowance ? 'account.paywall.included' : 'account.paywall.notIncluded');
        return `${allowance.count} ${t(`account.paywall.per.${allowance.period}`)}`;
    };
    const label = t('account.paywall.comparisonRow', {
        feature,
        free: describeAllowance(free),
        pro: describeAllowance(pro),
    });

    return (
        <View accessible role="group" aria-label={label} style={[styles.row, styles.divided]}>
            <Text variant="small" style={styles.feature}>
                {feature}
            </Text>
            <View style={styles.cell}>
                <AllowanceValue allowance={free} color="muted" />
            </View>
            <View style={[styles.cell, styles.proCell]}>
                <AllowanceValue allowance={pro} color="accentText" />
            </View>
        </View>
    );
};
