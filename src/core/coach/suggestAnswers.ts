import { uniq } from 'es-toolkit';
import { paceTowards } from '../nutrition/targets';
import type { Routine } from '../routines/routine';
import { DEFAULT_ANSWERS, type Answers } from './questionnaire';

interface UserFacts {
    routines: readonly Pick<Routine, 'weekdays'>[];
    weightKg: number | null;
    goalWeightKg: number | null;
}

/** The initial answers: the weekdays that the user trains on, and the direction of the goal weight. */
export const suggestAnswers = ({ routines, weightKg, goalWeightKg }: UserFacts): Answers => {
    const weekdays = uniq(routines.flatMap((routine) => routine.weekdays)).sort((a, b) => a - b);
    const isLosingWeight = weightKg !== null && paceTowards(weightKg, goalWeightKg) < 0;
    return {
        ...DEFAULT_ANSWERS,
        goal: isLosingWeight ? 'loseFat' : DEFAULT_ANSWERS.goal,
        // A single weekday is usually a first trial, not a schedule.
        weekdays: weekdays.length > 1 ? weekdays : DEFAULT_ANSWERS.weekdays,
    };
};
