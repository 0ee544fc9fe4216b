import { groupRecentSetsByItem, type ExerciseEntries } from '@src/core/lifting/lastTime';
import { MISSES_BEFORE_DELOAD } from '@src/core/lifting/progression';
import type { Programme } from '@src/core/routines/routine';
import type { LocalDate } from '@src/core/time/localDate';
import { readCurrentDayStreak } from '@src/db/repositories/dayStreaks';
import { listCompletedOn, listRecentSets } from '@src/db/repositories/sessions';
import type { ServiceContext } from './context';

/** What past workouts say about today's. */
export const createTrainingService = ({ database }: ServiceContext) => ({
    getCurrentStreak: (today: LocalDate) => database.read((db) => readCurrentDayStreak(db, today)),
    completedOn: (date: LocalDate) => database.read((db) => listCompletedOn(db, date)),
    getRecentSets: (programme: Programme) =>
        database.read(async (db) => {
            const workoutsByExerciseId = new Map<string, ExerciseEntries[]>();
            for (const id of new Set(programme.items.map(({ exerciseId }) => exerciseId))) {
                workoutsByExerciseId.set(id, await listRecentSets(db, id, MISSES_BEFORE_DELOAD));
            }
            return groupRecentSetsByItem(programme, workoutsByExerciseId);
        }),
});
