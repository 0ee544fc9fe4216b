import type { Questionnaire } from '@src/core/coach/questionnaire';
import type { ExerciseFacts } from '@src/core/exercises/exercise';
import type { Equipment, Level } from '@src/core/exercises/taxonomy';
import { inLanguage } from '@src/core/language';
import type { RoutineItem, SetTarget } from '@src/core/routines/routine';
import { calculateLoad, roundBarbellLoad } from './loads';
import { formatIntensityNote, NOTES } from './notes';
import type { LiftPrescription } from './template';

const ADJUSTABLE_LOADS: (Equipment | undefined)[] = [
    'barbell',
    'dumbbell',
    'kettlebell',
    'cable',
    'machine',
    'ezBar',
];
const BODYWEIGHT_VOLUME: Record<Level, number> = { beginner: 0.75, intermediate: 1, advanced: 1.3 };
const MIN_BODYWEIGHT_REPS = 6;
/** Only a barbell is practical to load for fewer reps than this. */
const MIN_NON_BARBELL_REPS = 8;
const SECONDS_PER_REP = { reserve: 3, failure: 6, explosive: 4 };
const SETUP_S = 10;

/** By warm-up set count, each set as [fraction of the working load, reps]. */
const WARMUP_RAMPS: [number, number][][] = [
    [],
    [[0.6, 8]],
    [
        [0.5, 8],
        [0.75, 4],
    ],
    [
        [0.45, 8],
        [0.65, 4],
        [0.85, 2],
    ],
];

const roundToFive = (value: number) => Math.round(value / 5) * 5;

const hasAdjustableLoad = ({ equipment }: ExerciseFacts) => ADJUSTABLE_LOADS.includes(equipment[0]);

const calculateReps = (
    exercise: ExerciseFacts,
    { reps, effort }: LiftPrescription,
    level: Level,
) => {
    if (!hasAdjustableLoad(exercise)) {
        const scaledReps = (exercise.defaults.reps ?? reps) * BODYWEIGHT_VOLUME[level];
        // Even, so that alternating exercises load both sides equally.
        return Math.max(MIN_BODYWEIGHT_REPS, 2 * Math.round(scaledReps / 2));
    }
    const alternatesLegs = exercise.pattern === 'lunge' && !exercise.oneSided;
    if (alternatesLegs) return 2 * reps;
    if (exercise.equipment[0] === 'barbell') return reps;
    return effort === 'explosive' ? 2 * reps : Math.max(reps, MIN_NON_BARBELL_REPS);
};

/** The fields of a routine item that performs `prescription` with `exercise`. */
export const prescribeLift = (
    exercise: ExerciseFacts,
    prescription: LiftPrescription,
    questionnaire: Questionnaire,
): Partial<RoutineItem> => {
    const { level, language, units } = questionnaire;
    const { setCount, effort, intensity, restS } = prescription;
    const isLoaded = hasAdjustableLoad(exercise);
    const shortRestS = isLoaded ? restS : Math.min(restS, exercise.defaults.restS);
    if (exercise.measure !== 'reps')
        return {
            sets: setCount,
            shortRestS,
            workS: roundToFive(exercise.defaults.workS * BODYWEIGHT_VOLUME[level]),
        };

    const reps = calculateReps(exercise, prescription, level);
    const load = intensity ? calculateLoad(exercise.id, intensity, questionnaire) : null;
    const weightKg = load?.weightKg ?? null;
    const noteKey = effort === 'failure' && level === 'beginner' ? 'nearFailure' : effort;
    const note = load ? formatIntensityNote(load.percentOfMax) : NOTES[noteKey];

    const ramp = WARMUP_RAMPS[isLoaded ? prescription.warmupSetCount : 0] ?? [];
    const workSet: SetTarget = { kind: noteKey === 'failure' ? 'failure' : 'work', reps, weightKg };
    const setTargets = [
        ...ramp.map(([fraction, warmupReps]): SetTarget => ({
            kind: 'warmup',
            reps: effort === 'explosive' ? reps : warmupReps,
            weightKg: weightKg && roundBarbellLoad(weightKg * fraction, units),
        })),
        ...Array.from({ length: setCount }, () => workSet),
    ];

    return {
        sets: setTargets.length,
        setTargets: setTargets.every(({ kind }) => kind === 'work') ? null : setTargets,
        reps,
        weightKg,
        shortRestS,
        workS: roundToFive(SETUP_S + reps * SECONDS_PER_REP[effort]),
        // A countdown must not rush a heavy set or cut off a set to failure.
        pace: effort === 'reserve' && !intensity ? 'timed' : 'selfPaced',
        note: inLanguage(note, language),
    };
};
