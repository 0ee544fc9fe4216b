import { minBy } from 'es-toolkit';
import type { LocalDate } from '../time/localDate';
import { MOMENTS, type Moment, type Reminder } from './records';

/** One meal of one day. */
export interface MealSlot {
    date: LocalDate;
    moment: Moment;
}

const USUAL_TIMES: Record<Moment, string> = {
    breakfast: '08:00',
    midMorning: '11:00',
    lunch: '13:00',
    afternoonSnack: '17:00',
    preWorkout: '17:30',
    postWorkout: '19:00',
    dinner: '20:00',
    lateSnack: '23:00',
};

/** Food before this hour belongs to the night before, not to breakfast. */
const NIGHT_ENDS_HOUR = 4;

export const clockOf = (time: string): { hour: number; minute: number } => ({
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3)),
});

const minutesAwake = ({ hour, minute }: { hour: number; minute: number }) =>
    ((hour + 24 - NIGHT_ENDS_HOUR) % 24) * 60 + minute;

/** One per moment: the saved one, or one at the usual time that is off. */
export const remindersForAllMoments = (saved: readonly Reminder[]): Reminder[] =>
    MOMENTS.map(
        (moment) =>
            saved.find((reminder) => reminder.moment === moment) ?? {
                id: moment,
                moment,
                time: USUAL_TIMES[moment],
                enabled: false,
            },
    );

/**
 * The moment whose time is nearest, so that someone who lunches at 15:00 gets lunch. Workouts
 * follow no clock, so their meals count only for those who set a reminder for them.
 */
export const momentAt = (instant: number, saved: readonly Reminder[]): Moment => {
    const date = new Date(instant);
    const now = minutesAwake({ hour: date.getHours(), minute: date.getMinutes() });
    const timed = remindersForAllMoments(saved).filter(
        ({ moment, enabled }) => enabled || (moment !== 'preWorkout' && moment !== 'postWorkout'),
    );
    const nearest = minBy(timed, ({ time }) => Math.abs(minutesAwake(clockOf(time)) - now - 0.5));
    return nearest?.moment ?? 'lunch';
};

export const isMainMeal = (moment: Moment): boolean =>
    moment === 'breakfast' || moment === 'lunch' || moment === 'dinner';
