import { calendar, day, period } from './calendar';
import { energy } from './energy';
import { stats } from './stats';
import { milestones, poster, streak } from './streak';
import { goal, weight } from './weight';

export const progress = {
    calendar,
    day,
    energy,
    goal,
    milestones,
    period,
    poster,
    stats,
    streak,
    weight,
};
