import type { Family } from '../../family';
import { isometricNeck } from './isometricNeck';
import { loadedNeck } from './loadedNeck';

export const neckFamilies: readonly Family[] = [loadedNeck, isometricNeck];
