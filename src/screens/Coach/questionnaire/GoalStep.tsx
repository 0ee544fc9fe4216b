import { useTranslation } from 'react-i18next';
import { OptionTile } from '@src/components/account/OptionTile/OptionTile';
import { Choice } from '@src/components/fields/Choice/Choice';
import { Field } from '@src/components/fields/Field/Field';
import { Stack } from '@src/components/layout/Stack/Stack';
import { GOALS } from '@src/core/coach/questionnaire';
import { LEVELS } from '@src/core/exercises/taxonomy';
import { useCoachDraft } from '@src/data/ai/coach';

export const GoalStep = () => {
    const { t } = useTranslation();
    const { answers, updateDraft } = useCoachDraft();
    return (
        <>
            <Choice
                label={t('ai.goal')}
                options={GOALS}
                labelOf={(goal) => t(`ai.goals.${goal}`)}
                value={answers.goal}
                // Calories that were typed for another goal no longer apply.
                onChange={(goal) =>
                    updateDraft({ answers: { ...answers, goal }, customKcal: null })
                }
            />
            <Field label={t('ai.coach.level')}>
                <Stack gap="small" role="radiogroup" aria-label={t('ai.coach.level')}>
                    {LEVELS.map((level) => (
                        <OptionTile
                            key={level}
                            title={t(`exercises.level.${level}`)}
                            detail={t(`ai.coach.levels.${level}`)}
                            isSelected={level === answers.level}
                            onPress={() => updateDraft({ answers: { ...answers, level } })}
                        />
                    ))}
                </Stack>
            </Field>
        </>
    );
};
