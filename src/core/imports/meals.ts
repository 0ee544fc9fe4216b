import { memoize } from 'es-toolkit';
import { FOOD_LIMITS, type FoodEntry, type Moment } from '../nutrition/records';
import type { Cells } from './cells';
import { faultIn, idIn, type RowReader, type Sourced } from './log';
import { fingerprint, wordsIn } from './text';

/** People rename their meals. The first pattern found in the name, spaces aside, decides. */
const MOMENT_PATTERNS: [Moment, RegExp][] = [
    ['preWorkout', /^(pre|before|antes)(?!cen|dinner|bed|lunch).*(wo|tr[ae]|gym)/],
    ['postWorkout', /^(pos|after|despues|depois).*(wo|tr[ae]i?n|gym)/],
    ['midMorning', /midmorning|morningsnack|mediamanana|lanchedamanha|meiodamanha|colacao|meal2/],
    ['breakfast', /breakfast|desayuno|cafedamanha|pequenoalmoco|fruhstuck|petitdej|meal1/],
    ['lateSnack', /^late|night|eveningsnack|bed|recena|nocturn|ceia|meal6/],
    ['lunch', /lunch|brunch|almuerzo|^comida$|almoco|mittag|dejeuner|meal3/],
    ['dinner', /dinner|supper|cena|jantar|abend|diner|meal5/],
];

const momentNamed = (name: string): Moment => {
    const letters = wordsIn(name).join('');
    return MOMENT_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] ?? 'afternoonSnack';
};

export const mealReader = (cells: Cells): RowReader => {
    const idOf = cells.column('id', idIn);
    const whenOf = cells.when('date');
    const mealOf = cells.name('meal');
    const foodOf = cells.name('food');
    const gramsOf = cells.number('grams');
    const kcalOf = cells.number('kcal');
    const proteinOf = cells.number('protein');
    const carbsOf = cells.number('carbs');
    const fatOf = cells.number('fat');
    const momentOf = memoize(momentNamed);
    const fingerprintOf = memoize(fingerprint);
    const repeats = new Map<string, number>();
    const meals: Sourced<FoodEntry>[] = [];

    /** Two equal rows are two helpings. */
    const numbered = (id: string) => {
        const count = (repeats.get(id) ?? 0) + 1;
        repeats.set(id, count);
        return count === 1 ? id : `import-${fingerprint(id)}-${count}`;
    };

    return {
        read: (row, number) => {
            const when = whenOf(row);
            if (!when) return 'badDate';
            const kcal = kcalOf(row);
            if (kcal === null) return 'noCalories';
            const grams = gramsOf(row);
            const macros = {
                proteinG: proteinOf(row) ?? 0,
                carbsG: carbsOf(row) ?? 0,
                fatG: fatOf(row) ?? 0,
            };
            const fault =
                faultIn(kcal, FOOD_LIMITS.kcal) ??
                faultIn(macros.proteinG, FOOD_LIMITS.macroG) ??
                faultIn(macros.carbsG, FOOD_LIMITS.macroG) ??
                faultIn(macros.fatG, FOOD_LIMITS.macroG);
            if (fault) return fault;

            const moment = momentOf(mealOf(row));
            const name = foodOf(row) || mealOf(row) || `${Math.round(kcal)} kcal`;
            const record: FoodEntry = {
                id: numbered(idOf(row) || `import-${when.date}-${moment}-${fingerprintOf(name)}`),
                date: when.date,
                moment,
                name,
                kcal,
                ...macros,
                grams: faultIn(grams, FOOD_LIMITS.grams) ? null : grams,
                serving: null,
                foodId: null,
                source: 'manual',
                barcode: null,
                // Keeps the file's order within a meal.
                createdAt: when.instant + number,
            };
            meals.push({ record, rows: [number] });
            return undefined;
        },
        finish: () => ({ meals }),
    };
};
