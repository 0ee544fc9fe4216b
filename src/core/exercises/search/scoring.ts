import type { Commonness } from '../exercise';
import type { Token } from './queryParser';
import type { SearchDocument } from './searchIndex';

const WEIGHTS = {
    /** The query is the whole display name. Outweighs `own`, so that any exercise can be reached. */
    exactName: 9,
    /** The user created, planned or performed the exercise. Outweighs `exactSynonym`. */
    own: 8,
    exactSynonym: 3,
    /** Multiplies the fraction of the query that a name and the keywords match. */
    queryCoverage: 6,
    /** Multiplies the fraction of a name that the query matches. */
    nameCoverage: 2.5,
    /** Multiplies the fraction of the query that is visible in the display name. */
    displayName: 0.5,
    /** The query only names attributes ("chest", "cable back"), and the exercise has them all. */
    allKeywords: 2,
};

const COMMONNESS_SCORES: Record<Commonness, number> = { 1: 2.4, 2: 1.3, 3: 0.4, 4: 0 };

// These functions run for many exercises at every keystroke, so they use loops without closures.
const getMatchWeight = (token: Token, terms: readonly string[]) => {
    let weight = 0;
    for (const term of terms) weight = Math.max(weight, token.get(term) ?? 0);
    return weight;
};

const scoreName = (tokens: Token[], name: string[], keywords: string[], isDisplayName: boolean) => {
    let nameWeight = 0;
    let queryWeight = 0;
    for (const token of tokens) {
        const weight = getMatchWeight(token, name);
        nameWeight += weight;
        queryWeight += weight === 1 ? 1 : Math.max(weight, getMatchWeight(token, keywords));
    }
    const nameCoverage = nameWeight / Math.max(name.length, tokens.length);
    const exactScore = isDisplayName ? WEIGHTS.exactName : WEIGHTS.exactSynonym;
    return (
        (WEIGHTS.queryCoverage * queryWeight) / tokens.length +
        (isDisplayName ? (WEIGHTS.displayName * nameWeight) / tokens.length : 0) +
        WEIGHTS.nameCoverage * nameCoverage +
        (nameCoverage === 1 ? exactScore : 0)
    );
};

/** Scores a document by its best name for `tokens`, and by how likely it is to be searched for. */
export const scoreMatch = (
    tokens: Token[],
    { names, keywords, commonness }: SearchDocument,
    isOwn: boolean,
): number => {
    let bestScore = 0;
    for (const name of names) {
        bestScore = Math.max(bestScore, scoreName(tokens, name, keywords, name === names[0]));
    }
    const hasAllKeywords = tokens.every((token) => getMatchWeight(token, keywords) === 1);
    return (
        bestScore +
        (hasAllKeywords ? WEIGHTS.allKeywords : 0) +
        (isOwn ? WEIGHTS.own : 0) +
        COMMONNESS_SCORES[commonness]
    );
};
