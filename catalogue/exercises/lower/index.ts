import type { Family } from '../family';

export const lowerFamilies: readonly Family[] = [];
