import type { Database } from '@src/db/database';
import type { Change } from '@src/db/records/changes';
import type { Dependencies } from '@src/ports/dependencies';

export type { TableName } from '@src/db/tableName';

export interface ServiceContext extends Dependencies {
    database: Database;
    /** One transaction, for `saveRecords` and `deleteRecords`. */
    change: <T>(job: (change: Change) => Promise<T>) => Promise<T>;
    /** The app's one instance of a service or store, made on first use. */
    resolve: <T>(create: (context: ServiceContext) => T) => T;
}

export const createServiceContext = (
    dependencies: Dependencies,
    database: Database,
): ServiceContext => {
    const instances = new Map<unknown, unknown>();
    const context: ServiceContext = {
        ...dependencies,
        database,
        change: (job) => database.write((db) => job({ db, now: dependencies.now() })),
        resolve: <T>(create: (context: ServiceContext) => T) => {
            if (!instances.has(create)) instances.set(create, create(context));
            return instances.get(create) as T;
        },
    };
    return context;
};
