import type { CustomExercise, CustomExerciseDraft } from '@src/core/exercises/customExercise';
import type { Exercise } from '@src/core/exercises/exercise';
import { libraryOf } from '@src/core/exercises/library';
import { createExerciseSearch } from '@src/core/exercises/search/exerciseSearch';
import {
    loadSearchIndex,
    type SerializedSearchIndex,
} from '@src/core/exercises/search/searchIndex';
import type { Language } from '@src/core/language';
import { saveRecords } from '@src/db/records/changes';
import { recordStores } from '@src/db/records/kinds';
import { listCustomExercises, listUsedExerciseIds } from '@src/db/repositories/exercises';
import type { ServiceContext } from './context';

/** Caches the result of `load` for the most recent language only. Failures are not cached. */
const cacheLatestLanguage = <Value>(load: (language: Language) => Promise<Value>) => {
    let cache: { language: Language; value: Value } | undefined;
    return async (language: Language) => {
        if (cache?.language !== language) cache = { language, value: await load(language) };
        return cache.value;
    };
};

export const createExerciseService = ({ packs, database, change, newId }: ServiceContext) => {
    const loadCatalogue = cacheLatestLanguage(
        async (language) => (await packs.read(`exercises-${language}`)) as Exercise[],
    );
    const loadCatalogueIndex = cacheLatestLanguage(async (language) =>
        loadSearchIndex((await packs.read(`exercise-index-${language}`)) as SerializedSearchIndex),
    );
    const listCustom = () => database.read(listCustomExercises);
    const loadLibrary = async (language: Language) =>
        libraryOf(await loadCatalogue(language), await listCustom());

    return {
        library: loadLibrary,
        loadSearch: async (language: Language) => {
            const [library, catalogueIndex, usedIds] = await Promise.all([
                loadLibrary(language),
                loadCatalogueIndex(language),
                database.read(listUsedExerciseIds),
            ]);
            return createExerciseSearch({ library, catalogueIndex, language, usedIds });
        },
        listCustom,
        createCustom: async (draft: CustomExerciseDraft) => {
            const exercise = { ...draft, id: newId(), isArchived: false, locked: false };
            await change((tx) => saveRecords(tx, 'customExercise', [exercise]));
            return exercise;
        },
        /**
         * Applies `changes` to the stored record, since `exercise` may be stale. Deleting sets
         * `isArchived`, because routines and history keep the id.
         */
        updateCustom: ({
            exercise,
            changes,
        }: {
            exercise: CustomExercise;
            changes: Partial<CustomExercise>;
        }) =>
            change(async (tx) => {
                const [stored = exercise] = await recordStores.customExercise.read(tx.db, [
                    exercise.id,
                ]);
                await saveRecords(tx, 'customExercise', [
                    { ...stored, ...changes, locked: stored.locked },
                ]);
            }),
    };
};
