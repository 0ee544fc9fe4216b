import { selectMomentToLog } from '@src/core/nutrition/moments';

const toInstant = (time: string) => new Date(`2027-01-10T${time}`).getTime();

test.each([
    ['02:00', 'lateSnack'],
    ['05:00', 'breakfast'],
    ['10:30', 'breakfast'],
    ['11:00', 'midMorning'],
    ['12:00', 'lunch'],
    ['15:15', 'lunch'],
    ['17:30', 'afternoonSnack'],
    ['19:00', 'dinner'],
    ['21:45', 'dinner'],
    ['23:30', 'lateSnack'],
])('at %s with nothing logged, the moment is %s', (time, expected) => {
    expect(selectMomentToLog(toInstant(time), [], [])).toBe(expected);
});

test.each([
    ['10:30', 'breakfast', '08:00', 'midMorning'],
    ['10:30', 'midMorning', '10:25', 'midMorning'],
    ['15:15', 'lunch', '12:30', 'afternoonSnack'],
    ['21:45', 'dinner', '19:00', 'lateSnack'],
    ['21:45', 'dinner', '21:35', 'dinner'],
])('at %s with %s logged at %s, the moment is %s', (time, moment, loggedTime, expected) => {
    const entries = [{ moment, createdAt: toInstant(loggedTime) }];
    expect(selectMomentToLog(toInstant(time), [], entries)).toBe(expected);
});

test.each([
    ['17:15', { moment: 'dinner', time: '17:20', enabled: false }],
    ['07:10', { moment: 'postWorkout', time: '07:00', enabled: true }],
])("at %s the user's own time selects its moment", (time, reminder) => {
    expect(selectMomentToLog(toInstant(time), [reminder], [])).toBe(reminder.moment);
});
