import { meanBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Row } from '@src/components/layout/Stack/Stack';
import { Card } from '@src/components/ui/Card/Card';
import { Figures } from '@src/components/ui/Figures/Figures';
import { Icon } from '@src/components/ui/Icon/Icon';
import { Tag } from '@src/components/ui/Tag/Tag';
import { Text } from '@src/components/ui/Text/Text';
import { listDisplacedRoutines } from '@src/core/coach/adoption';
import { calculateDurationS, type CoachPlan } from '@src/core/coach/plan';
import { listStyles } from '@src/core/coach/questionnaire';
import { useRoutines } from '@src/data/routines';
import { useFormat } from '@src/i18n/format';

export const TrainingSummary = ({ plan, isAdopted }: { plan: CoachPlan; isAdopted: boolean }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { questionnaire, sessions } = plan;
    const displacedNames = listDisplacedRoutines(plan, useRoutines().data ?? []).map(
        ({ name }) => name,
    );

    const notes: string[] = plan.adaptations.map((name) => t(`ai.review.adaptations.${name}`));
    if (!isAdopted && displacedNames.length > 0)
        notes.push(t('ai.review.displaces', { names: displacedNames.join(', ') }));

    return (
        <Card>
            <Row wraps justify="space-between">
                <Text variant="heading" role="heading">
                    {listStyles(questionnaire)
                        .map((style) => t(`ai.styles.${style}.name`))
                        .join(' + ')}
                </Text>
                {isAdopted && (
                    <Tag
                        icon="checkmark"
                        color="success"
                        fill="successSoft"
                        label={t('ai.review.adoptedTag')}
                    />
                )}
            </Row>
            <Figures
                figures={[
                    {
                        caption: t('ai.review.daysPerWeek', { count: sessions.length }),
                        value: format.number(sessions.length),
                    },
                    {
                        caption: t('ai.review.perSession'),
                        value: format.duration(meanBy(sessions, calculateDurationS)),
                    },
                    { caption: t('ai.review.kcalPerDay'), value: format.number(plan.targets.kcal) },
                ]}
            />
            {notes.map((note) => (
                <Row key={note} align="flex-start">
                    <Icon name="information-circle-outline" size={18} color="muted" />
                    <Text variant="small" color="muted" grows>
                        {note}
                    </Text>
                </Row>
            ))}
        </Card>
    );
};
