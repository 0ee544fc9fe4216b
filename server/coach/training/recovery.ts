import { intersection, minBy, sum, sumBy, uniq } from 'es-toolkit';
import type { Questionnaire } from '@src/core/coach/questionnaire';
import type { Muscle } from '@src/core/exercises/taxonomy';
import { listCandidateTiers } from './candidates';
import { listSlots, type SessionTemplate } from './template';

const listCombinations = (values: number[], size: number): number[][] =>
    size === 0
        ? [[]]
        : values.flatMap((value, index) =>
              listCombinations(values.slice(index + 1), size - 1).map((rest) => [value, ...rest]),
          );

const listPermutations = <Item>(items: Item[]): Item[][] =>
    items.length === 0
        ? [[]]
        : items.flatMap((item) =>
              listPermutations(items.filter((other) => other !== item)).map((rest) => [
                  item,
                  ...rest,
              ]),
          );

/** The days from each of `weekdays` to the next one, wrapping around the week. */
const listDayGaps = (weekdays: number[]): number[] =>
    weekdays.map((day, index) => {
        const nextDay = weekdays[(index + 1) % weekdays.length] ?? day;
        return (nextDay - day + 7) % 7 || 7;
    });

/** The `count` of `weekdays` that are spread most evenly over the week. */
export const selectHardDays = (weekdays: number[], count: number): number[] =>
    minBy(listCombinations(weekdays, count), (days) =>
        sumBy(listDayGaps(days), (gap) => gap ** 2),
    ) ?? [];

const listMainMuscles = ({ parts }: SessionTemplate, questionnaire: Questionnaire): Muscle[] => {
    const slots = listSlots(parts.filter(({ isOptional }) => !isOptional));
    return uniq(
        slots.flatMap((slot) => listCandidateTiers(slot, questionnaire)[0]?.[0]?.mainMuscles ?? []),
    );
};

/** Orders `templates` over `weekdays` so that sessions that train the same muscles are far apart. */
export const orderForRecovery = (
    templates: SessionTemplate[],
    weekdays: number[],
    questionnaire: Questionnaire,
): SessionTemplate[] => {
    const sessions = templates.map((template) => ({
        template,
        muscles: listMainMuscles(template, questionnaire),
    }));
    const gaps = listDayGaps(weekdays);
    const calculateOverlap = (order: typeof sessions) =>
        sum(
            gaps.map((gap, index) => {
                const muscles = order[index]?.muscles ?? [];
                const nextMuscles = order[(index + 1) % order.length]?.muscles ?? [];
                return intersection(muscles, nextMuscles).length / gap ** 2;
            }),
        );
    return (minBy(listPermutations(sessions), calculateOverlap) ?? sessions).map(
        ({ template }) => template,
    );
};
