import type { Motion } from '../figure/motion';
import { conditioningMotions } from './conditioning';
import { lowerMotions } from './lower';
import { upperMotions } from './upper';

export const motionsById: ReadonlyMap<string, Motion> = new Map(
    Object.entries({ ...upperMotions, ...lowerMotions, ...conditioningMotions }),
);
