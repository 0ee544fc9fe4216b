import type { CustomExercise } from '@src/core/exercises/customExercise';
import type { Db } from '../database';
import { customExercises } from '../schema/training';

export const listCustomExercises = (db: Db): Promise<CustomExercise[]> =>
    db.select().from(customExercises);
