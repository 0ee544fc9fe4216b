/** Abbreviations of several words. Those of one word, such as "db", are in the name vocabulary. */
const EXPANSIONS = new Map([
    ['bp', 'bench press'],
    ['bss', 'bulgarian split squat'],
    ['cgbp', 'close grip bench press'],
    ['dl', 'deadlift'],
    ['hspu', 'handstand push up'],
    ['ohp', 'overhead press'],
    ['ohs', 'overhead squat'],
    ['pm', 'deadlift'],
    ['pmr', 'romanian deadlift'],
    ['rdl', 'romanian deadlift'],
    ['rdls', 'romanian deadlift'],
    ['rfess', 'bulgarian split squat'],
    ['sldl', 'stiff leg deadlift'],
]);

export const expandAbbreviations = (text: string): string =>
    text.replace(/[\p{L}\p{M}]+/gu, (word) => EXPANSIONS.get(word.toLowerCase()) ?? word);
