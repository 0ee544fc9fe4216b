import type { Family } from '../family';

export const upperFamilies: readonly Family[] = [];
