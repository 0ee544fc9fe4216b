import MiniSearch, { type AsPlainObject, type Options } from 'minisearch';
import type { Edible } from '../food';
import { isWord, withoutState, type TermReader } from './terms';

/** Finds foods by their positions in the list that was indexed. */
export interface NameIndex {
    /** Whole names, under the keys below. */
    names: Record<string, number[]>;
    words: MiniSearch;
}

export interface PackedNameIndex extends Pick<NameIndex, 'names'> {
    words: AsPlainObject;
}

const OPTIONS: Options = {
    fields: ['terms'],
    tokenize: (terms) => terms.split(' '),
    processTerm: (term) => term,
};

/** Keeps the order, which tells chocolate milk from milk chocolate. */
export const exactKey = (terms: string[]) => `=${terms.join(' ')}`;

/** A name without "cooked" or "raw". */
export const bareKey = (terms: string[]) => `-${terms.join(' ')}`;

/** Any order, unless a word joins two foods: "pollo con arroz" is not arroz con pollo. */
export const looseKey = (generalised: string[]) =>
    `~${(generalised.every(isWord) ? [...generalised].sort() : generalised).join(' ')}`;

export const nearKey = (terms: string[]) => `?${terms.join(' ')}`;

export const indexNames = (
    foods: (Edible & { nearNames?: string[] })[],
    reader: TermReader,
): NameIndex => {
    const index: NameIndex = { names: {}, words: new MiniSearch(OPTIONS) };
    foods.forEach(({ name, synonyms, nearNames = [] }, position) => {
        const names = [name, ...synonyms].map(reader.termsOf).filter((terms) => terms.length > 0);
        const keys = names.flatMap((terms) => {
            const general = reader.generalise(terms.filter((term) => term !== ','));
            const bare = withoutState(general);
            const bareKeys =
                bare.length > 0 && bare.length < general.length
                    ? [bareKey(bare), looseKey(bare)]
                    : [];
            return [exactKey(terms), looseKey(general), ...bareKeys];
        });
        const near = nearNames.map(reader.termsOf);
        keys.push(
            ...near
                .map(reader.generalise)
                .map(withoutState)
                .filter((terms) => terms.length > 0)
                .map(nearKey),
        );
        for (const key of new Set(keys)) (index.names[key] ??= []).push(position);
        index.words.add({
            id: position,
            terms: [...new Set([...names, ...near].flat())].filter(isWord).join(' '),
        });
    });
    return index;
};

export const unpackNameIndex = ({ names, words }: PackedNameIndex): NameIndex => ({
    names,
    words: MiniSearch.loadJS(words, OPTIONS),
});
