import type { MealSlot } from '@src/core/nutrition/moments';
import { toPortion } from '@src/core/nutrition/portions';
import { rankFrequentPortions } from '@src/core/nutrition/recents';
import type { FoodEntry, OwnFood, Portion, Targets } from '@src/core/nutrition/records';
import { DEFAULT_TARGETS } from '@src/core/nutrition/targets';
import { shiftDate, type LocalDate } from '@src/core/time/localDate';
import type { Db } from '@src/db/database';
import { saveRecords, type Change } from '@src/db/records/changes';
import { recordStores } from '@src/db/records/kinds';
import {
    dailyTotals,
    drinksOn,
    entriesOn,
    findEffectiveTargets,
    latestEntries,
    listMomentEntries,
    targetsHistory,
} from '@src/db/repositories/foodLog';
import type { ServiceContext } from '../context';
import { editRecords, type RecordEdit } from './editRecords';

type NewEntry = Omit<FoodEntry, 'id' | 'createdAt'>;

interface LogRequest extends MealSlot {
    portions: readonly Portion[];
    /** Defaults to the source implied by each portion's `foodId`. */
    source?: FoodEntry['source'];
    /** Saved in the same transaction. Reverting the entries keeps it. */
    ownFood?: OwnFood;
}

const FREQUENT_FOOD_WINDOW_DAYS = 7;

const buildEntries = async (
    db: Db,
    { date, moment, portions, source }: LogRequest,
): Promise<NewEntry[]> => {
    const foodIds = portions.flatMap(({ foodId }) => foodId ?? []);
    const ownFoods = await recordStores.ownFood.read(db, foodIds);
    const recipes = await recordStores.recipe.read(db, foodIds);
    return portions.map((portion) => {
        const barcode = ownFoods.find(({ id }) => id === portion.foodId)?.barcode ?? null;
        const entry = { ...toPortion(portion), date, moment, barcode };
        if (source) return { ...entry, source };
        if (barcode) return { ...entry, source: 'barcode' };
        const isRecipe = recipes.some(({ id }) => id === portion.foodId);
        return { ...entry, source: isRecipe ? 'recipe' : 'manual' };
    });
};

export const createFoodLogService = ({ database, change, newId }: ServiceContext) => {
    // Entries sort by `createdAt`, so the index offset preserves their order.
    const insertEntries = (tx: Change, entries: NewEntry[]) =>
        editRecords(tx, 'foodEntry', {
            save: entries.map((entry, index) => ({
                ...entry,
                id: newId(),
                createdAt: tx.now + index,
            })),
        });

    return {
        getDay: (date: LocalDate) =>
            database.read(async (db) => {
                const savedTargets = await findEffectiveTargets(db, date);
                return {
                    date,
                    entries: await entriesOn(db, date),
                    waterLogs: await drinksOn(db, date),
                    targets: savedTargets ?? DEFAULT_TARGETS,
                    hasSavedTargets: savedTargets !== null,
                };
            }),

        listDailyTotals: (from: LocalDate, to: LocalDate) =>
            database.read((db) => dailyTotals(db, from, to)),

        listRecentEntries: (until: LocalDate) => database.read((db) => latestEntries(db, until)),

        /** The foods logged at `moment` in the week before `date`, most frequent first. */
        listFrequentPortions: async ({ date, moment }: MealSlot) => {
            const from = shiftDate(date, -FREQUENT_FOOD_WINDOW_DAYS);
            const entries = await database.read((db) =>
                listMomentEntries(db, moment, from, shiftDate(date, -1)),
            );
            return rankFrequentPortions(entries);
        },

        logPortions: (request: LogRequest) =>
            change(async (tx) => {
                if (request.ownFood) await saveRecords(tx, 'ownFood', [request.ownFood]);
                return insertEntries(tx, await buildEntries(tx.db, request));
            }),

        /** If `destination` has no moment, each entry keeps its own. */
        copyEntries: ({
            entries,
            destination,
        }: {
            entries: readonly FoodEntry[];
            destination: Partial<MealSlot>;
        }) =>
            change((tx) =>
                insertEntries(
                    tx,
                    entries.map((entry) => ({ ...entry, ...destination })),
                ),
            ),

        editEntries: (edit: RecordEdit<FoodEntry>) =>
            change((tx) => editRecords(tx, 'foodEntry', edit)),

        logWater: ({ date, ml }: { date: LocalDate; ml: number }) =>
            change((tx) =>
                editRecords(tx, 'waterLog', {
                    save: [{ id: newId(), date, ml, createdAt: tx.now }],
                }),
            ),

        removeWaterLog: (id: string) =>
            change((tx) => editRecords(tx, 'waterLog', { remove: [id] })),

        listTargets: () => database.read(targetsHistory),

        /** `targets` apply from the date in their `id` onwards, so later-dated ones are removed. */
        saveTargets: (targets: Targets) =>
            change(async (tx) => {
                const savedDates = (await targetsHistory(tx.db)).map(({ id }) => id);
                return editRecords(tx, 'targets', {
                    save: [targets],
                    remove: savedDates.filter((date) => date > targets.id),
                });
            }),
    };
};
