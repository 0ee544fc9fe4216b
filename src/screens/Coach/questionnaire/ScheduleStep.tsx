import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Segments } from '@src/components/fields/Segments/Segments';
import { MultiChoice } from '@src/components/fields/MultiChoice/MultiChoice';
import { WeekdayPicker } from '@src/components/fields/WeekdayPicker/WeekdayPicker';
import { SESSION_MINUTES } from '@src/core/coach/questionnaire';
import { JOINTS } from '@src/core/exercises/taxonomy';
import { useAnswers } from './useAnswers';

export const ScheduleStep = () => {
    const { t } = useTranslation();
    const [answers, updateAnswers] = useAnswers();
    return (
        <>
            <WeekdayPicker
                label={t('ai.coach.weekdays')}
                error={answers.weekdays.length === 0 ? t('ai.coach.noWeekdays') : null}
                weekdays={answers.weekdays}
                onToggle={(weekday) =>
                    updateAnswers({ weekdays: xor(answers.weekdays, [weekday]) })
                }
            />
            <Segments
                label={t('ai.coach.sessionMinutes')}
                options={SESSION_MINUTES}
                labelOf={String}
                value={answers.sessionMinutes}
                onChange={(sessionMinutes) => updateAnswers({ sessionMinutes })}
            />
            <MultiChoice
                label={t('ai.coach.injuries')}
                hint={t('ai.coach.injuriesHint')}
                options={JOINTS}
                getLabel={(joint) => t(`ai.coach.joints.${joint}`)}
                values={answers.injuries}
                onChange={(injuries) => updateAnswers({ injuries })}
            />
        </>
    );
};
