import type { Answers } from '@src/core/coach/questionnaire';
import { useCoachDraft } from '@src/data/ai/coach';

export const useAnswers = (): [Answers, (changes: Partial<Answers>) => void] => {
    const { answers, updateDraft } = useCoachDraft();
    return [answers, (changes) => updateDraft({ answers: { ...answers, ...changes } })];
};
