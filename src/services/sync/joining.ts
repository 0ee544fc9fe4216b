import { isEqual } from 'es-toolkit';
import { bodyOf } from '@src/core/nutrition/maintenance';
import { proposeTargets } from '@src/core/nutrition/targets';
import { PROFILE_ID, profileSchema } from '@src/core/profile/profile';
import type { SyncPage } from '@src/core/sync/endpoints';
import { joinProfiles } from '@src/core/sync/rules';
import type { Db } from '@src/db/database';
import { saveRecords, type Change } from '@src/db/records/changes';
import { recordStores } from '@src/db/records/kinds';
import { readProfile } from '@src/db/repositories/profile';
import { storeDownloaded } from '@src/db/repositories/syncInbox';
import {
    dropProvisionalTargetsAfter,
    markProvisional,
    readFirstTargetsDate,
} from '@src/db/repositories/syncJoining';

const areProposedTargets = async (db: Db, date: string) => {
    const profile = await readProfile(db);
    const [targets] = await recordStores.targets.read(db, [date]);
    const [weighIn] = await recordStores.weightLog.read(db, [date]);
    const facts = profile && bodyOf({ ...profile, weightKg: weighIn?.kg ?? null }, date);
    return (
        facts?.kind === 'known' &&
        isEqual(targets, { id: date, ...proposeTargets(facts.body, 0).targets })
    );
};

/** Call before the first download: onboarding can finish after sign-in, and propose targets then. */
export const markProposedTargets = async (db: Db) => {
    const date = await readFirstTargetsDate(db);
    if (date && (await areProposedTargets(db, date))) await markProvisional(db, 'targets', date);
};

/**
 * Onboarding on a new phone writes a profile and proposes targets. They are the latest, but the
 * account's own are the true ones.
 */
export const storeWhileJoining = async (change: Change, { records, hasMore }: SyncPage) => {
    const { db } = change;
    const theirs = profileSchema.safeParse(
        records.find(({ kind }) => kind === 'profile')?.data,
    ).data;
    const own = theirs && (await readProfile(db));
    if (own) await markProvisional(db, 'profile', PROFILE_ID);

    await storeDownloaded(db, records);

    const joined = own && joinProfiles(theirs, own);
    if (joined && !isEqual(joined, theirs)) await saveRecords(change, 'profile', [joined]);
    if (!hasMore) await dropProvisionalTargetsAfter(db, (await readFirstTargetsDate(db)) ?? '');
};
