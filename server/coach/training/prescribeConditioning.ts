import { minBy } from 'es-toolkit';
import type { Questionnaire } from '@src/core/coach/questionnaire';
import type { ExerciseFacts } from '@src/core/exercises/exercise';
import { inLanguage } from '@src/core/language';
import type { RoutineItem } from '@src/core/routines/routine';
import { isCompetitionExercise, type Movement } from './movements';
import { NOTES } from './notes';
import type { ConditioningPrescription } from './template';

const STANDARD_REPS = [4, 6, 8, 10, 12, 16, 20, 24, 30];
const STANDARD_DISTANCES_M = [
    10, 20, 30, 40, 50, 80, 100, 150, 200, 250, 300, 400, 500, 600, 800, 1000,
];
/** Only cyclic cardio can be sustained for longer than this. */
const MAX_NON_CARDIO_WORK_S = 60;

const findNearest = (values: number[], target: number) =>
    minBy(values, (value) => Math.abs(value - target)) ?? target;

const createAmountTarget = ({ measure }: ExerciseFacts, amount: number): Partial<RoutineItem> =>
    measure === 'distance'
        ? { pace: 'distance', distanceM: amount }
        : { pace: 'selfPaced', reps: amount };

/** The fields of a routine item that performs `prescription` with `exercise`. */
export const prescribeConditioning = (
    exercise: ExerciseFacts,
    movement: Movement,
    prescription: ConditioningPrescription,
    { language }: Questionnaire,
): Partial<RoutineItem> => {
    const { setCount, restS, isTimed, competitionAmount, note } = prescription;
    const baseFields = {
        sets: setCount,
        shortRestS: restS,
        reps: null,
        distanceM: null,
        note: note ? inLanguage(NOTES[note], language) : '',
    };
    if (competitionAmount && isCompetitionExercise(movement, exercise.id))
        return {
            ...baseFields,
            workS: prescription.workS,
            ...createAmountTarget(exercise, competitionAmount),
        };

    const totalWorkS =
        exercise.pattern === 'cardio'
            ? prescription.workS
            : Math.min(prescription.workS, MAX_NON_CARDIO_WORK_S);
    const workS = Math.ceil(totalWorkS / (exercise.oneSided ? 2 : 1) / 5) * 5;
    if (isTimed || exercise.measure === 'time') return { ...baseFields, workS, pace: 'timed' };

    const { distanceM, reps = 10, workS: typicalWorkS } = exercise.defaults;
    const amount = distanceM
        ? findNearest(STANDARD_DISTANCES_M, (distanceM * workS) / typicalWorkS)
        : findNearest(STANDARD_REPS, (reps * workS) / typicalWorkS);
    return { ...baseFields, workS, ...createAmountTarget(exercise, amount) };
};
