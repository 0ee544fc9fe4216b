import { bodyOf } from '@src/core/nutrition/maintenance';
import { proposeTargets } from '@src/core/nutrition/targets';
import { PROFILE_ID, type Profile } from '@src/core/profile/profile';
import { preferredLanguage } from '@src/core/region';
import { localDateOf } from '@src/core/time/localDate';
import type { Db } from '@src/db/database';
import { saveRecords } from '@src/db/records/changes';
import { readLatestWeight, readProfile } from '@src/db/repositories/profile';
import type { ServiceContext } from './context';

export interface ProfileChanges extends Partial<Profile> {
    /** Logged as today's weigh-in. */
    weightKg?: number | null;
}

export const createProfileService = ({ database, change, device }: ServiceContext) => {
    const newcomer: Profile = {
        id: PROFILE_ID,
        language: preferredLanguage(device.region),
        units: device.region.usesPounds ? 'lb' : 'kg',
        heightCm: null,
        sex: null,
        birthYear: null,
        goalWeightKg: null,
        goalStartKg: null,
        disclaimerAccepted: false,
    };
    const current = async (db: Db) => (await readProfile(db)) ?? newcomer;

    return {
        read: () => database.read(current),
        latestWeight: () => database.read(readLatestWeight),
        update: ({ weightKg, ...changes }: ProfileChanges) =>
            change(async (tx) => {
                const profile = { ...(await current(tx.db)), ...changes };
                await saveRecords(tx, 'profile', [profile]);
                const date = localDateOf(tx.now);
                if (weightKg)
                    await saveRecords(tx, 'weightLog', [{ id: date, date, kg: weightKg }]);

                const facts = bodyOf({ ...profile, weightKg: weightKg ?? null }, date);
                if (changes.disclaimerAccepted && facts.kind === 'known') {
                    await saveRecords(tx, 'targets', [
                        { id: date, ...proposeTargets(facts.body, 0).targets },
                    ]);
                }
            }),
    };
};
