import { minBy } from 'es-toolkit';
import { MINUTE_MS, type LocalDate } from '../time/localDate';
import { MOMENTS, type FoodEntry, type Moment, type Reminder } from './records';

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

const getMinutesAwakeAt = (instant: number) => {
    const date = new Date(instant);
    return minutesAwake({ hour: date.getHours(), minute: date.getMinutes() });
};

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
const findNearestMoment = (instant: number, reminders: readonly Reminder[]): Moment => {
    const now = getMinutesAwakeAt(instant);
    const candidates = remindersForAllMoments(reminders).filter(
        ({ moment, enabled }) => enabled || (moment !== 'preWorkout' && moment !== 'postWorkout'),
    );
    const nearest = minBy(candidates, ({ time }) =>
        Math.abs(minutesAwake(clockOf(time)) - now - 0.5),
    );
    return nearest?.moment ?? 'lunch';
};

export const isMainMeal = (moment: Moment): boolean =>
    moment === 'breakfast' || moment === 'lunch' || moment === 'dinner';

const MAIN_MEAL_BEFORE: Partial<Record<Moment, Moment>> = {
    midMorning: 'breakfast',
    afternoonSnack: 'lunch',
    lateSnack: 'dinner',
};

/** For this long after its first entry, more food belongs to the same meal. */
const MEAL_DURATION_MS = 45 * MINUTE_MS;

/**
 * The moment to preselect at `instant`, given that day's `entries`. Before a snack's own time, the
 * main meal that precedes it wins unless it is over, so that a dinner at 21:45 is not a late snack.
 */
export const selectMomentToLog = (
    instant: number,
    reminders: readonly Reminder[],
    entries: readonly Pick<FoodEntry, 'moment' | 'createdAt'>[],
): Moment => {
    const nearestMoment = findNearestMoment(instant, reminders);
    const mainMeal = MAIN_MEAL_BEFORE[nearestMoment];
    if (!mainMeal) return nearestMoment;

    const isSnackDue = remindersForAllMoments(reminders).some(
        ({ moment, time }) =>
            moment === nearestMoment && minutesAwake(clockOf(time)) <= getMinutesAwakeAt(instant),
    );
    const isMainMealOver = entries.some(
        ({ moment, createdAt }) => moment === mainMeal && instant - createdAt > MEAL_DURATION_MS,
    );
    const isSnackLogged = entries.some(({ moment }) => moment === nearestMoment);
    return isSnackDue || isSnackLogged || isMainMealOver ? nearestMoment : mainMeal;
};
