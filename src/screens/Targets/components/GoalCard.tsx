import { minBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Segments } from '@src/components/fields/Segments/Segments';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { Figures } from '@src/components/ui/Figures/Figures';
import { Notice } from '@src/components/ui/Notice/Notice';
import { PACE_STEP_KG, type Proposal } from '@src/core/nutrition/targets';
import { fromKg } from '@src/core/units';
import { useFormat } from '@src/i18n/format';

const GOALS = ['lose', 'keep', 'gain'] as const;
type Goal = (typeof GOALS)[number];

const PACE_STEP_COUNTS: Record<Goal, number[]> = { lose: [-1, -2, -3, -4], keep: [], gain: [1, 2] };
const DEFAULT_STEP_COUNT: Record<Goal, number> = { lose: -2, keep: 0, gain: 1 };

const getGoal = (paceKgPerWeek: number): Goal => {
    if (paceKgPerWeek === 0) return 'keep';
    return paceKgPerWeek < 0 ? 'lose' : 'gain';
};

interface GoalCardProps {
    proposal: Proposal & { maintenanceKcal: number };
    isProposalApplied: boolean;
    onPaceChange: (paceKgPerWeek: number) => void;
    onApplyProposal: () => void;
}

export const GoalCard = ({
    proposal,
    isProposalApplied,
    onPaceChange,
    onApplyProposal,
}: GoalCardProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { paceKgPerWeek, kcalTarget } = proposal.targets;
    const goal = getGoal(paceKgPerWeek);
    const stepKg = PACE_STEP_KG[format.unit];
    const paces = PACE_STEP_COUNTS[goal].map((stepCount) => stepCount * stepKg);
    const closestPace = minBy(paces, (pace) => Math.abs(pace - paceKgPerWeek));

    return (
        <Card label={t('nutrition.targets.goal')}>
            <Segments
                isLabelHidden
                label={t('nutrition.targets.goal')}
                options={GOALS}
                labelOf={(option) => t(`nutrition.targets.goals.${option}`)}
                value={goal}
                onChange={(option) => onPaceChange(DEFAULT_STEP_COUNT[option] * stepKg)}
            />
            {closestPace !== undefined && (
                <Segments
                    label={t('nutrition.targets.pace', { unit: format.unit })}
                    options={paces}
                    labelOf={(pace) => format.number(fromKg(Math.abs(pace), format.unit), 2)}
                    value={closestPace}
                    onChange={onPaceChange}
                />
            )}
            <Figures
                figures={[
                    {
                        caption: t('nutrition.targets.maintenance'),
                        value: format.amount(proposal.maintenanceKcal, 'kcal'),
                    },
                    {
                        caption: t('nutrition.targets.proposed'),
                        value: format.amount(kcalTarget, 'kcal'),
                        color: 'accentText',
                    },
                ]}
            />
            {proposal.raisedBy && <Notice message={t(`nutrition.targets.${proposal.raisedBy}`)} />}
            {!isProposalApplied && (
                <Button
                    variant="secondary"
                    label={t('nutrition.targets.useProposal')}
                    onPress={onApplyProposal}
                />
            )}
        </Card>
    );
};
