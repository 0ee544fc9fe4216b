export type PeriodUnit = 'day' | 'week' | 'month';

/** The UTC calendar period that contains `instant`. Weeks start on Monday. */
export const getPeriod = (unit: PeriodUnit, instant: number): { start: number; end: number } => {
    const date = new Date(instant);
    const [year, month, day] = [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()];
    switch (unit) {
        case 'day':
            return { start: Date.UTC(year, month, day), end: Date.UTC(year, month, day + 1) };
        case 'week': {
            const monday = day - ((date.getUTCDay() + 6) % 7);
            return { start: Date.UTC(year, month, monday), end: Date.UTC(year, month, monday + 7) };
        }
        case 'month':
            return { start: Date.UTC(year, month), end: Date.UTC(year, month + 1) };
    }
};
