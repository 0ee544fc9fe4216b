import fc from 'fast-check';
import { planAlerts } from '@src/core/nutrition/alerts';
import {
    DEFAULT_FASTING_PLAN,
    endFast,
    fastingWindowAt,
    findFastBreakingEntry,
    hasReachedGoal,
    startFast,
    withSchedule,
} from '@src/core/nutrition/fasting';
import { remindersForAllMoments } from '@src/core/nutrition/moments';
import { HOUR_MS } from '@src/core/time/localDate';

const at = (day, time) => new Date(`2027-03-${day}T${time}`).getTime();
const allOn = remindersForAllMoments([]).map((reminder) => ({ ...reminder, enabled: true }));
const sinceLastNight = startFast(DEFAULT_FASTING_PLAN, at(10, '20:00'));

test('at 08:00, a 16:8 begun at 20:00 has run 12 h and alerts at 12:00', () => {
    const now = at(11, '08:00');
    expect(fastingWindowAt(sinceLastNight, now)).toMatchObject({
        elapsedMs: 12 * HOUR_MS,
        progress: 0.75,
    });
    expect(planAlerts([], sinceLastNight, now)).toEqual([
        { kind: 'fastEnd', fastH: 16, at: at(11, '12:00') },
    ]);
});

test('a fast runs past its goal until it is ended, then the eating window runs out', () => {
    expect(fastingWindowAt(sinceLastNight, at(11, '13:00'))).toMatchObject({
        state: 'fasting',
        remainingMs: 0,
        progress: 1,
    });
    const { plan, fast } = endFast(sinceLastNight, at(11, '13:00'));
    expect(fast.date).toBe('2027-03-11');
    expect(hasReachedGoal(fast)).toBe(true);
    expect(fastingWindowAt(plan, at(11, '20:00'))).toMatchObject({
        state: 'eating',
        remainingMs: HOUR_MS,
    });
    expect(fastingWindowAt(plan, at(11, '21:00'))).toBeNull();
});

test('a fast ended at once leaves no trace', () => {
    expect(endFast(sinceLastNight, at(10, '20:00:30'))).toEqual({ plan: DEFAULT_FASTING_PLAN });
});

test('without a fast, each reminder that is on repeats daily', () => {
    const alerts = planAlerts(
        remindersForAllMoments(allOn.slice(0, 2)),
        DEFAULT_FASTING_PLAN,
        at(10, '09:00'),
    );
    expect(alerts).toEqual([
        { kind: 'dailyMeal', moment: 'breakfast', time: '08:00' },
        { kind: 'dailyMeal', moment: 'midMorning', time: '11:00' },
    ]);
});

test('no meal reminder is pending during a fast, before or after its goal', () => {
    fc.assert(
        fc.property(fc.integer({ min: 1, max: 23 }), fc.nat(72), (fastH, elapsedH) => {
            const now = at(20, '09:00');
            const plan = startFast(
                withSchedule(DEFAULT_FASTING_PLAN, fastH),
                now - elapsedH * HOUR_MS,
            );
            const alertKinds = planAlerts(allOn, plan, now).map(({ kind }) => kind);
            expect(alertKinds).toEqual(elapsedH < fastH ? ['fastEnd'] : []);
        }),
        { seed: 1, numRuns: 200 },
    );
});

test('the first meal logged during a fast breaks it', () => {
    const lunch = { kcal: 600, createdAt: at(11, '13:00') };
    const snack = { kcal: 200, createdAt: at(11, '17:00') };
    expect(findFastBreakingEntry(sinceLastNight, [snack, lunch])).toBe(lunch);
});

test.each([
    ['dinner logged just after the start', { kcal: 700, createdAt: at(10, '20:30') }],
    ['black coffee', { kcal: 2, createdAt: at(11, '08:00') }],
])('%s does not break a fast', (_name, entry) => {
    expect(findFastBreakingEntry(sinceLastNight, [entry])).toBeUndefined();
});
