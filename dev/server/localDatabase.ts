/** Where development and the tests look for PostgreSQL when `DATABASE_URL` is not set. */
export const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';
