import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { range } from 'es-toolkit';

export const STRONG_HEADER =
    'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

const SETS_PER_EXERCISE = 4;
export const SETS_PER_WORKOUT = 20;

/** "Triceps Extension" and "Neutral Chin Up" need review. "Tuesday finisher" has no match. */
const WORKOUTS = Object.entries({
    Push: [
        'Bench Press (Barbell)',
        'Overhead Press (Barbell)',
        'Chest Fly (Dumbbell)',
        'Lateral Raise (Cable)',
        'Triceps Extension',
    ],
    Pull: [
        'Deadlift (Barbell)',
        'Lat Pulldown (Cable)',
        'Seated Row (Cable)',
        'Hammer Curl (Dumbbell)',
        'Neutral Chin Up',
    ],
    Legs: [
        'Squat (Barbell)',
        'Leg Press',
        'Lying Leg Curl (Machine)',
        'Lunge (Dumbbell)',
        'Tuesday finisher',
    ],
});

/** A log in Strong's layout, without a weight unit: one workout a day, ending on 20 December 2026. */
export const buildStrongLog = (workoutCount: number) => {
    const rows = range(workoutCount).flatMap((workoutIndex) => {
        const date = addDays(new Date(2026, 11, 20, 18), workoutIndex + 1 - workoutCount);
        const start = lightFormat(date, 'yyyy-MM-dd HH:mm:ss');
        const [workoutName, exerciseNames] = WORKOUTS[workoutIndex % WORKOUTS.length];
        return exerciseNames.flatMap((exerciseName, exerciseIndex) =>
            range(SETS_PER_EXERCISE).map((setIndex) => {
                const weight = 60 - 10 * exerciseIndex + (workoutIndex % 40) * 1.25;
                return `${start},"${workoutName}",1h 5m,"${exerciseName}",${setIndex + 1},${weight},${10 - setIndex},0,0,"","",`;
            }),
        );
    });
    return [STRONG_HEADER, ...rows, ''].join('\n');
};
