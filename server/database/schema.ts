import { bigint, pgSchema } from 'drizzle-orm/pg-core';

/** Every table lives in this schema, so the database can be shared with other software. */
export const schema = pgSchema('repique');

/** A count, or an instant in milliseconds since 1970. */
export const wholeNumber = () => bigint({ mode: 'number' }).notNull();
