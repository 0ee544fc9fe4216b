import { once } from 'es-toolkit';
import { parseNumber } from '../text/parseNumber';
import { WEIGHT_UNITS } from '../units';
import { DATE_ORDERS, readingsOf } from './dates';
import type { Field } from './layouts';
import { SHORT_CELL_LENGTH } from './recognise';
import type { Table } from './table';

/** What a file may leave open, with the possible answers. */
export const QUESTIONS = {
    weightUnit: WEIGHT_UNITS,
    distanceUnit: ['km', 'mi'],
    dateOrder: DATE_ORDERS,
    decimalMark: ['point', 'comma'],
} as const;

export type Topic = keyof typeof QUESTIONS;
type AnswerTo<T extends Topic> = (typeof QUESTIONS)[T][number];
export type Answers = { [T in Topic]?: AnswerTo<T> };

export interface Question {
    topic: Topic;
    /** The first value that raised it. */
    example: string;
}

const FRACTIONAL: Field[] = [
    'weight',
    'reps',
    'distance',
    'seconds',
    'effort',
    'grams',
    'kcal',
    'protein',
    'carbs',
    'fat',
];

/** The number that a cell starts with, and what follows it. */
export const splitFigure = (text: string): [figure: string, suffix: string] => {
    const figure = /^[+-]?[\d\s.,]*/.exec(text)?.[0] ?? '';
    return [figure.trim(), text.slice(figure.length)];
};

const decimalMarkIn = (text: string) => {
    const [figure] = splitFigure(text);
    if (parseNumber(figure, '.') !== parseNumber(figure, ',')) return null;
    if (/^[^.]*\.\d+$/.test(figure)) return 'point';
    return /^[^,]*,\d+$/.test(figure) ? 'comma' : null;
};

const dateOrderIn = (text: string) => {
    const [only, other] = readingsOf(text);
    return other ? null : (only?.order ?? null);
};

/** Settles what one cell leaves open: by the rest of the file if it can, or else by asking. */
export const conventionsOf = (table: Table, answers: Answers) => {
    const questions = new Map<Topic, Question>();

    /** Until the user answers, the first option lets reading go on to any other questions. */
    const ask = <T extends Topic>(topic: T, example: string): AnswerTo<T> => {
        if (!questions.has(topic)) questions.set(topic, { topic, example });
        return answers[topic] ?? QUESTIONS[topic][0];
    };

    const agreedBy = <Verdict>(fields: Field[], verdictOf: (text: string) => Verdict | null) =>
        once(() => {
            const cells = new Set<string>();
            for (const { position } of fields.flatMap((field) => table.columns[field] ?? [])) {
                for (const row of table.rows.slice(table.start)) cells.add(row[position] ?? '');
            }
            const verdicts = new Set(
                [...cells].map((cell) => verdictOf(cell.trim().slice(0, SHORT_CELL_LENGTH))),
            );
            verdicts.delete(null);
            return verdicts.size === 1 ? [...verdicts][0] : null;
        });

    const agreedOrder = agreedBy(['date', 'end'], dateOrderIn);
    const agreedMark = agreedBy(FRACTIONAL, decimalMarkIn);

    return {
        ask,
        questions: () => [...questions.values()],
        dateOrder: (example: string) => agreedOrder() ?? ask('dateOrder', example),
        /** For the likes of "1,250". Calories, reps and seconds are never given to three decimals. */
        decimalMark: (figure: string, isCoarse: boolean) => {
            const [used, other] = figure.includes('.') ? ['point', 'comma'] : ['comma', 'point'];
            const isAppWritten = used === 'point' && table.delimiter === ',';
            const likely = isAppWritten ? used : isCoarse && other;
            return (agreedMark() ?? (likely || ask('decimalMark', figure))) === 'point' ? '.' : ',';
        },
    };
};
