import type { Family } from '../family';

export const conditioningFamilies: readonly Family[] = [];
