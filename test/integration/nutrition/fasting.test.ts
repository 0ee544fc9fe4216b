import { fastingWindowAt } from '@src/core/nutrition/fasting';
import { HOUR_MS } from '@src/core/time/localDate';
import { createFastingService } from '@src/services/nutrition/fasting';
import { createReminderService } from '@src/services/nutrition/reminders';
import { testPhone } from '../../support/testPhone';

const getInstant = (dayOfMonth, hour) => new Date(2027, 0, dayOfMonth, hour).getTime();
const BREAKFAST_REMINDER = { id: 'breakfast', moment: 'breakfast', time: '09:00', enabled: true };

let phone;
let fasting;
beforeEach(async () => {
    phone = await testPhone();
    phone.clock.now = getInstant(7, 8);
    fasting = phone.resolve(createFastingService);
});

const rescheduleAlerts = async () => {
    await phone
        .resolve(createReminderService)
        .scheduleAlerts(({ kind }) => ({ title: kind, body: '', topicName: '' }));
    return phone.notifier.pending();
};

test('at 08:00, moving a 16:8 start to 20:00 yesterday gives 12 h elapsed and an alert at 12:00', async () => {
    await fasting.startFast('now');
    await rescheduleAlerts();
    await fasting.startFast(getInstant(6, 20));

    expect(fastingWindowAt(await fasting.getPlan(), phone.now()).elapsedMs).toBe(12 * HOUR_MS);
    expect(await rescheduleAlerts()).toMatchObject([
        { title: 'fastEnd', when: { at: getInstant(7, 12) } },
    ]);
});

test('starting a fast cancels the meal reminders', async () => {
    await phone.seed({ reminder: [BREAKFAST_REMINDER] });
    await rescheduleAlerts();
    await fasting.startFast(getInstant(6, 20));

    expect(await rescheduleAlerts()).toMatchObject([{ title: 'fastEnd' }]);
});

test('ending a fast cancels its alert and restores the daily reminder', async () => {
    await phone.seed({ reminder: [BREAKFAST_REMINDER] });
    await fasting.startFast(getInstant(6, 20));
    await rescheduleAlerts();
    await fasting.endFast();
    expect(await rescheduleAlerts()).toMatchObject([{ when: { daily: { hour: 9, minute: 0 } } }]);
});

test('rescheduling does not cancel workout notifications', async () => {
    await phone.notifier.schedule({ id: 'phase-1', when: { at: getInstant(7, 9) } });
    expect(await rescheduleAlerts()).toMatchObject([{ id: 'phase-1' }]);
});

test('an ended fast is recorded with its goal', async () => {
    await fasting.setSchedule(18);
    await fasting.startFast(getInstant(6, 20));
    await fasting.endFast();
    expect(await fasting.listFasts(5)).toMatchObject([
        { date: '2027-01-07', startedAt: getInstant(6, 20), endedAt: getInstant(7, 8), goalH: 18 },
    ]);
});

test('undoing the end of a fast resumes it and removes it from the history', async () => {
    await fasting.startFast(getInstant(6, 20));
    await phone.change(await fasting.endFast());
    expect(await fasting.getPlan()).toMatchObject({
        state: 'fasting',
        startedAt: getInstant(6, 20),
    });
    expect(await fasting.listFasts(5)).toEqual([]);
});

test.each([0, 24])('a schedule of %d fasting hours is rejected', async (fastH) => {
    await expect(fasting.setSchedule(fastH)).rejects.toThrow();
});

test('a fast can be ended at an earlier time', async () => {
    await fasting.startFast(getInstant(6, 20));
    await fasting.endFast(getInstant(7, 6));
    expect(await fasting.listFasts(1)).toMatchObject([{ endedAt: getInstant(7, 6) }]);
});
