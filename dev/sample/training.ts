import { inLanguage, type Language, type Translated } from '@src/core/language';
import { itemFor } from '@src/core/routines/defaults';
import type { Routine } from '@src/core/routines/routine';
import { volumeOf } from '@src/core/sessions/figures';
import type { Session } from '@src/core/sessions/session';
import { HOUR_MS, noonOf, SECOND_MS, weekdayOf, type LocalDate } from '@src/core/time/localDate';
import type { RecordSet } from '@src/db/records/kinds';
import { wobble } from './wobble';

/** Each routine's exercises, with today's weight in kg. */
const SPLIT: { name: Translated; daysFromToday: number[]; lifts: Record<string, number> }[] = [
    {
        name: ['Push', 'Empuje', 'Peito e ombros'],
        daysFromToday: [0, 4],
        lifts: {
            'barbell-bench-press': 80,
            'barbell-overhead-press': 45,
            'incline-dumbbell-bench-press': 27.5,
            'dumbbell-lateral-raise': 10,
            'cable-triceps-pushdown': 30,
        },
    },
    {
        name: ['Pull', 'Tirón', 'Costas e bíceps'],
        daysFromToday: [1, 5],
        lifts: {
            'barbell-row': 70,
            'lat-pulldown': 60,
            'seated-cable-row': 55,
            'face-pull': 20,
            'dumbbell-curl': 12.5,
        },
    },
    {
        name: ['Legs', 'Piernas', 'Pernas'],
        daysFromToday: [6],
        lifts: {
            'barbell-back-squat': 100,
            'barbell-romanian-deadlift': 90,
            'leg-press': 180,
            'lying-leg-curl': 40,
        },
    },
];

const sessionOf = (routine: Routine, date: LocalDate, daysAgo: number): Session => {
    const strength = 0.6 + 0.4 * Math.exp(-daysAgo / 250);
    const exercises = routine.items.map((item, position) => ({
        exerciseId: item.exerciseId,
        blockId: null,
        sets: Array.from({ length: item.sets }, (_, set) => ({
            kind: 'work' as const,
            reps: 8 - Number(set > 1 && wobble(daysAgo + position) > 0.3),
            weightKg: Math.round(((item.weightKg ?? 0) * strength) / 2.5) * 2.5,
            durationS: item.workS,
            distanceM: null,
            effort: null,
            note: '',
        })),
    }));
    const startedAt = noonOf(date).getTime() + 6 * HOUR_MS;
    const durationS = Math.round(2700 + 400 * wobble(daysAgo));
    return {
        id: `sample-${date}`,
        routineId: routine.id,
        name: routine.name,
        date,
        startedAt,
        endedAt: startedAt + durationS * SECOND_MS,
        durationS,
        state: 'completed',
        volumeKg: volumeOf(exercises),
        exercises,
        blocks: [],
        snapshot: { items: routine.items, blocks: [] },
        note: '',
        locked: false,
    };
};

/** Today always has a routine that is still to be trained. */
export const sampleTraining = (dates: LocalDate[], language: Language): RecordSet => {
    const today = dates.at(-1);
    if (!today) return {};
    const routines = SPLIT.map(({ name, daysFromToday, lifts }, position): Routine => ({
        id: `sample-routine-${position}`,
        name: inLanguage(name, language),
        weekdays: daysFromToday.map((days) => (weekdayOf(today) + days) % 7),
        items: Object.entries(lifts).map(([id, weightKg]) => ({
            ...itemFor(
                {
                    id,
                    measure: 'reps',
                    oneSided: false,
                    defaults: { sets: 4, reps: 8, workS: 40, restS: 90 },
                },
                `sample-${id}`,
            ),
            weightKg,
        })),
        blocks: [],
        source: 'user',
        locked: false,
        createdAt: position,
        updatedAt: position,
    }));
    const sessions = dates.slice(0, -1).flatMap((date, day) => {
        const daysAgo = dates.length - 1 - day;
        const routine = routines.find(({ weekdays }) => weekdays.includes(weekdayOf(date)));
        const wasMissed = daysAgo > 21 && wobble(daysAgo * 3) > 0.85;
        return routine && !wasMissed ? [sessionOf(routine, date, daysAgo)] : [];
    });
    return { routine: routines, session: sessions };
};
