import { readFileSync } from 'node:fs';
import { createNameMatcher } from '@src/core/imports/names/match';
import { LANGUAGES } from '@src/core/language';

const readPack = (name: string) => JSON.parse(readFileSync(`assets/packs/${name}.pack`, 'utf8'));
const matchName = createNameMatcher(readPack('exercise-names'));

const findConfidentId = (name: string, hasLoad = true) => {
    const match = matchName(name, hasLoad);
    return match?.isConfident ? match.exercise.id : null;
};

test.each([
    ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
    ['Flat Barbell Bench Press', 'barbell-bench-press'],
    ['Seated Leg Press (Machine)', 'seated-leg-press'],
    ['DB hammer curls', 'dumbbell-hammer-curl'],
    ['PULLUPS', 'pull-up'],
    ['Ｂｅｎｃｈ Ｐｒｅｓｓ（Ｄｕｍｂｂｅｌｌ）', 'dumbbell-bench-press'],
    ['𝗣𝘂𝗹𝗹 𝗨𝗽', 'pull-up'],
    ['ﬂat barbell bench press', 'barbell-bench-press'],
    ['Press de Banca Inclinado (Mancuerna)', 'incline-dumbbell-bench-press'],
    ['Levantamento Terra (Barra)', 'barbell-deadlift'],
])('"%s" matches %s', (name, expectedId) => {
    expect(findConfidentId(name)).toBe(expectedId);
});

test.each([
    'Row',
    'Press',
    'Stretching',
    'Bench Press with a towel',
    'Leg Press (Kettlebell)',
    'constructor',
    '💪',
])('"%s" has no confident match', (name) => {
    expect(findConfidentId(name, false)).toBeNull();
});

test('sets with a load do not match the synonym of a mobility drill', () => {
    expect(findConfidentId('Torso Rotation', false)).toBe('standing-torso-twist');
    expect(matchName('Torso Rotation', true)).toMatchObject({
        exercise: { id: 'machine-torso-rotation' },
    });
});

test.each(LANGUAGES)('every catalogue name in %s matches its own exercise', (language) => {
    const mismatches = readPack(`exercises-${language}`).filter(
        ({ id, name }) => findConfidentId(name) !== id,
    );
    expect(mismatches.map(({ name }) => name)).toEqual([]);
});
