import type { Language } from '@src/core/language';
import { PROFILE_ID } from '@src/core/profile/profile';
import { localDateOf, shiftDate } from '@src/core/time/localDate';
import { roundTo } from '@src/core/units';
import type { RecordSet } from '@src/db/records/kinds';
import { createSampleNutrition } from './nutrition';
import { sampleTraining } from './training';
import { wobble } from './wobble';

/** An invented lifter's history up to today. The same arguments give the same records. */
export const sampleRecords = (days: number, language: Language, now: number): RecordSet => {
    const today = localDateOf(now);
    const dates = Array.from({ length: days }, (_, day) => shiftDate(today, day + 1 - days));
    return {
        profile: [
            {
                id: PROFILE_ID,
                language,
                units: 'kg',
                heightCm: 180,
                sex: 'male',
                birthYear: 1994,
                goalWeightKg: 78,
                goalStartKg: 88,
                disclaimerAccepted: true,
            },
        ],
        weightLog: dates.map((date, day) => ({
            id: date,
            date,
            kg: roundTo(82 + 6 * Math.sin((days - day) / 120) + 0.4 * wobble(days - day), 1),
        })),
        // Already celebrated, so that finishing today's workout behaves the same on every weekday.
        milestone: ['weeks-4', 'weeks-12'].map((id) => ({ id, date: today })),
        ...sampleTraining(dates, language),
        ...createSampleNutrition(dates, language),
    };
};
