import { millisecondsInDay } from 'date-fns/constants';
import { and, eq } from 'drizzle-orm';
import { eraseUser } from '../accounts/erase';
import { users } from '../accounts/tables';
import { grantPro, revokeGrant } from '../billing/entitlements';
import type { Postgres } from '../database/connect';
import { DEFAULT_LIMITS, readLimits, setLimit, type LimitName } from '../limits/limits';
import { voidCursors } from '../sync/head';

interface Command {
    takes: string[];
    purpose: string;
    /** Returns what to tell the operator. */
    run: (db: Postgres, ...values: string[]) => Promise<string>;
}

const userAt = async (db: Postgres, email: string) => {
    const [user] = await db
        .select()
        .from(users)
        .where(and(eq(users.email, email.trim().toLowerCase()), eq(users.emailVerified, true)));
    if (!user) throw new Error(`No confirmed account has the address ${email}.`);
    return user;
};

const countFrom = (text: string) => {
    if (!/^\d{1,7}$/.test(text))
        throw new Error(`"${text}" is not a whole number from 0 to 9999999.`);
    return Number(text);
};

const isLimitName = (name: string): name is LimitName => Object.hasOwn(DEFAULT_LIMITS, name);

const COMMANDS = new Map(
    Object.entries<Command>({
        grant: {
            takes: ['EMAIL', 'DAYS'],
            purpose: 'Give an account Pro for some days from now',
            run: async (db, email, days) => {
                const expiresAt = Date.now() + countFrom(days) * millisecondsInDay;
                await grantPro(db, (await userAt(db, email)).id, expiresAt);
                return `${email} has Pro until ${new Date(expiresAt).toISOString()}.`;
            },
        },
        revoke: {
            takes: ['EMAIL'],
            purpose: 'Take a grant back; store purchases stay',
            run: async (db, email) => {
                await revokeGrant(db, (await userAt(db, email)).id);
                return `${email} has no grant now.`;
            },
        },
        limits: {
            takes: [],
            purpose: 'List the quotas and rate limits',
            run: async (db) =>
                Object.entries(await readLimits(db))
                    .map(([name, value]) => `${name.padEnd(28)}${value}`)
                    .join('\n'),
        },
        set: {
            takes: ['LIMIT', 'NUMBER'],
            purpose: 'Change one of them, at once and on every copy',
            run: async (db, name, value) => {
                if (!isLimitName(name))
                    throw new Error(
                        `"${name}" is none of: ${Object.keys(DEFAULT_LIMITS).join(', ')}.`,
                    );
                await setLimit(db, name, countFrom(value));
                return `${name} is now ${value}.`;
            },
        },
        erase: {
            takes: ['EMAIL'],
            purpose: 'Delete an account and its cloud copy',
            run: async (db, email) => {
                await eraseUser(db, await userAt(db, email));
                return `${email} is erased.`;
            },
        },
        resync: {
            takes: [],
            purpose: 'After restoring a database backup, have phones upload what it lacks',
            run: async (db) => {
                await voidCursors(db);
                return 'Every phone will exchange all its records at its next sync.';
            },
        },
    }),
);

const USAGE = [
    'Usage: npm run admin -- COMMAND',
    ...[...COMMANDS].map(
        ([name, { takes, purpose }]) => `  ${[name, ...takes].join(' ').padEnd(20)}${purpose}`,
    ),
].join('\n');

/** Throws the usage when the words name no command. */
export const commandFrom = ([name = '', ...values]: string[]) => {
    const command = COMMANDS.get(name);
    if (command?.takes.length !== values.length) throw new Error(USAGE);
    return (db: Postgres) => command.run(db, ...values);
};
