import { subDays } from 'date-fns/subDays';
import { and, eq, lt } from 'drizzle-orm';
import { eraseExpiredAiData } from '../ai/reservations';
import { inTransaction, type Postgres } from '../database/connect';
import { rateCounts } from '../limits/tables';
import { syncHeads } from '../sync/tables';
import { mailedCodes, signIns, users } from './tables';

/** Rows with an `owner` column go with the user. The other two tables know only an address. */
export const eraseUser = (db: Postgres, { id, email }: { id: string; email: string }) =>
    inTransaction(db, async (tx) => {
        // An upload locks the head and then the user. The other order would deadlock with it.
        await tx.delete(syncHeads).where(eq(syncHeads.userId, id));
        await tx.delete(users).where(eq(users.id, id));
        await tx.delete(rateCounts).where(eq(rateCounts.subject, email));
        await tx
            .delete(mailedCodes)
            .where(eq(mailedCodes.identifier, `forget-password-otp-${email}`));
    });

/** Forgets what has run out, and addresses that nobody confirmed within a week. */
export const eraseExpired = async (db: Postgres, now: number) => {
    await eraseExpiredAiData(db, now);
    await db.delete(rateCounts).where(lt(rateCounts.resetsAt, now));
    await db.delete(mailedCodes).where(lt(mailedCodes.expiresAt, new Date(now)));
    await db.delete(signIns).where(lt(signIns.expiresAt, new Date(now)));
    await db
        .delete(users)
        .where(and(eq(users.emailVerified, false), lt(users.createdAt, subDays(now, 7))));
};
