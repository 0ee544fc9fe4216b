import type { Motions } from '@catalogue/figure/motion';

export const conditioningMotions: Motions = {};
