import type { Routine } from '@src/core/routines/routine';
import type { Db } from '../database';
import { routines } from '../schema/training';

export const listRoutines = (db: Db): Promise<Routine[]> =>
    db.select().from(routines).orderBy(routines.createdAt, routines.name);
