import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@src/components/ui/Text/Text';
import { usePlanQuotas } from '@src/data/account';
import { ComparisonRow } from './ComparisonRow';
import { useStyles } from './PlanComparison.styles';

export const PlanComparison = () => {
    const { t } = useTranslation();
    const styles = useStyles();
    const quotas = usePlanQuotas();
    return (
        <View style={styles.table}>
            <View aria-hidden style={styles.row}>
                <View style={styles.cell}>
                    <Text variant="label" color="muted">
                        {t('account.paywall.free')}
                    </Text>
                </View>
                <View style={[styles.cell, styles.proHeader]}>
                    <Text variant="label" color="onAccent">
                        {t('account.paywall.pro')}
                    </Text>
                </View>
            </View>
            <ComparisonRow
                feature={t('account.paywall.feature.coach')}
                free={false}
                pro={{ count: quotas.proCoachPlansPerMonth, period: 'month' }}
            />
            <ComparisonRow feature={t('account.paywall.feature.sync')} free={false} pro />
            <ComparisonRow
                feature={t('account.paywall.feature.photos')}
                free={{ count: quotas.freePhotosPerWeek, period: 'week' }}
                pro={{ count: quotas.proPhotosPerDay, period: 'day' }}
            />
            <ComparisonRow
                feature={t('account.paywall.feature.recipes')}
                free={{ count: quotas.freeRecipesPerWeek, period: 'week' }}
                pro={{ count: quotas.proRecipesPerDay, period: 'day' }}
            />
            <ComparisonRow feature={t('account.paywall.feature.noAds')} free={false} pro />
            <ComparisonRow feature={t('account.paywall.feature.essentials')} free pro />
        </View>
    );
};
