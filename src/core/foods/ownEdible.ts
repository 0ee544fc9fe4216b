import type { Language } from '../language';
import { scaleMacros } from '../nutrition/macros';
import type { Macros } from '../nutrition/records';
import type { Edible } from './food';
import { unitLabels } from './servingUnits';

interface OwnServing extends Macros {
    id: string;
    name: string;
    /** What the serving weighs, where that is known. */
    grams: number | null;
}

/** One serving of the user's own food, recipe or past entry, as something to find and log. */
export const ownEdible = (serving: OwnServing, language: Language): Edible => {
    const grams = serving.grams ?? 100;
    return {
        id: serving.id,
        name: serving.name,
        synonyms: [],
        per100g: scaleMacros(serving, 100 / grams),
        servings: [{ unit: 'serving', grams, ...unitLabels('serving', language) }],
        // A drink's label is per 100 ml, and is stored as per 100 g.
        gramsPerMl: serving.grams === null ? null : 1,
        isWeighed: serving.grams !== null,
    };
};
