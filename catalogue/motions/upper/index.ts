import type { Motions } from '@catalogue/figure/motion';

export const upperMotions: Motions = {};
