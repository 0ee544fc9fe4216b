import { groupBy, orderBy, sumBy } from 'es-toolkit';
import { kcalOfNutrients } from './macros';
import { toPortion } from './portions';
import type { FoodEntry, Moment, Portion } from './records';

/** An entry counts half as much once about three days of others have followed it. */
const HALF_LIFE_ENTRIES = 40;
const SAME_MOMENT_WEIGHT = 5;

/** The same for two portions of one food. */
export const foodKeyOf = ({ foodId, name }: Portion): string => foodId ?? name.toLowerCase();

const isQuickAdd = (portion: Portion) =>
    portion.grams === null && portion.serving === null && kcalOfNutrients(portion) === 0;

/**
 * What the user is likeliest to eat at a moment, each in the amount they last had of it then.
 * `entries` run from the newest back.
 */
export const usualPortions = (entries: readonly FoodEntry[], moment: Moment): Portion[] => {
    const habits = new Map<string, { last: FoodEntry; score: number }>();
    entries.forEach((entry, age) => {
        if (isQuickAdd(entry)) return;
        const key = foodKeyOf(entry);
        const { last, score } = habits.get(key) ?? { last: entry, score: 0 };
        const isSameMoment = entry.moment === moment;
        habits.set(key, {
            last: isSameMoment && last.moment !== moment ? entry : last,
            score:
                score + (isSameMoment ? SAME_MOMENT_WEIGHT : 1) * 0.5 ** (age / HALF_LIFE_ENTRIES),
        });
    });
    return orderBy([...habits.values()], ['score'], ['desc']).map(({ last }) => toPortion(last));
};

/**
 * The latest portion of each food in `entries`, which run from the newest back. The most frequent
 * food comes first, and the larger one in a tie, so that a main dish outranks its garnish.
 */
export const rankFrequentPortions = (entries: readonly FoodEntry[]): Portion[] => {
    const foodEntries = entries.filter((entry) => !isQuickAdd(entry));
    const rankedGroups = orderBy(
        Object.values(groupBy(foodEntries, foodKeyOf)),
        [(group) => group.length, (group) => sumBy(group, ({ kcal }) => kcal)],
        ['desc', 'desc'],
    );
    return rankedGroups.flatMap(([latestEntry]) => (latestEntry ? [toPortion(latestEntry)] : []));
};
