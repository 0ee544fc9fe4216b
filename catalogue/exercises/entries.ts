import type { Exercise } from '@src/core/exercises/exercise';
import { inLanguage, type Language } from '@src/core/language';
import { conditioningFamilies } from './conditioning';
import type { Advice, Family, Variant } from './family';
import { lowerFamilies } from './lower';
import { upperFamilies } from './upper';
import { switchSides } from './upper/phrases/sides';

const SIDE_CHANGE_PATTERN = /(other side|change sides)\.$/;

/** Merges the steps of `family` and `variant`. A one-sided exercise always ends with a side change. */
const resolveSteps = (family: Pick<Family, 'steps' | 'side'>, variant: Variant) => {
    const steps = Object.values({ ...family.steps, ...variant.steps }).filter((step) => !!step);
    const isOneSided = (variant.side ?? family.side) === 'one';
    const endsWithSideChange = SIDE_CHANGE_PATTERN.test(steps.at(-1)?.[0] ?? '');
    return isOneSided && !endsWithSideChange ? [...steps, switchSides] : steps;
};

const resolveAdvice = (advice: Advice, side: Family['side']) => {
    if (!('oneArm' in advice)) return advice;
    return side === 'one' ? advice.oneArm : advice.bothArms;
};

const resolveVariant = ({ id, variants, steps, ...traits }: Family, variant: Variant) => {
    const merged = { side: 'both' as const, commonness: 3 as const, ...traits, ...variant };
    return {
        ...merged,
        familyId: id,
        steps: resolveSteps({ steps, side: traits.side }, variant),
        cue: resolveAdvice(merged.cue, merged.side),
        mistake: resolveAdvice(merged.mistake, merged.side),
    };
};

/** A variant with everything it inherits from its family, in all languages. */
export type CatalogueEntry = ReturnType<typeof resolveVariant>;

export const catalogueEntries: readonly CatalogueEntry[] = [
    ...upperFamilies,
    ...lowerFamilies,
    ...conditioningFamilies,
].flatMap((family) => family.variants.map((variant) => resolveVariant(family, variant)));

const synonymsOf = ({ aka }: CatalogueEntry, language: Language) =>
    (aka ? inLanguage(aka, language).split(';') : []).map((name) => name.trim()).filter(Boolean);

export const exerciseIn = (entry: CatalogueEntry, language: Language): Exercise => ({
    id: entry.id,
    familyId: entry.familyId,
    pattern: entry.pattern,
    muscleGroup: entry.muscleGroup,
    mainMuscles: entry.mainMuscles,
    secondaryMuscles: entry.secondaryMuscles,
    equipment: entry.equipment,
    strains: entry.strains,
    level: entry.level,
    oneSided: entry.side === 'one',
    measure: entry.measure,
    defaults: entry.defaults,
    commonness: entry.commonness,
    isCustom: false,
    name: inLanguage(entry.name, language),
    synonyms: synonymsOf(entry, language),
    englishNames: [inLanguage(entry.name, 'en'), ...synonymsOf(entry, 'en')],
    steps: entry.steps.map((step) => inLanguage(step, language)),
    cue: inLanguage(entry.cue, language),
    mistake: inLanguage(entry.mistake, language),
});
