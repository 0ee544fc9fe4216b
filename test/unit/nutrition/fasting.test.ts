import fc from 'fast-check';
import { planAlerts } from '@src/core/nutrition/alerts';
import {
    DEFAULT_FASTING_PLAN,
    endFast,
    fastingWindowAt,
    hasReachedGoal,
    startFast,
    withSchedule,
} from '@src/core/nutrition/fasting';
import { momentAt, remindersForAllMoments } from '@src/core/nutrition/moments';
import { MOMENTS } from '@src/core/nutrition/records';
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

test('a silenced reminder is back on the days after the fast', () => {
    const [, ...meals] = planAlerts(allOn.slice(0, 1), sinceLastNight, at(10, '20:00'));
    expect(meals.slice(0, 2).map((alert) => alert.at)).toEqual([at(12, '08:00'), at(13, '08:00')]);
});

test('within 16 notifications, no reminder fires during a fast and none is lost after it', () => {
    const twoDigits = (max) => fc.nat(max).map((value) => String(value).padStart(2, '0'));
    const times = fc.tuple(twoDigits(23), twoDigits(59)).map((parts) => parts.join(':'));
    const reminderSets = fc.tuple(
        ...MOMENTS.map((moment) =>
            fc.record({ moment: fc.constant(moment), time: times, enabled: fc.boolean() }),
        ),
    );

    fc.assert(
        fc.property(
            reminderSets,
            times,
            fc.integer({ min: 1, max: 23 }),
            fc.nat(30),
            (reminders, time, fastH, elapsedH) => {
                const now = at(20, time);
                const plan = startFast(
                    withSchedule(DEFAULT_FASTING_PLAN, fastH),
                    now - elapsedH * HOUR_MS,
                );
                const endsAt = plan.startedAt + fastH * HOUR_MS;
                const alerts = planAlerts(reminders, plan, now);
                expect(alerts.length).toBeLessThanOrEqual(16);

                for (const reminder of reminders) {
                    const due = [20, 21, 22]
                        .map((day) => at(day, reminder.time))
                        .filter((instant) => instant > now);
                    const first = alerts.find(({ moment }) => moment === reminder.moment);
                    const firesAt = first?.kind === 'dailyMeal' ? due[0] : first?.at;
                    expect(firesAt).toBe(
                        reminder.enabled ? due.find((instant) => instant >= endsAt) : undefined,
                    );
                }
            },
        ),
        { seed: 1, numRuns: 200 },
    );
});

test.each([
    ['02:00', 'lateSnack'],
    ['05:00', 'breakfast'],
    ['09:15', 'breakfast'],
    ['10:30', 'midMorning'],
    ['12:00', 'lunch'],
    ['14:45', 'lunch'],
    ['17:30', 'afternoonSnack'],
    ['19:00', 'dinner'],
    ['23:30', 'lateSnack'],
])('at %s the clock chooses %s', (time, moment) => expect(momentAt(at(10, time), [])).toBe(moment));

test("the user's own times move the moments", () => {
    const saved = [
        { moment: 'lunch', time: '15:00', enabled: false },
        { moment: 'postWorkout', time: '07:00', enabled: true },
    ];
    expect(['15:45', '07:10'].map((time) => momentAt(at(10, time), saved))).toEqual([
        'lunch',
        'postWorkout',
    ]);
});
