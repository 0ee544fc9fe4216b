import type { Family } from '../../family';
import { pushdown } from './pushdown';

export const tricepsFamilies: readonly Family[] = [pushdown];
