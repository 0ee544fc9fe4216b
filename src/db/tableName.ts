import type { Table } from 'drizzle-orm';
import type * as bookkeeping from './schema/bookkeeping';
import type * as imports from './schema/imports';
import type * as nutrition from './schema/nutrition';
import type * as profile from './schema/profile';
import type * as progress from './schema/progress';
import type * as training from './schema/training';
import type * as videos from './schema/videos';

type Schema = typeof bookkeeping &
    typeof imports &
    typeof nutrition &
    typeof profile &
    typeof progress &
    typeof training &
    typeof videos;

export type TableName = Extract<Schema[keyof Schema], Table>['_']['name'];
