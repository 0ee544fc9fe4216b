import { sortBy } from 'es-toolkit';
import type { Questionnaire } from '@src/core/coach/questionnaire';
import type { ExerciseFacts } from '@src/core/exercises/exercise';
import { LEVELS, type Equipment, type Joint, type Pattern } from '@src/core/exercises/taxonomy';
import { getExercise } from '../catalogue';
import { isCompetitionExercise, MOVEMENTS } from './movements';
import type { Slot } from './template';

const PULL_EQUIPMENT: Equipment[] = [
    'barbell',
    'dumbbell',
    'kettlebell',
    'cable',
    'machine',
    'band',
    'suspension',
    'pullUpBar',
];

/** Patterns to avoid with each injury, in addition to the catalogue's `strains`. */
const CONTRAINDICATED_PATTERNS: Record<Joint, Pattern[]> = {
    neck: ['verticalPush', 'olympic', 'carry'],
    shoulder: ['shrug', 'carry'],
    elbow: ['horizontalPush', 'verticalPush', 'verticalPull', 'olympic'],
    wrist: ['carry'],
    lowerBack: ['hinge', 'trunkFlexion', 'jump'],
    hip: ['lunge', 'jump'],
    knee: ['kneeFlexion'],
    ankle: ['lunge', 'olympic'],
};

const aggravatesInjury = ({ strains, pattern }: ExerciseFacts, joint: Joint) =>
    strains.includes(joint) || CONTRAINDICATED_PATTERNS[joint].some((name) => name === pattern);

export const hasPullEquipment = ({ equipment }: Questionnaire): boolean =>
    equipment.some((name) => PULL_EQUIPMENT.includes(name));

export const isExerciseAllowed = (
    exercise: ExerciseFacts,
    { equipment, injuries }: Questionnaire,
): boolean =>
    exercise.equipment.every((name) => name === 'bodyweight' || equipment.includes(name)) &&
    !injuries.some((joint) => aggravatesInjury(exercise, joint));

/** The non-empty tiers of exercises that can fill `slot`, in order of preference. */
export const listCandidateTiers = (
    { movement, prescription }: Slot,
    questionnaire: Questionnaire,
): ExerciseFacts[][] => {
    const matchesLevel = ({ id, level }: ExerciseFacts) =>
        isCompetitionExercise(movement, id) ||
        LEVELS.indexOf(level) <= LEVELS.indexOf(questionnaire.level);
    const isToFailure = prescription.kind === 'lift' && prescription.effort === 'failure';

    return MOVEMENTS[movement]
        .map((tier) => {
            const exercises = tier
                .split(' ')
                .map(getExercise)
                .filter(
                    (exercise) =>
                        isExerciseAllowed(exercise, questionnaire) && matchesLevel(exercise),
                );
            if (!isToFailure) return exercises;
            // A failed rep is safest on a machine, and unsafe under a barbell.
            return sortBy(
                exercises.filter(({ equipment }) => equipment[0] !== 'barbell'),
                [({ equipment }) => (equipment[0] === 'machine' ? 0 : 1)],
            );
        })
        .filter((tier) => tier.length > 0);
};
