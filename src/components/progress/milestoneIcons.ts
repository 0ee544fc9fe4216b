import type { Milestone } from '@src/core/progress/milestones';
import type { IconName } from '../ui/Icon/Icon';

export const MILESTONE_ICONS: Record<Milestone['unit'], IconName> = {
    days: 'flame',
    weeks: 'ribbon',
};
