import type { Moment } from '@src/core/nutrition/records';
import type { IconName } from '../ui/Icon/Icon';

export const MOMENT_ICONS: Record<Moment, IconName> = {
    breakfast: 'sunny-outline',
    midMorning: 'cafe-outline',
    lunch: 'restaurant-outline',
    afternoonSnack: 'nutrition-outline',
    preWorkout: 'flash-outline',
    postWorkout: 'barbell-outline',
    dinner: 'moon-outline',
    lateSnack: 'bed-outline',
};
