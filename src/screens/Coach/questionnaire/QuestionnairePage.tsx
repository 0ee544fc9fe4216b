import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { AiFailureNotice } from '@src/components/ai/AiFailureNotice/AiFailureNotice';
import { QuotaLine } from '@src/components/ai/QuotaLine/QuotaLine';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Button } from '@src/components/ui/Button/Button';
import type { IconButtonProps } from '@src/components/ui/IconButton/IconButton';
import { Meter } from '@src/components/ui/Meter/Meter';
import { Text } from '@src/components/ui/Text/Text';
import type { AiQuota } from '@src/core/ai/quota';
import { hasValidStyleMix } from '@src/core/coach/questionnaire';
import { useCoach, useCoachDraft, useSuggestedIntake } from '@src/data/ai/coach';
import { useProfile } from '@src/data/profile';
import { useAndroidBack } from '@src/hooks/useAndroidBack';
import { EquipmentStep } from './EquipmentStep';
import { FoodStep } from './FoodStep';
import { GoalStep } from './GoalStep';
import { ScheduleStep } from './ScheduleStep';
import { StyleStep } from './StyleStep';

const STEPS = [
    { name: 'goal', Fields: GoalStep },
    { name: 'schedule', Fields: ScheduleStep },
    { name: 'equipment', Fields: EquipmentStep },
    { name: 'food', Fields: FoodStep },
    { name: 'style', Fields: StyleStep },
] as const;

interface QuestionnairePageProps {
    actions: IconButtonProps[];
    quota: AiQuota | null;
}

export const QuestionnairePage = ({ actions, quota }: QuestionnairePageProps) => {
    const { t } = useTranslation();
    const { language, units } = useProfile();
    const { failure, requestPlan } = useCoach();
    const { answers, customKcal, stepIndex, updateDraft } = useCoachDraft();
    const { kcalTarget, proteinG } = useSuggestedIntake(answers.goal);
    const scrollRef = useRef<ScrollView>(null);

    const { name, Fields } = STEPS[stepIndex] ?? STEPS[0];
    const isLastStep = stepIndex === STEPS.length - 1;
    const stepText = t('ai.coach.step', { number: stepIndex + 1, total: STEPS.length });
    const isIncomplete =
        (name === 'schedule' && answers.weekdays.length === 0) ||
        (name === 'style' && !hasValidStyleMix(answers));

    const openStep = (index: number) => {
        updateDraft({ stepIndex: index });
        scrollRef.current?.scrollTo({ y: 0, animated: false });
    };
    const openPreviousStep = () => openStep(stepIndex - 1);
    useAndroidBack(stepIndex > 0 ? openPreviousStep : null);

    const submitAnswers = () =>
        requestPlan({
            ...answers,
            language,
            units,
            proteinG,
            kcalTarget: customKcal ?? kcalTarget,
        });

    return (
        <Page
            scrollRef={scrollRef}
            title={t('common.drawer.Coach')}
            actions={actions}
            header={<Meter share={(stepIndex + 1) / STEPS.length} label={stepText} />}
            notice={failure && isLastStep && <AiFailureNotice feature="coach" failure={failure} />}
            footnote={isLastStep && quota && <QuotaLine quota={quota} />}
            footer={
                <>
                    {stepIndex > 0 && (
                        <Button
                            grows
                            variant="secondary"
                            label={t('common.back')}
                            onPress={openPreviousStep}
                        />
                    )}
                    <Button
                        grows
                        submits
                        icon={isLastStep ? 'sparkles' : undefined}
                        label={t(isLastStep ? 'ai.coach.build' : 'common.continue')}
                        isDisabled={isIncomplete}
                        onPress={isLastStep ? submitAnswers : () => openStep(stepIndex + 1)}
                    />
                </>
            }
        >
            <Stack gap="hair">
                <Text variant="label" color="muted">
                    {stepText}
                </Text>
                <Text variant="title" role="heading">
                    {t(`ai.coach.steps.${name}`)}
                </Text>
            </Stack>
            <Fields />
        </Page>
    );
};
