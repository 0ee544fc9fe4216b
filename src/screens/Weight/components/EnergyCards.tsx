import { useTranslation } from 'react-i18next';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { Card } from '@src/components/ui/Card/Card';
import { Figures } from '@src/components/ui/Figures/Figures';
import { Text } from '@src/components/ui/Text/Text';
import { bodyOf, maintenanceKcal } from '@src/core/nutrition/maintenance';
import { calculateCalorieBalance, MIN_MEASURED_DAY_COUNT } from '@src/core/progress/expenditure';
import type { LocalDate } from '@src/core/time/localDate';
import { useProfile } from '@src/data/profile';
import type { WeightOverview } from '@src/data/progress/weight';
import { useFormat } from '@src/i18n/format';
import { MissingProfileNotice } from './MissingProfileNotice';
import { TargetsOffer } from './TargetsOffer';

/** The calorie balance by the formula, then the measured expenditure beside the formula's. */
export const EnergyCards = ({
    overview,
    today,
}: {
    overview: WeightOverview;
    today: LocalDate;
}) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { formatKcal } = useFoodFormat();
    const { sex, birthYear, heightCm, goalWeightKg } = useProfile();
    const { averageIntakeKcal, expenditure } = overview;
    const bodyFacts = { sex, birthYear, heightCm, weightKg: overview.latestWeighIn.kg };
    const bodyResult = bodyOf(bodyFacts, today);
    const body = bodyResult.kind === 'known' ? bodyResult.body : null;
    const formulaKcal = body && maintenanceKcal(body);

    const buildFigure = (caption: string, kcal: number | null) => ({
        caption,
        value: kcal === null ? '–' : formatKcal(kcal),
    });

    const describeBalance = (expenditureKcal: number) => {
        if (averageIntakeKcal === null) return t('progress.energy.noIntake');
        const { status, kcalPerDay, kgPerWeek } = calculateCalorieBalance(
            expenditureKcal,
            averageIntakeKcal,
        );
        return t(`progress.energy.balance.${status}`, {
            kcal: formatKcal(kcalPerDay),
            weight: format.weight(kgPerWeek, 2),
        });
    };

    return (
        <>
            <Card label={t('progress.energy.balanceTitle')} testID="calorie-balance">
                <Figures
                    figures={[
                        buildFigure(t('progress.energy.intake'), averageIntakeKcal),
                        buildFigure(t('nutrition.targets.maintenance'), formulaKcal),
                    ]}
                />
                {formulaKcal === null ? (
                    <MissingProfileNotice bodyFacts={bodyFacts} />
                ) : (
                    <Text variant="small">{describeBalance(formulaKcal)}</Text>
                )}
            </Card>
            <Card label={t('progress.energy.expenditureTitle')} testID="expenditure">
                <Figures
                    figures={[
                        buildFigure(t('progress.energy.measured'), expenditure.kcal),
                        buildFigure(t('progress.energy.formula'), formulaKcal),
                    ]}
                />
                <Text variant="small" color="muted">
                    {expenditure.kcal === null
                        ? t('progress.energy.needsData', {
                              logged: expenditure.dayCount,
                              needed: MIN_MEASURED_DAY_COUNT,
                          })
                        : t('progress.energy.source', { logged: expenditure.dayCount })}
                </Text>
                {body && expenditure.kcal !== null && (
                    <TargetsOffer
                        body={body}
                        measuredKcal={expenditure.kcal}
                        currentTargets={overview.targets}
                        goalWeightKg={goalWeightKg}
                        unit={format.unit}
                    />
                )}
            </Card>
        </>
    );
};
