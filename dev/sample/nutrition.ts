import type { Language } from '@src/core/language';
import type { LocalDate } from '@src/core/time/localDate';
import type { RecordSet } from '@src/db/records/kinds';

export const sampleNutrition: (dates: LocalDate[], language: Language) => RecordSet = () => ({});
