import { memoize, upperFirst } from 'es-toolkit';
import { getStapleLabel, STAPLE_KEYS, STAPLES, type StapleKey } from '@src/core/coach/staples';
import { inLanguage, type Language, type Translated } from '@src/core/language';
import { foldText } from '@src/core/text/foldText';

const NAME_CONNECTOR: Translated = ['with', 'con', 'com'];
const LIST_LOCALES: Translated = ['en-GB', 'es', 'pt-BR'];

/** Allergens and animal products that are not staples, and so are never in a dish. */
const NON_STAPLE_WORDS: Translated = [
    'nut nutty cashew hazelnut pecan pistachio pesto sesame tahini cream feta parmesan mozzarella honey mayo bacon ham sausage lamb cod prawn crab',
    'nuez anacardo avellana pistacho cacahuete pesto sésamo ajonjolí tahini nata mantequilla feta parmesano miel mayonesa tocino jamón chorizo cordero bacalao gamba',
    'noz castanha caju avelã pistache pesto gergelim tahine creme manteiga queijo requeijão parmesão mel maionese bacon presunto linguiça cordeiro bacalhau',
];

const MIN_WORD_LENGTH = 3;

/** The words of `text` without accents or plural endings. */
const listStems = (text: string): string[] =>
    foldText(text)
        .split(/[^a-z]+/)
        .filter((word) => word.length >= MIN_WORD_LENGTH)
        .map((word) => word.replace(/(ies|es|s|e|y)$/, ''));

const getFoodStems = memoize((language: Language) => {
    const labels = STAPLE_KEYS.map((key) => getStapleLabel(key, language));
    return new Set([...labels, inLanguage(NON_STAPLE_WORDS, language)].flatMap(listStems));
});

/** Names a dish after its foods, as in "Chicken with rice and broccoli". */
export const composeDishName = (keys: StapleKey[], language: Language): string => {
    const [first = '', ...others] = keys
        .filter((key) => key !== 'oliveOil')
        .map((key) => getStapleLabel(key, language));
    if (others.length === 0) return upperFirst(first);
    const sides = new Intl.ListFormat(inLanguage(LIST_LOCALES, language)).format(others);
    return `${upperFirst(first)} ${inLanguage(NAME_CONNECTOR, language)} ${sides}`;
};

/**
 * Whether `name` mentions a food that is not among `keys`, such as an excluded allergen. English is
 * always checked, because models sometimes ignore the requested language.
 */
export const mentionsAbsentFood = (
    name: string,
    keys: StapleKey[],
    language: Language,
): boolean => {
    const languages: Language[] = [language, 'en'];
    const ownStems = keys.flatMap((key) => STAPLES[key].label).flatMap(listStems);
    return listStems(name).some(
        (stem) =>
            !ownStems.includes(stem) && languages.some((code) => getFoodStems(code).has(stem)),
    );
};
