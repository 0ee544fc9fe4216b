import type { Food } from '@src/core/foods/food';
import type { Language } from '@src/core/language';
import { staples } from './groups/staples';
import { parseRow } from './row';

const GROUPS = [staples];

export const foodsIn = (language: Language): Food[] =>
    GROUPS.flatMap((rows) => rows.trim().split('\n')).map((row) => parseRow(row, language));
