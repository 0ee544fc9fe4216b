import type { Exercise } from '@src/core/exercises/exercise';
import { libraryOf } from '@src/core/exercises/library';
import type { Language } from '@src/core/language';
import { listCustomExercises } from '@src/db/repositories/exercises';
import type { ServiceContext } from './context';

export const createExerciseService = ({ packs, database }: ServiceContext) => {
    let loaded: { language: Language; exercises: Exercise[] } | undefined;

    const catalogue = async (language: Language) => {
        if (loaded?.language !== language) {
            loaded = {
                language,
                exercises: (await packs.read(`exercises-${language}`)) as Exercise[],
            };
        }
        return loaded.exercises;
    };

    return {
        library: async (language: Language) =>
            libraryOf(await catalogue(language), await database.read(listCustomExercises)),
    };
};
