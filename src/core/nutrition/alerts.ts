import { parseISO } from 'date-fns/parseISO';
import { partition, range, sortBy } from 'es-toolkit';
import { localDateOf, shiftDate } from '../time/localDate';
import { fastingWindowAt } from './fasting';
import type { FastingPlan, Moment, Reminder } from './records';

/** iOS holds 64 pending notifications, and a workout may need 48. */
const NUTRITION_ALERTS_MAX = 16;

export type NutritionAlert =
    | { kind: 'dailyMeal'; moment: Moment; time: string }
    | { kind: 'meal'; moment: Moment; at: number }
    | { kind: 'fastEnd'; fastH: number; at: number };

/**
 * All that should be pending from now on. A daily notification cannot skip a day, so a reminder
 * that falls inside the fast becomes single ones for the days after it, as many as there is room
 * for. Planning again once the fast has reached its goal makes it daily again.
 */
export const planAlerts = (
    reminders: readonly Reminder[],
    plan: FastingPlan,
    now: number,
): NutritionAlert[] => {
    const window = fastingWindowAt(plan, now);
    const quietUntil = window?.state === 'fasting' ? window.endsAt : now;
    const today = localDateOf(now);
    const comingTimes = (time: string, days: number) =>
        range(days)
            .map((day) => parseISO(`${shiftDate(today, day)}T${time}`).getTime())
            .filter((at) => at > now);

    const [silenced, daily] = partition(
        reminders.filter(({ enabled }) => enabled),
        ({ time }) => comingTimes(time, 2).some((at) => at < quietUntil),
    );
    const afterFast = silenced.flatMap(({ moment, time }) =>
        comingTimes(time, NUTRITION_ALERTS_MAX)
            .filter((at) => at >= quietUntil)
            .map((at) => ({ kind: 'meal' as const, moment, at })),
    );

    return [
        ...(quietUntil > now
            ? [{ kind: 'fastEnd' as const, fastH: plan.fastH, at: quietUntil }]
            : []),
        ...daily.map(({ moment, time }) => ({ kind: 'dailyMeal' as const, moment, time })),
        ...sortBy(afterFast, ['at']),
    ].slice(0, NUTRITION_ALERTS_MAX);
};
