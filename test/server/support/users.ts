import { hashPassword, makeSignature } from 'better-auth/crypto';
import { addDays } from 'date-fns/addDays';
import { once } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { credentials, signIns, users } from '@server/accounts/tables';
import type { Postgres } from '@server/database/connect';

export const newEmail = () => `${randomUUID().slice(0, 8)}@repique.test`;

// Hashing is slow on purpose, so seeded users share a password.
const password = randomUUID();
const passwordHash = once(() => hashPassword(password));

export const seedUser = async (db: Postgres, authSecret: string) => {
    const [id, email, token] = [randomUUID(), newEmail(), randomUUID()];
    const row = { createdAt: new Date(), updatedAt: new Date() };
    await db.insert(users).values({ ...row, id, email, name: '', emailVerified: true });
    await db
        .insert(signIns)
        .values({ ...row, userId: id, token, expiresAt: addDays(Date.now(), 180) });
    await db.insert(credentials).values({
        ...row,
        userId: id,
        accountId: id,
        providerId: 'credential',
        password: await passwordHash(),
    });
    return { id, email, password, token: `${token}.${await makeSignature(token, authSecret)}` };
};
