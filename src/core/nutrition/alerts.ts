import { fastingWindowAt } from './fasting';
import type { FastingPlan, Moment, Reminder } from './records';

export type NutritionAlert =
    | { kind: 'dailyMeal'; moment: Moment; time: string }
    | { kind: 'fastEnd'; fastH: number; at: number };

/** Meal reminders are suspended until the user ends the fast, even after it passes its goal. */
export const planAlerts = (
    reminders: readonly Reminder[],
    plan: FastingPlan,
    now: number,
): NutritionAlert[] => {
    const window = fastingWindowAt(plan, now);
    if (window?.state === 'fasting') {
        return window.endsAt > now
            ? [{ kind: 'fastEnd', fastH: plan.fastH, at: window.endsAt }]
            : [];
    }
    return reminders
        .filter(({ enabled }) => enabled)
        .map(({ moment, time }) => ({ kind: 'dailyMeal', moment, time }));
};
